import { t } from "@amrai/core/translate";
import { useOwnReview } from "../../shared/reviews/queries";
import { ReviewCard } from "../../shared/reviews/review-card";
import { Notice } from "../../ui/notice";
import { Section } from "../../ui/section";

/** For the guest: what they wrote, if anything, and the owner's reply. */
export function OwnReview({ bookingId }: { bookingId: string }) {
  const { review, hidden } = useOwnReview(bookingId).data ?? {};
  if (hidden) {
    return (
      <Notice
        title={t("We have hidden your review")}
        message={t(
          "It no longer shows on the farmhouse's page. Write to us if you think that is a mistake.",
        )}
      />
    );
  }
  if (!review) return null;
  return (
    <Section title={t("Your review")}>
      <ReviewCard review={review} />
    </Section>
  );
}
