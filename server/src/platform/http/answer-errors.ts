import { t } from "@amrai/core/translate";
import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import type { ErrorReply } from "@amrai/core/contract/route";
import { inLanguage } from "@amrai/core/language";
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { DatabaseFailure } from "../database";
import type { Log } from "../log";
import { Refusal, tooLarge, unavailable } from "../errors";
import { languageOf } from "./language";

export function answerErrors(log: Log) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    // An address that can't be read is refused before any hook has run.
    const refusal = inLanguage(languageOf(request), () => asRefusal(error, request));
    const { status, code, message, fields } = refusal;
    if (status >= 500) {
      log.error({ err: error, requestId: request.id, route: request.routeOptions.url }, code);
    }
    const body: ErrorReply = { error: { code, message, fields } };
    void reply.code(status).type("application/json").send(body);
  };
}

// Not translated: no header has been read yet.
const unreadable: Record<string, [status: number, code: string, message: string]> = {
  ERR_HTTP_REQUEST_TIMEOUT: [408, "timed_out", "That took too long to send. Try again."],
  HPE_HEADER_OVERFLOW: [431, "too_large", "The request's address or headers are too long."],
};

/** Node refuses these before there is a request to reply to, so the answer is written by hand. */
export function answerUnreadable(error: ConnectionError, socket: Socket) {
  // Not translated: no header has been read yet.
  const [status, code, message] = unreadable[error.code] ?? [400, "invalid", "That is not HTTP."];
  const body = JSON.stringify({ error: { code, message } } satisfies ErrorReply);
  // Not translated: this is HTTP.
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ""}`,
    "Access-Control-Allow-Origin: *",
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, "", body].join("\r\n"));
  socket.destroy();
}

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  const { statusCode = 500 } = error;
  if (error instanceof Refusal) return error;
  if (statusCode === 413) return tooLarge(request.routeOptions.bodyLimit);
  if (statusCode === 415) {
    return new Refusal(415, "invalid", t("Send the header Content-Type: application/json."));
  }
  if (statusCode < 500) {
    const message = t("{detail}|why a request can't be read, in English", {
      detail: error.message,
    });
    return new Refusal(statusCode, "invalid", message);
  }
  if (statusCode === 503 || error instanceof DatabaseFailure) return unavailable();
  return new Refusal(500, "server_error", t("Something went wrong on our side. Try again."));
}
