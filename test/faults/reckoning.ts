import { sql } from "kysely";
import { Auditor } from "../simulation/auditor";
import { day, hour, minute } from "../simulation/model/arithmetic";
import { ensure } from "../simulation/model/violation";
import type { World } from "../simulation/world";
import type { Crowd } from "./crowd";

/** Replays all that the processes recorded through the model, then lets every stay end and be paid for. */
export async function reckon(world: World, crowd: Crowd) {
  const { market, model, tally } = world;
  const auditor = new Auditor(market, model);
  const unentered = new Map(crowd.granted.map((grant) => [grant.id, grant]));
  function enterGrants(before: number, id?: string) {
    for (const grant of unentered.values()) {
      if (grant.at >= before && grant.id !== id) continue;
      unentered.delete(grant.id);
      grant.enter();
    }
  }

  market.razorpay.webhooks.apiUrl = market.url;
  // The queue keeps its own time, in which the same minutes must pass.
  await sql`
    update graphile_worker._private_jobs set locked_at = locked_at - interval '6 minutes'
  `.execute(market.db);
  world.now = Date.now();
  for (const wait of [6 * minute, 5 * day, 365 * day, day, hour]) await pass(world, wait);

  const { moves } = await auditor.audit({
    swept: true,
    beforeMove(at, id, move) {
      enterGrants(at, id);
      const booking = model.bookingsById.get(id);
      if (booking && crowd.asked.has(`${id} ${move}`)) booking.awaited = { move };
    },
  });
  enterGrants(Infinity);

  const made = new Set(moves.map(({ booking, move }) => `${booking} ${move}`));
  for (const { move } of moves) tally.add(`move: ${move}`);
  for (const move of crowd.acknowledged) {
    ensure("survives", made.has(move), `"${move}" was acknowledged, and is not on record.`);
  }
  for (const id of crowd.paid) {
    ensure("survives", model.bookingsById.get(id)!.sold, `${id} was paid in time, and not sold.`);
  }
  for (const [place, paise] of Object.entries(await auditor.closeBooks(world.staff))) {
    tally.add(`paise: ${place}`, paise);
  }
}

/** A sweep takes a batch at a time, so the minute is repeated until nothing is due. */
async function pass(world: World, ms: number) {
  world.now += ms;
  const now = new Date(world.now);
  const anyDue = sql`
    select from bookings where earns_at <= ${now}
      or status = 'confirmed' and ends_at < ${new Date(world.now - day)}
    union all select from bookings where status = 'pending_payment' and expires_at <= ${now}
    union all select from refunds where check_at <= ${now}
    union all select from payouts where check_at <= ${now}
    limit 1`;
  do await world.market.advance(0);
  while ((await anyDue.execute(world.market.db)).rows.length > 0);
}
