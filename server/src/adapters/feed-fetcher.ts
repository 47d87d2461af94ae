import { unescape } from "node:querystring";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { request } from "undici";
import type { Dispatcher } from "undici";
import { FeedFailure, type FeedFetcher } from "../ports/feeds";
import { openPublicConnections } from "./public-connections";

interface FeedPolicy {
  protocols?: string[];
  /** Ranges, like `127.0.0.0/8`, that may be reached although they aren't public. */
  privateRanges?: string[];
  /** For the whole fetch, redirects included. */
  timeoutSeconds?: number;
}

type Reply = Dispatcher.ResponseData;
type Get = (url: URL | null) => Promise<Reply>;

const maxBytes = 5 * 2 ** 20;
const maxRedirects = 5;
const redirects = [301, 302, 303, 307, 308];

/** Owners choose these addresses, so by default only public servers are reached, and only by TLS. */
export function createFeedFetcher({
  protocols = ["https:"],
  privateRanges = [],
  timeoutSeconds = 15,
}: FeedPolicy = {}): FeedFetcher {
  /** Each visit has connections of its own, which close when it ends or runs out of time. */
  async function visit<Result>(read: (get: Get) => Promise<Result>) {
    const dispatcher = openPublicConnections(privateRanges);
    const giveUp = () => void dispatcher.destroy(new FeedFailure("slow_site"));
    const timer = setTimeout(giveUp, timeoutSeconds * 1000);
    try {
      return await read((url) => {
        if (!url || !protocols.includes(url.protocol)) throw new FeedFailure("not_secure");
        const headers = {
          "user-agent": "Amrai calendar sync",
          accept: "text/calendar, */*;q=0.5",
          "accept-encoding": "gzip",
          ...loginIn(url),
        };
        return request(url, { dispatcher, headers });
      });
    } catch (error) {
      throw failureOf(error);
    } finally {
      clearTimeout(timer);
      await dispatcher.destroy();
    }
  }

  return {
    fetch: (address) => visit((get) => download(get, address)),
    redirectOf: (address) =>
      visit((get) => get(URL.parse(address)).then(locationIn)).catch(() => null),
  };
}

async function download(get: Get, address: string) {
  let url = URL.parse(address);
  for (let followed = 0; followed <= maxRedirects; followed++) {
    const reply = await get(url);
    if (reply.statusCode < 300) return readWithinLimit(unpacked(reply));
    const location = redirects.includes(reply.statusCode) && locationIn(reply);
    if (!location) throw failureOfStatus(reply.statusCode);
    url = URL.parse(location, url?.href);
  }
  throw new FeedFailure("redirects");
}

const locationIn = ({ headers }: Reply) => headers.location?.toString() ?? null;

/**
 * One layer at most. `fetch` would unpack five, and a few kilobytes packed that deep can keep it
 * busy for hours after the download has ended. Whoever reads the result hears of any failure.
 */
function unpacked({ headers, body }: Reply) {
  const isPacked = /gzip/i.test(String(headers["content-encoding"]));
  return isPacked ? pipeline(body, createGunzip(), () => undefined) : body;
}

/** A private calendar's link may hold a name and a password, which undici takes only as a header. */
function loginIn({ username, password }: URL): Record<string, string> {
  const login = Buffer.from(unescape(`${username}:${password}`)).toString("base64");
  return username || password ? { authorization: `Basic ${login}` } : {};
}

/** Counts bytes after decompression, so a small download can't swell in memory. */
async function readWithinLimit(body: AsyncIterable<Uint8Array>) {
  const chunks: Uint8Array[] = [];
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
  const { code } = error as NodeJS.ErrnoException;
  return new FeedFailure(code === "ENOTFOUND" ? "no_site" : "not_downloaded");
}

function failureOfStatus(status: number) {
  if (status === 401 || status === 403) return new FeedFailure("refused");
  if (status === 404 || status === 410) return new FeedFailure("gone");
  return new FeedFailure("site_error", status);
}
