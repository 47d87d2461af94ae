import { parseCoordinates } from "@amrai/core/coordinates";
import { useState } from "react";
import type { Ref } from "react";
import type { TextInput } from "react-native";
import type { Position } from "../../../device/map-content";
import { Input } from "../../../ui/forms/input";
import { MapView } from "../../../ui/map/map";
import { Section } from "../../../ui/section";

interface PinMapProps {
  pin: Position | undefined;
  /** Where to look until there is a pin. */
  region: Position | undefined;
  error: string | undefined;
  onMove: (position: Position) => void;
  ref: Ref<TextInput>;
}

export function PinMap({ pin, region, error, onMove, ref }: PinMapProps) {
  const [closeUp, setCloseUp] = useState(pin);
  const [typed, setTyped] = useState<string>();
  const isUnread = Boolean(typed?.trim()) && !parseCoordinates(typed ?? "");

  function type(text: string) {
    setTyped(text);
    const position = parseCoordinates(text);
    if (!position) return;
    onMove(toTheMetre(position));
    setCloseUp(position);
  }

  return (
    <Section title="Map pin" hint="Zoom in and tap your gate. Drag the pin to adjust it.">
      <MapView
        label="Map for your pin"
        center={closeUp ?? region}
        zoom={closeUp ? 15 : 7}
        pin={pin}
        onMovePin={(position) => {
          setTyped(undefined);
          onMove(toTheMetre(position));
        }}
        style={{ height: 300 }}
      />
      <Input
        {...{ ref, error }}
        label="Coordinates"
        hint={
          isUnread
            ? "We can't read that yet. It should look like 17.3264, 78.2751."
            : "Or hold the spot in Google Maps, and paste its numbers here."
        }
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={1000}
        value={typed ?? (pin ? `${pin.lat}, ${pin.lng}` : "")}
        onChangeText={type}
      />
    </Section>
  );
}

function toTheMetre({ lat, lng }: Position) {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}
