import type { ShortlistPlan } from "@amrai/core/contract/shortlists";
import { addDays } from "@amrai/core/dates";
import { maxDaysAhead, maxNights } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import { useWatch } from "react-hook-form";
import { useToday } from "../../../api/server-clock";
import { DateField } from "../../../ui/forms/date-field";
import type { Form } from "../../../ui/forms/use-form";
import { Segments } from "../../../ui/segments";
import { Row, Stack } from "../../../ui/stack";

const kinds = translated(
  () =>
    [
      { value: "overnight", label: t("Overnight") },
      { value: "day", label: t("Day out") },
    ] as const,
);

export function PlanDates({ form }: { form: Form<ShortlistPlan> }) {
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const { checkIn = tomorrow, checkOut } = useWatch({ control: form.control });
  const isDayOut = checkOut === null;
  const nextMorning = addDays(checkIn, 1);
  return (
    <Stack gap={3}>
      <Segments
        label={t("Kind of stay")}
        options={kinds}
        value={isDayOut ? "day" : "overnight"}
        onChange={(kind) =>
          form.setValue("checkOut", kind === "day" ? null : (checkOut ?? nextMorning))
        }
      />
      <Row gap={3}>
        <DateField
          flex
          form={form}
          name="checkIn"
          label={isDayOut ? t("Date") : t("Check-in")}
          min={tomorrow}
          max={addDays(today, maxDaysAhead)}
        />
        {!isDayOut && (
          <DateField
            flex
            form={form}
            name="checkOut"
            label={t("Check-out")}
            min={nextMorning}
            max={addDays(checkIn, maxNights)}
          />
        )}
      </Row>
    </Stack>
  );
}
