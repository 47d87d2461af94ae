import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useConfig } from "../../api/config";
import { openOutside } from "../../device/share";
import { ListRow } from "../../ui/list-row";

export function HelpRow({ subject }: { subject: string }) {
  const address = useConfig().data?.supportEmail;
  if (!address) return null;
  return (
    <ListRow
      icon={LifeBuoy}
      title="Get help from Amrai"
      subtitle={address}
      onPress={() => openOutside(`mailto:${address}?subject=${encodeURIComponent(subject)}`)}
    />
  );
}
