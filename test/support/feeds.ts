import { randomUUID } from "node:crypto";
import type { ServerResponse } from "node:http";
import { serveOnLoopback } from "./loopback";

export const calendarOf = (...parts: string[]) =>
  ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Stays//EN", ...parts, "END:VCALENDAR", ""].join(
    "\r\n",
  );

export const eventOf = (...lines: string[]) =>
  ["BEGIN:VEVENT", ...lines, "END:VEVENT"].join("\r\n");

/** A stay as rental sites write it, from check-in to check-out. */
export const stayEvent = (checkIn: string, checkOut: string, ...lines: string[]) =>
  eventOf(
    `UID:${randomUUID()}`,
    `DTSTART;VALUE=DATE:${checkIn.replaceAll("-", "")}`,
    `DTEND;VALUE=DATE:${checkOut.replaceAll("-", "")}`,
    ...lines,
  );

type Answer = string | ((response: ServerResponse) => void);

export type FeedSite = Awaited<ReturnType<typeof startFeedSite>>;

/** Another rental site, on loopback. Each feed's `answer` can be changed between syncs. */
export async function startFeedSite() {
  const feeds = new Map<string, { address: string; answer: Answer; fetches: number }>();
  const { url, close } = await serveOnLoopback((request, response) => {
    const feed = feeds.get(request.url!)!;
    feed.fetches += 1;
    if (typeof feed.answer === "string") response.end(feed.answer);
    else feed.answer(response);
  });

  return {
    publish(answer: Answer) {
      const path = `/${randomUUID()}.ics`;
      return feeds.set(path, { address: url + path, answer, fetches: 0 }).get(path)!;
    },
    close,
  };
}
