import { addDays, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { maxDaysAhead } from "@amrai/core/stay";
import { datesProblem } from "@amrai/core/stay-rules";
import { t, translated } from "@amrai/core/translate";
import { wantedDates } from "@amrai/core/wanted-dates";
import { monthName } from "@amrai/core/wording";
import { useState } from "react";
import { useToday } from "../../../api/server-clock";
import { MonthGrid } from "../../../ui/calendar/month-grid";
import { MonthHeader } from "../../../ui/calendar/month-header";
import { ChipChoice } from "../../../ui/chips";
import { choicesOf } from "../../../ui/choice";
import { Segments } from "../../../ui/segments";
import { Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { noDates } from "../search-in-link";
import type { SearchProps } from "../search-in-link";

type StepProps = SearchProps & { onDone: () => void };

const ways = translated(() =>
  choicesOf({ dates: t("Dates"), weekends: t("Any weekend"), any: t("Any time|to travel") }),
);
const monthsOffered = 12;

export function WhenStep(props: StepProps) {
  const [way, setWay] = useState<"dates" | "weekends">(
    props.search.weekendsIn ? "weekends" : "dates",
  );
  function choose(chosen: typeof way | "any") {
    if (chosen !== "any") return setWay(chosen);
    props.onChange(noDates);
    props.onDone();
  }
  return (
    <Stack gap={1}>
      <Segments label={t("How to choose dates")} options={ways} value={way} onChange={choose} />
      {way === "dates" ? <Dates {...props} /> : <Weekends {...props} />}
    </Stack>
  );
}

function Dates({ search: { kind, checkIn, checkOut }, onChange, onDone }: StepProps) {
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const [month, setMonth] = useState(checkIn ?? tomorrow);
  const awaitsCheckOut = kind !== "day" && checkIn !== undefined && !checkOut;
  const canEnd = (date: IsoDate) => awaitsCheckOut && !datesProblem(checkIn, date, today);
  const canStart = (date: IsoDate) => !datesProblem(date, undefined, today);

  function press(date: IsoDate) {
    onChange(canEnd(date) ? { checkOut: date } : { ...noDates, checkIn: date });
    if (canEnd(date) || kind === "day") onDone();
  }
  return (
    <>
      <MonthHeader
        month={month}
        onChange={setMonth}
        min={tomorrow}
        max={addDays(tomorrow, maxDaysAhead)}
      />
      <MonthGrid
        month={month}
        selection={{ from: checkIn, to: checkOut }}
        describeDay={(date) => ({ disabled: !canStart(date) && !canEnd(date) })}
        onPressDay={press}
      />
      {awaitsCheckOut && (
        <Text variant="small" color="muted" align="center" role="status">
          {t("Now choose the day you leave.")}
        </Text>
      )}
    </>
  );
}

function Weekends({ search: { kind, weekendsIn }, onChange, onDone }: StepProps) {
  const today = useToday();
  const months = Array.from({ length: monthsOffered }, (_, ahead) => monthStart(today, ahead))
    .map((first) => ({ value: first.slice(0, 7), label: monthName(first) }))
    .filter(({ value }) => Array.isArray(wantedDates({ kind, weekendsIn: value }, today)));
  function choose(month: string) {
    onChange({ ...noDates, weekendsIn: month });
    onDone();
  }
  return (
    <Stack gap={2} padding={1}>
      <Text variant="small" color="muted">
        {kind === "day"
          ? t("We look for a free Saturday or Sunday in:")
          : t("We look for a free Friday to Sunday in:")}
      </Text>
      <ChipChoice label={t("Month")} options={months} value={weekendsIn} onChange={choose} />
    </Stack>
  );
}
