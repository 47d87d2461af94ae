import { dateInIndia } from "@amrai/core/dates";
import { problemDeadlines, problemNumber, problemTopicNames } from "@amrai/core/problems";
import { formatInstant } from "@amrai/core/wording";
import { sql } from "kysely";
import { selectProblems } from "../problems/read-problems";
import { attentionSource } from "./attention-source";
import { actionsOn } from "./open-actions";

/** What was said is left out, since it is read from the thread, where the reading is logged. */
export const openProblems = attentionSource({
  select: (db) =>
    selectProblems(db)
      .innerJoin("users", "users.id", "problems.reporterId")
      .select(["users.name", "users.email", "users.phone"])
      .select(
        sql<boolean>`(select side <> 'staff' from messages
          where messages.thread_id = problems.thread_id order by number desc limit 1)`.as(
          "awaitsUs",
        ),
      )
      .where("closedAt", "is", null),
  orderBy: ["problems.createdAt", "problems.id"],
  present(problem, { clock }) {
    const { bookingId, threadId, holdsUntil, answered } = problem;
    const { replyBy, resolveBy } = problemDeadlines(problem.createdAt);
    const deadlines = Object.entries({
      "Reply by": answered ? null : replyBy,
      "The payout is held until": holdsUntil,
      "Resolve by": resolveBy,
    }).flatMap(([label, at]) => (at ? [{ label, at }] : []));
    const part = bookingId && (problem.reportedBy === "guest" ? "the guest" : "the host");
    return {
      kind: "problem",
      title: `${problemNumber(problem.serial)}: ${problemTopicNames[problem.topic]}`,
      bookingId,
      threadId,
      concerns: [problem.reporterId],
      details: [
        `Reported by: ${[problem.name || (problem.email ?? problem.phone), part].filter(Boolean).join(", ")}`,
        ...(answered && problem.awaitsUs ? ["They have written since our last reply."] : []),
        ...deadlines.map(
          ({ label, at }) => `${label}: ${formatInstant(at, dateInIndia(clock.now()))}`,
        ),
      ],
      deadline: new Date(Math.min(...deadlines.map(({ at }) => at.getTime()))),
      actions: holdsUntil ? actionsOn(problem, "extendHold") : [],
    };
  },
});
