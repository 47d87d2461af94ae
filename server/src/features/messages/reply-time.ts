import { after, dayMs, minuteMs } from "@amrai/core/dates";
import type { Deps } from "../../platform/deps";
import { statement } from "../../platform/statement";

const sample = { days: 90, most: 30, least: 3 };

/**
 * The median wait for the first answer to a guest. A question that has gone a day unanswered counts
 * as never answered, so an owner can't look quick by answering only a few.
 */
export async function usualReplyTime({ db, clock }: Deps, propertyId: string) {
  const now = clock.now();
  const asked = await selectAsked(db, { propertyId, since: after(now, -sample.days * dayMs) });
  const waits = asked
    .filter(({ askedAt, answeredAt }) => answeredAt ?? after(askedAt, dayMs) < now)
    .map(({ askedAt, answeredAt }) => (answeredAt?.getTime() ?? Infinity) - askedAt.getTime())
    .sort((a, b) => a - b);
  const median = waits[Math.floor(waits.length / 2)] ?? Infinity;
  const isKnown = waits.length >= sample.least && median < Infinity;
  return { minutes: isKnown ? Math.ceil(median / minuteMs) : null };
}

const selectAsked = statement<{ propertyId: string; since: Date }>()((db, arg) =>
  db
    .selectFrom("threads")
    .select(["askedAt", "answeredAt"])
    .where("propertyId", "=", arg("propertyId"))
    .where("askedAt", ">", arg("since"))
    .orderBy("askedAt", "desc")
    .limit(sample.most)
    .$narrowType<{ askedAt: Date }>(),
);
