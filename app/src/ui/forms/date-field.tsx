import type { IsoDate } from "@amrai/core/dates";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useToday } from "../../api/server-clock";
import type { DayLook } from "../calendar/day-cell";
import { MonthGrid } from "../calendar/month-grid";
import { MonthHeader } from "../calendar/month-header";
import { formatDay } from "../dates";
import { Sheet } from "../sheet";
import type { LabelledProps } from "./field";
import { PickerButton } from "./input";
import { useField } from "./use-field";
import type { FieldOf } from "./use-field";

interface DateProps extends LabelledProps {
  label: string;
  placeholder?: string;
  min?: IsoDate;
  max?: IsoDate;
  looks?: Map<IsoDate, DayLook>;
  onShowMonth?: (month: IsoDate) => void;
}

export function DateField<Values extends FieldValues>(props: FieldOf<Values> & DateProps) {
  const { form, name, min, max, looks, onShowMonth, ...labelled } = props;
  const { onChange, error, ref, ...field } = useField({ form, name });
  const value = field.value as IsoDate | undefined;
  const today = useToday();
  const [month, setMonth] = useState<IsoDate>();
  const close = () => setMonth(undefined);
  function show(month: IsoDate) {
    setMonth(month);
    onShowMonth?.(month);
  }
  return (
    <>
      <PickerButton
        {...labelled}
        {...{ error, ref }}
        icon={CalendarDays}
        text={value ? formatDay(value) : undefined}
        onPress={() => show([value, min].find(Boolean) ?? today)}
      />
      {month && (
        <Sheet open onClose={close} title={labelled.label}>
          <MonthHeader {...{ month, min, max }} onChange={show} />
          <MonthGrid
            month={month}
            fixedHeight
            selection={{ from: value }}
            describeDay={(date) => ({
              ...looks?.get(date),
              disabled: Boolean(min && date < min) || Boolean(max && date > max),
            })}
            onPressDay={(date) => {
              onChange(date);
              close();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
