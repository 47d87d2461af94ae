import type { ClockTime } from "@amrai/core/dates";
import { currentLanguage } from "@amrai/core/language";
import { t, translated } from "@amrai/core/translate";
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

const partsOfDay = translated(() => [
  { part: t("Morning"), firstHour: 6 },
  { part: t("Afternoon"), firstHour: 12 },
  { part: t("Evening"), firstHour: 18 },
  { part: t("Night"), firstHour: 0 },
]);

/** A time of day, to the half hour. */
export function TimeField<Values extends FieldValues>({
  form,
  name,
  min = "00:00",
  max = "23:30",
  ...labelled
}: FieldOf<Values> & LabelledProps & { label: string; min?: ClockTime; max?: ClockTime }) {
  const { value, onChange, error, ref } = useField({ form, name });
  const [open, setOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  // Other languages name the part of the day in each time.
  const chipWidth = currentLanguage() === "en" ? 96 : 140;
  const parts = partsOfDay
    .map(({ part, firstHour }) => ({
      part,
      times: sixHoursFrom(firstHour).filter((time) => min <= time.value && time.value <= max),
    }))
    .filter(({ times }) => times.length > 0);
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
        {parts.map(({ part, times }) => (
          <Labelled key={part} label={part}>
            <ChipChoice
              label={part}
              columnWidth={chipWidth * fontScale}
              options={times}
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
