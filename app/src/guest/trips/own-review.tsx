import { useOwnReview } from "../../shared/reviews/queries";
import { ReviewCard } from "../../shared/reviews/review-card";
import { Section } from "../../ui/section";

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
