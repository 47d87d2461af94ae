import { addDays, dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { caretakerDaysAhead } from "@amrai/core/team";
import { counted, formatDays } from "@amrai/core/wording";
import type { Tx } from "../../platform/database";
import { notifyTeam } from "../teams/notify-team";
import type { LockedBooking } from "./booking-rows";
import { textAbout } from "./texts";

const news = {
  guests_coming: { title: "Guests are coming", text: "guests_coming" },
  arrival_reminder: { title: "Guests are arriving soon", text: "guests_coming" },
  stay_changed: { title: "A stay has changed", text: "guests_coming" },
  guests_not_coming: { title: "These guests are not coming", text: "booking_cancelled" },
} as const;

/** Only of a stay that is on their screen, or that was until it moved from `formerCheckIn`. */
export async function tellCaretakers(
  tx: Tx,
  booking: LockedBooking & { formerCheckIn?: IsoDate },
  type: keyof typeof news,
  now: Date,
) {
  const { propertyId, propertyName, guests, checkIn, checkOut, formerCheckIn = checkIn } = booking;
  const today = dateInIndia(now);
  const horizon = addDays(today, caretakerDaysAhead);
  if (checkIn > horizon && formerCheckIn > horizon) return;
  const { title, text } = news[type];
  const isReminder = type === "arrival_reminder";
  await notifyTeam(
    tx,
    {
      propertyId,
      to: "caretakers",
      type,
      title,
      body: `${propertyName}, ${formatDays(checkIn, checkOut, today)}, for ${counted(guests, "guest")}.`,
      link: "/host/gate",
      topic: isReminder ? "reminders" : "hosting",
      email: !isReminder,
      sms: textAbout(booking, text, now),
    },
    now,
  );
}
