import fc from "fast-check";
import { expect, it } from "vitest";
import { bookingStatuses, moveNames, moves } from "./lifecycle";
import type { BookingStatus } from "./lifecycle";

it("reaches every status, and lets the clock end each one that holds nights", () => {
  const all = Object.values(moves);
  expect(new Set(all.map(({ to }) => to))).toEqual(new Set(bookingStatuses));
  expect(new Set(all.filter(({ by }) => by === "clock").map(({ from }) => from))).toEqual(
    new Set(["pending_payment", "requested", "confirmed"]),
  );
});

it("on any path, tells both parties once money is in, and ends with one decision about it", () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), (choices) => {
      let status: BookingStatus = "pending_payment";
      const paidMoves = [];
      for (const choice of choices) {
        const open = moveNames.filter((name) => moves[name].from === status);
        if (open.length === 0 || (status === "expired" && paidMoves.length > 0)) break;
        const name = open[choice % open.length];
        if (paidMoves.length > 0 || name.startsWith("pay")) paidMoves.push(moves[name]);
        status = moves[name].to;
      }
      expect(paidMoves.every(({ tells }) => tells.length === 2)).toBe(true);
      expect(paidMoves.filter(({ refund, to }) => refund ?? to === "completed")).toEqual([
        paidMoves.at(-1),
      ]);
    }),
    { seed: 20270107 },
  );
});
