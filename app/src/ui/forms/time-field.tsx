import { formatTime } from "@amrai/core/wording";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useWindowDimensions } from "react-native";
import { ChipChoice } from "../chips";
import { Sheet } from "../sheet";
import { Labelled } from "./field";
import type { LabelledProps } from "./field";
import { PickerButton } from "./input";
import { useField } from "./use-field";
import type { FieldOf } from "./use-field";

const firstHours = { Morning: 6, Afternoon: 12, Evening: 18, Night: 0 };

/** A time of day, to the half hour. */
export function TimeField<Values extends FieldValues>({
  form,
  name,
  ...labelled
}: FieldOf<Values> & LabelledProps & { label: string }) {
  const { value, onChange, error, ref } = useField({ form, name });
  const [open, setOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const choose = (time: string) => {
    onChange(time);
    setOpen(false);
  };
  return (
    <>
      <PickerButton
        {...labelled}
        {...{ error, ref }}
        icon={Clock}
        text={value ? formatTime(value) : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={labelled.label}>
        {Object.entries(firstHours).map(([part, hour]) => (
          <Labelled key={part} label={part}>
            <ChipChoice
              label={part}
              columnWidth={96 * fontScale}
              options={sixHoursFrom(hour)}
              value={value}
              onChange={choose}
            />
          </Labelled>
        ))}
      </Sheet>
    </>
  );
}

function sixHoursFrom(firstHour: number) {
  return Array.from({ length: 12 }, (_, index) => {
    const hour = String(firstHour + Math.floor(index / 2)).padStart(2, "0");
    const value = `${hour}:${index % 2 === 0 ? "00" : "30"}`;
    return { value, label: formatTime(value) };
  });
}
