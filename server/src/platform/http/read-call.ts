import { retryHeader, takesRetryKey } from "@amrai/core/contract/route";
import type { Route } from "@amrai/core/contract/route";
import { ignoringOthers } from "@amrai/core/schema";
import type { Schema } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { validate } from "@amrai/core/validate";
import type { FastifyReply, FastifyRequest } from "fastify";
import { notFound, Refusal } from "../errors";
import { clientOf } from "./client-address";
import { readForm } from "./read-form";

/** Shared by every upload in this process. */
const uploadRoom = { freeBytes: 256 * 2 ** 20 };

/** Gives the function that validates each part of a request against its route. */
export function callReader(route: Route) {
  const headers = route.headers && ignoringOthers(route.headers);
  const retry = takesRetryKey(route) ? ignoringOthers(retryHeader) : undefined;
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const params = route.params && validate(route.params, request.params);
    if (params?.fields) throw notFound("page");
    const form = route.upload && (await readForm(reply, route.upload.maxBytes, uploadRoom));
    return {
      params: params?.value,
      query: route.query && checked(route.query, withoutBlanks(request.query as object)),
      headers: checked(headers, request.headers),
      retryKey: checked(retry, request.headers)?.["idempotency-key"],
      body: checked(route.body, form?.fields ?? request.body ?? {}),
      file: form?.file,
      rawBody: route.rawBody && ((request.body ?? Buffer.alloc(0)) as Buffer),
      rawHeaders: request.headers,
      viewer: request.viewer,
      get client() {
        return clientOf(request);
      },
    };
  };
}

function checked<T>(schema: Schema<T> | undefined, input: unknown) {
  if (!schema) return undefined;
  const result = validate(schema, input);
  if (!result.fields) return result.value;
  const [field, problem = ""] = Object.entries(result.fields).at(-1) ?? [];
  const message = field
    ? t("Check {field}. {problem}", { field, problem })
    : t("Send a JSON object.");
  throw new Refusal(400, "invalid", message, result.fields);
}

/** A form sends `checkIn=` for a field that was left empty. */
function withoutBlanks(query: object) {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}
