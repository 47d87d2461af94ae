import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useConfig } from "../api/config";
import { ListRow } from "../ui/list-row";
import { openOutside } from "../ui/share";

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
