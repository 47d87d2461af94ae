import type { Dashboard } from "@amrai/core/contract/earnings";
import { t } from "@amrai/core/translate";
import MailQuestion from "lucide-react-native/icons/mail-question-mark";
import { useNav } from "../../navigation/use-nav";
import { Card } from "../../ui/card";
import { ListRow } from "../../ui/list-row";
import { space } from "../../ui/theme";

export const waitingCount = (dashboard?: Dashboard) =>
  (dashboard?.pendingRequests ?? 0) + (dashboard?.pendingChanges ?? 0);

export function WaitingRequests({ count }: { count: number }) {
  const nav = useNav();
  const tone = count > 0 ? "accent" : undefined;
  return (
    <Card tone={tone} padding={1} style={{ paddingHorizontal: space(4) }}>
      <ListRow
        icon={MailQuestion}
        color={tone}
        title={
          count > 0
            ? t("{count, plural, one {# request} other {# requests}} to answer", { count })
            : t("No requests waiting")
        }
        onPress={() => nav.go("HostRequests")}
      />
    </Card>
  );
}
