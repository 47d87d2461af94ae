import { after, minuteMs } from "@amrai/core/dates";
import type { Deps } from "../../platform/deps";
import type { Feature } from "../../platform/feature";
import { unlessUnanswered } from "../payments/gateway-failures";
import { lookAtDisputes } from "./note-dispute";

const pollMinutes = 10;

export const disputes: Feature = { sweeps: { pollDisputes } };

async function pollDisputes(deps: Deps) {
  const { db, clock } = deps;
  const now = clock.now();
  const last = await db.selectFrom("disputePolls").select("polledAt").executeTakeFirstOrThrow();
  if (now < after(last.polledAt, pollMinutes * minuteMs)) return;
  await lookAtDisputes(deps)
    .then(() => db.updateTable("disputePolls").set({ polledAt: now }).execute())
    .catch(unlessUnanswered);
}
