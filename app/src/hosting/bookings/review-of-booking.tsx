import { getReviewOfBooking, replyToReview } from "@amrai/core/contract/reviews";
import { t } from "@amrai/core/translate";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { ReviewCard } from "../../shared/reviews/review-card";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { Section } from "../../ui/section";

/** For the owner: what the guest wrote, if anything, and the one chance to reply. */
export function ReviewOfBooking({ bookingId }: { bookingId: string }) {
  const { review, hidden, replyHidden } =
    useApiQuery(getReviewOfBooking, { params: { id: bookingId } }).data ?? {};
  if (hidden) {
    return (
      <Notice message={t("We have hidden this guest's review, and left it out of your rating.")} />
    );
  }
  if (!review) return null;
  return (
    <Section title={t("Your guest's review")}>
      <ReviewCard review={review} replyTitle={t("Your reply")} />
      {replyHidden && (
        <Notice
          title={t("We have hidden your reply")}
          message={t("Guests no longer see it. Write to us if you think that is a mistake.")}
        />
      )}
      {review.reply === null && !replyHidden && <ReplyForm id={review.id} />}
    </Section>
  );
}

function ReplyForm({ id }: { id: string }) {
  const reply = useApiMutation(replyToReview);
  const form = useForm(replyToReview.body, {
    defaults: { text: "" },
    draft: `reply:${id}`,
    onSubmit: (body) => reply.mutateAsync({ params: { id }, body }),
  });
  return (
    <>
      <TextField
        form={form}
        name="text"
        multiline
        label={t("Your reply")}
        hint={t("Everyone can read it, and you can reply only once.")}
      />
      <SubmitButton form={form} variant="secondary" label={t("Post reply")} />
    </>
  );
}
