import type { ErrorReply } from "@amrai/core/contract/route";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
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
