import { appVersionHeader } from "@amrai/core/app-version";
import { addressOf, needsAccount } from "@amrai/core/contract/route";
import type { ReplyOf, RequestOf, Route } from "@amrai/core/contract/route";
import { currentLanguage } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import { onApi } from "./address";
import { ApiError, refusal, unreachable } from "./api-error";
import { appVersion, useIsOutdated } from "./app-version";
import { noteReply, noteSilence } from "./online";
import { withRetryKey } from "./retry-keys";
import { noteServerTime } from "./server-clock";
import { loseSession, useSession } from "./session";

type Omissible<T> = { [K in keyof T]: Partial<T[K]> extends T[K] ? K : never }[keyof T];
type Relaxed<T> = Omit<T, Omissible<T>> & Partial<Pick<T, Omissible<T>>>;

/** What a route takes. A part with no required field may be left out. */
export type InputOf<R extends Route> = Relaxed<RequestOf<R>> &
  (R extends { rawBody: object } ? { body: string } : unknown);

/** A route's input as an argument, which may itself be left out when nothing in it is required. */
export type InputArgs<R extends Route, Options> =
  Partial<InputOf<R>> extends InputOf<R>
    ? [input?: InputOf<R>, options?: Options]
    : [input: InputOf<R>, options?: Options];

export interface AnyInput {
  params?: object;
  query?: object;
  headers?: object;
  body?: object | string;
}

const timeoutMs = 30_000;

export async function api<R extends Route>(
  route: R,
  ...[input, options]: InputArgs<R, { signal?: AbortSignal }>
): Promise<ReplyOf<R>> {
  const request: AnyInput = input ?? {};
  const text = await withRetryKey(route, request, (retryKey) => {
    const keyed = { ...request, headers: { ...retryKey, ...request.headers } };
    return send(route, keyed, (reply) => reply.text(), options?.signal);
  });
  return parseReply(route, text);
}

/** The bytes from a route that produces a file. */
export const fetchFile = <R extends Route>(route: R, ...[input]: InputArgs<R, never>) =>
  send(route, input ?? {}, async (reply) => new Uint8Array(await reply.arrayBuffer()));

export const parseReply = <R extends Route>(route: R, text: string) =>
  (route.reply ? JSON.parse(text) : undefined) as ReplyOf<R>;

/** What a request needs from the session, and what a refusal of it means for that session. */
export function authorize(route: Route) {
  const { token } = useSession.getState();
  if (!token && needsAccount(route.access)) {
    throw new ApiError(401, { code: "signed_out", message: t("Sign in to continue.") });
  }
  const headers = {
    [appVersionHeader]: appVersion,
    "accept-language": currentLanguage(),
    // Not translated: a header.
    ...(token && { authorization: `Bearer ${token}` }),
  };
  function refused(status: number, body: string) {
    // A slow refusal of an old token must not end the session that has replaced it.
    if (status === 401 && token && token === useSession.getState().token) loseSession();
    const error = refusal(status, body);
    if (error.code === "app_outdated") useIsOutdated.setState(true);
    return error;
  }
  return { headers, refused };
}

async function send<T>(
  route: Route,
  input: AnyInput,
  read: (reply: Response) => Promise<T>,
  signal?: AbortSignal,
): Promise<T> {
  const { headers, refused } = authorize(route);
  const type = route.rawBody?.type ?? (route.body && "application/json");
  const body = typeof input.body === "string" ? input.body : JSON.stringify(input.body ?? {});

  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), timeoutMs);
  signal?.addEventListener("abort", () => stop.abort());
  try {
    const reply = await fetch(onApi(addressOf(route, input)), {
      method: route.method,
      headers: { ...headers, ...input.headers, ...(type && { "content-type": type }) },
      body: type && body,
      signal: stop.signal,
    });
    noteReply();
    noteServerTime(reply.headers.get("x-server-time"));
    if (!reply.ok) throw refused(reply.status, await reply.text());
    return await read(reply);
  } catch (error) {
    if (error instanceof ApiError || signal?.aborted) throw error;
    noteSilence();
    throw unreachable();
  } finally {
    clearTimeout(timer);
  }
}
