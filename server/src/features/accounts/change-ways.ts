import { inLanguage } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import { isDeepStrictEqual } from "node:util";
import { kindOf } from "@amrai/core/contract/sign-in-ways";
import type * as api from "@amrai/core/contract/sign-in-ways";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, StartupError } from "../../platform/errors";
import type { Call, Viewer } from "../../platform/http/endpoint";
import { countAgainstLimit } from "../../platform/rate-limits";
import { composeMail } from "./compose-mail";
import { lockAccount } from "./lock-account";
import { redeemCode } from "./one-time-codes";
import { readProfile } from "./profile";
import { needsEmail } from "./roles";
import { emailCode, textCode, textsPerAccount } from "./send-code";
import { notForStaff } from "./sessions";
import {
  attachWay,
  detachWays,
  holderOf,
  lockHolderOf,
  lockWay,
  markMobileProved,
  wayAt,
  waysOf,
} from "./ways";
import type { Way } from "./ways";

export const listWays = async (db: Db, userId: string) => ({ items: await waysOf(db, userId) });

/** It is sent even if the address has an account, since only its holder may learn that. */
export async function sendAddressCode(deps: Deps, call: Call<typeof api.sendAddressCode>) {
  const { viewer, client } = call;
  const { address: to } = call.body;
  const isTheirs = to === (await readProfile(deps.db, viewer.id)).email;
  const request = { to, client, claimant: { id: viewer.id, isFamiliar: isTheirs } };
  if (kindOf(to) === "email") {
    const claim = claimOf(isTheirs ? "old_email" : "new_address", viewer, to);
    return emailCode(deps, { ...request, claim });
  }
  if (viewer.roles.includes("reviewer")) throw notForStaff();
  await countAgainstLimit(deps, textsPerAccount, viewer.id);
  return textCode(deps, { ...request, claim: claimOf("new_address", viewer, to) });
}

export async function addAddress(deps: Deps, { viewer, body }: Call<typeof api.addAddress>) {
  const way = wayAt(body.address);
  const claim = claimOf("new_address", viewer, body.address);
  if (way.kind === "email") {
    await redeemCode(deps, claim, body.code, { keep: true });
    await proveOldEmail(deps, viewer, body.emailCode);
  }
  await redeemCode(deps, claim, body.code);
  return addWay(deps, viewer, way);
}

/** It takes the place of any other of its kind. */
export function addWay(deps: Deps, viewer: Viewer, way: Way) {
  return changeWays(deps, viewer, async (tx) => {
    await lockWay(tx, way);
    await lockAccount(tx, viewer.id);
    const holder = await holderOf(tx, way);
    if (holder && holder !== viewer.id) {
      throw conflict(
        "way_taken",
        t(
          "That already opens another Amrai account. Sign in with it, and remove it there or delete that account.",
        ),
      );
    }
    if (!holder) await dropWays(tx, viewer, way.kind);
    await attachWay(tx, viewer.id, way);
    await markMobileProved(tx, way, deps.clock.now());
  });
}

/** Whoever now has the number says that the account is not theirs. Its devices stay signed in. */
export const releaseMobile = (deps: Deps, id: string, mobile: string) =>
  changeWays(deps, { id }, async (tx) => {
    if ((await lockHolderOf(tx, wayAt(mobile))) === id) await detachWays(tx, id, "mobile");
  });

/** For an operator who has made sure that the person has lost their mailbox. It asks for no code. */
export async function replaceLostEmail(deps: Deps, lost: string, address: string) {
  const id = await holderOf(deps.db, wayAt(lost));
  if (!id) throw new StartupError(`${lost} has no account.`);
  const way = wayAt(address);
  await changeWays(deps, { id }, async (tx) => {
    await lockWay(tx, way);
    await lockAccount(tx, id);
    if (await holderOf(tx, way)) throw new StartupError(`${address} already has an account.`);
    await detachWays(tx, id, "email");
    await attachWay(tx, id, way);
    await tx.deleteFrom("signIns").where("userId", "=", id).execute();
  });
}

export async function removeWay(deps: Deps, call: Call<typeof api.removeSignInWay>) {
  const { viewer, body } = call;
  const { kind } = call.params;
  // Asked here too, so that a refusal costs no code.
  await ensureRemovable(deps.db, viewer.id, kind);
  if (kind === "email") await proveOldEmail(deps, viewer, body.emailCode);
  return changeWays(deps, viewer, async (tx) => {
    await lockAccount(tx, viewer.id);
    await ensureRemovable(tx, viewer.id, kind);
    await dropWays(tx, viewer, kind);
  });
}

async function ensureRemovable(db: Db, userId: string, kind: api.WayKind) {
  if ((await waysOf(db, userId)).every((way) => way.kind === kind)) {
    throw conflict("last_way", t("This is your only way to sign in. Add another first."));
  }
  if (kind === "email" && (await readProfile(db, userId)).roles.some(needsEmail)) {
    throw conflict(
      "email_required",
      t("Owners and staff need an email. You can change it instead."),
    );
  }
}

/** Whoever is next given a person's number may sign in as them, but can't take their email too. */
async function proveOldEmail(deps: Deps, viewer: Viewer, code?: string) {
  const { email } = await readProfile(deps.db, viewer.id);
  if (!email) return;
  if (!code) throw invalid("emailCode", t("Enter the code that we sent to your present email."));
  await redeemCode(deps, claimOf("old_email", viewer, email), code, { field: "emailCode" });
}

async function dropWays(tx: Tx, { id: userId, signInId }: Viewer, way: api.WayKind) {
  if (way === "apple") await ensureNoRelay(tx, userId);
  await detachWays(tx, userId, way);
  await tx
    .deleteFrom("signIns")
    .where((eb) => eb.and({ userId, way }))
    .where("id", "<>", signInId)
    .execute();
}

/** A relay address may stop forwarding once its token is revoked, and then no code could reach them. */
async function ensureNoRelay(tx: Tx, userId: string) {
  const { email } = await readProfile(tx, userId);
  const isApples = (await waysOf(tx, userId)).some(
    ({ kind, address }) => kind === "apple" && address === email,
  );
  if (isApples && /@(privaterelay\.appleid|private\.icloud)\.com$/.test(email ?? "")) {
    throw conflict(
      "relay_email",
      t("Your email here is Apple's hidden one, which ends with this link. Change it first."),
    );
  }
}

/** Tells the email that the account had before. That is tried once, since it may be the one that went. */
async function changeWays(deps: Deps, { id }: { id: string }, change: (tx: Tx) => Promise<void>) {
  const { db, mail, settings, log } = deps;
  const { email: to, language } = await readProfile(db, id);
  const before = await listWays(db, id);
  await db.transaction().execute(change);
  const after = await listWays(db, id);
  if (to && !isDeepStrictEqual(before, after)) {
    // Whoever made the change may not be the one who must understand this.
    await mail
      .send(inLanguage(language, () => composeMail(settings, { to, ...waysChanged() })))
      .catch((err: unknown) => log.warn({ err }, "The email about a way to sign in was not sent"));
  }
  return after;
}

function waysChanged() {
  const subject = t("The ways to sign in to your Amrai account have changed");
  const advice = t(
    "If that was you, there is nothing to do. If not, sign out your other devices under Ways to sign in, and write to us at once.",
  );
  return { subject, headline: subject, paragraphs: [advice], link: "/profile/sign-in" };
}

const claimOf = <Purpose extends string>(purpose: Purpose, { id }: Viewer, address: string) => ({
  purpose,
  address: `${id}:${address}`,
  by: id,
});
