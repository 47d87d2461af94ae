import type { Instant } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";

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

export function titleOf({ propertyName }: CalendarStay): string {
  return t("Stay at {place}", { place: propertyName });
}

export function toSeconds(instant: string): string {
  return instant.replace(/\.\d+/, "");
}
