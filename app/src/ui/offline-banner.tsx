import { t } from "@amrai/core/translate";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useOnline } from "../api/online";
import { Icon } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { space, useColors } from "./theme";

export function OfflineBanner({ topInset }: { topInset: number }) {
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <Row
      role="status"
      gap={2}
      padding={2}
      justify="center"
      style={{ paddingTop: topInset + space(2), backgroundColor: colors.warningSoft }}
    >
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="small" weight="medium" color="warning">
        {t("You're offline. Saved pages still open.")}
      </Text>
    </Row>
  );
}
