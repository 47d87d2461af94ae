import { addDays, dateInIndia, timeInIndia } from "@amrai/core/dates";
import { eachNight, joined, nightsOf } from "@amrai/core/nights";
import { describe, expect, test } from "vitest";
import { calendarOf, eventOf, stayEvent } from "../../../../../test/support/feeds";
import { wordSkipped } from "./impossible-event";
import { readFeed } from "./read-feed";

const today = "2027-01-04";
const read = (...events: string[]) => readFeed(calendarOf(...events), today);
const nightsIn = async (text: string) =>
  joined((await readFeed(text, today)).periods).flatMap((period) => eachNight(nightsOf(period)));
const nights = (...events: string[]) => nightsIn(calendarOf(...events));
const inIndia = (at: Date) => `${dateInIndia(at)} ${timeInIndia(at)}`;
const hours = async (...events: string[]) =>
  joined((await read(...events)).periods).map(
    (each) => `${inIndia(each.startsAt)} to ${timeInIndia(each.endsAt)}`,
  );

describe("an all-day event", () => {
  test.each([
    ["leaves its last day free", ["DTSTART;VALUE=DATE:20270212", "DTEND;VALUE=DATE:20270214"], 2],
    ["with no end is one night", ["DTSTART;VALUE=DATE:20270212"], 1],
    [
      "that ends as it starts is one night",
      ["DTSTART;VALUE=DATE:20270212", "DTEND;VALUE=DATE:20270212"],
      1,
    ],
    ["may give a duration", ["DTSTART;VALUE=DATE:20270212", "DURATION:P3D"], 3],
    ["may leave out its type", ["DTEND:20270214", "DTSTART:20270212"], 2],
    ["counts though marked as free", ["DTSTART;VALUE=DATE:20270212", "TRANSP:TRANSPARENT"], 1],
    ...[
      ["its own zone", ";TZID=Asia/Dubai:20270212T000000", ";TZID=Asia/Dubai:20270214T000000"],
      ["a Windows zone", ";TZID=India Standard Time:20270212T000000", ":20270214T000000"],
      ["UTC", ":20270212T000000Z", ":20270214T000000Z"],
      ["India, written in UTC", ":20270211T183000Z", ":20270213T183000Z"],
      ["India, written in Dubai", ";TZID=Asia/Dubai:20270211T223000", ":20270213T183000Z"],
      ["India, less a second", ":20270212T000000", ":20270213T235959"],
    ].map(([zone, start, end]): [string, string[], number] => [
      `may run between midnights in ${zone}`,
      [`DTSTART${start}`, `DTEND${end}`, "TRANSP:TRANSPARENT"],
      2,
    ]),
    ["may start and end at one midnight", ["DTSTART:20270212T000000", "DTEND:20270212T000000"], 1],
    [
      "may be timed, if Outlook marks it",
      ["DTSTART:20270211T200000Z", "DTEND:20270213T200000Z", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"],
      2,
    ],
    ["is skipped if cancelled", ["DTSTART;VALUE=DATE:20270212", "STATUS:CANCELLED"], 0],
    [
      "takes no length from its alarm",
      ["DTSTART:20270212", "BEGIN:VALARM", "DURATION:P5D", "END:VALARM"],
      1,
    ],
  ])("%s", async (_, lines, count) => {
    expect(await nights(eventOf(...lines))).toEqual(
      ["2027-02-12", "2027-02-13", "2027-02-14"].slice(0, count),
    );
  });

  test("that runs for centuries is kept as far as the calendar reaches", async () => {
    const taken = await nights(stayEvent("1900-01-01", "9999-12-31"));
    expect([taken[0], taken.at(-1)]).toEqual([addDays(today, -31), addDays(today, 730)]);
  });
});

describe("a timed event takes its hours in India", () => {
  test.each([
    ["in UTC", "DTSTART:20270212T043000Z", "2027-02-12 10:00 to 12:00"],
    ["with no zone", "DTSTART:20270212T190000", "2027-02-12 19:00 to 21:00"],
    [
      "in a zone's winter",
      "DTSTART;TZID=Europe/London:20270212T090000",
      "2027-02-12 14:30 to 16:30",
    ],
    ["in its summer", "DTSTART;TZID=Europe/London:20270712T090000", "2027-07-12 13:30 to 15:30"],
    ["from midnight", "DTSTART:20270212T000000", "2027-02-12 00:00 to 02:00"],
    [
      "in a Windows zone that the file doesn't describe",
      "DTSTART;TZID=GMT Standard Time:20270712T090000",
      "2027-07-12 13:30 to 15:30",
    ],
    [
      "in a zone as Windows labels it",
      'DTSTART;TZID="(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi":20270212T140000',
      "2027-02-12 14:00 to 16:00",
    ],
    [
      "in the summer of a zone that is labelled by its cities",
      'DTSTART;TZID="(UTC+01:00) Amsterdam, Berlin, Bern, Rome, Stockholm, Vienna":20270712T090000',
      "2027-07-12 12:30 to 14:30",
    ],
    [
      "in the summer of a zone that is labelled by its time",
      'DTSTART;TZID="(UTC-05:00) Eastern Time (US & Canada)":20270712T090000',
      "2027-07-12 18:30 to 20:30",
    ],
    [
      "in a zone whose label names no known place",
      'DTSTART;TZID="(UTC-07:00) Arizona":20270712T060000',
      "2027-07-12 18:30 to 20:30",
    ],
    ["west of UTC", "DTSTART;TZID=America/St_Johns:20270212T090000", "2027-02-12 18:00 to 20:00"],
  ])("%s", async (_, start, expected) => {
    expect(await hours(eventOf(start, "DURATION:PT2H"))).toEqual([expected]);
  });

  test.each(["DURATION:PT15M", "DURATION:PT0S"])("unless it is marked free: %s", async (length) => {
    const reminder = eventOf("DTSTART:20270910T160000", length, "TRANSP:TRANSPARENT");
    expect(await read(reminder)).toMatchObject({ periods: [], skipped: [] });
  });

  test("in a zone that only the file describes", async () => {
    const zone = `BEGIN:VTIMEZONE\nTZID:Arabian Standard Time\nBEGIN:STANDARD\nDTSTART:16010101T000000
TZOFFSETFROM:+0400\nTZOFFSETTO:+0400\nEND:STANDARD\nEND:VTIMEZONE`;
    const event = eventOf(
      'DTSTART;TZID="Arabian Standard Time":20270212T090000',
      "DTEND:20270212T080000Z",
    );
    expect(await hours(zone, event)).toEqual(["2027-02-12 10:30 to 13:30"]);
    const foldedAfterSpace = event.replace("Standard ", "Standard \r\n ");
    expect(await hours(zone, foldedAfterSpace)).toEqual(["2027-02-12 10:30 to 13:30"]);
  });

  const outlookZone = (rule: string) => `BEGIN:VTIMEZONE\nTZID:AUS Eastern Standard Time
BEGIN:STANDARD\nDTSTART:16010101T030000\nTZOFFSETFROM:+1100\nTZOFFSETTO:+1000
RRULE:${rule};BYDAY=1SU;BYMONTH=4\nEND:STANDARD
BEGIN:DAYLIGHT\nDTSTART:16011007T020000\nTZOFFSETFROM:+1000\nTZOFFSETTO:+1100
RRULE:${rule};BYDAY=1SU;BYMONTH=10\nEND:DAYLIGHT\nEND:VTIMEZONE`;
  const dailyIn = (zone: string) =>
    eventOf(`DTSTART;TZID=${zone}:20270105T090000`, "DURATION:PT1H", "RRULE:FREQ=DAILY");

  test("through a described zone's summers and winters", async () => {
    const described = await hours(outlookZone("FREQ=YEARLY"), dailyIn("AUS Eastern Standard Time"));
    expect(described).toHaveLength(731);
    expect(described).toEqual(await hours(dailyIn("Australia/Sydney")));
  });

  test("unless its zone's own rule is impossible", async () => {
    const reading = await read(outlookZone("FREQ=SECONDLY"), dailyIn("AUS Eastern Standard Time"));
    expect(reading.skipped.map(wordSkipped)).toEqual([
      "The event on Tue 5 Jan 2027 repeats too often.",
    ]);
  });
});

describe("a repeating event", () => {
  test("without end covers every night that a guest can book", async () => {
    const taken = await nights(
      eventOf("DTSTART;VALUE=DATE:20150103", "RRULE:FREQ=WEEKLY;BYDAY=SA"),
    );
    expect(taken).toHaveLength(109);
    expect(taken).toEqual(expect.arrayContaining(["2027-01-09", "2028-02-05"]));
  });

  const saturdays = (...lines: string[]) =>
    nights(eventOf("DTSTART;VALUE=DATE:20270904", "DTEND;VALUE=DATE:20270905", ...lines));
  const september = (...days: string[]) => days.map((day) => `2027-09-${day}`);

  test.each([
    ["India's midnight", "20270924T183000Z", "25"],
    ["Dubai's", "20270924T200000Z", "25"],
    ["Auckland's", "20270924T120000Z", "25"],
    ["California's", "20270925T070000Z", "25"],
    ["the midnight before", "20270923T183000Z", "18"],
    ["the last second before it", "20270924T182959Z", "18"],
  ])("that is all-day and ends at %s (%s) last takes the %sth", async (_, until, last) => {
    const taken = await saturdays(`RRULE:FREQ=WEEKLY;UNTIL=${until};BYDAY=SA`);
    expect(taken).toEqual(september(...new Set(["04", "11", "18", last])));
  });

  test("that is all-day loses and gains the dates whose midnights it names in UTC", async () => {
    expect(
      await saturdays(
        "RRULE:FREQ=DAILY;COUNT=3",
        "EXDATE:20270904T183000Z",
        "RDATE:20270909T183000Z",
      ),
    ).toEqual(september("04", "06", "10"));
  });

  test("keeps its wall time, loses its exceptions and follows its moves", async () => {
    const at = (name: string, time: string) => `${name};TZID=Europe/Berlin:${time}`;
    const weekly = eventOf(
      "UID:a",
      at("DTSTART", "20270301T100000"),
      at("DTEND", "20270301T110000"),
      "RRULE:FREQ=WEEKLY;UNTIL=20270329T080000Z",
      "EXDATE:20270308T090000Z",
      at("RDATE", "20270402T100000"),
    );
    const moved = eventOf(
      "UID:a",
      at("RECURRENCE-ID", "20270315T100000"),
      at("DTSTART", "20270316T120000"),
      "DURATION:PT3H",
    );
    const cancelled = eventOf("UID:a", at("RECURRENCE-ID", "20270322T100000"), "STATUS:CANCELLED");
    expect(await hours(moved, weekly, cancelled)).toEqual([
      "2027-03-01 14:30 to 15:30",
      "2027-03-16 16:30 to 19:30",
      "2027-03-29 13:30 to 14:30",
      "2027-04-02 13:30 to 14:30",
    ]);
  });

  test("fails the calendar when there are too many of them", async () => {
    const daily = eventOf("DTSTART:20270101", "RRULE:FREQ=DAILY");
    await expect(read(...Array(30).fill(daily))).rejects.toThrow("too many events");
  });
});

describe("an impossible event is named, and the others are read", () => {
  const start = "DTSTART;VALUE=DATE:20270301";
  const on = "The event on Mon 1 Mar 2027";
  test.each([
    [[start, "DTEND;VALUE=DATE:20270201"], `${on} ends before it starts.`],
    [["DTSTART;VALUE=DATE:20270230"], "The calendar's 1st event has a date that doesn't exist."],
    [["DTSTART:soon"], "The calendar's 1st event has a date that doesn't exist."],
    [["SUMMARY:Priya Nair"], "The calendar's 1st event has no start date."],
    [["DTSTART:20270301T100000"], `${on} ends as soon as it starts.`],
    [["DTSTART;TZID=Mars/Base:20270301T100000"], `${on} is in a time zone that we don't know.`],
    [[start, "RRULE:FREQ=SECONDLY"], `${on} repeats too often.`],
    [
      [start, "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"],
      `${on} repeats on dates that never come.`,
    ],
    [[start, "RRULE:FREQ=DAILY;INTERVAL=999999999999"], `${on} repeats on dates that never come.`],
    [
      [start, "RRULE:FREQ=MONTHLY;INTERVAL=4800;BYDAY=5SU"],
      `${on} repeats on dates that never come.`,
    ],
    [
      [start, "RRULE:FREQ=YEARLY;BYMONTH=1,2,3,4,5,6,7,8;BYWEEKNO=1"],
      `${on} repeats by week numbers, which we can't follow.`,
    ],
    [
      [start, ...Array(30).fill("RRULE:FREQ=YEARLY")],
      `${on} repeats in a pattern that we can't follow.`,
    ],
    [[start, "RRULE:FREQ=SOMETIMES"], `${on} can't be read.`],
  ])("%j", async (lines, sentence) => {
    const events = [eventOf(...lines), stayEvent("2027-02-12", "2027-02-13")];
    const { skipped, periods } = await read(...events);
    expect(skipped.map(wordSkipped)).toEqual([sentence]);
    expect(periods.map((period) => nightsOf(period))).toEqual([
      { from: "2027-02-12", to: "2027-02-12" },
    ]);
  });

  test("up to ten of them", async () => {
    const { skipped } = await read(...Array(14).fill(eventOf("UID:a")));
    expect(skipped.slice(9).map(wordSkipped)).toEqual([
      "The calendar's 10th event has no start date.",
      "And 4 more.",
    ]);
  });
});

const clean = calendarOf(
  stayEvent("2027-02-12", "2027-02-14", "SUMMARY:Reserved - प्रिया"),
  stayEvent("2027-02-14", "2027-02-15"),
);
const folded = clean.replace(/[^\r\n]{7}(?=[^\r\n])/g, "$&\r\n ");

test.each(
  Object.entries({
    "Windows line ends": clean,
    "Unix line ends": clean.replaceAll("\r\n", "\n"),
    "old Mac line ends": clean.replaceAll("\r\n", "\r"),
    "a byte-order mark": `\uFEFF${clean}`,
    "blank lines": `\n${clean.replaceAll("\r\n", "\r\n\r\n  \r\n")}`,
    "folded lines": folded,
    "folded lines with spaces after them": folded.replaceAll("\r\n", "  \r\n"),
    "lower case": clean.toLowerCase(),
    "no last line end": clean.trimEnd(),
    "a title broken across lines": clean.replace("Reserved - ", "Reserved\r\n"),
  }),
)("the same calendar with %s gives the same nights", async (_, text) => {
  expect(await nightsIn(text)).toEqual(["2027-02-12", "2027-02-13", "2027-02-14"]);
});

test("a calendar cut short at any point is refused", async () => {
  for (let length = 15; length < clean.trimEnd().length; length += 1) {
    await expect(nightsIn(clean.slice(0, length))).rejects.toThrow("cut short");
  }
  await expect(nightsIn(clean.replace("END:VEVENT", ""))).rejects.toThrow("cut short");
  await expect(nightsIn(clean.replace("BEGIN:VEVENT", ""))).rejects.toThrow("cut short");
});

test.each([
  ["<!doctype html><title>Log in</title>", "perhaps a sign-in page"],
  ["", "This is empty"],
  ["from,to\n2027-02-12,2027-02-14", "isn't a calendar"],
])("%j is refused as what it is", async (text, cause) => {
  await expect(nightsIn(text)).rejects.toThrow(cause);
});
