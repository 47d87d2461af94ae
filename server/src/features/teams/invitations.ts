import { t } from "@amrai/core/translate";
import { hash } from "node:crypto";
import { after, dayMs } from "@amrai/core/dates";
import { invitationDays, maxTeamSize } from "@amrai/core/team";
import type { InvitedRole } from "@amrai/core/team";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, Refusal } from "../../platform/errors";
import type { Member } from "../../platform/http/endpoint";
import { wordStock } from "../../platform/stock-words";
import { newToken } from "../../platform/vault";
import { lockAccount } from "../accounts/lock-account";
import { noticeWords } from "../notifications/wording";
import { placeOf, readTeam, storedNameOf, tellOwner } from "./members";

export function invite({ db, clock }: Deps, { userId, propertyId }: Member, role: InvitedRole) {
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, userId);
    const now = clock.now();
    const { members, invitations } = await readTeam(tx, propertyId, now);
    if (members.length + invitations.length >= maxTeamSize) {
      throw conflict(
        "team_full",
        t("A team has at most {count} people and invitations. Remove one first.", {
          count: maxTeamSize,
        }),
      );
    }
    const token = newToken();
    const expiresAt = after(now, invitationDays * dayMs);
    const { id } = await tx
      .insertInto("invitations")
      .values({ propertyId, role, tokenHash: hashOf(token), expiresAt })
      .returning("id")
      .executeTakeFirstOrThrow();
    return { id, role, expiresAt, token };
  });
}

export async function readInvitation({ db, clock }: Deps, token: string) {
  const invitation = await unexpired(db, token, clock.now()).executeTakeFirst();
  if (!invitation || invitation.acceptedBy) throw ended();
  return { ...(await placeOf(db, invitation.propertyId)), role: invitation.role };
}

const memberJoined = noticeWords(
  "member_joined",
  ({ role, place }: { role: InvitedRole; place: string }) => ({
    title: {
      co_host: t("A co-host has joined your team"),
      caretaker: t("A caretaker has joined your team"),
    }[role],
    body: t("Open the team of {place} to check that it is who you meant.", {
      place: wordStock(place),
    }),
  }),
);

export function join({ db, clock }: Deps, userId: string, token: string) {
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, userId);
    const now = clock.now();
    const invitation = await unexpired(tx, token, now).forUpdate().executeTakeFirst();
    if (!invitation || (invitation.acceptedBy ?? userId) !== userId) throw ended();
    const { id, propertyId, role, acceptedBy } = invitation;
    const place = await placeOf(tx, propertyId);
    // A second tap. Leaving a team deletes the invitation, so this lets nobody back in.
    if (acceptedBy) return { ...place, role };
    if (place.ownerId === userId) {
      throw conflict(
        "own_invitation",
        t("You own this property. Send the link to the person that it is for."),
      );
    }

    await tx.updateTable("invitations").set({ acceptedBy: userId }).where("id", "=", id).execute();
    await tx
      .insertInto("members")
      .values({ propertyId, userId, role, joinedAt: now })
      .onConflict((clash) => clash.columns(["propertyId", "userId"]).doUpdateSet({ role }))
      .execute();
    const words = memberJoined({ role, place: await storedNameOf(tx, propertyId) });
    await tellOwner(tx, propertyId, { ...words, type: "member_joined" }, now);
    return { ...place, role };
  });
}

export async function withdraw(db: Db, propertyId: string, id: string) {
  const wanted = { id, propertyId };
  const open = db.deleteFrom("invitations").where("acceptedBy", "is", null);
  await open.where((eb) => eb.and(wanted)).execute();
  const accepted = db
    .selectFrom("invitations")
    .select("id")
    .where((eb) => eb.and(wanted));
  if (await accepted.executeTakeFirst()) {
    throw conflict(
      "already_accepted",
      t("Someone has just joined with it. You can remove them instead."),
    );
  }
}

export const clearOldInvitations = ({ db, clock }: Deps) =>
  db.deleteFrom("invitations").where("expiresAt", "<=", clock.now()).execute();

const hashOf = (token: string) => hash("sha256", token, "base64url");

const unexpired = (db: Db, token: string, now: Date) =>
  db
    .selectFrom("invitations")
    .select(["id", "propertyId", "role", "acceptedBy"])
    .where("tokenHash", "=", hashOf(token))
    .where("expiresAt", ">", now);

const ended = () =>
  new Refusal(
    404,
    "not_found",
    t("This invitation has been used or has ended. Ask the owner for a new one."),
  );
