import { t } from "@amrai/core/translate";
import { randomUUID } from "node:crypto";
import { appVersionHeader, isOlder, versionPattern } from "@amrai/core/app-version";
import { inLanguage } from "@amrai/core/language";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import { fastify } from "fastify";
import type { FastifyInstance } from "fastify";
import type { Deps } from "../deps";
import { notFound, Refusal } from "../errors";
import { answerErrors, answerUnreadable } from "./answer-errors";
import { watchArrivals } from "./arrivals";
import { bindEndpoint } from "./bind-endpoint";
import type { Authenticate } from "./bind-endpoint";
import type { Endpoint } from "./endpoint";
import { answerInReadersLanguage } from "./language";
import { describeApi } from "./openapi";
import { carriesMoney, createAllowances, trafficOf } from "./traffic";

const maxJsonBytes = 64 * 1024;

export async function createHttp(deps: Deps, endpoints: Endpoint[], authenticate: Authenticate) {
  const onError = answerErrors(deps.log);
  const http: FastifyInstance = fastify({
    bodyLimit: maxJsonBytes,
    requestTimeout: 120_000,
    genReqId: () => randomUUID(),
    trustProxy: deps.settings.TRUSTED_PROXIES !== "none" && deps.settings.TRUSTED_PROXIES,
    frameworkErrors: onError,
    clientErrorHandler: answerUnreadable,
    return503OnClosing: false,
  });
  http.decorateRequest("viewer");
  http.setErrorHandler(onError);
  http.setNotFoundHandler(() => {
    throw notFound("page");
  });

  answerInReadersLanguage(http);
  await http.register(helmet, { crossOriginResourcePolicy: { policy: "cross-origin" } });
  // Any origin is safe, because a session is a bearer token and never a cookie.
  await http.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: "x-server-time, x-request-id, content-disposition",
    maxAge: 7200,
  });
  await http.register(multipart);
  acceptEmptyJson(http);
  stampAndLimit(http, deps);
  refuseOldApps(http, deps.settings.MIN_APP_VERSION);
  hangUpWhenDrained(http);

  const bind = (scope: FastifyInstance, raw: boolean) => {
    for (const endpoint of endpoints.filter(({ route }) => raw === "rawBody" in route)) {
      bindEndpoint(scope, deps, authenticate, endpoint);
    }
  };
  bind(http, false);
  await http.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", { parseAs: "buffer" }, (_, body, read) => read(null, body));
    bind(scope, true);
    done();
  });

  const routes = endpoints.map(({ route }) => route);
  let description: string | undefined;
  http.get("/openapi.json", (_, reply) => {
    description ??= JSON.stringify(inLanguage("en", () => describeApi(routes)));
    return reply.type("application/json").send(description);
  });
  return http;
}

/** Many clients name JSON even when they send no body. */
function acceptEmptyJson(http: FastifyInstance) {
  const parse = http.getDefaultJsonParser("error", "error");
  http.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => void parse(request, body || "{}", done),
  );
}

function stampAndLimit(http: FastifyInstance, { clock, settings }: Deps) {
  const count = createAllowances(settings.CLIENT_LIMIT_SCALE);
  const newConnections = watchArrivals(http.server);
  http.addHook("onRequest", async (request, reply) => {
    reply.headers({
      "x-request-id": request.id,
      "x-server-time": clock.now().getTime(),
      "cache-control": "no-store",
    });
    const traffic = trafficOf(request);
    if (!carriesMoney(traffic)) await newConnections();
    await count(traffic, request);
  });
}

/** Other programs name no version, and are let in. */
function refuseOldApps(http: FastifyInstance, oldest: string) {
  const message = () => t("Update Amrai to version {oldest} or later to continue.", { oldest });
  http.addHook("onRequest", ({ headers }, _reply, done) => {
    const version = String(headers[appVersionHeader]);
    const isOld = versionPattern.test(version) && isOlder(version, oldest);
    done(isOld ? new Refusal(426, "app_outdated", message()) : undefined);
  });
}

/** Node closes only the connections that are idle at first; the rest would linger for a minute. */
function hangUpWhenDrained(http: FastifyInstance) {
  http.addHook("preClose", (done) => {
    const hangingUp = setInterval(() => http.server.closeIdleConnections(), 50).unref();
    http.server.once("close", () => clearInterval(hangingUp));
    done();
  });
}
