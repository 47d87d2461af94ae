import { monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatMonth, monthName } from "@amrai/core/wording";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useToday } from "../../api/server-clock";
import { IconButton } from "../button";
import { ChipChoice } from "../chips";
import { Labelled } from "../forms/field";
import { Icon } from "../icon";
import { Sheet } from "../sheet";
import { Row } from "../stack";
import { Text } from "../text";
import { space, touchSize } from "../theme";
import { Touchable } from "../touchable";

const mostMonthsOffered = 25;

interface MonthHeaderProps {
  month: IsoDate;
  /** Gets the first day of the month turned to. */
  onChange: (month: IsoDate) => void;
  min?: IsoDate;
  max?: IsoDate;
}

export function MonthHeader({ month, onChange, min, max }: MonthHeaderProps) {
  const [isJumping, setJumping] = useState(false);
  function jump(to: IsoDate) {
    onChange(to);
    setJumping(false);
  }
  return (
    <Row>
      <Row flex>
        <Touchable
          accessibilityHint={t("Jumps to another month")}
          onPress={() => setJumping(true)}
          style={{
            flexDirection: "row",
            alignItems: "center",
            gap: space(1),
            minHeight: touchSize,
            flexShrink: 1,
          }}
        >
          <Text variant="strong" aria-live="polite" style={{ fontSize: 17, flexShrink: 1 }}>
            {formatMonth(month)}
          </Text>
          <Icon icon={ChevronDown} size={18} color="muted" />
        </Touchable>
      </Row>
      {isJumping && (
        <Sheet open title={t("Go to a month")} onClose={() => setJumping(false)}>
          <MonthChoices {...{ month, min, max }} onChange={jump} />
        </Sheet>
      )}
      <IconButton
        icon={ChevronLeft}
        label={t("Previous month")}
        disabled={Boolean(min && monthStart(month) <= min)}
        onPress={() => onChange(monthStart(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t("Next month")}
        disabled={Boolean(max && monthStart(month, 1) > max)}
        onPress={() => onChange(monthStart(month, 1))}
      />
    </Row>
  );
}

/** The months from this one on, a year at a time. */
function MonthChoices({ month, onChange, min, max }: MonthHeaderProps) {
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const first = min && min > today ? min : today;
  const months = Array.from({ length: mostMonthsOffered }, (_, ahead) =>
    monthStart(first, ahead),
  ).filter((each) => !max || each <= max);
  const years = new Set(months.map((each) => each.slice(0, 4)));
  return [...years].map((year) => (
    <Labelled key={year} label={year}>
      <ChipChoice
        label={year}
        columnWidth={104 * fontScale}
        options={months
          .filter((each) => each.startsWith(year))
          .map((value) => ({ value, label: monthName(value) }))}
        value={monthStart(month)}
        onChange={onChange}
      />
    </Labelled>
  ));
}
