import { Section } from "../../ui/section";
import { useOwnReview } from "./queries";
import { ReviewCard } from "./review-card";

/** For the guest: what they wrote, if anything, and the owner's reply. */
export function OwnReview({ bookingId }: { bookingId: string }) {
  const review = useOwnReview(bookingId).data?.review;
  if (!review) return null;
  return (
    <Section title="Your review">
      <ReviewCard review={review} />
    </Section>
  );
}
