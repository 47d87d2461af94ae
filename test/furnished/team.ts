import { setTick } from "@amrai/core/contract/diary";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { addApple, removeSignInWay } from "@amrai/core/contract/sign-in-ways";
import { rupees } from "@amrai/core/money";
import { nightsFrom } from "../support/bookings";
import { signInByText } from "../support/people";
import type { Person } from "../support/people";
import type { Marketplace } from "../support/start-marketplace";
import { invite, joinTeam } from "../support/teams";

/** A caretaker with no email who has let tonight's guests in, and an invitation that is still open. */
export async function formTeam(market: Marketplace, owner: Person, params: { id: string }) {
  const caretaker = await joinTeam(owner, params, "caretaker", await signInByText(market));
  const { id } = await owner.call(recordOwnBooking, {
    params,
    body: { ...nightsFrom(market, 0, 1), guestName: "Prakash Rao", amount: rupees(9000) },
  });
  await caretaker.call(setTick, { params: { id, tick: "arrived" }, body: { done: true } });

  const authorizationCode = market.apple.authorize({ email: "ramu@icloud.com" });
  await caretaker.call(addApple, { body: { authorizationCode } });
  await caretaker.call(removeSignInWay, { params: { kind: "apple" }, body: {} });
  const open = await invite(owner, params, "co_host");
  return {
    caretaker: { id: caretaker.id, token: caretaker.token },
    stayingNow: id,
    invitation: open.id,
    invitationLink: open.token,
  };
}
