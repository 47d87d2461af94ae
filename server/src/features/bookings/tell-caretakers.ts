import { addDays, dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { caretakerDaysAhead } from "@amrai/core/team";
import { t, translated } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import { noticeWords } from "../notifications/wording";
import { notifyTeam } from "../teams/notify-team";
import type { LockedBooking } from "./booking-rows";
import { partyInWords, stayFacts } from "./notice-facts";
import type { StayFacts } from "./notice-facts";
import { textAbout, wordText } from "./texts";
import type { TextFacts } from "./texts";

const notices = translated(
  () =>
    ({
      guests_coming: { title: t("Guests are coming"), text: "guests_coming" },
      arrival_reminder: { title: t("Guests are arriving soon"), text: "guests_coming" },
      stay_changed: { title: t("A stay has changed"), text: "guests_coming" },
      guests_not_coming: { title: t("These guests are not coming"), text: "booking_cancelled" },
    }) as const,
);

/** Only of a stay that is on their screen, or that was until it moved from `formerCheckIn`. */
export async function tellCaretakers(
  tx: Tx,
  booking: LockedBooking & { formerCheckIn?: IsoDate },
  type: keyof typeof notices,
  now: Date,
) {
  const { propertyId, checkIn, formerCheckIn = checkIn } = booking;
  const horizon = addDays(dateInIndia(now), caretakerDaysAhead);
  if (checkIn > horizon && formerCheckIn > horizon) return;
  const text = textAbout(booking, notices[type].text, now);
  const isReminder = type === "arrival_reminder";
  await notifyTeam(
    tx,
    {
      propertyId,
      to: "caretakers",
      type,
      ...noticeForCaretakers({ type, stay: stayFacts(booking, now), text }),
      link: "/host/gate",
      topic: isReminder ? "reminders" : "hosting",
      email: !isReminder,
    },
    now,
  );
}

const noticeForCaretakers = noticeWords(
  "news_for_caretakers",
  ({ type, stay, text }: { type: keyof typeof notices; stay: StayFacts; text: TextFacts }) => ({
    title: notices[type].title,
    body: partyInWords(stay),
    sms: wordText(text),
  }),
);
