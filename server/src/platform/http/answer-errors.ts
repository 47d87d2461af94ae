import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import type { ErrorReply } from "@amrai/core/contract/route";
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { DatabaseFailure } from "../database";
import type { Log } from "../log";
import { Refusal, tooLarge, unavailable } from "../errors";

export function answerErrors(log: Log) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const { status, code, message, fields } = asRefusal(error, request);
    if (status >= 500) {
      log.error({ err: error, requestId: request.id, route: request.routeOptions.url }, code);
    }
    const body: ErrorReply = { error: { code, message, fields } };
    void reply.code(status).type("application/json").send(body);
  };
}

const unreadable: Record<string, [status: number, code: string, message: string]> = {
  ERR_HTTP_REQUEST_TIMEOUT: [408, "timed_out", "That took too long to send. Try again."],
  HPE_HEADER_OVERFLOW: [431, "too_large", "The request's address or headers are too long."],
};

/** Node refuses these before there is a request to reply to, so the answer is written by hand. */
export function answerUnreadable(error: ConnectionError, socket: Socket) {
  const [status, code, message] = unreadable[error.code] ?? [400, "invalid", "That is not HTTP."];
  const body = JSON.stringify({ error: { code, message } } satisfies ErrorReply);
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
    return new Refusal(415, "invalid", "Send the header Content-Type: application/json.");
  }
  if (statusCode < 500) return new Refusal(statusCode, "invalid", error.message);
  if (statusCode === 503 || error instanceof DatabaseFailure) return unavailable();
  return new Refusal(500, "server_error", "Something went wrong on our side. Try again.");
}
