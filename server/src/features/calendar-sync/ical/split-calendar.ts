import { FeedFailure } from "../../../ports/feeds";

const fold = /\n[ \t]/g;
const needed =
  /^(BEGIN|END|UID|STATUS|TRANSP|X-MICROSOFT-CDO-ALLDAYEVENT|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO)[:;]/i;
/** The titles that sites give to nights that are closed. Booking.com gives its sold ones the last too. */
const closureTitle =
  /^SUMMARY:(Airbnb \(Not available\)|Not available|Unavailable|Blocked|CLOSED - Not available)$/i;

/**
 * Cuts a calendar into its events and time zones, so that one broken event can't fail the rest.
 * Every line that may name a guest is dropped here, so only a closure keeps its title.
 */
export function splitCalendar(text: string): { events: string[]; zones: string[] } {
  const lines = text
    .trimStart()
    .split(/[\r\n]+/)
    .map((line) => line.trimEnd())
    .filter(Boolean)
    .join("\n")
    .replace(fold, "")
    .split("\n")
    .filter((line) => needed.test(line) || closureTitle.test(line));

  if (lines[0]?.toUpperCase() !== "BEGIN:VCALENDAR") throw new FeedFailure(whatItIsInstead(text));
  if (lines.at(-1)?.toUpperCase() !== "END:VCALENDAR") throw cutShort();
  const tidy = lines.join("\n");
  return { events: components(tidy, "VEVENT"), zones: components(tidy, "VTIMEZONE") };
}

function components(calendar: string, name: string) {
  const end = new RegExp(`^END:${name}$`, "im");
  const [before = "", ...parts] = calendar.split(new RegExp(`^BEGIN:${name}$`, "im"));
  if (end.test(before)) throw cutShort();
  return parts.map((part) => {
    const [body = "", ...after] = part.split(end);
    if (after.length !== 1) throw cutShort();
    return `BEGIN:${name}${body}END:${name}`;
  });
}

function cutShort() {
  return new FeedFailure("cut_short");
}

function whatItIsInstead(text: string) {
  if (text.trim() === "") return "empty";
  return text.trimStart().startsWith("<") ? "web_page" : "not_a_calendar";
}
