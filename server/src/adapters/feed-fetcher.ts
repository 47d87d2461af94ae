import { once } from "node:events";
import { BlockList, isIPv6 } from "node:net";
import got, { HTTPError, MaxRedirectsError, RequestError } from "got";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import type { RequestFilteringAgentOptions } from "request-filtering-agent";
import { FeedFailure, type FeedFetcher } from "../ports/feeds";

interface FeedPolicy {
  protocols?: string[];
  /** Ranges, like `127.0.0.0/8`, that may be reached although they aren't public. */
  privateRanges?: string[];
  /** For the whole fetch, redirects included. */
  timeoutSeconds?: number;
}

const maxBytes = 5 * 2 ** 20;
const maxRedirects = 5;

/** Owners choose these addresses, so by default only public servers are reached, and only by TLS. */
export function createFeedFetcher({
  protocols = ["https:"],
  privateRanges = [],
  timeoutSeconds = 15,
}: FeedPolicy = {}): FeedFetcher {
  const guard: RequestFilteringAgentOptions = {
    allowPrivateIPAddress: true, // Leaves the decision to the filter. "unicast" means public.
    filter: (_address, { range, raw }) =>
      range === "unicast" || privateRanges.some((each) => isWithin(each, raw)),
  };
  const agent = {
    http: new RequestFilteringHttpAgent(guard),
    https: new RequestFilteringHttpsAgent(guard),
  };

  function allowedUrl(address: string) {
    const url = URL.parse(address);
    if (url && protocols.includes(url.protocol)) return url;
    throw new FeedFailure("not_secure");
  }

  return {
    async fetch(address) {
      const signal = AbortSignal.timeout(timeoutSeconds * 1000);
      try {
        const body = got.stream(allowedUrl(address), {
          agent,
          signal,
          maxRedirects,
          headers: { "user-agent": "Amrai calendar sync", accept: "text/calendar, */*;q=0.5" },
          hooks: { beforeRedirect: [({ url }) => void allowedUrl(String(url))] },
        });
        // Left open, the finished stream would raise an unheard error when the time limit passes.
        return await readWithinLimit(body).finally(() => body.destroy());
      } catch (error) {
        throw signal.aborted ? new FeedFailure("slow_site") : failureOf(error);
      }
    },

    async redirectOf(address) {
      try {
        const reply = got.stream(allowedUrl(address), {
          agent,
          signal: AbortSignal.timeout(timeoutSeconds * 1000),
          followRedirect: false,
          headers: { "user-agent": "Amrai" },
        });
        await once(reply, "response").finally(() => reply.destroy());
        return reply.response?.headers.location ?? null;
      } catch {
        return null;
      }
    },
  };
}

function isWithin(range: string, address: string) {
  const [network = "", bits] = range.split("/");
  if (isIPv6(network) !== isIPv6(address)) return false;

  const family = isIPv6(address) ? "ipv6" : "ipv4";
  const subnet = new BlockList();
  subnet.addSubnet(network, Number(bits), family);
  return subnet.check(address, family);
}

/** Counts bytes after decompression, so a small download can't swell in memory. */
async function readWithinLimit(body: AsyncIterable<Buffer>) {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new FeedFailure("too_large", maxBytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

function failureOf(error: unknown): FeedFailure {
  if (error instanceof FeedFailure) return error;
  if (error instanceof MaxRedirectsError) return new FeedFailure("redirects");
  if (error instanceof HTTPError) return failureOfStatus(error.response.statusCode);
  if (error instanceof RequestError) {
    if (error.cause instanceof FeedFailure) return error.cause;
    if (error.code === "ENOTFOUND") return new FeedFailure("no_site");
    // The filtering agent's errors carry no code.
    if (error.message.includes("is not allowed")) return new FeedFailure("not_public");
  }
  return new FeedFailure("not_downloaded");
}

function failureOfStatus(status: number) {
  if (status === 401 || status === 403) return new FeedFailure("refused");
  if (status === 404 || status === 410) return new FeedFailure("gone");
  return new FeedFailure("site_error", status);
}
