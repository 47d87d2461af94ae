import { randomUUID } from "node:crypto";
import { forEveryone, presentEdition } from "@amrai/core/agreements";
import { acceptAgreements } from "@amrai/core/contract/agreements";
import { getBooking } from "@amrai/core/contract/bookings";
import { addApple, removeSignInWay } from "@amrai/core/contract/sign-in-ways";
import { forgetOldViews } from "@amrai/server/features/insights/views";
import { runSweep } from "@amrai/server/platform/sweep-runs";
import type { Marketplace } from "../support/start-marketplace";
import type { furnish } from "./furnish";

/** Fills the tables that `furnish` leaves empty, as a server that is stopped mid-work has them. */
export async function leaveWorkUnfinished(
  market: Marketplace,
  records: Awaited<ReturnType<typeof furnish>>,
) {
  const guest = market.as(records.tokens.guest);
  const { paymentId } = await guest.call(getBooking, { params: { id: records.reviewed } });
  await market.razorpay.openDispute(paymentId!, { amount: 5000_00 });
  await market.settle();

  await guest.call(acceptAgreements, {
    headers: { "idempotency-key": randomUUID() },
    body: { shown: forEveryone.map(presentEdition) },
  });
  const linkApple = (email: string) =>
    guest.call(addApple, { body: { authorizationCode: market.apple.authorize({ email }) } });
  await linkApple("asha.old@icloud.com");
  await guest.call(removeSignInWay, { params: { kind: "apple" }, body: {} });
  await linkApple("asha@icloud.com");

  await runSweep(market.deps, "forgetOldViews", forgetOldViews);
  await market.restart();
}
