import { dateInIndia, timeInIndia } from "@amrai/core/dates";
import { statusNames } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import { formatPhone } from "@amrai/core/phone";
import { counted } from "@amrai/core/wording";
import type { readBooking } from "../bookings/read-booking";
import type { transfersOf } from "./read-transfers";

interface Records extends Pick<Awaited<ReturnType<typeof transfersOf>>, "refunds"> {
  booking: Awaited<ReturnType<typeof readBooking>>;
  guest: { name: string; email: string | null };
  review: { stars: number; text: string } | null;
}

/** What a bank asks of a seller, from our own records: who bought what, on which terms, and what followed. */
export function evidenceFrom({ booking, guest, refunds, review }: Records) {
  const { reference, propertyName, address, town, contactPhone, terms } = booking;
  const customer = [guest.name, guest.email, contactPhone && formatPhone(contactPhone)];
  const sections = {
    Customer: [listed(customer) || "Their account has been deleted."],
    Service: [
      `Booking ${reference}, made on ${stamp(booking.createdAt)}, for ${counted(booking.guests, "guest")}`,
      listed([propertyName, address, town]),
      `From ${stamp(booking.startsAt)} to ${stamp(booking.endsAt)}`,
    ],
    Price: [...booking.lines, { label: "Total", amount: booking.total }].map(
      ({ label, amount }) => `${label}: ${formatRupees(amount)}`,
    ),
    Payments: booking.payments.map(
      ({ id, amount, method, capturedAt }) =>
        `${formatRupees(amount)} by ${method} on ${stamp(capturedAt)}, ${id}`,
    ),
    "Cancellation terms, shown before payment": [
      ...terms.refundTiers.map(
        ({ percent, hoursAhead }) =>
          `${percent}% of the ${percent === 100 ? "total" : "stay"} back until ${hoursAhead} hours before check-in`,
      ),
      "No refund after that",
    ],
    History: booking.timeline.map(({ status, at }) => `${stamp(at)}: ${statusNames[status]}`),
    "Refunds paid": refunds
      .filter(({ status, cause }) => status === "done" && cause !== "dispute")
      .map(({ amount, gatewayId, bankReference }) =>
        listed([
          formatRupees(amount),
          gatewayId,
          bankReference && `bank reference ${bankReference}`,
        ]),
      ),
    "The customer's review of the stay": review
      ? [listed([counted(review.stars, "star"), review.text])]
      : [],
  };
  return Object.entries(sections)
    .filter(([, lines]) => lines.length > 0)
    .map(([heading, lines]) => ({ heading, lines }));
}

function listed(parts: (string | null)[]) {
  return parts.filter(Boolean).join(", ");
}

function stamp(at: Date) {
  return `${dateInIndia(at)} ${timeInIndia(at)} IST`;
}
