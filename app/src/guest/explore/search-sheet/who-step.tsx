import { maxPartySize } from "@amrai/core/contract/terms";
import { Stack } from "../../../ui/stack";
import { Stepper } from "../../../ui/stepper";
import type { SearchProps } from "../search-in-link";

export function WhoStep({ search: { kind, guests = 0, visitors = 0 }, onChange }: SearchProps) {
  const isDayOut = kind === "day";
  return (
    <Stack>
      <Stepper
        label="Guests"
        hint={isDayOut ? "Everyone coming" : "Staying the night"}
        min={visitors > 0 ? 1 : 0}
        max={maxPartySize}
        value={guests}
        onChange={(count) => onChange({ guests: count })}
      />
      {!isDayOut && (
        <Stepper
          label="Day visitors"
          hint="Not sleeping over"
          max={maxPartySize}
          value={visitors}
          onChange={(count) => onChange({ visitors: count, guests: Math.max(guests, 1) })}
        />
      )}
    </Stack>
  );
}
