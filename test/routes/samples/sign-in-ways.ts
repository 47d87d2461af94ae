import * as accounts from "@amrai/core/contract/accounts";
import * as ways from "@amrai/core/contract/sign-in-ways";
import { addressCode, newestCode } from "../../support/people";
import { as, sentBy } from "./sample";

const sample = sentBy("guest");
const mobile = "+919000000008";
const email = "newcomer@icloud.com";

export const signInWaySamples = [
  sample(accounts.sendMobileCode, () => ({ body: { mobile } })),
  sample(accounts.createMobileSession, async ({ market }) => {
    await market.anyone.call(accounts.sendMobileCode, { body: { mobile } });
    return { body: { mobile, code: newestCode(market.sms.sent(mobile)) } };
  }),
  sample(accounts.createAppleSession, ({ market }) => ({
    body: { authorizationCode: market.apple.authorize({ email }) },
  })),
  sample(accounts.linkAppleSession, async ({ market, strangers }) => {
    const authorizationCode = market.apple.authorize({ email: strangers.guest.email });
    const { link } = await market.anyone.call(accounts.createAppleSession, {
      body: { authorizationCode },
    });
    return { body: { ticket: link!.ticket, code: newestCode(market.mail.sent(link!.email)) } };
  }),

  sample(ways.listSignInWays),
  sample(ways.sendAddressCode, () => ({ body: { address: mobile } })),
  sample(ways.addAddress, async (s) => ({
    body: { address: mobile, code: await addressCode(s.market, as(s, "guest"), mobile) },
  })),
  sample(ways.addGoogle, async ({ market }) => ({
    body: { idToken: await market.google.signToken({ email }) },
  })),
  sample(ways.addApple, ({ market }) => ({
    body: { authorizationCode: market.apple.authorize({ email }) },
  })),
  sample(ways.receiveAppleEvent, async ({ market }) => ({
    body: { payload: await market.apple.signEvent("consent-revoked", "any", market.clock.now()) },
  })),
  sample(ways.removeSignInWay, () => ({ params: { kind: "google" as const }, body: {} })),
  sample(ways.endOtherSessions),
];
