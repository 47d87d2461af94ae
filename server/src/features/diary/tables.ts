import type { Tick } from "@amrai/core/contract/diary";

declare module "../../platform/database" {
  interface Tables {
    /** What the team has noted at the gate. A stay is a booking or an own booking. */
    stayTicks: { stayId: string; tick: Tick; actorId: string; madeAt: Date };
  }
}
