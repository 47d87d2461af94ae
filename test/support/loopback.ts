import { once } from "node:events";
import { createServer } from "node:http";
import type { IncomingMessage, ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";
import type { Services } from "@amrai/server/ports/services";

type Received = IncomingMessage & { body: Buffer };

/** An HTTP server of the test's own. Whatever `answer` returns is sent as JSON. */
export async function serveOnLoopback(
  answer: (request: Received, response: ServerResponse) => unknown,
) {
  const requests: Received[] = [];
  const server = createServer(async (request, response) => {
    const sent = await buffer(request).catch(() => undefined);
    if (!sent) return;
    const body = request.headers["content-encoding"] === "gzip" ? gunzipSync(sent) : sent;
    requests.push(Object.assign(request, { body }));
    const reply = answer(requests.at(-1)!, response);
    if (reply && reply !== response) response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${port}`, port, requests, close };
}

/** A link shortener. The server's own fetcher asks it, whatever host a short link names. */
export async function standInForShortLinks(
  deps: Pick<Services, "feeds">,
  targets: Record<string, string>,
) {
  const site = await serveOnLoopback(({ url = "" }, response) => {
    const location = targets[url];
    return (location ? response.writeHead(302, { location }) : response.writeHead(404)).end();
  });
  const { feeds } = deps;
  deps.feeds = {
    ...feeds,
    redirectOf: (link) => feeds.redirectOf(site.url + new URL(link).pathname),
  };
  return site;
}

/** One bucket, `amrai`, in memory. It checks no signature: a real S3 server does that in CI. */
export function startBucket() {
  const objects = new Map<string, Buffer>();
  return serveOnLoopback(({ method, url = "", body }, response) => {
    const missing = (code: string) =>
      response.writeHead(404).end(`<Error><Code>${code}</Code></Error>`);
    if (url.startsWith("/amrai?list-type=2&")) return response.end(listingOf(objects.keys(), url));
    if (!url.startsWith("/amrai/")) return missing("NoSuchBucket");
    if (method === "GET")
      return objects.has(url) ? response.end(objects.get(url)) : missing("NoSuchKey");
    if (method === "PUT") objects.set(url, body);
    if (method === "DELETE") objects.delete(url);
    return response.end();
  });
}

/** Two keys to a page, where S3 gives a thousand. */
function listingOf(paths: Iterable<string>, url: string) {
  const query = new URL(url, "http://bucket").searchParams;
  const after = query.get("continuation-token") ?? query.get("start-after")!;
  const keys = Array.from(paths, (path) => path.slice("/amrai/".length))
    .filter((key) => key.startsWith(query.get("prefix")!) && key > after)
    .sort();
  const page = keys.slice(0, 2).map((key) => `<Contents><Key>${key}</Key></Contents>`);
  if (keys.length > 2) page.push(`<NextContinuationToken>${keys[1]}</NextContinuationToken>`);
  return `<ListBucketResult>${page.join("")}</ListBucketResult>`;
}

/** Expo's push service. A token or ticket with `dead` or `huge` in it gets that error. */
export function startExpoServer() {
  const verdict = (name: string) => {
    const error = name.includes("dead")
      ? "DeviceNotRegistered"
      : name.includes("huge") && "MessageTooBig";
    return error ? { status: "error", message: name, details: { error } } : { status: "ok" };
  };
  return serveOnLoopback(({ url, body }) => {
    const sent = JSON.parse(body.toString());
    const data =
      url === "/--/api/v2/push/send"
        ? sent.map(({ to }: { to: string }) => ({ id: `ticket for ${to}`, ...verdict(to) }))
        : Object.fromEntries(sent.ids.map((id: string) => [id, verdict(id)]));
    return { data };
  });
}
