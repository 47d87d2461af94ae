import { live } from "@amrai/core/messages";
import type { LiveNews } from "@amrai/core/messages";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import pLimit from "p-limit";
import pg from "pg";
import { WebSocketServer } from "ws";
import type { WebSocket } from "ws";
import type { Db } from "./database";
import type { Deps } from "./deps";
import type { Authenticate } from "./http/bind-endpoint";
import { withDatabaseUser } from "./settings";

const channel = "live";
const mostPerAccount = 20;
const tokenWaitMs = 10_000;
const maxFrameBytes = 2048;

interface Announcement {
  to: string[];
  news: LiveNews;
}

/** Reaches these people's open apps, on whichever process, once the caller's transaction commits. */
export async function announce(db: Db, to: string[], news: LiveNews) {
  const announcement: Announcement = { to, news };
  await sql`select pg_notify(${channel}, ${JSON.stringify(announcement)})`.execute(db);
}

/**
 * Takes the apps' live connections. They pass by Fastify, so none counts as a request, and an idle
 * one costs the database nothing. Gives the function that counts them.
 */
export function serveLive(http: FastifyInstance, deps: Deps, authenticate: Authenticate) {
  const server = new WebSocketServer({
    noServer: true,
    path: live.path,
    maxPayload: maxFrameBytes,
  });
  const byAccount = new Map<string, Set<WebSocket>>();
  const unanswered = new WeakSet<WebSocket>();
  // After a restart every app comes back at once, and must leave the pool to those who are paying.
  const admissions = pLimit(2);
  const hangUpOnAll = () => server.clients.forEach((socket) => socket.terminate());

  // News may be missed while nobody listens. An app that is hung up on returns, and reads afresh.
  const listener = createListener(deps, hangUpOnAll, ({ to, news }) => {
    const frame = JSON.stringify(news);
    for (const userId of to) byAccount.get(userId)?.forEach((socket) => socket.send(frame));
  });

  async function admit(socket: WebSocket, token: string) {
    const isOpen = () => socket.readyState === socket.OPEN;
    const viewer = isOpen() && (await authenticate(token));
    if (viewer) await listener.start();
    if (!viewer || !isOpen()) return socket.terminate();

    const theirs = byAccount.get(viewer.id) ?? new Set();
    if (theirs.size >= mostPerAccount) return socket.terminate();
    byAccount.set(viewer.id, theirs.add(socket));
    socket.once("close", () => {
      theirs.delete(socket);
      if (theirs.size === 0) byAccount.delete(viewer.id);
    });
    socket.on("pong", () => unanswered.delete(socket)).send("{}");
  }

  http.server.on("upgrade", (request, stream, head) => {
    if (server.clients.size >= deps.settings.LIVE_CONNECTIONS) return void stream.destroy();
    server.handleUpgrade(request, stream, head, (socket) => {
      const hangUp = () => socket.terminate();
      const waiting = setTimeout(hangUp, tokenWaitMs).unref();
      socket.on("error", hangUp).once("message", (token: Buffer) => {
        clearTimeout(waiting);
        // The token is all that an app has to say.
        socket.on("message", hangUp);
        admissions(admit, socket, token.toString()).catch(hangUp);
      });
    });
  });

  // A ping finds a phone that has gone. Apps can't see pings, so they get a frame too.
  const beating = setInterval(() => {
    listener.check();
    for (const socket of [...byAccount.values()].flatMap((theirs) => [...theirs])) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
      socket.send("{}");
    }
  }, live.beatMs).unref();

  http.addHook("preClose", async () => {
    clearInterval(beating);
    server.close();
    hangUpOnAll();
    await listener.stop();
  });
  return () => server.clients.size;
}

/** The process's one connection that listens. It opens when it is first needed, and again after a loss. */
function createListener(
  { settings, log }: Deps,
  onLost: () => void,
  onHeard: (announcement: Announcement) => void,
) {
  let current: { client: pg.Client; ready: Promise<unknown> } | undefined;
  let isStopped = false;

  function lose(client: pg.Client, err: unknown) {
    if (current?.client !== client) return;
    log.warn({ err }, "The connection that listens for messages dropped");
    current = undefined;
    void client.end();
    onLost();
  }

  function open() {
    const client = new pg.Client({
      connectionString: withDatabaseUser(settings.DATABASE_URL),
      application_name: "amrai-live",
      connectionTimeoutMillis: 10_000,
      query_timeout: 10_000,
    });
    client.on("error", (err) => lose(client, err));
    client.on("notification", ({ payload = "" }) => onHeard(JSON.parse(payload) as Announcement));
    // Not translated: this is SQL.
    const listening = client.connect().then(() => client.query(`listen ${channel}`));
    return { client, ready: listening.catch((err: unknown) => lose(client, err)) };
  }

  return {
    async start() {
      if (!isStopped) await (current ??= open()).ready;
    },
    /** A connection that only listens would never learn that the network had dropped it. */
    check() {
      const client = current?.client;
      client?.query("select").catch((err: unknown) => lose(client, err));
    },
    async stop() {
      const client = current?.client;
      [isStopped, current] = [true, undefined];
      await client?.end();
    },
  };
}
