import { t } from "@amrai/core/translate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { IconButton } from "./button";
import { Card } from "./card";
import { Row } from "./stack";
import { Text } from "./text";

interface PeriodStepperProps {
  label: string;
  /** How many periods before the present one it is. */
  ago: number;
  mostAgo?: number;
  onChange: (ago: number) => void;
}

export function PeriodStepper({ label, ago, mostAgo = Infinity, onChange }: PeriodStepperProps) {
  return (
    <Card padding={2}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t("Earlier|a period")}
          disabled={ago >= mostAgo}
          onPress={() => onChange(ago + 1)}
        />
        <Text flex variant="strong" align="center" aria-live="polite">
          {label}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t("Later|a period")}
          disabled={ago === 0}
          onPress={() => onChange(ago - 1)}
        />
      </Row>
    </Card>
  );
}
