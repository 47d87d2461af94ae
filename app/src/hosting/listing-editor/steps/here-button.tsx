import { t, translated } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { Linking, Platform } from "react-native";
import type { Position } from "../../../device/map-content";
import { findPosition } from "../../../device/position";
import { Button } from "../../../ui/button";
import { Notice } from "../../../ui/notice";

const troubles = translated(() => ({
  denied: t(
    "Amrai needs your location to place the pin. Allow it in your settings, or tap the map.",
  ),
  unavailable: t("We couldn't tell where you are. Turn location on and try again, or tap the map."),
  rough: t("Your device knows only roughly where it is. Drag the pin to your gate."),
}));

export function HereButton({ onFound }: { onFound: (position: Position) => void }) {
  const { mutate, data, isPending } = useMutation({
    mutationFn: findPosition,
    onSuccess: (fix) => "position" in fix && onFound(fix.position),
  });
  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t("I'm here now")}
        busy={isPending}
        onPress={mutate}
      />
      {data && data.status !== "found" && (
        <Notice tone="warning" message={troubles[data.status]}>
          {data.status === "denied" && Platform.OS !== "web" && (
            <Button
              variant="link"
              label={t("Open settings")}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
    </>
  );
}
