import { createCharge } from "@amrai/core/contract/bookings";
import { changeRoutes, listWaitingChanges } from "@amrai/core/contract/changes";
import { createShareCharge, reportSharePayment } from "@amrai/core/contract/trip-pages";
import { rupees } from "@amrai/core/money";
import { addOn } from "../../furnished/details";
import { longWeekend } from "../../support/bookings";
import { friendWith } from "../../support/groups";
import type { Stage } from "../stage";
import { at, sentBy } from "./sample";

const guest = sentBy("guest");
const wanted = ({ market }: Stage) => ({ ...longWeekend(market, 100), addOnIds: [addOn.id] });

async function newFriend({ market, sharedLink }: Stage) {
  const friend = friendWith(market, sharedLink, "Dev");
  await friend.rsvp(1);
  return friend;
}

export const changeSamples = [
  ...(["guest", "owner"] as const).flatMap((side) => {
    const [sample, routes] = [sentBy(side), changeRoutes[side]];
    const other = side === "guest" ? "owner" : "guest";
    return [
      sample(routes.options, (s) => at(s.confirmed)),
      sample(routes.quote, (s) => ({ ...at(s.confirmed), query: wanted(s) })),
      sample(routes.propose, (s) => ({
        ...at(s.confirmed),
        body: { ...wanted(s), expectedTotal: rupees(36_225) },
      })),
      sample(routes.accept, (s) => ({ ...at(s.changeBy[other]), body: {} })),
      sample(routes.reject, (s) => ({ ...at(s.changeBy[other]), body: { reason: "Not then." } })),
      sample(routes.withdraw, (s) => at(s.changeBy[side])),
    ];
  }),
  sentBy("owner")(listWaitingChanges),

  guest(createCharge, (s) => ({
    ...at(s.shared),
    body: { expectedAmount: s.sharedDue, part: rupees(5000) },
  })),
  guest(createShareCharge, async (s) => {
    const { visit, email } = await newFriend(s);
    return { ...visit, body: { email, expectedAmount: rupees(3465) } };
  }),
  guest(reportSharePayment, async (s) => {
    const { visit, openShare } = await newFriend(s);
    const { orderId } = await openShare();
    const { paymentId, signature } = await s.market.razorpay.pay(orderId, { webhook: false });
    return { ...visit, body: { paymentId, signature } };
  }),
];
