import { addDays, datesBetween, weekdayOf } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { monthName, shortMonthName, weekdayNames } from "@amrai/core/wording";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useToday } from "../../api/server-clock";
import { Button, IconButton } from "../../ui/button";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

interface TimelineHeaderProps {
  first: IsoDate;
  days: number;
  onTurn: (first: IsoDate) => void;
}

export function TimelineHeader({ first, days, onTurn }: TimelineHeaderProps) {
  const today = useToday();
  return (
    <>
      <Row>
        <Text flex variant="strong" aria-live="polite">
          {headingOf(first, addDays(first, days - 1))}
        </Text>
        {first !== today && (
          <Button small variant="quiet" label={t("Today")} onPress={() => onTurn(today)} />
        )}
        <IconButton
          icon={ChevronLeft}
          label={t("Previous week")}
          onPress={() => onTurn(addDays(first, -7))}
        />
        <IconButton
          icon={ChevronRight}
          label={t("Next week")}
          onPress={() => onTurn(addDays(first, 7))}
        />
      </Row>
      <Row aria-hidden>
        {datesBetween(first, addDays(first, days)).map((date) => (
          <Stack key={date} flex align="center">
            <Text
              variant="caption"
              color={date === today ? "accent" : "muted"}
              maxFontSizeMultiplier={1.3}
            >
              {date === today ? t("Today") : weekdayNames[weekdayOf(date)]}
            </Text>
            <Text
              variant="strong"
              color={date === today ? "accent" : "text"}
              maxFontSizeMultiplier={1.3}
            >
              {dayOf(date)}
            </Text>
          </Stack>
        ))}
      </Row>
    </>
  );
}

/** "11 – 17 Feb". The weekdays are just below, and would not fit beside the buttons. */
function headingOf(first: IsoDate, last: IsoDate) {
  const withMonth = (date: IsoDate) => `${dayOf(date)}\u00a0${shortMonthName(date)}`;
  const isOneMonth = monthName(first) === monthName(last);
  return `${isOneMonth ? dayOf(first) : withMonth(first)}\u00a0– ${withMonth(last)}`;
}

const dayOf = (date: IsoDate) => Number(date.slice(8));
