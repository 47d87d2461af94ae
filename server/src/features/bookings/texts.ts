import { reckon } from "@amrai/core/bill";
import { dateInIndia, instantOf, weekdayOf } from "@amrai/core/dates";
import { moves } from "@amrai/core/lifecycle";
import type { MoveName, Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import { blankLength } from "@amrai/core/texts";
import type { NoticeText } from "@amrai/core/texts";
import { formatDay, formatInstant, weekdayNames } from "@amrai/core/wording";
import type { LockedBooking } from "./booking-rows";

/** Nobody is texted about what their own side has just done. */
export function textOfMove(booking: LockedBooking, name: MoveName, party: Party, now: Date) {
  const { from, to, by, refund } = moves[name];
  const text = (template: NoticeText["template"]) => textAbout(booking, template, now);
  if (by === party) return undefined;
  if (to === "confirmed") return text("booking_confirmed");
  if (from === "confirmed" && refund) return text("booking_cancelled");
  if (party === "owner") return to === "requested" ? text("new_request") : undefined;
  return from === "requested" ? text("request_ended") : undefined;
}

export function textAbout(booking: LockedBooking, template: NoticeText["template"], now: Date) {
  const deadline = booking.expiresAt ?? booking.balanceDueAt;
  return {
    template,
    place: booking.propertyName,
    checkIn: booking.checkIn,
    deadline: deadline && instantOf(deadline),
    due: reckon(booking, now).due,
  };
}

export type TextFacts = ReturnType<typeof textAbout>;

export function wordText({ template, place, checkIn, deadline, due }: TextFacts): NoticeText {
  const values = {
    place,
    date: formatDay(checkIn),
    deadline: deadline ? formatDeadline(new Date(deadline)) : "",
    // One ₹ would make the whole text Unicode, which costs about three times as much.
    amount: formatRupees(due).replace("₹", ""),
  };
  return { template, values };
}

/** In Hindi it can outgrow its blank, and the weekday matters less than the hour at its end. */
function formatDeadline(deadline: Date) {
  const whole = formatInstant(deadline);
  const weekday = weekdayNames[weekdayOf(dateInIndia(deadline))] ?? "";
  return whole.length > blankLength ? whole.replace(`${weekday} `, "") : whole;
}
