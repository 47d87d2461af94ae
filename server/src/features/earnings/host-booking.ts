import { addOnsToPrepare } from "@amrai/core/bill-lines";
import { isOpen } from "@amrai/core/lifecycle";
import { maskContacts } from "@amrai/core/mask-contacts";
import type { Paise } from "@amrai/core/money";
import { isTaxed } from "@amrai/core/tax/reckon-tax";
import { nothingWithheld } from "@amrai/core/tax/withholding";
import { may } from "@amrai/core/team";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import type { Member } from "../../platform/http/endpoint";
import { statement } from "../../platform/statement";
import { takenElsewhere } from "../bookings/answer-as-owner";
import { findBooking } from "../bookings/booking-rows";
import { asSeenBy } from "../bookings/changes/show-changes";
import { readBooking } from "../bookings/read-booking";
import { netOfDebt } from "../payouts/debts";
import { isBookingsOwn, isUnsent } from "../payouts/payout-rows";
import { hasUnexplainedRefund, payoutStops } from "../payouts/stops";
import { documentsFor, figuresForOwner } from "../tax/read-documents";
import { withheldFrom } from "../tax/withhold";
import { ticksOf } from "../teams/ticks-of";
import { listingSuspended, phoneConfirmed } from "./requests";

type GuestAndPayout = Awaited<ReturnType<typeof selectGuestAndPayout>>[number];

export async function hostBooking(deps: Deps, { role }: Member, id: string) {
  const booking = await readBooking(deps, { id });
  const [more] = await selectGuestAndPayout(deps.db, { id });
  // A hold that was never paid is the guest's business alone.
  if (!more) throw notFound("booking");

  const now = deps.clock.now();
  const shown = (words: string) => (booking.arrival ? words : maskContacts(words));
  const seesEarnings = may(role, "see_earnings");
  const taxed = seesEarnings && booking.tax && (await findBooking(deps.db, { id }));
  return {
    ...booking,
    guestName: shown(more.guestName),
    phoneConfirmed: more.phoneConfirmed,
    takenElsewhere: more.takenElsewhere,
    listingSuspended: more.listingSuspended,
    ticks: more.ticks,
    addOns: addOnsToPrepare(booking.soldLines),
    contactPhone: booking.arrival ? booking.contactPhone : null,
    note: booking.note && shown(booking.note),
    change: booking.change && asSeenBy(role, booking.change),
    earningLines: earningLines(booking, more),
    withheld: taxed && isTaxed(taxed) ? await withheldFrom(deps.db, taxed, now) : nothingWithheld,
    payout: more.status && { ...more, status: more.status, ...outlookOf(more) },
    actions: (["accept", "reject", "ownerCancel"] as const)
      .filter((move) => isOpen(move, booking, now))
      .filter((move) => move !== "accept" || !more.listingSuspended),
    ...(!seesEarnings && {
      ownerPayout: undefined,
      withheld: undefined,
      earningLines: [],
      payout: null,
    }),
  };
}

export async function hostInvoices(deps: Deps, id: string) {
  const booking = await findBooking(deps.db, { id });
  if (!booking.soldAt) throw notFound("booking");
  return {
    items: await documentsFor(deps, "owner", id),
    nextCursor: null,
    ownInvoice: isTaxed(booking) ? await figuresForOwner(deps, booking) : null,
  };
}

function earningLines(
  { reckoning, terms }: Awaited<ReturnType<typeof readBooking>>,
  { isLossUndecided }: GuestAndPayout,
) {
  const { stay, earnedStay, ownerPayout } = reckoning;
  const refund = isLossUndecided
    ? t("Refund to the guest (Amrai is deciding who bears it)")
    : t("Refund to the guest");
  return [
    { label: t("Your price for the stay"), amount: stay },
    { label: refund, amount: earnedStay - stay },
    {
      label: t("Amrai's {percent}%", { percent: 100 - terms.ownerSharePercent }),
      amount: ownerPayout - earnedStay,
    },
  ].filter((line) => line.amount !== 0);
}

function outlookOf({ status, amount, debt, stops, kycStatus }: GuestAndPayout) {
  if (!status || !isUnsent({ status })) return { waitingFor: null, stops: [], afterDebt: null };
  const forBank = kycStatus === "verified" ? null : ("bank_details" as const);
  return {
    waitingFor: stops.length > 0 ? ("staff" as const) : forBank,
    stops,
    afterDebt: debt && debt > 0 ? netOfDebt(amount, debt) : null,
  };
}

const selectGuestAndPayout = statement<{ id: string }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .innerJoin("users", "users.id", "bookings.guestId")
    .innerJoin("properties", "properties.id", "bookings.propertyId")
    .leftJoin("payouts", (join) =>
      join.onRef("payouts.bookingId", "=", "bookings.id").on(isBookingsOwn),
    )
    // One that staff have taken over has had its debt taken already.
    .leftJoin("ownerDebts", (join) =>
      join.onRef("ownerDebts.ownerId", "=", "payouts.ownerId").on("takenOverBy", "is", null),
    )
    .leftJoin("kyc", "kyc.userId", "bookings.ownerId")
    .select(["users.name as guestName", phoneConfirmed, takenElsewhere, "kyc.status as kycStatus"])
    .select((eb) => [listingSuspended, ticksOf(eb.ref("bookings.id")).as("ticks")])
    .select(["payouts.status", "payouts.amount", "deducted", "bankReference", "paidAt"])
    .select([payoutStops.as("stops"), "ownerDebts.amount as debt"])
    .select(hasUnexplainedRefund(arg("id")).as("isLossUndecided"))
    .where("bookings.id", "=", arg("id"))
    .where("soldAt", "is not", null)
    .$narrowType<{ amount: Paise; deducted: Paise }>(),
);
