import type { IsoDate } from "./dates";
import type { Discount } from "./discounts";
import { sum } from "./money";
import type { Paise } from "./money";
import type { AddOn } from "./stay";

/** One thing that is paid for, as codes and figures. `showBill` puts it into words. */
export type Line = Item & { amount: Paise; payee: "owner" | "platform" };

/** A slot or an add-on has no id if its listing had dropped it before bills kept ids. */
type Item =
  | { kind: "night"; date: IsoDate }
  | { kind: "slot"; date: IsoDate; id: string | null; name: string }
  | ({ kind: "extra_guests"; guests: number; days: number } & Partial<Cover>)
  | { kind: "visitors"; visitors: number }
  | ({ kind: "add_on"; id: string | null; heads: number } & Pick<AddOn, "name" | "price" | "per">)
  // Its amount is below zero. After a change it may cover only some of the nights.
  | ({ kind: "discount"; dates?: IsoDate[] } & Discount)
  | { kind: "cleaning" }
  | { kind: "service_fee" };

/**
 * After a change, extra guests may have several prices. Each line then covers some dates, and the
 * guests who follow the first `above` of the party. Without these it covers the whole stay.
 */
interface Cover {
  dates: IsoDate[];
  above: number;
}

export type LineOf<Kind> = Extract<Line, { kind: Kind }>;

export const linesOf = <Kind extends Line["kind"]>(lines: readonly Line[], ...kinds: Kind[]) =>
  lines.filter((line): line is LineOf<Kind> => kinds.some((kind) => kind === line.kind));

export const totalOf = (lines: readonly Line[]): Paise => sum(lines.map(({ amount }) => amount));

/** Each add-on once, even if a change bought more of it at another price. */
export function addOnsToPrepare(lines: readonly Line[]) {
  const byAddOn = new Map(linesOf(lines, "add_on").map((line) => [line.id ?? line.name, line]));
  return [...byAddOn.values()].map(({ name, per, heads }) => ({
    name,
    heads: per === "booking" ? null : heads,
  }));
}
