import type { Holder } from "@amrai/core/contract/accounts";
import { after, dayMs } from "@amrai/core/dates";
import { t, translated } from "@amrai/core/translate";
import { firstName } from "@amrai/core/wording";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { releaseMobile } from "./change-ways";
import { isFamiliarDevice } from "./familiar-callers";
import type { Caller } from "./familiar-callers";
import { redeemSignInCode, signInWithCode } from "./sign-in-codes";

/** India's carriers give a number to someone else only after this long without use. */
const reissueDays = 90;

const nameTries: RateLimit = translated(() => ({
  name: "holder-names",
  most: 5,
  minutes: 7 * 24 * 60,
  message: t("Too many names have been tried. Sign in another way, or try again in a week."),
}));

interface TextedCode {
  mobile: string;
  code: string;
  holder?: Holder;
}

/** A code proves who has a number today. That is not always the person whose account it opens. */
export async function signInByText(
  deps: Deps,
  { mobile, code, holder }: TextedCode,
  caller: Caller,
) {
  const account = await accountInDoubt(deps, mobile, caller);
  if (account) {
    await redeemSignInCode(deps, mobile, code, caller, { keep: true });
    if (holder?.isNew) await releaseMobile(deps, account.id, mobile);
    else await ensureNamed(deps, account, holder?.name);
  }
  return signInWithCode(deps, mobile, code, caller);
}

/** The number's account, if there has been time for the number to pass to a stranger. */
async function accountInDoubt(deps: Deps, mobile: string, caller: Caller) {
  const account = await deps.db
    .selectFrom("signInWays")
    .innerJoin("users", "users.id", "signInWays.userId")
    .select(["id", "name"])
    .where((eb) => eb.and({ kind: "mobile", subject: mobile }))
    .where("name", "<>", "")
    .where(
      (eb) => eb.fn.coalesce("provedAt", "createdAt"),
      "<",
      after(deps.clock.now(), -reissueDays * dayMs),
    )
    .executeTakeFirst();
  return account && !(await isFamiliarDevice(deps, mobile, caller)) ? account : undefined;
}

async function ensureNamed(deps: Deps, account: Record<"id" | "name", string>, given?: string) {
  if (!given) {
    throw conflict("number_in_doubt", t("This number has an account. Enter the first name on it."));
  }
  await countAgainstLimit(deps, nameTries, account.id);
  if (firstName(given).toLowerCase() === firstName(account.name).toLowerCase()) return;
  throw invalid("holder.name", t("That isn't the name on this account."));
}
