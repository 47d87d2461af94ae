import { shortlistLimits } from "@amrai/core/contract/shortlists";
import type { Vote } from "@amrai/core/contract/shortlists";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { ensureRoomFor, friendOn, linkEnded, countAnswer } from "./links";
import type { AnsweringVisit } from "./links";
import { readShortlist } from "./read-shortlist";

export async function castVote(deps: Deps, visit: AnsweringVisit, { name, ...vote }: Vote) {
  await countAnswer(deps, visit);
  await deps.db.transaction().execute(async (tx) => {
    const now = deps.clock.now();
    const shortlist = await tx
      .selectFrom("shortlists")
      .select(["id", "propertyIds"])
      .where("token", "=", visit.token)
      .where("endsAt", ">", now)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(linkEnded);
    const voter = { shortlistId: shortlist.id, friend: friendOn(shortlist, visit.key) };
    const propertyIds = vote.propertyIds.filter((id) => shortlist.propertyIds.includes(id));
    if (propertyIds.length === 0) {
      await tx
        .deleteFrom("votes")
        .where((eb) => eb.and(voter))
        .execute();
      return;
    }

    const others = await tx
      .selectFrom("votes")
      .select("name")
      .where("shortlistId", "=", shortlist.id)
      .where("friend", "<>", voter.friend)
      .execute();
    const ifTaken = t(
      "Someone has answered with this name. Add your surname or, if that was you, ask the organiser to remove that answer.",
    );
    ensureRoomFor(name, others, shortlistLimits.voters, ifTaken);
    await tx
      .insertInto("votes")
      .values({ ...voter, name, propertyIds, createdAt: now })
      .onConflict((again) =>
        again.columns(["shortlistId", "friend"]).doUpdateSet({ name, propertyIds }),
      )
      .execute();
  });
  return readShortlist(deps, visit);
}
