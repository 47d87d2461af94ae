import { randomInt } from "node:crypto";
import { codeMinutes } from "@amrai/core/contract/accounts";
import { after, minuteMs } from "@amrai/core/dates";
import { counted } from "@amrai/core/wording";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { invalid, unavailable } from "../../platform/errors";

const triesPerCode = 5;

/** What a code proves. One that was sent for another purpose or address is refused. */
export interface Claim {
  purpose: "sign_in" | "bank_details" | "phone";
  address: string;
}

/**
 * Makes a code, which replaces any earlier one, and hands it to `deliver`. It is sent at once and
 * not by a job, because a job would have to store it.
 */
export async function issueCode(
  deps: Deps,
  claim: Claim,
  deliver: (code: string) => Promise<void>,
) {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const row = {
    ...hashesOf(deps, claim, code),
    triesLeft: triesPerCode,
    expiresAt: after(deps.clock.now(), codeMinutes * minuteMs),
  };
  await deps.db
    .insertInto("oneTimeCodes")
    .values(row)
    .onConflict((clash) => clash.column("key").doUpdateSet(row))
    .execute();
  await deliver(code).catch((err: unknown) => {
    deps.log.error({ err }, "A code could not be sent");
    throw unavailable("We couldn't send the code. Try again.");
  });
}

/** Uses the code up, or refuses. Call it outside a transaction, so that a wrong try still counts. */
export async function redeemCode(deps: Deps, claim: Claim, code: string) {
  const { key, hash } = hashesOf(deps, claim, code);
  const tried = await deps.db
    .updateTable("oneTimeCodes")
    .set({ triesLeft: sql`case when hash = ${hash} then 0 else tries_left - 1 end` })
    .where("key", "=", key)
    .where("triesLeft", ">", 0)
    .where("expiresAt", ">", deps.clock.now())
    .returning(["hash", "triesLeft"])
    .executeTakeFirst();
  if (!tried) throw invalid("code", "That code no longer works. Ask for a new one.");
  if (tried.hash === hash) return;

  const next =
    tried.triesLeft > 0
      ? `You have ${counted(tried.triesLeft, "try", "tries")} left.`
      : "Ask for a new one.";
  throw invalid("code", `That isn't the code we sent. ${next}`);
}

export const clearExpiredCodes = ({ db, clock }: Deps) =>
  db.deleteFrom("oneTimeCodes").where("expiresAt", "<=", clock.now()).execute();

function hashesOf({ vault }: Deps, { purpose, address }: Claim, code: string) {
  const key = vault.fingerprint(`code:${purpose}:${address}`);
  return { key, hash: vault.fingerprint(`${key}:${code}`) };
}
