import { readFile } from "node:fs/promises";
import type { Server } from "@amrai/server/create-server";
import Fastify, { type FastifyInstance } from "fastify";
import Joi from "joi";
import { advance, runJobs } from "../due-work";
import type { StandIns } from "../stand-ins/start-stand-ins";
import { addDevAppRoutes, type ById } from "./dev-app-routes";
import { addGatewayRoutes } from "./gateway-routes";

const pageFiles = {
  "/": ["index.html", "text/html"],
  "/console.css": ["console.css", "text/css"],
  "/console.js": ["console.js", "text/javascript"],
} as const;

const shownMessages = 200;

/** Shows what the stand-ins were sent, and steers them. */
export async function createConsole(server: Server, standIns: StandIns) {
  const http = Fastify({ forceCloseConnections: true, bodyLimit: 10 * 2 ** 20 });
  http.setValidatorCompiler<Joi.Schema>(
    ({ schema }) =>
      (body) =>
        schema.validate(body ?? {}),
  );

  for (const [address, [file, type]] of Object.entries(pageFiles)) {
    http.get(address, (_request, reply) => {
      reply.type(`${type}; charset=utf-8`);
      return readFile(new URL(`page/${file}`, import.meta.url));
    });
  }
  http.get("/app", (_request, reply) => reply.redirect(server.deps.settings.PUBLIC_URL));

  const { mail, push: pushes, sms } = standIns;
  for (const [name, recorder] of Object.entries({ mail, pushes, sms })) {
    http.get<{ Querystring: { to?: string } }>(`/${name}`, ({ query }) => ({
      items: recorder.sent(query.to).slice(0, shownMessages),
    }));
  }

  addClockRoutes(http, server, standIns);
  addGatewayRoutes(http, server, standIns);
  addFeedRoutes(http);
  await http.register((scope) => addDevAppRoutes(scope, standIns));
  return http;
}

function addClockRoutes(http: FastifyInstance, server: Server, standIns: StandIns) {
  const { clock } = standIns;
  const body = Joi.object({ advanceMinutes: Joi.number().min(0).max(5_000_000).required() });
  http.get("/clock", () => ({ now: clock.now() }));
  http.post<{ Body: { advanceMinutes: number } }>(
    "/clock",
    { schema: { body } },
    async (request) => {
      // A refund that is still waiting for the worker belongs to the time before the move.
      await runJobs(server);
      await advance(server, standIns, request.body.advanceMinutes);
      return { now: clock.now() };
    },
  );
}

/** Plays another booking site: put a calendar here, then import it by its address. */
function addFeedRoutes(http: FastifyInstance) {
  const feeds = new Map<string, string>();
  http.addContentTypeParser("text/calendar", { parseAs: "string" }, http.defaultTextParser);
  http.put<ById<string>>("/feeds/:id", ({ params, body }, reply) => {
    feeds.set(params.id, body);
    return reply.code(204).send();
  });
  http.get<ById>("/feeds/:id", ({ params }, reply) => {
    const feed = feeds.get(params.id);
    return feed === undefined ? reply.code(404).send() : reply.type("text/calendar").send(feed);
  });
}
