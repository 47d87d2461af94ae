import type { recordDeposit as route } from "@amrai/core/contract/deposits";
import type { RequestOf } from "@amrai/core/contract/route";
import { depositClaimHours, nextDepositSteps } from "@amrai/core/deposits";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { ensureVisible, withBooking } from "../bookings/booking-rows";
import type { BookingKey } from "../bookings/booking-rows";
import { sentences, stayFacts, stayInWords } from "../bookings/notice-facts";
import type { StayFacts } from "../bookings/notice-facts";
import { tell } from "../bookings/notices";
import { noticeWords } from "../notifications/wording";
import {
  attach,
  attachmentIds,
  presentAttachment,
  removeAttachments,
} from "../threads/attachments";
import { noteInThread } from "../threads/booking-events";

type Entry = RequestOf<typeof route>["body"];

export async function readDeposit(deps: Deps, key: BookingKey, db = deps.db) {
  const found = await db
    .selectFrom("bookings")
    .leftJoin("deposits", "deposits.bookingId", "bookings.id")
    .select(["guestId", "partyRules", "bookings.status", "checkIn", "endsAt"])
    .select(["deposits.status as step", "kept", "reason", "recordedAt"])
    .select(attachmentIds(sql`attachments.booking_id = bookings.id`).as("photos"))
    .where("id", "=", key.id)
    .executeTakeFirst();
  const row = ensureVisible(found, key);
  const [deposit, kept] = [row.partyRules?.deposit ?? 0, row.kept ?? 0];
  return {
    deposit,
    status: row.step,
    recordedAt: row.recordedAt,
    kept,
    returned: row.step === "returned" || row.step === "kept" ? deposit - kept : 0,
    reason: row.reason,
    photos: row.photos.map((id) => presentAttachment(deps, id)),
    nextSteps: deposit > 0 ? nextDepositSteps(row, row.step, deps.clock.now()) : [],
  };
}

export function recordDeposit(deps: Deps, userId: string, bookingId: string, entry: Entry) {
  const key = { id: bookingId };
  return withBooking(deps, key, async (tx, booking, now) => {
    const { status } = entry;
    const before = await readDeposit(deps, key, tx);
    // Two people at the gate may both note the same thing.
    if (status === before.status && status !== "kept") return before;
    if (!before.nextSteps.includes(status)) throw notNow(entry, before);

    const { photoIds, ...claim } = claimIn(entry, before.deposit);
    const record = { status, ...claim, recordedAt: now };
    await tx
      .insertInto("deposits")
      .values({ bookingId, ...record })
      .onConflict((known) => known.column("bookingId").doUpdateSet(record))
      .execute();
    await removeAttachments(tx, sql`booking_id = ${bookingId}`);
    await attach(tx, userId, photoIds, { bookingId });
    await noteInThread(tx, booking, `deposit_${status}`, now);

    const words = depositRecorded({
      stay: stayFacts(booking, now),
      status,
      amount: status === "kept" ? claim.kept : before.deposit,
    });
    await tell(tx, booking, "guest", { ...words, type: `deposit_${status}` }, now);
    return readDeposit(deps, key, tx);
  });
}

const depositRecorded = noticeWords(
  "deposit_recorded",
  (facts: { stay: StayFacts; status: Entry["status"]; amount: Paise }) => {
    const amount = formatRupees(facts.amount);
    const titles = {
      taken: t("Your deposit of {amount} is recorded as taken", { amount }),
      returned: t("Your deposit of {amount} is recorded as returned", { amount }),
      kept: t("The owner has kept {amount} of your deposit", { amount }),
    };
    const advice = t("If that isn't right, contest it from your trip.");
    return { title: titles[facts.status], body: sentences(stayInWords(facts.stay), advice) };
  },
);

function claimIn({ status, kept, reason, photoIds = [] }: Entry, deposit: Paise) {
  if (status !== "kept") return { kept: 0, reason: null, photoIds: [] };
  if (!kept || kept > deposit) {
    throw invalid(
      "kept",
      t("Enter how much you kept, up to {amount}.", { amount: formatRupees(deposit) }),
    );
  }
  if (!reason) throw invalid("reason", t("Tell the guest why."));
  if (photoIds.length === 0) throw invalid("photoIds", t("Add a photo that shows why."));
  return { kept, reason, photoIds };
}

function notNow(
  { status }: Entry,
  { deposit, nextSteps }: Awaited<ReturnType<typeof readDeposit>>,
) {
  if (deposit === 0) return conflict("no_deposit", t("This booking has no deposit."));
  return conflict(
    "wrong_step",
    status === "kept" && nextSteps.length > 0
      ? t("Money that was kept can be recorded once, within {hours} hours of check-out.", {
          hours: depositClaimHours,
        })
      : t("That can't be recorded for this deposit now."),
  );
}
