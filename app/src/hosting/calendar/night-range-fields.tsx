import { addDays } from "@amrai/core/dates";
import { calendarDaysAhead } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { useWatch } from "react-hook-form";
import type { Path } from "react-hook-form";
import { useToday } from "../../api/server-clock";
import { DateField } from "../../ui/forms/date-field";
import type { Form } from "../../ui/forms/use-form";
import { Row } from "../../ui/stack";

export function NightRangeFields<Values extends Nights>({ form }: { form: Form<Values> }) {
  const today = useToday();
  const max = addDays(today, calendarDaysAhead);
  const { from = today } = useWatch({ control: form.control }) as Partial<Nights>;
  return (
    <Row gap={3}>
      <DateField
        flex
        form={form}
        name={"from" as Path<Values>}
        label="First night"
        min={today}
        max={max}
      />
      <DateField
        flex
        form={form}
        name={"to" as Path<Values>}
        label="Last night"
        min={from}
        max={max}
      />
    </Row>
  );
}
