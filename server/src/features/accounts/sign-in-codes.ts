import { kindOf } from "@amrai/core/contract/sign-in-ways";
import { t, translated } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { countAgainstAllowance } from "./allowances";
import type { Allowance } from "./allowances";
import { claimantOf, idOf } from "./familiar-callers";
import type { Caller } from "./familiar-callers";
import { redeemCode } from "./one-time-codes";
import { emailCode, textCode } from "./send-code";
import { startSession } from "./sessions";
import { accountFor, markMobileProved, wayAt } from "./ways";

/** Together, strangers have 200 chances in a million each day. */
const triesADay: Allowance = translated(() => ({
  name: "sign-in-tries",
  each: 60,
  strangers: { first: 120, later: 80 },
  message: t(
    "Too many codes have been tried for this account today. Try again tomorrow, or use the link beside the last code that we emailed.",
  ),
}));

/** `address` is an email or a mobile, here and below. */
export async function sendSignInCode(deps: Deps, address: string, caller: Caller) {
  const send = kindOf(address) === "email" ? emailCode : textCode;
  const claimant = await claimantOf(deps, address, caller);
  await send(deps, { claim: claimTo(address, caller), to: address, claimant, ...caller });
}

export async function redeemSignInCode(
  deps: Deps,
  address: string,
  code: string,
  caller: Caller,
  redemption?: { keep: boolean },
) {
  await countAgainstAllowance(deps, triesADay, address, await claimantOf(deps, address, caller));
  await redeemCode(deps, claimTo(address, caller), code, {
    ...redemption,
    retryKey: caller.retryKey,
  });
}

export async function signInWithCode(deps: Deps, address: string, code: string, caller: Caller) {
  await redeemSignInCode(deps, address, code, caller);
  const way = wayAt(address);
  return deps.db.transaction().execute(async (tx) => {
    const now = deps.clock.now();
    const userId = await accountFor(tx, way, now);
    await markMobileProved(tx, way, now);
    return startSession(tx, deps, { userId, way, caller });
  });
}

const claimTo = (address: string, caller: Caller) =>
  ({ purpose: "sign_in", address, by: idOf(caller) }) as const;
