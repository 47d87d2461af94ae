import { sendRsvp, tripPageLimits } from "@amrai/core/contract/trip-pages";
import type { Rsvp } from "@amrai/core/contract/trip-pages";
import { t, translated } from "@amrai/core/translate";
import { Field } from "../../../ui/forms/field";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { useForm } from "../../../ui/forms/use-form";
import { Segments } from "../../../ui/segments";
import { Sheet } from "../../../ui/sheet";
import { Stepper } from "../../../ui/stepper";
import { FriendNameField } from "../friend-name-field";

const answers = translated(
  () =>
    [
      { value: "yes", label: t("I'm coming") },
      { value: "no", label: t("I can't come") },
    ] as const,
);

interface RsvpSheetProps {
  /** Of the trip page. */
  token: string;
  earlier: Rsvp;
  onAnswer: (rsvp: Rsvp) => Promise<void>;
  onClose: () => void;
}

export function RsvpSheet({ token, earlier: { name, heads }, onAnswer, onClose }: RsvpSheetProps) {
  const form = useForm(sendRsvp.body, {
    defaults: { name, heads },
    draft: `rsvp:${token}`,
    onSubmit: onAnswer,
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={t("Are you coming?")}
      footer={<SubmitButton form={form} label={t("Send")} />}
    >
      <FriendNameField form={form} name="name" />
      <Field form={form} name="heads">
        {({ value, onChange }) => (
          <>
            <Segments
              label={t("Your answer")}
              options={answers}
              value={value > 0 ? "yes" : "no"}
              onChange={(answer) => onChange(answer === "yes" ? value || heads || 1 : 0)}
            />
            {value > 0 && (
              <Stepper
                label={t("People")}
                hint={t("Count yourself too")}
                min={1}
                max={tripPageLimits.headsEach}
                {...{ value, onChange }}
              />
            )}
          </>
        )}
      </Field>
    </Sheet>
  );
}
