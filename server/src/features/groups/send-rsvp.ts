import { tripPageLimits } from "@amrai/core/contract/trip-pages";
import type { Rsvp } from "@amrai/core/contract/trip-pages";
import { t } from "@amrai/core/translate";
import { firstName } from "@amrai/core/wording";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { answerOf, ensureRoomFor, friendOn, isSameName, linkEnded, countAnswer } from "./links";
import type { AnsweringVisit } from "./links";
import { isShareable, readTripPage } from "./read-trip-page";

export async function sendRsvp(deps: Deps, visit: AnsweringVisit, rsvp: Rsvp) {
  await countAnswer(deps, visit);
  await deps.db.transaction().execute(async (tx) => {
    const page = await tx
      .selectFrom("tripPages as page")
      .innerJoin("bookings", "bookings.id", "page.bookingId")
      .innerJoin("users", "users.id", "bookings.guestId")
      .select(["page.id", "status", "checkOut", "users.name as organiserName"])
      .where("token", "=", visit.token)
      .forNoKeyUpdate("page")
      .executeTakeFirst();
    const now = deps.clock.now();
    if (!page || !isShareable(page, now)) throw linkEnded();

    const answers = await tx
      .selectFrom("rsvps")
      .select(["name", "friend"])
      .where("tripPageId", "=", page.id)
      .execute();
    const friend = answerOf(visit, page, answers)?.friend ?? friendOn(page, visit.key);
    const others = answers.filter((answer) => answer.friend !== friend);
    const organiser = firstName(page.organiserName);
    if (isSameName(rsvp.name, organiser)) {
      throw invalid(
        "name",
        t("{name} is counted already. If you share the name, add your surname.", {
          name: organiser,
        }),
      );
    }
    const ifTaken = t(
      "Someone has answered with this name. If that was you, you are counted already, and {name} can send you your own link for this device. If not, add your surname.",
      { name: organiser },
    );
    ensureRoomFor(rsvp.name, others, tripPageLimits.rsvps, ifTaken);
    await tx
      .insertInto("rsvps")
      .values({ ...rsvp, tripPageId: page.id, friend, createdAt: now })
      .onConflict((again) => again.columns(["tripPageId", "friend"]).doUpdateSet(rsvp))
      .execute();
  });
  return readTripPage(deps, visit);
}
