import { may } from "@amrai/core/team";
import type { Permission } from "@amrai/core/team";
import type { Db } from "../../platform/database";
import { statement } from "../../platform/statement";
import { notify } from "../notifications/notify";
import type { Notice } from "../notifications/notify";
import { withEarnings } from "../notifications/wording";
import { whoMay } from "./who-may";

interface TeamNotice extends Omit<Notice, "userId"> {
  propertyId: string;
  /** It goes to each member who has this permission, or to the caretakers alone. */
  to: Permission | "caretakers";
  /** The member who did what it tells of. */
  except?: string;
}

/** Its topic is `hosting` unless given. */
export async function notifyTeam(db: Db, teamNotice: TeamNotice, now: Date) {
  const { propertyId, to, except, ...notice } = teamNotice;
  for (const { userId, role } of await selectTeam(db, { propertyId })) {
    const isFor = to === "caretakers" ? role === "caretaker" : may(role, to);
    if (!isFor || userId === except) continue;
    const theirs = may(role, "see_earnings") ? withEarnings(notice) : notice;
    await notify(db, { topic: "hosting", ...theirs, userId }, now);
  }
}

const selectTeam = statement<{ propertyId: string }>()((db, arg) =>
  db
    .selectFrom(whoMay("receive_guests"))
    .select(["userId", "role"])
    .where("propertyId", "=", arg("propertyId")),
);
