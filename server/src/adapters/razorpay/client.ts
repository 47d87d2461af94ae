import Joi from "joi";
import { GatewayRefusal, GatewayUnavailable } from "../../ports/gateway";
import type { TimeSpan } from "../../ports/gateway";

export interface RazorpayAccess {
  /** Such as `https://api.razorpay.com/v1`. */
  apiUrl: string;
  keyId: string;
  keySecret: string;
  /** The current secret, then any previous one: retries keep the secret that they began with. */
  webhookSecrets: string[];
}

type Query = Record<string, string>;

const timeoutMs = 10_000;
const pageSize = 100;

/** Left unsaid, a list stops at ten. */
export const largestPage = { count: String(pageSize) };

const seconds = (instant: Date) => String(Math.floor(instant.getTime() / 1000));

/** Razorpay's own SDK drops the idempotency headers and never times out. */
export function createRazorpayClient({ apiUrl, keyId, keySecret }: RazorpayAccess) {
  const authorization = `Basic ${btoa(`${keyId}:${keySecret}`)}`;

  function get<Reply>(shape: Joi.Schema<Reply>, path: string, query: Query = {}) {
    const url = new URL(apiUrl + path);
    url.search = new URLSearchParams(query).toString();
    return call(shape, url, { headers: { authorization } });
  }

  return {
    get,
    async *list<Entity>(
      shape: Joi.Schema<{ items: Entity[] }>,
      path: string,
      { from, to }: TimeSpan,
      filter: Query = {},
    ) {
      const query = { ...filter, ...largestPage, from: seconds(from), to: seconds(to) };
      for (let skip = 0; ; skip += pageSize) {
        const { items } = await get(shape, path, { ...query, skip: String(skip) });
        yield* items;
        if (items.length < pageSize) return;
      }
    },
    post<Reply>(shape: Joi.Schema<Reply>, path: string, body: object, headers = {}) {
      return call(shape, new URL(apiUrl + path), {
        method: "POST",
        headers: { ...headers, authorization, "content-type": "application/json" },
        body: JSON.stringify(body),
      });
    },
  };
}

/**
 * A repeat can be refused just because the first try worked, and the caller would answer a refusal
 * by paying again under a new key. So a refusal stands only once a search finds nothing.
 */
export async function unlessAlreadyDone<Result>(
  attempt: Promise<Result>,
  findEarlier: () => Promise<Result | undefined>,
): Promise<Result> {
  try {
    return await attempt;
  } catch (error) {
    if (!(error instanceof GatewayRefusal)) throw error;
    const earlier = await findEarlier().catch((cause: unknown) => {
      throw new GatewayUnavailable(`Razorpay's refusal couldn't be confirmed: ${error.message}`, {
        cause,
      });
    });
    if (!earlier) throw error;
    return earlier;
  }
}

async function call<Reply>(shape: Joi.Schema<Reply>, url: URL, request: RequestInit) {
  const { status, body } = await exchange(url, request);
  if (status >= 300) throw failure(status, body);

  const reply = shape.validate(body, { stripUnknown: true, presence: "required" });
  if (reply.error) {
    throw new GatewayUnavailable(`Razorpay's reply couldn't be read: ${reply.error.message}`);
  }
  return reply.value;
}

async function exchange(url: URL, request: RequestInit) {
  try {
    const response = await fetch(url, { ...request, signal: AbortSignal.timeout(timeoutMs) });
    return { status: response.status, body: await response.json() };
  } catch (cause) {
    throw new GatewayUnavailable("Razorpay didn't answer", { cause });
  }
}

const errorShape = Joi.object<{ error: { description: string } }>({
  error: Joi.object({ description: Joi.string() }),
}).prefs({ allowUnknown: true, presence: "required" });

/** A rate limit, a bad key or a request still running says nothing of what an earlier try did. */
function failure(status: number, body: unknown) {
  const reply = errorShape.validate(body);
  if (reply.error) return new GatewayUnavailable(`Razorpay answered ${status}`);

  const { description } = reply.value.error;
  return status === 400
    ? new GatewayRefusal(description)
    : new GatewayUnavailable(`Razorpay answered ${status}: ${description}`);
}
