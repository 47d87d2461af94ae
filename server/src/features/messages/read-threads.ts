import type { Thread } from "@amrai/core/contract/messages";
import { mostUnreadCounted } from "@amrai/core/contract/notifications";
import { maskContacts } from "@amrai/core/mask-contacts";
import type { Side } from "@amrai/core/messages";
import { firstName } from "@amrai/core/wording";
import { sql } from "kysely";
import type { Expression, InferResult } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Db } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { approved } from "../listings/as-approved";
import { approvedCover, coverOf } from "../listings/cover";
import { presentProblem, selectProblems } from "../problems/read-problems";
import { whoMay } from "../teams/who-may";
import { activeBlockers } from "../threads/active-blockers";

export type OpenedThread = NonNullable<Awaited<ReturnType<typeof findThread>>>;

/** A thread as one of its two sides sees it. To anyone else it does not exist. */
export async function openThread(db: Db, userId: string, id: string) {
  const thread = await findThread(db, userId, id);
  if (!thread?.isParticipant) throw notFound("conversation");
  return thread;
}

export async function findThread(db: Db, userId: string, id: string) {
  const [row] = await selectOne(db, { userId, id });
  if (!row) return undefined;
  const thread = present(row, userId);
  const { side, property, problem } = thread;
  const isBooked = row.booking?.status === "confirmed";
  const ownId = side === "guest" ? row.personId : row.ownerId;
  const { blockers } = row;
  const blockedBy: Thread["blockedBy"] =
    blockers.length === 0 ? null : blockers.some((each) => each === ownId) ? "you" : "them";
  const can = {
    write: !blockedBy && !problem?.closedAt,
    offer: !blockedBy && side === "owner" && row.listingStatus === "approved",
    block: property && !isBooked && blockedBy !== "you",
    report: property,
  };
  const actions = (["write", "offer", "block", "report"] as const).filter((name) => can[name]);
  return { ...row, ...thread, guarded: property !== null && !row.hasStay, blockedBy, actions };
}

export async function listThreads(db: Db, userId: string, query: PageQuery) {
  const start = pageStart(query, "desc");
  return toPage(await selectPage(db, { userId, ...start }), start, "lastAt", (row) => ({
    ...present(row, userId),
    last: {
      mine: row.last?.senderId === userId,
      text: row.last?.text ?? "",
      event: row.last?.event ?? null,
      isOffer: Boolean(row.last?.offerId),
      createdAt: row.lastAt,
    },
  }));
}

export const countUnreadThreads = async (db: Db, userId: string) => ({
  count: (await selectUnread(db, { userId })).length,
});

function present(row: InferResult<ReturnType<typeof selectThreads>>[number], userId: string) {
  const { id, propertyId, name, stay, booking, unread } = row;
  const problem = row.problem && presentProblem(row.problem);
  const side = (problem?.reportedBy ?? (row.personId === userId ? "guest" : "owner")) as Side;
  return {
    id,
    side,
    withName: firstName(
      maskContacts((row.personId === userId ? row.ownerName : row.personName) ?? ""),
    ),
    property: propertyId === null ? null : { id: propertyId, name, cover: coverOf(row) },
    stay,
    booking,
    problem,
    unread: unread ?? 0,
  };
}

const isParticipant = (userId: Expression<string>) => sql<boolean>`(
  threads.person_id = ${userId} or exists (
    select from ${whoMay("manage_bookings")}
    where member.user_id = ${userId} and member.property_id = threads.property_id))`;

function selectThreads(db: Db, userId: Expression<string>) {
  const booking = db
    .selectFrom("bookings")
    .select(["id", "status", "checkIn", "checkOut"])
    .where(sql<boolean>`guest_id = threads.person_id and property_id = threads.property_id`)
    .where("soldAt", "is not", null)
    .orderBy(sql`array_position(array['confirmed', 'requested'], status::text)`)
    .orderBy(sql`case when status in ('confirmed', 'requested') then starts_at end`)
    .orderBy("createdAt", "desc")
    .limit(1);
  const problem = selectProblems(db).where("threadId", "=", sql<string>`threads.id`);
  return db
    .selectFrom("threads")
    .innerJoin("users as person", "person.id", "threads.personId")
    .leftJoin("properties", "properties.id", "threads.propertyId")
    .leftJoin("users as owner", "owner.id", "properties.ownerId")
    .leftJoin("threadReaders as reader", (join) =>
      join.onRef("reader.threadId", "=", "threads.id").on("reader.userId", "=", userId),
    )
    .select(["threads.id", "personId", "propertyId", "ownerId", "stay", "unread"])
    .select(["person.name as personName", "owner.name as ownerName"])
    .select([approved("name"), ...approvedCover])
    .select([jsonObjectFrom(booking).as("booking"), jsonObjectFrom(problem).as("problem")]);
}

const selectOne = statement<{ userId: string; id: string }>()((db, arg) =>
  selectThreads(db, arg("userId"))
    .select(["lastNumber", "answeredAt", "properties.status as listingStatus"])
    .select([
      isParticipant(arg("userId")).as("isParticipant"),
      sql<boolean>`reader.user_id is not null`.as("hasOpened"),
      sql<boolean>`exists (
        select from bookings where guest_id = threads.person_id
          and property_id = threads.property_id and status in ('confirmed', 'completed')
      )`.as("hasStay"),
      activeBlockers.as("blockers"),
    ])
    .where("threads.id", "=", arg("id")),
);

/** Each property's index gives a page, and only the latest of all those are looked at closely. */
const selectPage = statement<PageStart & { userId: string }>()((db, arg) => {
  const onePage = sql`(last_at, id) < (${arg("at")}, ${arg("id")})
    order by last_at desc, id desc limit ${arg("rows")}`;
  const latest = sql<string>`(
    select id from (
      (select id, last_at from threads where person_id = ${arg("userId")} and ${onePage})
      union
      select hosted.* from ${whoMay("manage_bookings")}, lateral (
        select id, last_at from threads where property_id = member.property_id and ${onePage}
      ) as hosted
      where member.user_id = ${arg("userId")}
    ) as mine where ${onePage})`;
  const last = db
    .selectFrom("messages")
    .select(["senderId", "event", "offerId", sql<string>`left(text, 160)`.as("text")])
    .where("threadId", "=", sql<string>`threads.id`)
    .orderBy("number", "desc")
    .limit(1);
  return selectThreads(db, arg("userId"))
    .select(["lastAt", jsonObjectFrom(last).as("last")])
    .where(sql<boolean>`threads.id = any(array${latest})`)
    .orderBy("lastAt", "desc")
    .orderBy("threads.id", "desc")
    .$narrowType<{ lastAt: Date }>();
});

const selectUnread = statement<{ userId: string }>()((db, arg) =>
  db
    .selectFrom("threadReaders")
    .innerJoin("threads", "threads.id", "threadReaders.threadId")
    .select("threadId")
    .where("userId", "=", arg("userId"))
    .where("unread", ">", sql.lit(0))
    .where(isParticipant(arg("userId")))
    .limit(mostUnreadCounted),
);
