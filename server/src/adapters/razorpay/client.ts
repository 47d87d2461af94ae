import { setTimeout } from "node:timers/promises";
import type Joi from "joi";
import { RateLimiterMemory, RateLimiterQueue } from "rate-limiter-flexible";
import { GatewayBusy, GatewayUnavailable } from "../../ports/gateway";
import type { Gateway, TimeSpan } from "../../ports/gateway";
import { callService } from "../call-service";
import { toFailure } from "./failures";

export interface RazorpayAccess {
  /** Such as `https://api.razorpay.com/v1`. */
  apiUrl: string;
  keyId: string;
  keySecret: string;
  /** The current secret, then any previous one: retries keep the secret that they began with. */
  webhookSecrets: string[];
  /** The pace of the calls that no guest waits for, so that Razorpay's limit has room for theirs. */
  callsPerSecond: number;
}

type Query = Record<string, string>;

interface Call {
  method: "GET" | "POST";
  path: string;
  headers?: Record<string, string>;
  body?: string;
}

const timeoutMs = 10_000;
/** About how long to wait after each 429, before the caller is told of the last. */
const backOffMs = [250, 750];

/** Left unsaid, a list stops at ten. */
export const largestPage = { count: "100" };

const seconds = (instant: Date) => String(Math.floor(instant.getTime() / 1000));

export const within = ({ from, to }: TimeSpan) => ({ from: seconds(from), to: seconds(to) });

/** Razorpay's own SDK drops the idempotency headers and never times out. */
export function createRazorpayClient(access: RazorpayAccess) {
  const listeners: Parameters<Gateway["watch"]>[0][] = [];
  const pace = new RateLimiterQueue(
    new RateLimiterMemory({ points: access.callsPerSecond, duration: 1 }),
  );

  function callsAfter(turn: () => Promise<unknown>) {
    async function send<Reply>(shape: Joi.Schema<Reply>, call: Call, tries = 0): Promise<Reply> {
      await turn();
      const { reply, failure } = await exchange(access, shape, call);
      for (const listener of listeners) listener(failure);
      if (!failure) return reply;

      const waitMs = failure instanceof GatewayBusy && backOffMs[tries];
      if (!waitMs) throw failure;
      await setTimeout(waitMs * (0.5 + Math.random()));
      return send(shape, call, tries + 1);
    }

    const get = <Reply>(shape: Joi.Schema<Reply>, path: string, query?: Query) =>
      send(shape, {
        method: "GET",
        path: query ? `${path}?${new URLSearchParams(query).toString()}` : path,
      });

    return {
      get,
      async *list<Entity>(shape: Joi.Schema<{ items: Entity[] }>, path: string, filter: Query) {
        const query = { ...largestPage, ...filter };
        const pageSize = Number(query.count);
        for (let skip = 0; ; skip += pageSize) {
          const { items } = await get(shape, path, { ...query, skip: String(skip) });
          yield* items;
          if (items.length < pageSize) return;
        }
      },
      post: <Reply>(shape: Joi.Schema<Reply>, path: string, body: object, headers = {}) =>
        send(shape, {
          method: "POST",
          path,
          headers: { ...headers, "content-type": "application/json" },
          body: JSON.stringify(body),
        }),
    };
  }

  return {
    /** For what a paying guest waits on. */
    urgent: callsAfter(() => Promise.resolve()),
    paced: callsAfter(() => pace.removeTokens(1)),
    watch: (listener: (typeof listeners)[number]) => void listeners.push(listener),
  };
}

async function exchange<Reply>(
  { apiUrl, keyId, keySecret }: RazorpayAccess,
  shape: Joi.Schema<Reply>,
  { path, headers, ...request }: Call,
) {
  try {
    const response = await callService("Razorpay", timeoutMs, {
      ...request,
      url: apiUrl + path,
      headers: { ...headers, authorization: `Basic ${btoa(`${keyId}:${keySecret}`)}` },
    });
    const body = jsonIn(response.body);
    if (!response.ok) return { failure: toFailure(request.method, response.status, body) };

    const read = shape.validate(body, { stripUnknown: true, presence: "required" });
    if (!read.error) return { reply: read.value };
    const why = `Razorpay's reply couldn't be read: ${read.error.message}`;
    return { failure: new GatewayUnavailable(why) };
  } catch (cause) {
    return { failure: new GatewayUnavailable("Razorpay didn't answer", { cause }) };
  }
}

/** A proxy in front of Razorpay answers in HTML, and its status still tells us enough. */
function jsonIn(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return undefined;
  }
}
