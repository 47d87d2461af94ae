import { blockNights, setNightPrices } from "@amrai/core/contract/calendar";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { rupees } from "@amrai/core/money";
import { demoPhone } from "./people";
import type { Story } from "./story";

/** Gives owner@example.com arrivals today, requests to answer, and a calendar with a bit of everything. */
export function planOwnersDiary(story: Story) {
  const { owner, on, book, pay, place, nights, friday, date } = story;
  const traveller = (index: number) => story.travellers[index] ?? story.guest;
  const grove = place("Mango Grove Farm");
  const rocks = place("Rock Garden House");
  const vaults = place("Chilkur Brick Vaults");

  void on(-32, () => book(traveller(5), grove, { ...nights(-3, 2), guests: 10 }));

  void on(-2, async () => {
    await book(traveller(0), grove, {
      ...nights(0, 2),
      guests: 8,
      occasion: "birthday",
      addOnIds: grove.addOns.slice(0, 2).map(({ id }) => id),
    });
    await book(traveller(1), rocks, { ...nights(-1, 1), guests: 12 });
    await book(traveller(2), grove, {
      checkIn: date(friday(9) - 3),
      slotId: grove.slots[0]?.id,
      addOnIds: grove.addOns.slice(0, 1).map(({ id }) => id),
      guests: 30,
      occasion: "team_outing",
    });
  });

  void on(-2, async () => {
    const params = { id: vaults.id };
    const caller = { guestName: "Prakash Rao", guestPhone: demoPhone, note: "Booked on WhatsApp." };
    await owner.call(recordOwnBooking, {
      params,
      body: { ...nights(0, 2), ...caller, amount: rupees(15_000), advance: rupees(5000) },
    });
    await owner.call(blockNights, { params, body: { from: date(5), to: date(7) } });
    const longWeekend = { from: date(friday(16)), to: date(friday(16) + 2) };
    await owner.call(setNightPrices, { params, body: { ...longWeekend, price: rupees(12_500) } });
  });

  void on(0, async () => {
    await pay(traveller(3), rocks, {
      ...nights(friday(9), 2),
      guests: 12,
      visitors: 15,
      occasion: "birthday",
      note: "It is my husband's fortieth, and a surprise. May we come an hour early to decorate?",
    });
    await pay(traveller(4), rocks, { ...nights(friday(23), 1), guests: 9 });
  });
}
