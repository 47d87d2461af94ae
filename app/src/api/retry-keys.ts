import { retryKeyMs, takesRetryKey } from "@amrai/core/contract/route";
import type { Route } from "@amrai/core/contract/route";
import { minuteMs } from "@amrai/core/dates";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey, onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { ApiError, noAnswer } from "./api-error";
import { useSession } from "./session";

interface Unanswered {
  key: string;
  /** After this, the same request is meant anew, and is no retry. */
  until: number;
  /** Never saved, since it may hold a bank account. The server tells requests apart by itself. */
  request?: string;
}

/**
 * How long a repeated action counts as a retry. It is short, because someone who asks for a code
 * again an hour after a lost reply wants a new one. A write that creates a record has a whole day.
 */
const actionRetryMs = 5 * minuteMs;

/**
 * The last write to each record, until it is answered. A different write to the record takes its
 * place, so that blocking a date, opening it and blocking it again is not taken for a retry.
 */
let unanswered: Record<string, Unanswered> = {};

const savedAs = "amrai.retry-keys";
let restored: Promise<void> | undefined;
const whenRestored = () => (restored ??= restore().catch(console.warn));

/**
 * Sends a write with an `Idempotency-Key`. A second tap, or a retry after a lost reply or a
 * restart, carries the same key, and the server then answers it without acting again.
 * So a write that gets no reply is sent once more, which usually brings the result.
 */
export async function withRetryKey<T>(
  route: Route,
  input: { params?: { id?: string } },
  send: (headers: Record<string, string>) => Promise<T>,
): Promise<T> {
  if (!takesRetryKey(route)) return send({});
  await whenRestored();
  const subject = input.params?.id ?? route.path;
  const key = keyFor(subject, route, hashKey([route.method, route.path, input]));
  await save();
  const headers = { "idempotency-key": key };
  const [sender, hadSignal] = [useSession.getState().token, onlineManager.isOnline()];
  const mayHaveArrived = (error: unknown) =>
    hadSignal && error instanceof ApiError && error.status === 0;
  // A repeat must not undo a later write to the record, or go out as whoever signed in next.
  const isStillMeant = () =>
    unanswered[subject]?.key === key && useSession.getState().token === sender;
  try {
    const reply = await send(headers).catch((error: unknown) => {
      if (mayHaveArrived(error) && isStillMeant()) return send(headers);
      throw error;
    });
    forget(key);
    return reply;
  } catch (error) {
    if (error instanceof ApiError && !error.isTemporary) forget(key);
    throw mayHaveArrived(error) ? noAnswer() : error;
  }
}

/** For a screen that has learnt from a read how a record's unanswered write ended. */
export function forgetUnanswered(id: string): void {
  void whenRestored().then(() => unanswered[id] && forget(unanswered[id].key));
}

function keyFor(subject: string, route: Route, request: string) {
  const last = unanswered[subject];
  const isRetry = last && last.until > Date.now() && (last.request ?? request) === request;
  const until = Date.now() + (route.status === 201 ? retryKeyMs : actionRetryMs);
  const write = { ...(isRetry ? last : { key: randomUUID(), until }), request };
  unanswered[subject] = write;
  return write.key;
}

function forget(answered: string) {
  const others = Object.entries(unanswered).filter(
    ([, { key, until }]) => key !== answered && until > Date.now(),
  );
  unanswered = Object.fromEntries(others);
  void save();
}

async function restore() {
  unanswered = JSON.parse((await AsyncStorage.getItem(savedAs)) ?? "{}") as typeof unanswered;
}

function save() {
  const keysAlone = (name: string, value: unknown) => (name === "request" ? undefined : value);
  return AsyncStorage.setItem(savedAs, JSON.stringify(unanswered, keysAlone)).catch(console.warn);
}
