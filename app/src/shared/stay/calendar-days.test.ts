import { rupees } from "@amrai/core/money";
import { noStayRules } from "@amrai/core/stay-rules";
import { availability, property } from "../../../test/stays";
import { calendarDays } from "./calendar-days";

const feb = (day: number) => `2027-02-${String(day).padStart(2, "0")}`;
const days = (choice = {}, calendar = {}, offer = {}) =>
  calendarDays(
    { ...property, ...offer },
    { ...availability, ...calendar },
    { guests: 2, ...choice },
  );

test("each night from tomorrow to a year ahead shows its price", () => {
  const { describe } = days({}, { customPrices: [{ date: feb(6), price: rupees(20_500) }] });
  expect([4, 5, 6].map((day) => describe(feb(day)).caption)).toEqual(["₹8k", "₹12k", "₹20.5k"]);
  const edges = [feb(1), feb(2), "2028-02-01", "2028-02-02"];
  expect(edges.map((date) => !describe(date).disabled)).toEqual([false, true, true, false]);
  expect(days({ checkIn: "2028-02-01" }).describe("2028-02-02").disabled).toBe(false);
});

test("a taken date can't be chosen, except the first after check-in, to check out on", () => {
  const calendar = { takenNights: [feb(5), feb(12), feb(13)] };
  expect(days({}, calendar).describe(feb(12))).toMatchObject({ disabled: true, tone: "taken" });

  const { describe, press } = days({ checkIn: feb(10) }, calendar);
  expect([5, 12, 13].map((day) => !describe(feb(day)).disabled)).toEqual([false, true, false]);
  expect(describe(feb(12)).caption).toBe("Check-out only");
  expect(press(feb(12)).dates).toEqual({ checkIn: feb(10), checkOut: feb(12) });
  const chosen = days({ checkIn: feb(10), checkOut: feb(12) }, calendar);
  expect(chosen.describe(feb(12))).toMatchObject({ caption: "Out", disabled: true });
  expect(press(feb(15)).dates).toEqual({ checkIn: feb(15) });
});

test("an owner's rules say why a date is refused", () => {
  const offer = { stayRules: { ...noStayRules, noticeDays: 3, weekendMinNights: 2 } };
  const rule = "The minimum stay over a weekend is 2 nights.";
  expect(days({}, {}, offer).press(feb(3))).toEqual({ rule: "This place needs 3 days' notice." });
  expect(days({}, {}, offer).press(feb(5))).toEqual({ dates: { checkIn: feb(5) }, rule });
  expect(days({ checkIn: feb(5) }, {}, offer).press(feb(6))).toEqual({ rule });
});

test("a slot has its own prices, and can share a date with another", () => {
  const hours = { id: "day", name: "Day", startTime: "10:00", endTime: "18:00" };
  const terms = { weekdayPrice: rupees(5000), weekendPrice: rupees(7000), maxGuests: 40 };
  const offer = { slots: [{ ...hours, ...terms }] };
  const calendar = {
    takenNights: [feb(7)],
    slots: [{ id: "day", takenDates: [], customPrices: [] }],
  };

  const overnight = days({}, calendar, offer).describe(feb(7));
  expect(overnight).toMatchObject({ disabled: true, tone: "partTaken" });
  const { describe, press } = days({ slotId: "day", checkIn: feb(3) }, calendar, offer);
  expect(describe(feb(7))).toEqual({ caption: "₹7k", tone: "partTaken", hint: expect.any(String) });
  expect(press(feb(7))).toEqual({ dates: { checkIn: feb(7) } });
});
