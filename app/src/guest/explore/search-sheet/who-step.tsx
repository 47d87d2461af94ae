import { maxPartySize } from "@amrai/core/contract/terms";
import { t } from "@amrai/core/translate";
import { Stack } from "../../../ui/stack";
import { Stepper } from "../../../ui/stepper";
import type { SearchProps } from "../search-in-link";

export function WhoStep({ search: { kind, guests = 0, visitors = 0 }, onChange }: SearchProps) {
  const isDayOut = kind === "day";
  return (
    <Stack>
      <Stepper
        label={t("Guests")}
        hint={isDayOut ? t("Everyone coming") : t("Staying the night")}
        min={visitors > 0 ? 1 : 0}
        max={maxPartySize}
        value={guests}
        onChange={(count) => onChange({ guests: count })}
      />
      {!isDayOut && (
        <Stepper
          label={t("Day visitors")}
          hint={t("Not sleeping over")}
          max={maxPartySize}
          value={visitors}
          onChange={(count) => onChange({ visitors: count, guests: Math.max(guests, 1) })}
        />
      )}
    </Stack>
  );
}
