import { parseCoordinates } from "@amrai/core/coordinates";
import { useState } from "react";
import type { Ref } from "react";
import type { TextInput } from "react-native";
import type { Position } from "../../../device/map-content";
import { Input } from "../../../ui/forms/input";
import { MapView } from "../../../ui/map/map";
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

const unreadable = "We can't read that. It should look like 17.3264, 78.2751.";

export function PinMap({ value, region, error, onChange, ref }: PinMapProps) {
  const pin = typeof value === "string" ? undefined : value;
  const [closeUp, setCloseUp] = useState(pin);
  const [typed, setTyped] = useState<string>();
  const isUnread = typeof value === "string" && value.trim() !== "";

  function type(text: string) {
    setTyped(text);
    const position = parseCoordinates(text);
    onChange(position ? toTheMetre(position) : text);
    if (position) setCloseUp(position);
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
          onChange(toTheMetre(position));
        }}
        style={{ height: 300 }}
      />
      <Input
        ref={ref}
        error={error && isUnread ? unreadable : error}
        label="Coordinates"
        hint={
          isUnread ? unreadable : "Or hold the spot in Google Maps, and paste its numbers here."
        }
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
