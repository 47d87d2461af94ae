import type { Server } from "../create-server";

const slowMs = 2000;

/** Logs slow requests, or all at the debug level. A real path can hold a secret, so the route stands for it. */
export function logRequests({ http, deps: { log } }: Server) {
  http.addHook("onResponse", (request, { elapsedTime, statusCode: status }, done) => {
    const level = elapsedTime < slowMs ? "debug" : "warn";
    if (log.isLevelEnabled(level)) {
      const route = `${request.method} ${request.routeOptions.url ?? "none"}`;
      log[level]({ requestId: request.id, route, status, ms: Math.round(elapsedTime) }, "Answered");
    }
    done();
  });
}
