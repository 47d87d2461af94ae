import type { Availability } from "@amrai/core/contract/property-page";
import { addDays, datesBetween, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { maxDaysAhead, maxNights } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import type { StayChoice } from "../../navigation/params";
import { describeDates } from "./describe-stay";
import { requestOf } from "./stay-choice";
import type { PickerProps } from "./stay-choice";
import { Button } from "../../ui/button";
import { DayLegend } from "../../ui/calendar/day-cell";
import { MonthGrid } from "../../ui/calendar/month-grid";
import { MonthHeader } from "../../ui/calendar/month-header";
import { Notice } from "../../ui/notice";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { touchSize } from "../../ui/theme";
import { calendarDays } from "./calendar-days";

export function StayMonths(props: PickerProps & { availability: Availability }) {
  const { property, availability, choice, onChange } = props;
  const tomorrow = addDays(availability.today, 1);
  const [turnedTo, setTurnedTo] = useState<IsoDate>();
  const [rule, setRule] = useState<string>();
  const month =
    turnedTo ?? (choice.checkIn && choice.checkIn > tomorrow ? choice.checkIn : tomorrow);
  const days = calendarDays(property, availability, choice);
  const hasPartTakenDay = datesBetween(monthStart(month), monthStart(month, 1)).some(
    (date) => days.describe(date).tone === "partTaken",
  );

  function apply(outcome: ReturnType<typeof days.press>) {
    setTurnedTo(month);
    setRule(outcome.rule);
    if (outcome.dates) onChange(outcome.dates);
  }

  return (
    <Stack gap={1}>
      <MonthHeader
        month={month}
        min={tomorrow}
        max={addDays(availability.today, maxDaysAhead + maxNights)}
        onChange={setTurnedTo}
      />
      <MonthGrid
        month={month}
        selection={{ from: choice.checkIn, to: choice.checkOut }}
        describeDay={days.describe}
        onPressDay={(date) => apply(days.press(date))}
      />
      {hasPartTakenDay && <DayLegend labels={{ partTaken: t("Part of the day is taken") }} />}
      <Stack aria-live="polite">
        {rule !== undefined && <Notice tone="warning" message={rule} />}
        <Row gap={3} style={{ minHeight: touchSize }}>
          <Text flex variant="label" color={requestOf(choice) ? "text" : "muted"}>
            {prompt(choice)}
          </Text>
          {choice.checkIn !== undefined && (
            <Button
              small
              variant="link"
              label={t("Clear dates")}
              onPress={() => apply({ dates: { checkIn: undefined, checkOut: undefined } })}
            />
          )}
        </Row>
      </Stack>
    </Stack>
  );
}

function prompt(choice: StayChoice) {
  const request = requestOf(choice);
  if (request) return describeDates(request);
  if (choice.slotId) return t("Choose your day");
  return choice.checkIn ? t("Now choose your check-out") : t("Choose your check-in");
}
