import { takeSnapshot } from "../../furnished/snapshot";
import { minute } from "../model/arithmetic";
import type { World } from "../world";
import { landHungRequests } from "./faults";

/** Copies the database, and the model with it. The gateway's books are never wound back. */
export async function takeDump(world: World) {
  const { market, model } = world;
  await world.dump?.close();
  const snapshot = await takeSnapshot(market.env.DATABASE_URL);
  const people = [...world.guests, ...model.listings.map(({ owner }) => owner)];
  const windBacks = [model, ...model.listings, ...model.bookings, ...people].map(remember);
  const guests = world.guests.length;
  const known = new Set(transfersAt(world));

  world.dump = {
    close: snapshot.close,
    async restore() {
      await snapshot.restore();
      for (const id of transfersAt(world)) if (!known.has(id)) model.forgotten.add(id);
      const shares = model.bookings.map((it) => Math.max(it.firstShare ?? 0, it.formerShare ?? 0));
      const ids = [...model.bookingsById.keys()];
      for (const windBack of windBacks) windBack();
      for (const id of ids.slice(model.bookings.length))
        model.lostStays.add(id.replaceAll("-", ""));
      model.bookings.forEach((booking, index) => (booking.formerShare = shares[index]));
      world.guests.length = guests;
    },
  };
  return "";
}

/** The database is lost, and the server starts again on the last dump. */
export async function restoreDump(world: World) {
  const { dump } = world;
  if (!dump) return;
  await landHungRequests(world);
  await dump.restore();
  await dump.close();
  world.dump = undefined;
  world.restores++;
  world.now += minute;
  await world.market.restart();
  world.tally.add("fault: a restore from a dump");
  return "";
}

const transfersAt = ({ market }: World) => [
  ...market.razorpay.books.refunds.keys(),
  ...market.razorpay.books.payouts.keys(),
];

/** Gives what puts an object, its lists and its maps back as they are now. Its sets go on. */
function remember(record: object) {
  const copyOf = (value: unknown) =>
    Array.isArray(value) ? [...value] : value instanceof Map ? new Map(value) : value;
  const saved = Object.entries(record).map(([key, value]) => [key, copyOf(value)]);
  return () => {
    for (const key in record) record[key] = undefined;
    Object.assign(record, Object.fromEntries(saved));
  };
}
