import { orElse } from "@amrai/core/or-else";
import { t, translated } from "@amrai/core/translate";

export const tickNames = translated(() =>
  orElse(t("Noted at the gate"), {
    arrived: t("Guests arrived"),
    ids_seen: t("IDs seen"),
    left: t("Guests left"),
  }),
);
