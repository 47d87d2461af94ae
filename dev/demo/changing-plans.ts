import { randomUUID } from "node:crypto";
import { reportPayment } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import * as trips from "@amrai/core/contract/trip-pages";
import type { StayRequest } from "@amrai/core/plan-stay";
import type { Person } from "./people";
import type { Story } from "./story";

type Wanted = Partial<Omit<StayRequest, "addOnIds">>;

/**
 * Gives guest@example.com a trip that was bought with an advance, has grown, and is being paid for
 * by friends. Gives owner@example.com a move to answer.
 */
export function planChanges(story: Story) {
  const { guest, on, book, place, nights, friday } = story;
  const traveller = story.travellers[5] ?? guest;
  const grove = place("Mango Grove Farm");
  const reunion = on(-2, () =>
    book(guest, grove, { ...nights(friday(72), 2), guests: 10, payNow: "advance" }),
  );
  void on(-1, async () => {
    await change(story, guest, await reunion, { guests: 12 });
    await collectShares(story, await reunion);
  });

  const toMove = on(-2, () => book(traveller, grove, { ...nights(friday(79), 2), guests: 8 }));
  void on(0, async () =>
    change(story, traveller, await toMove, { ...nights(friday(86), 2), guests: 11 }),
  );
}

async function change(story: Story, guest: Person, params: { id: string }, wanted: Wanted) {
  const { options, quote, propose } = changeRoutes.guest;
  const query = { ...(await guest.call(options, { params })).current, ...wanted };
  const { total } = await guest.call(quote, { params, query });
  const { orderId } = await guest.call(propose, {
    params,
    body: { ...query, expectedTotal: total },
  });
  if (orderId) await guest.call(reportPayment, { params, body: await story.payOrder(orderId) });
}

async function collectShares({ guest, payOrder }: Story, params: { id: string }) {
  const message = "School friends, twenty years on. Pay your share here, and I'll do the rest.";
  const { group } = await guest.call(trips.saveTripPage, {
    params,
    body: { message, organiserHeads: 3, splitAmong: "booked", upiId: "asha@example" },
  });
  for (const [index, name] of ["Nikhil", "Zoya", "Harsha"].entries()) {
    const visit = {
      params: { token: group?.token ?? "" },
      headers: { "friend-key": randomUUID() },
    };
    const { you } = await guest.call(trips.sendRsvp, { ...visit, body: { name, heads: 2 } });
    // The last of them has yet to pay.
    if (index === 2) return;
    const body = {
      email: `${name.toLowerCase()}@example.com`,
      expectedAmount: you?.toBooking ?? 0,
    };
    const { orderId } = await guest.call(trips.createShareCharge, { ...visit, body });
    await guest.call(trips.reportSharePayment, { ...visit, body: await payOrder(orderId) });
  }
}
