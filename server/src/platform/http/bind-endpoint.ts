import { needsAccount } from "@amrai/core/contract/route";
import type { Access } from "@amrai/core/contract/route";
import { t } from "@amrai/core/translate";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Deps } from "../deps";
import { forbidden, signedOut } from "../errors";
import { actOnce } from "./act-once";
import { statusOf } from "./endpoint";
import type { Download, Endpoint, Viewer } from "./endpoint";
import { replySchema, serialize } from "./json-schema";
import { callReader } from "./read-call";
import { trafficOn } from "./traffic";

declare module "fastify" {
  interface FastifyRequest {
    viewer?: Viewer;
  }
}

// Not translated: a media type.
const json = "application/json; charset=utf-8";

export type Authenticate = (token: string) => Promise<Viewer | undefined>;

export function bindEndpoint(
  http: FastifyInstance,
  deps: Deps,
  authenticate: Authenticate,
  { route, handle }: Endpoint,
) {
  const status = statusOf(route);
  const readCall = callReader(route);
  const replyShape = route.reply && replySchema(route.reply);
  http.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.rawBody?.maxBytes,
    config: { traffic: trafficOn(route, replyShape), isForStaff: route.access === "reviewer" },
    // Before the body is read, so that a stranger's upload costs nothing.
    onRequest: needsAccount(route.access) ? admit(route.access, authenticate) : [],
    async handler(request, reply) {
      const call = await readCall(request, reply);
      const act = () => handle(deps, call as never);
      reply.code(status);
      if (call.viewer && call.retryKey) {
        const { method, url } = request;
        const sent = { method, url, body: call.body, bytes: call.file ?? call.rawBody };
        const keyed = { ...sent, userId: call.viewer.id, key: call.retryKey };
        const text = await actOnce(deps, keyed, async () => {
          const answer = await act();
          return route.reply ? serialize(reply, route.reply, answer) : "";
        });
        return route.reply ? reply.type(json).send(text) : reply.send();
      }
      const answer = await act();
      if (route.produces) return attach(reply, route.produces, answer as Download);
      if (!route.reply) return reply.send();
      const text = serialize(reply, route.reply, answer);
      reply.type(json);
      return text;
    },
  });
}

function admit(access: Access, authenticate: Authenticate) {
  return async (request: FastifyRequest) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
    request.viewer = token === undefined ? undefined : await authenticate(token);
    if (!request.viewer) throw signedOut();
    if (access === "reviewer" && !request.viewer.roles.includes("reviewer")) {
      throw forbidden(t("This is for staff only."));
    }
  };
}

function attach(reply: FastifyReply, type: string, download: Download) {
  reply.type(download.type ?? type);
  if (download.cacheControl) {
    // These are pictures, and so the same in every language.
    reply.header("cache-control", download.cacheControl).removeHeader("vary");
  }
  if (download.filename) {
    const filename = download.filename.replace(/[^\w.-]/g, "-");
    reply.header("content-disposition", `attachment; filename="${filename}"`);
  }
  return download.body;
}
