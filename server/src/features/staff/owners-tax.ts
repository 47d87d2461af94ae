import { registrationKind } from "@amrai/core/tax/gstin";
import { sql } from "kysely";
import { sealedGstin } from "../tax/parties";
import { collectorIn } from "../tax/registrations";
import { attentionSource } from "./attention-source";
import { actionsOn } from "./open-actions";

export const waitingGstins = attentionSource({
  select: (db) =>
    db
      .selectFrom("ownerGstins as g")
      .innerJoin("kyc", "kyc.userId", "g.ownerId")
      .select(["id", "ownerId", "state", "sealed", "legalName"])
      .where("g.status", "=", sql.lit("pending")),
  orderBy: ["g.submittedAt", "id"],
  present({ id, ownerId, state, sealed, legalName }, { vault, settings }) {
    const { gstin, address } = sealedGstin.open(vault, sealed);
    return {
      kind: "tax",
      title: "An owner's GSTIN needs checking",
      subject: `${gstin} · ${legalName}`,
      details: [
        `“${address}”`,
        "Its check character and its PAN are right. Under Search Taxpayer on the GST portal, confirm " +
          "the name and address, and that it is active and regular, not composition.",
        registrationKind(gstin) !== "Z" && "Its 14th character is not Z, which is unusual.",
        !collectorIn(settings, state) &&
          `Amrai has no registration to collect TCS in ${state}. Tell the accountant.`,
      ].filter((line) => line !== false),
      actions: actionsOn({ id }, "verifyGstin", "rejectGstin"),
      concerns: [ownerId],
    };
  },
});

export const ownersOverLimit = attentionSource({
  select: (db) =>
    db
      .selectFrom("ownerDeclarations as d")
      .innerJoin("users", "users.id", "d.ownerId")
      .select(["d.ownerId", "name", "email"])
      .where("overLimitAt", "is not", null)
      .where(
        sql<boolean>`exists (select from properties where owner_id = users.id and status = 'approved')`,
      ),
  orderBy: ["overLimitAt", "d.ownerId"],
  present: ({ ownerId, name, email }) => ({
    kind: "tax",
    title: "An owner must register for GST",
    subject: [name, email].filter(Boolean).join(" · "),
    details: [
      "Their sales on Amrai alone have passed the limit, and they have been told. This leaves the " +
        "list once their GSTIN is verified, or none of their listings is on sale.",
    ],
    actions: [],
    concerns: [ownerId],
  }),
});
