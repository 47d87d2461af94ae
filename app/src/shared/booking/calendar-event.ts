import type { Instant } from "@amrai/core/dates";

export interface CalendarStay {
  /** Stays the same, so that adding a stay twice makes one event. */
  id: string;
  propertyName: string;
  startsAt: Instant;
  endsAt: Instant;
  address: string;
  directions: string;
}

export function googleCalendarLink(stay: CalendarStay): string {
  const dates = [stay.startsAt, stay.endsAt].map((at) => toSeconds(at).replace(/[-:]/g, ""));
  const query = new URLSearchParams({
    action: "TEMPLATE",
    text: titleOf(stay),
    dates: dates.join("/"),
    location: stay.address,
    details: stay.directions,
  });
  return `https://calendar.google.com/calendar/render?${query.toString()}`;
}

/** Made on the device, so that it needs no signal. */
export async function calendarFile(stay: CalendarStay, now: Date): Promise<string> {
  const { default: ICAL } = await import("ical.js");
  const text = (name: string, value: string) => [name, {}, "text", value];
  const time = (name: string, at: string) => [name, {}, "date-time", toSeconds(at)];
  const event = [
    text("uid", `${stay.id}@amrai`),
    time("dtstamp", now.toISOString()),
    time("dtstart", stay.startsAt),
    time("dtend", stay.endsAt),
    text("summary", titleOf(stay)),
    text("location", stay.address),
    text("description", stay.directions),
  ];
  const heading = [text("version", "2.0"), text("prodid", "-//Amrai//Trip//EN")];
  return ICAL.stringify(["vcalendar", heading, [["vevent", event, []]]]);
}

function titleOf({ propertyName }: CalendarStay) {
  return `Stay at ${propertyName}`;
}

function toSeconds(instant: string) {
  return instant.replace(/\.\d+/, "");
}
