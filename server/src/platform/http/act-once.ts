import { t } from "@amrai/core/translate";
import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { retryKeyMs } from "@amrai/core/contract/route";
import { after, minuteMs } from "@amrai/core/dates";
import { DatabaseFailure } from "../database";
import type { Db } from "../database";
import type { Deps } from "../deps";
import { conflict, unavailable } from "../errors";

declare module "../database" {
  interface Tables {
    keptReplies: {
      /** A fingerprint of the caller, their key and all that they sent. */
      request: string;
      userId: string;
      /** Null until the first request has been answered. */
      sealedReply: Buffer | null;
      createdAt: Date;
    };
  }
}

export const keptRepliesMigration = `
  create table kept_replies (
    request text primary key,
    user_id uuid not null references users,
    sealed_reply bytea,
    created_at timestamptz not null
  );
  create index on kept_replies (user_id);
  create index on kept_replies (created_at);
`;

interface KeyedRequest {
  userId: string;
  key: string;
  method: string;
  url: string;
  body: unknown;
  bytes: Buffer | undefined;
}

const pollMs = 100;
const mostPolls = 100;
/** No request works for this long, so by then its process has died. */
const abandonedAfterMs = 2 * minuteMs;

/**
 * Acts on a request once, and gives every repeat of it the first reply. A repeat that arrives
 * while the first is at work waits for it. A refusal is not kept, so its repeat is judged afresh.
 */
export async function actOnce(deps: Deps, sent: KeyedRequest, act: () => Promise<string>) {
  const { db, clock, vault } = deps;
  const bytes = sent.bytes && createHash("sha256").update(sent.bytes).digest("hex");
  const request = vault.fingerprint(JSON.stringify({ ...sent, bytes }));

  for (let polls = 0; polls < mostPolls; polls++) {
    const isFirst = await db
      .insertInto("keptReplies")
      .values({ request, userId: sent.userId, createdAt: clock.now() })
      .onConflict((clash) => clash.doNothing())
      .returning("request")
      .executeTakeFirst();
    if (isFirst) return actAndKeepReply(deps, request, act);

    const first = await db
      .selectFrom("keptReplies")
      .select(["sealedReply", "createdAt"])
      .where("request", "=", request)
      .executeTakeFirst();
    if (first?.sealedReply) return vault.open(first.sealedReply).toString();
    if (first && after(first.createdAt, abandonedAfterMs) < clock.now()) {
      throw conflict(
        "outcome_unknown",
        t("We can't tell whether your last try went through. Check before you send it again."),
      );
    }
    await sleep(pollMs);
  }
  throw unavailable(t("We're still working on your last try. Try again in a moment."));
}

async function actAndKeepReply(
  { db, vault, log }: Deps,
  request: string,
  act: () => Promise<string>,
) {
  // The caller must hear how the request ended, even if we fail to note it.
  const onlyLog = (err: unknown) => log.warn({ err }, "A request's outcome was not kept");
  try {
    const reply = await act();
    await db
      .updateTable("keptReplies")
      .set({ sealedReply: vault.seal(reply) })
      .where("request", "=", request)
      .execute()
      .catch(onlyLog);
    return reply;
  } catch (error) {
    // When the connection drops, PostgreSQL may have committed, so a repeat must not act.
    const mayHaveActed = error instanceof DatabaseFailure && error.code === undefined;
    if (!mayHaveActed) {
      await db.deleteFrom("keptReplies").where("request", "=", request).execute().catch(onlyLog);
    }
    throw error;
  }
}

export const forgetOldReplies = ({ db, clock }: Deps) =>
  db.deleteFrom("keptReplies").where("createdAt", "<", after(clock.now(), -retryKeyMs)).execute();

export const forgetRepliesTo = (db: Db, userId: string) =>
  db.deleteFrom("keptReplies").where("userId", "=", userId).execute();

/** A day's replies are not worth encrypting again. Their repeats still don't act, and say why. */
export async function dropSealedReplies({ db }: Deps) {
  await db.updateTable("keptReplies").set({ sealedReply: null }).execute();
}
