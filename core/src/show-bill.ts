import { reckon } from "./bill";
import type { Bill } from "./bill";
import { linesOf, totalOf } from "./bill-lines";
import type { Line } from "./bill-lines";
import { sum } from "./money";
import type { Paise } from "./money";
import { perHead } from "./pricing";
import type { Stay } from "./stay";
import { t } from "./translate";
import { howMany } from "./wording";

/** A bill as people read it, in a quote and on a booking. */
export function showBill(bill: Bill, party: Pick<Stay, "guests" | "visitors">, now: Date) {
  const { total, serviceFee, ownerPayout } = reckon(bill, now);
  const ofKind = (kind: Line["kind"]) => linesOf(bill.lines, kind);
  const days = linesOf(bill.lines, "night", "slot");
  return {
    nights: days.map(({ date, amount }) => ({ date, price: amount })),
    lines: inWords(bill.lines),
    nightsTotal: totalOf(days),
    discount: Math.abs(totalOf(ofKind("discount"))),
    cleaningFee: totalOf(ofKind("cleaning")),
    extraGuestTotal: totalOf(ofKind("extra_guests")),
    visitorTotal: totalOf(ofKind("visitors")),
    addOnTotal: totalOf(ofKind("add_on")),
    serviceFee,
    total,
    perHead: perHead(total, party),
    ownerPayout,
    refundSteps: refundStepsOf(bill, now),
  };
}

/** A balance is unpaid at the first deadline at the latest, so only that step returns less. */
export function refundStepsOf(bill: Bill, now: Date) {
  const { refundSteps, due, refundable } = reckon(bill, now);
  const hasBalance = bill.paid > 0 && due > 0;
  return refundSteps.map((step, index) =>
    hasBalance && index === 0 ? { ...step, amount: refundable, lessBalance: true } : step,
  );
}

/** The lines for one thing are read as one: all the nights, or an add-on bought at two prices. */
export function inWords(lines: readonly Line[]): { label: string; amount: Paise }[] {
  const subjectOf = (line: Line) => (line.kind === "add_on" ? (line.id ?? line.name) : line.kind);
  return lines.flatMap((line) => {
    const alike = lines.filter((other) => subjectOf(other) === subjectOf(line));
    return alike[0] === line ? [{ label: labelOf(line, alike), amount: totalOf(alike) }] : [];
  });
}

function labelOf(line: Line, alike: Line[]): string {
  switch (line.kind) {
    case "night":
      return howMany.nights(alike.length);
    case "slot":
      return line.name;
    case "extra_guests": {
      const places = linesOf(alike, "extra_guests").flatMap(({ guests, above = 0 }) =>
        Array.from({ length: guests }, (_, index) => above + index),
      );
      const count = new Set(places).size;
      return t("{count, plural, one {# extra guest} other {# extra guests}}", { count });
    }
    case "visitors":
      return t("{count, plural, one {# day visitor} other {# day visitors}}", {
        count: sum(linesOf(alike, "visitors").map((each) => each.visitors)),
      });
    case "add_on":
      return line.per === "booking"
        ? line.name
        : t("{name} for {heads}", { name: line.name, heads: line.heads });
    case "discount":
      return t("Long-stay discount");
    case "cleaning":
      return t("Cleaning fee");
    case "service_fee":
      return t("Service fee");
  }
}
