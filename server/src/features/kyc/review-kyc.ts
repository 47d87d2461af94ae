import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { logStaffAction } from "../audit/log-staff-action";
import { readDocument } from "../media/documents";
import { notify } from "../notifications/notify";
import { ensureStillAsRead } from "./decision";
import type { Decision } from "./decision";
import { lockKyc } from "./lock-kyc";
import { kycNotices } from "./notices";
import { readKyc } from "./read-kyc";

export async function listKycQueue({ db }: Deps, staffId: string, query: PageQuery) {
  const start = pageStart(query, "asc");
  const rows = await selectPage(db, { staffId, ...start });
  return toPage(rows, start, "submittedAt", (row) => row);
}

export async function readKycCase(deps: Deps, userId: string) {
  const kyc = await readKyc(deps, userId);
  if (!kyc) throw notFound("KYC");
  return kyc;
}

export async function openIdDocument(deps: Deps, staffId: string, userId: string) {
  const kyc = await deps.db
    .selectFrom("kyc")
    .select("idDocumentKey")
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (!kyc?.idDocumentKey) throw notFound("document");
  const act = { staffId, action: "Opened the ID document", subjectId: userId, concerns: [userId] };
  await logStaffAction(deps.db, act, deps.clock.now());
  return { body: await readDocument(deps, kyc.idDocumentKey), cacheControl: "no-store" };
}

export function decideKyc({ db, clock }: Deps, { staffId, id: userId, version, reason }: Decision) {
  return db.transaction().execute(async (tx) => {
    const kyc = await lockKyc(tx, userId);
    if (!kyc) throw notFound("KYC");
    const now = clock.now();
    const action = reason ? "Rejected the KYC" : "Verified the KYC";
    await logStaffAction(
      tx,
      { staffId, action, subjectId: userId, concerns: [userId], reason },
      now,
    );
    ensureStillAsRead({ waiting: kyc.status === "pending", version: kyc.version }, version);

    const outcome = reason
      ? ({ status: "rejected", reason } as const)
      : ({
          status: "verified",
          reason: null,
          identityVerified: true,
          sealedFormerBank: null,
        } as const);
    await tx
      .updateTable("kyc")
      .set({ ...outcome, reviewedAt: now })
      .where("userId", "=", userId)
      .execute();
    await notify(
      tx,
      { userId, ...(reason ? kycNotices.rejected(reason) : kycNotices.verified) },
      now,
    );
  });
}

const selectPage = statement<PageStart & { staffId: string }>()((db, arg) =>
  db
    .selectFrom("kyc")
    .select(["userId as id", "legalName", "identityVerified", "submittedAt"])
    .where("status", "=", sql.lit("pending"))
    .where("userId", "<>", arg("staffId"))
    .$call(onePage(arg, "asc", "submittedAt", "userId")),
);
