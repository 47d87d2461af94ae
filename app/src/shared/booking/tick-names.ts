import { orElse } from "@amrai/core/or-else";

export const tickNames = orElse("Noted at the gate", {
  arrived: "Guests arrived",
  ids_seen: "IDs seen",
  left: "Guests left",
});
