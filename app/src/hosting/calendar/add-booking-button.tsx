import { t } from "@amrai/core/translate";
import Plus from "lucide-react-native/icons/plus";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { space } from "../../ui/theme";

/** For a screen's header. */
export function AddBookingButton({ propertyId }: { propertyId?: string }) {
  const nav = useNav();
  return (
    <Button
      small
      variant="soft"
      icon={Plus}
      label={t("Add")}
      aria-label={t("Add your own booking")}
      style={{ marginRight: space(2) }}
      onPress={() => nav.go("NewOwnBooking", { propertyId })}
    />
  );
}
