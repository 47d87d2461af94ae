import { reckon } from "./bill";
import type { Bill } from "./bill";
import { totalOf } from "./bill-lines";
import type { Line } from "./bill-lines";
import type { Paise } from "./money";
import { perHead } from "./pricing";
import type { Stay } from "./stay";
import { counted } from "./wording";

/** A bill as people read it, in a quote and on a booking. */
export function showBill(bill: Bill, party: Pick<Stay, "guests" | "visitors">, now: Date) {
  const { total, serviceFee, ownerPayout, refundSteps } = reckon(bill, now);
  const ofKind = (kind: Line["kind"]) => bill.lines.filter((line) => line.kind === kind);
  const days = bill.lines.filter((line) => line.kind === "night" || line.kind === "slot");
  return {
    nights: days.map(({ date, amount }) => ({ date, price: amount })),
    lines: inWords(bill.lines),
    nightsTotal: totalOf(days),
    cleaningFee: totalOf(ofKind("cleaning")),
    extraGuestTotal: totalOf(ofKind("extra_guests")),
    visitorTotal: totalOf(ofKind("visitors")),
    addOnTotal: totalOf(ofKind("add_on")),
    serviceFee,
    total,
    perHead: perHead(total, party),
    ownerPayout,
    refundSteps,
  };
}

/** The nights are read as one line, which comes first. */
function inWords(lines: readonly Line[]): { label: string; amount: Paise }[] {
  const nights = lines.filter((line) => line.kind === "night");
  const others = lines
    .filter((line) => line.kind !== "night")
    .map((line) => ({ label: labelOf(line), amount: line.amount }));
  if (nights.length === 0) return others;
  return [{ label: counted(nights.length, "night"), amount: totalOf(nights) }, ...others];
}

function labelOf(line: Exclude<Line, { kind: "night" }>): string {
  switch (line.kind) {
    case "slot":
      return line.name;
    case "extra_guests":
      return counted(line.guests, "extra guest");
    case "visitors":
      return counted(line.visitors, "day visitor");
    case "add_on":
      return line.per === "booking" ? line.name : `${line.name} for ${line.heads}`;
    case "cleaning":
      return "Cleaning fee";
    case "service_fee":
      return "Service fee";
  }
}
