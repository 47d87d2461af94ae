import { replyToReview } from "@amrai/core/contract/reviews";
import { useApiMutation } from "../../api/queries";
import { useReviewOfBooking } from "../../shared/reviews/queries";
import { ReviewCard } from "../../shared/reviews/review-card";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Section } from "../../ui/section";

/** For the owner: what the guest wrote, if anything, and the one chance to reply. */
export function ReviewOfBooking({ bookingId }: { bookingId: string }) {
  const review = useReviewOfBooking(bookingId).data?.review;
  if (!review) return null;
  return (
    <Section title="Your guest's review">
      <ReviewCard review={review} replyTitle="Your reply" />
      {review.reply === null && <ReplyForm id={review.id} />}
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
        label="Your reply"
        hint="Everyone can read it, and you can reply only once."
      />
      <SubmitButton form={form} variant="secondary" label="Post reply" />
    </>
  );
}
