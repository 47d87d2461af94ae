import { t } from "@amrai/core/translate";
import { randomInt } from "node:crypto";
import { codeMinutes } from "@amrai/core/contract/accounts";
import { after, minuteMs } from "@amrai/core/dates";
import type { Deps } from "../../platform/deps";
import { invalid, Refusal, unavailable } from "../../platform/errors";

const triesPerCode = 5;

/** What a code proves. One that was sent for another purpose or address is refused. */
export interface Claim {
  purpose: "sign_in" | "bank_details" | "phone" | "new_address" | "old_email";
  address: string;
  /** Who asks for the code, or enters it. */
  by: string;
}

/**
 * Makes a code, which replaces only the same caller's last one, and hands it to `deliver`. It is
 * sent at once and not by a job, because a job would have to store it.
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
    triesByOthers: 0,
    expiresAt: after(deps.clock.now(), codeMinutes * minuteMs),
  };
  // First, so that a code which could not be sent does not replace one that was.
  await deliver(code).catch((err: unknown) => {
    if (err instanceof Refusal) throw err;
    deps.log.error({ err }, "A code could not be sent");
    throw unavailable(t("We couldn't send the code. Try again."));
  });
  await deps.db
    .insertInto("oneTimeCodes")
    .values(row)
    .onConflict((clash) => clash.columns(["key", "askedBy"]).doUpdateSet(row))
    .execute();
}

interface Redemption {
  /** The request's field that held the code. */
  field?: string;
  /** A right code stays usable, for a request that has another code still to check. */
  keep?: boolean;
  /** Whoever used the code with this secret may repeat that use, until the code would have expired. */
  retryKey?: string;
}

/** Uses the code up, or refuses. Call it outside a transaction, so that a wrong try still counts. */
export async function redeemCode(
  deps: Deps,
  claim: Claim,
  code: string,
  { field = "code", ...redemption }: Redemption = {},
) {
  const tried = await tryCode(deps, claim, code, redemption);
  if (!tried) throw invalid(field, t("That code no longer works. Ask for a new one."));
  if (tried.isRight) return;

  const next =
    tried.triesLeft > 0
      ? t("You have {count, plural, one {# try} other {# tries}} left.", { count: tried.triesLeft })
      : t("Ask for a new one.");
  throw invalid(field, `${t("That isn't the code we sent.")} ${next}`);
}

export const clearExpiredCodes = ({ db, clock }: Deps) =>
  db.deleteFrom("oneTimeCodes").where("expiresAt", "<=", clock.now()).execute();

/**
 * A caller who asked for no code tries the newest, since a phone's network can change while its
 * owner reads their mail. Such tries are counted apart, so that a stranger's can't spoil the code.
 */
function tryCode(deps: Deps, claim: Claim, code: string, { keep, retryKey }: Redemption) {
  const { key, askedBy: caller, hash } = hashesOf(deps, claim, code);
  // A use is recorded under a key that takes both the code and the user's secret to work out.
  const use = retryKey && deps.vault.fingerprint(`${hash}:used:${retryKey}`);
  return deps.db.transaction().execute(async (tx) => {
    const live = await tx
      .selectFrom("oneTimeCodes")
      .select(["askedBy", "hash", "triesLeft", "triesByOthers", "expiresAt"])
      .where("key", "=", key)
      .where("expiresAt", ">", deps.clock.now())
      .orderBy((eb) => eb("askedBy", "=", caller), "desc")
      .orderBy("expiresAt", "desc")
      .limit(1)
      .forUpdate()
      .executeTakeFirst();
    // Read after the lock, since the first request may have been at work until now.
    if (use) {
      const earlier = tx.selectFrom("oneTimeCodes").select("key").where("key", "=", use);
      if (await earlier.where("expiresAt", ">", deps.clock.now()).executeTakeFirst()) {
        return { isRight: true, triesLeft: 0 };
      }
    }
    if (!live?.triesLeft) return undefined;
    const isOwn = live.askedBy === caller;
    const triesLeft = (isOwn ? live.triesLeft : triesPerCode - live.triesByOthers) - 1;
    if (triesLeft < 0) return undefined;

    const isRight = live.hash === hash;
    if (isRight && keep) return { isRight, triesLeft };
    const wrongTry = isOwn ? { triesLeft } : { triesByOthers: live.triesByOthers + 1 };
    await tx
      .updateTable("oneTimeCodes")
      .set(isRight ? { triesLeft: 0, expiresAt: deps.clock.now() } : wrongTry)
      .where("key", "=", key)
      .where("askedBy", "=", live.askedBy)
      .execute();
    if (isRight && use) {
      await tx
        .insertInto("oneTimeCodes")
        .values({ ...live, key: use, triesLeft: 0 })
        .execute();
    }
    return { isRight, triesLeft };
  });
}

function hashesOf({ vault }: Deps, { purpose, address, by }: Claim, code: string) {
  const key = vault.fingerprint(`code:${purpose}:${address}`);
  return {
    key,
    askedBy: vault.fingerprint(`${key}:by:${by}`),
    hash: vault.fingerprint(`${key}:${code}`),
  };
}
