import type { Server } from "@amrai/server/create-server";
import { runDueWork, runJobs } from "./due-work";
import type { StandIns } from "./stand-ins/start-stand-ins";

/** Moves the clock, then does everything that has fallen due. */
export async function advance(server: Server, standIns: StandIns, minutes: number) {
  standIns.clock.advanceMinutes(minutes);
  await standIns.razorpay.catchUp();
  await runDueWork(server);
  await settle(server, standIns);
}

/** Runs waiting jobs, and those that their webhooks bring, without running any sweep. */
export async function settle(server: Server, { razorpay }: StandIns) {
  await runJobs(server);
  await razorpay.catchUp();
  await runJobs(server);
}
