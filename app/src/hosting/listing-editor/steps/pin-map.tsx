import { readMapLink } from "@amrai/core/contract/locations";
import { parseCoordinates, shortMapLinkIn } from "@amrai/core/coordinates";
import { t, translated } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import type { Ref } from "react";
import { Linking, Platform } from "react-native";
import type { TextInput } from "react-native";
import { messageOf } from "../../../api/api-error";
import { api } from "../../../api/client";
import type { Position } from "../../../device/map-content";
import { findPosition } from "../../../device/position";
import { Button } from "../../../ui/button";
import { Input } from "../../../ui/forms/input";
import { MapView } from "../../../ui/map/map";
import { Notice } from "../../../ui/notice";
import { Section } from "../../../ui/section";

interface PinMapProps {
  /** The pin, or else what was typed in its place. */
  value: Position | string;
  /** Where to look until there is a pin. */
  region: Position | undefined;
  error: string | undefined;
  onChange: (value: Position | string) => void;
  ref: Ref<TextInput>;
}

export function PinMap({ value, region, error, onChange, ref }: PinMapProps) {
  const pin = typeof value === "string" ? undefined : value;
  const [closeUp, setCloseUp] = useState(pin);
  const [typed, setTyped] = useState<string>();
  const isUnread = typeof value === "string" && value.trim() !== "";

  const shortLink = useMutation({
    mutationFn: (link: string) => api(readMapLink, { query: { link } }),
  });
  const trouble = shortLink.error
    ? messageOf(shortLink.error)
    : t("We can't read that. It should look like 17.3264, 78.2751.");
  const advice = isUnread ? trouble : t("Or paste a Google Maps link, or its numbers.");

  // Resetting keeps a link that is still being opened from moving the pin afterwards.
  function place(position: Position, text?: string) {
    shortLink.reset();
    setTyped(text);
    onChange(toTheMetre(position));
  }

  function goTo(position: Position, text?: string) {
    place(position, text);
    setCloseUp(position);
  }

  function type(text: string) {
    const link = shortMapLinkIn(text);
    const position = link ? undefined : parseCoordinates(text);
    if (position) return goTo(position, text);
    setTyped(text);
    onChange(text);
    if (link) shortLink.mutate(link, { onSuccess: (found) => goTo(found) });
    else shortLink.reset();
  }

  return (
    <Section title={t("Map pin")} hint={t("Zoom in and tap your gate. Drag the pin to adjust it.")}>
      <HereButton onFound={goTo} />
      <MapView
        label={t("Map for your pin")}
        center={closeUp ?? region}
        zoom={closeUp ? 15 : 7}
        pin={pin}
        onMovePin={place}
        style={{ height: 300 }}
      />
      <Input
        ref={ref}
        error={error && isUnread ? trouble : error}
        label={t("Coordinates")}
        hint={shortLink.isPending ? t("Opening the link…") : advice}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={4000}
        value={typed ?? (typeof value === "string" ? value : `${value.lat}, ${value.lng}`)}
        onChangeText={type}
      />
    </Section>
  );
}

function toTheMetre({ lat, lng }: Position) {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

const troubles = translated(() => ({
  denied: t(
    "Amrai needs your location to place the pin. Allow it in your settings, or tap the map.",
  ),
  unavailable: t("We couldn't tell where you are. Turn location on and try again, or tap the map."),
  rough: t("Your device knows only roughly where it is. Drag the pin to your gate."),
}));

function HereButton({ onFound }: { onFound: (position: Position) => void }) {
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
