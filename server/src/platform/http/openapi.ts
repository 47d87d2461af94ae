import { accessRules, needsAccount, retryHeader, takesRetryKey } from "@amrai/core/contract/route";
import type { Route } from "@amrai/core/contract/route";
import type { Schema } from "@amrai/core/schema";
import { statusOf } from "./endpoint";
import { replySchema, requestSchema } from "./json-schema";

const text = { type: "string" };
const refusal = {
  description: "Why the request was refused.",
  content: {
    "application/json": {
      schema: {
        type: "object",
        required: ["error"],
        properties: {
          error: {
            type: "object",
            required: ["code", "message"],
            properties: {
              code: text,
              message: text,
              fields: { type: "object", additionalProperties: text },
            },
          },
        },
      },
    },
  },
};

export function describeApi(routes: Route[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    (paths[path] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  return {
    openapi: "3.1.0",
    info: {
      title: "Amrai API",
      version: "1",
      description: "Amounts are whole paise. Dates are YYYY-MM-DD in India's time.",
    },
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      responses: { Refusal: refusal },
    },
  };
}

function operation(route: Route) {
  const content = route.reply
    ? { "application/json": { schema: replySchema(route.reply) } }
    : route.produces && { [route.produces]: {} };
  return {
    summary: route.summary,
    description: `Access: ${accessRules[route.access]}`,
    security: needsAccount(route.access) ? [{ session: [] }] : [],
    parameters: [
      ...parameters("path", route.params),
      ...parameters("query", route.query),
      ...parameters("header", takesRetryKey(route) ? retryHeader : route.headers),
    ],
    requestBody: requestBody(route),
    responses: {
      [statusOf(route)]: { description: "Done.", content },
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}

function parameters(place: string, declared?: Schema) {
  const { properties = {}, required = [] } = declared ? requestSchema(declared) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody({ body, upload, rawBody }: Route) {
  const fields = body && requestSchema(body);
  if (rawBody) return { required: true, content: { [rawBody.type]: {} } };
  if (!upload)
    return fields && { required: true, content: { "application/json": { schema: fields } } };
  const schema = {
    type: "object",
    required: ["file", ...(fields?.required ?? [])],
    properties: { file: { type: "string", format: "binary" }, ...fields?.properties },
  };
  return { required: true, content: { "multipart/form-data": { schema } } };
}
