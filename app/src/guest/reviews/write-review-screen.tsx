import type { Booking } from "@amrai/core/contract/bookings";
import { reviewLength, writeReview } from "@amrai/core/contract/reviews";
import { reviewDays } from "@amrai/core/lifecycle";
import { useWatch } from "react-hook-form";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { PlaceSummary } from "../../shared/property/place-summary";
import { describeDates } from "../../shared/stay/describe-stay";
import { EmptyState } from "../../ui/empty-state";
import { Field } from "../../ui/forms/field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { StarPicker } from "../../ui/stars";
import { Text } from "../../ui/text";
import { useBooking } from "../trips/queries";

const title = "Write a review";
const verdicts = ["Tap a star", "Terrible", "Poor", "Fine", "Very good", "Wonderful"];

export function WriteReviewScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={title} width="narrow" query={useBooking(id)}>
      {(booking) =>
        booking.actions.includes("review") ? <ReviewForm booking={booking} /> : <Closed id={id} />
      }
    </QueryScreen>
  );
}

function ReviewForm({ booking }: { booking: Booking }) {
  const { id } = booking;
  const nav = useNav();
  const write = useApiMutation(writeReview);
  const form = useForm(writeReview.body, {
    defaults: { text: "" },
    draft: `review:${id}`,
    async onSubmit(body) {
      await write.mutateAsync({ params: { id }, body });
      toast.success("Thank you. Your review is posted.");
      nav.backTo("Trip", { id });
    },
  });
  const { length } = Array.from(useWatch({ control: form.control, name: "text" }).trim());
  const { min, max } = reviewLength;
  return (
    <Screen title={title} width="narrow" footer={<SubmitButton form={form} label="Post review" />}>
      <PlaceSummary
        photo={booking.cover}
        name={booking.propertyName}
        detail={describeDates(booking)}
      />
      <Field form={form} name="stars">
        {(stars) => (
          <Stack gap={1}>
            <Text variant="heading">How was your stay?</Text>
            <StarPicker {...stars} />
            <Text color="muted">{verdicts[stars.value] ?? verdicts[0]}</Text>
          </Stack>
        )}
      </Field>
      <TextField
        form={form}
        name="text"
        multiline
        label="Your review"
        placeholder="What should the next group know?"
        hint={length < min ? `At least ${min} characters` : `${length} of ${max} characters`}
      />
      <Text variant="small" color="muted">
        Your review is public, is signed with your first name, and can't be changed later.
      </Text>
    </Screen>
  );
}

function Closed({ id }: { id: string }) {
  const nav = useNav();
  return (
    <Screen title={title} width="narrow">
      <EmptyState
        drawing="reviews"
        title="This stay can't be reviewed now"
        message={`A stay takes one review, in the ${reviewDays} days after it is completed.`}
        action={{ label: "See your trip", onPress: () => nav.backTo("Trip", { id }) }}
      />
    </Screen>
  );
}
