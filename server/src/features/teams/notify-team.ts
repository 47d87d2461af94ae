import { may } from "@amrai/core/team";
import type { Permission } from "@amrai/core/team";
import type { Db } from "../../platform/database";
import { statement } from "../../platform/statement";
import { notifyRecipient, recipients } from "../notifications/notify";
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
  for (const member of await selectTeam(db, { propertyId })) {
    const { userId, role } = member;
    const isFor = to === "caretakers" ? role === "caretaker" : may(role, to);
    if (!isFor || userId === except) continue;
    const theirs = may(role, "see_earnings") ? withEarnings(notice) : notice;
    await notifyRecipient(db, member, { topic: "hosting", ...theirs, userId }, now);
  }
}

const selectTeam = statement<{ propertyId: string }>()((db, arg) =>
  recipients(db)
    .innerJoin(whoMay("receive_guests"), "member.userId", "users.id")
    .select(["member.userId", "member.role"])
    .where("member.propertyId", "=", arg("propertyId")),
);
