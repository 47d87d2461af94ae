import { shortlistLimits } from "@amrai/core/contract/shortlists";
import type { ShortlistPlan } from "@amrai/core/contract/shortlists";
import { dateInIndia } from "@amrai/core/dates";
import { completesAt } from "@amrai/core/lifecycle";
import { datesProblem } from "@amrai/core/stay-rules";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { newToken } from "../../platform/vault";
import { lockAccount } from "../accounts/lock-account";
import { approvedColumns, isStillShown } from "../listings/as-approved";
import { coverOf } from "../listings/cover";

export interface Organised {
  id: string;
  organiserId: string;
}

export async function shortlistsOf({ db, clock }: Pick<Deps, "db" | "clock">, organiserId: string) {
  const rows = await selectLive(db, { organiserId, now: clock.now() });
  return rows.map((row) => ({ ...row, cover: coverOf(row) }));
}

export function createShortlist({ db, clock }: Deps, organiserId: string, plan: ShortlistPlan) {
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, organiserId);
    const { perAccount } = shortlistLimits;
    if ((await shortlistsOf({ db: tx, clock }, organiserId)).length >= perAccount) {
      throw conflict(
        "too_many_shortlists",
        t("You have {count} shortlists. Delete one to make another.", { count: perAccount }),
      );
    }
    const now = clock.now();
    const { id } = await tx
      .insertInto("shortlists")
      .values({ ...(await checked(tx, plan, now)), organiserId, token: newToken(), createdAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
    return readOwn({ db: tx, clock }, { id, organiserId });
  });
}

export async function changeShortlist(deps: Deps, own: Organised, plan: ShortlistPlan) {
  const { propertyIds } = await readOwn(deps, own);
  const columns = await checked(deps.db, plan, deps.clock.now(), propertyIds);
  await deps.db.updateTable("shortlists").set(columns).where("id", "=", own.id).execute();
  return readOwn(deps, own);
}

export async function withdrawShortlist(deps: Deps, own: Organised) {
  await readOwn(deps, own);
  await deps.db.deleteFrom("shortlists").where("id", "=", own.id).execute();
}

export async function removeVote(deps: Deps, own: Organised, voteId: string) {
  await readOwn(deps, own);
  await deps.db
    .deleteFrom("votes")
    .where("id", "=", voteId)
    .where("shortlistId", "=", own.id)
    .execute();
}

async function readOwn(deps: Pick<Deps, "db" | "clock">, { id, organiserId }: Organised) {
  const shortlist = (await shortlistsOf(deps, organiserId)).find((each) => each.id === id);
  if (!shortlist) throw notFound("shortlist");
  return shortlist;
}

/** A place that is already `listed` stays, even while a suspension hides it. */
async function checked(db: Db, plan: ShortlistPlan, now: Date, listed: string[] = []) {
  const problem = datesProblem(plan.checkIn, plan.checkOut ?? undefined, dateInIndia(now));
  if (problem) throw invalid(problem.field, problem.message);

  const shown = await db
    .selectFrom("properties")
    .select("id")
    .where(sql<boolean>`id = any(${plan.propertyIds})`)
    .where(isStillShown)
    .execute();
  const allowed = new Set([...listed, ...shown.map(({ id }) => id)]);
  const propertyIds = plan.propertyIds.filter((id) => allowed.has(id));
  if (propertyIds.length === 0) {
    throw invalid("propertyIds", t("Choose a place that is taking bookings."));
  }

  const endsAt = completesAt(plan.checkOut ?? plan.checkIn);
  return { ...plan, propertyIds, endsAt };
}

const selectLive = statement<{ organiserId: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("shortlists as s")
    .leftJoin("properties", (join) =>
      join.on("properties.id", "=", sql`s.property_ids[1]`).on(isStillShown),
    )
    .select(["s.id", "token", "title", "checkIn", "checkOut", "guests", "propertyIds"])
    .select(approvedColumns)
    .select(sql<number>`(select count(*) from votes where shortlist_id = s.id)`.as("voterCount"))
    .where("organiserId", "=", arg("organiserId"))
    .where("endsAt", ">", arg("now"))
    .orderBy("s.createdAt", "desc"),
);
