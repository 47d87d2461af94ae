import { sendRsvp, tripPageLimits } from "@amrai/core/contract/trip-pages";
import type { Rsvp } from "@amrai/core/contract/trip-pages";
import { Field } from "../../../ui/forms/field";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { TextField } from "../../../ui/forms/text-field";
import { useForm } from "../../../ui/forms/use-form";
import { Segments } from "../../../ui/segments";
import { Sheet } from "../../../ui/sheet";
import { Stepper } from "../../../ui/stepper";

const answers = [
  { value: "yes", label: "I'm coming" },
  { value: "no", label: "I can't come" },
] as const;

interface RsvpSheetProps {
  earlier: Rsvp;
  onAnswer: (rsvp: Rsvp) => Promise<void>;
  onClose: () => void;
}

export function RsvpSheet({ earlier: { name, heads }, onAnswer, onClose }: RsvpSheetProps) {
  const form = useForm(sendRsvp.body, { defaults: { name, heads }, onSubmit: onAnswer });
  return (
    <Sheet
      open
      onClose={onClose}
      title="Are you coming?"
      footer={<SubmitButton form={form} label="Send" />}
    >
      <TextField
        form={form}
        name="name"
        label="Your name"
        kind="name"
        hint="Everyone with the link can see it."
      />
      <Field form={form} name="heads">
        {({ value, onChange }) => (
          <>
            <Segments
              label="Your answer"
              options={answers}
              value={value > 0 ? "yes" : "no"}
              onChange={(answer) => onChange(answer === "yes" ? value || heads || 1 : 0)}
            />
            {value > 0 && (
              <Stepper
                label="People"
                hint="Count yourself too"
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
