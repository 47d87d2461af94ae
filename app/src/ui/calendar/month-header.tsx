import { monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatMonth } from "@amrai/core/wording";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { IconButton } from "../button";
import { Row } from "../stack";
import { Text } from "../text";

interface MonthHeaderProps {
  month: IsoDate;
  /** Gets the first day of the month turned to. */
  onChange: (month: IsoDate) => void;
  min?: IsoDate;
  max?: IsoDate;
}

export function MonthHeader({ month, onChange, min, max }: MonthHeaderProps) {
  return (
    <Row>
      <Text flex variant="strong" aria-live="polite" style={{ fontSize: 17 }}>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        disabled={Boolean(min && monthStart(month) <= min)}
        onPress={() => onChange(monthStart(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label="Next month"
        disabled={Boolean(max && monthStart(month, 1) > max)}
        onPress={() => onChange(monthStart(month, 1))}
      />
    </Row>
  );
}
