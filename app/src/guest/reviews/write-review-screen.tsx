import type { Booking } from "@amrai/core/contract/bookings";
import { reviewLength, writeReview } from "@amrai/core/contract/reviews";
import { reviewDays } from "@amrai/core/lifecycle";
import { t, translated } from "@amrai/core/translate";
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

const frame = translated(() => ({ title: t("Write a review"), width: "narrow" }));
const verdicts = translated(() => [
  t("Tap a star"),
  t("Terrible"),
  t("Poor"),
  t("Fine"),
  t("Very good"),
  t("Wonderful"),
]);

export function WriteReviewScreen({ id }: { id: string }) {
  return (
    <QueryScreen {...frame} query={useBooking(id)}>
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
      toast.success(t("Thank you. Your review is posted."));
      nav.backTo("Trip", { id });
    },
  });
  const { length } = Array.from(useWatch({ control: form.control, name: "text" }).trim());
  const { min, max } = reviewLength;
  return (
    <Screen {...frame} footer={<SubmitButton form={form} label={t("Post review")} />}>
      <PlaceSummary
        photo={booking.cover}
        name={booking.propertyName}
        detail={describeDates(booking)}
      />
      <Field form={form} name="stars">
        {(stars) => (
          <Stack gap={1}>
            <Text variant="heading">{t("How was your stay?")}</Text>
            <StarPicker {...stars} />
            <Text color="muted">{verdicts[stars.value] ?? verdicts[0]}</Text>
          </Stack>
        )}
      </Field>
      <TextField
        form={form}
        name="text"
        multiline
        label={t("Your review")}
        placeholder={t("What should the next group know?")}
        hint={
          length < min
            ? t("At least {min} characters", { min })
            : t("{length} of {max} characters", { length, max })
        }
      />
      <Text variant="small" color="muted">
        {t("Your review is public, is signed with your first name, and can't be changed later.")}
      </Text>
    </Screen>
  );
}

function Closed({ id }: { id: string }) {
  const nav = useNav();
  return (
    <Screen {...frame}>
      <EmptyState
        drawing="reviews"
        title={t("This stay can't be reviewed now")}
        message={t("A stay takes one review, in the {days} days after it is completed.", {
          days: reviewDays,
        })}
        action={{ label: t("See your trip"), onPress: () => nav.backTo("Trip", { id }) }}
      />
    </Screen>
  );
}
