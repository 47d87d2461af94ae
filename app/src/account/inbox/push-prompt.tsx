import { t } from "@amrai/core/translate";
import BellOff from "lucide-react-native/icons/bell-off";
import { Linking } from "react-native";
import { messageOf } from "../../api/api-error";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import type { usePush } from "./use-push";

export function PushPrompt({ asking }: Pick<ReturnType<typeof usePush>, "asking">) {
  const wasDenied = asking.data === false;
  return (
    <Notice
      icon={BellOff}
      title={t("Notifications are off on this phone")}
      message={
        wasDenied
          ? t(
              "Allow them for Amrai in your phone's settings. Your inbox gets everything either way.",
            )
          : t("Turn them on to hear at once about bookings and refunds.")
      }
    >
      {wasDenied ? (
        <Button
          small
          variant="link"
          label={t("Open settings")}
          onPress={() => Linking.openSettings()}
        />
      ) : (
        <Button
          small
          variant="link"
          label={t("Turn on notifications")}
          busy={asking.isPending}
          onPress={() =>
            asking.mutate(undefined, { onError: (error) => toast.error(messageOf(error)) })
          }
        />
      )}
    </Notice>
  );
}
