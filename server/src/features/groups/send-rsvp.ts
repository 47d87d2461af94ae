import { tripPageLimits } from "@amrai/core/contract/trip-pages";
import type { Rsvp } from "@amrai/core/contract/trip-pages";
import type { Deps } from "../../platform/deps";
import { ensureRoomFor, friendOn, linkEnded, spendAnswer } from "./links";
import type { AnsweringVisit } from "./links";
import { isShareable, readTripPage } from "./read-trip-page";

export async function sendRsvp(deps: Deps, visit: AnsweringVisit, rsvp: Rsvp) {
  await spendAnswer(deps, visit);
  await deps.db.transaction().execute(async (tx) => {
    const page = await tx
      .selectFrom("tripPages as page")
      .innerJoin("bookings", "bookings.id", "page.bookingId")
      .select(["page.id", "status", "checkOut"])
      .where("token", "=", visit.token)
      .forNoKeyUpdate("page")
      .executeTakeFirst();
    const now = deps.clock.now();
    if (!page || !isShareable(page, now)) throw linkEnded();

    const friend = friendOn(page, visit.key);
    const others = await tx
      .selectFrom("rsvps")
      .select("name")
      .where("tripPageId", "=", page.id)
      .where("friend", "<>", friend)
      .execute();
    ensureRoomFor(rsvp.name, others, tripPageLimits.rsvps);
    await tx
      .insertInto("rsvps")
      .values({ ...rsvp, tripPageId: page.id, friend, createdAt: now })
      .onConflict((again) => again.columns(["tripPageId", "friend"]).doUpdateSet(rsvp))
      .execute();
  });
  return readTripPage(deps, visit);
}
