import { t } from "@amrai/core/translate";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { announceThread } from "../threads/post-message";
import { openThread } from "./read-threads";

const mostBlockedReviews = 1000;

interface Block {
  blockerId: string;
  blockedId: string;
}

/** A block is between two people, so it covers the guest's threads with all of the owner's places. */
export function blockInThread({ db, clock }: Deps, userId: string, id: string, blocked: boolean) {
  return db.transaction().execute(async (tx) => {
    const { side, personId, ownerId, booking } = await openThread(tx, userId, id);
    if (ownerId === null)
      throw conflict("with_staff", t("A conversation with Amrai can't be blocked."));
    if (blocked && booking?.status === "confirmed") {
      throw conflict(
        "booking_confirmed",
        t(
          "You can't block each other during a confirmed booking. Report the conversation instead.",
        ),
      );
    }
    const [blockerId, blockedId] = side === "guest" ? [personId, ownerId] : [ownerId, personId];
    await setBlock(tx, { blockerId, blockedId }, blocked, clock.now());
    await announceThread(tx, id);
  });
}

export async function blockAuthor(
  { db, clock }: Deps,
  userId: string,
  id: string,
  blocked: boolean,
) {
  const { guestId } = await db
    .selectFrom("reviews")
    .select("guestId")
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("review"));
  if (guestId === userId) throw conflict("own_review", t("This is your own review."));
  await setBlock(db, { blockerId: userId, blockedId: guestId }, blocked, clock.now());
}

export async function blockedReviews({ db }: Deps, userId: string) {
  const reviews = await db
    .selectFrom("blockedPeople")
    .innerJoin("reviews", "reviews.guestId", "blockedPeople.blockedId")
    .select("reviews.id")
    .where("blockerId", "=", userId)
    .orderBy("blockedPeople.createdAt", "desc")
    .limit(mostBlockedReviews)
    .execute();
  return { ids: reviews.map(({ id }) => id) };
}

function setBlock(db: Db, block: Block, blocked: boolean, now: Date) {
  const change = blocked
    ? db
        .insertInto("blockedPeople")
        .values({ ...block, createdAt: now })
        .onConflict((again) => again.doNothing())
    : db.deleteFrom("blockedPeople").where((eb) => eb.and(block));
  return change.execute();
}
