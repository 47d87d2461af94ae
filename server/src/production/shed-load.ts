import { checkLiveness } from "@amrai/core/contract/health";
import type { ErrorReply } from "@amrai/core/contract/route";
import underPressure from "@fastify/under-pressure";
import type { Server } from "../create-server";
import { carriesMoney, trafficOf } from "../platform/http/traffic";

const searchesStopAt = { queries: 100, delayMs: 500 };
const othersStopAt = { queries: 1000, delayMs: 1000 };

const busy: ErrorReply = {
  error: { code: "busy", message: "We're very busy just now. Try again." },
};

/**
 * Answers 503 at once while the process or its database pool is too far behind to answer in time.
 * Searches go first, and payments and webhooks never: the rest are refused to make room for them.
 */
export async function shedLoad({ http, waitingQueries }: Server) {
  await http.register(underPressure);
  // A pause with nothing queued behind it, as just after the start, is no reason to refuse anyone.
  const isBehind = ({ queries, delayMs }: typeof othersStopAt) =>
    waitingQueries() >= queries ||
    (waitingQueries() > 0 && http.memoryUsage().eventLoopDelay > delayMs);

  http.addHook("onRequest", (request, reply, done) => {
    // A busy process is still alive, and restarting it would only load the others.
    if (!isBehind(searchesStopAt) || request.url === checkLiveness.path) return done();
    const traffic = trafficOf(request);
    if (carriesMoney(traffic) || (traffic !== "search" && !isBehind(othersStopAt))) return done();
    void reply.code(503).header("retry-after", 2).send(busy);
  });
}
