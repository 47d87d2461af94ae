import type { Route } from "@amrai/core/contract/route";
import { validate } from "@amrai/core/schema";
import type { Schema } from "@amrai/core/schema";
import type { FastifyRequest } from "fastify";
import { invalid, notFound, Refusal } from "../errors";
import { clientOf } from "./client-address";

const maxFormFields = 20;

/** Gives the function that validates each part of a request against its route. */
export function callReader(route: Route) {
  const headers = route.headers?.prefs({ stripUnknown: true });
  return async (request: FastifyRequest) => {
    const params = route.params && validate(route.params, request.params);
    if (params?.fields) throw notFound("page");
    const form = route.upload && (await readForm(request, route.upload.maxBytes));
    return {
      params: params?.value,
      query: route.query && checked(route.query, withoutBlanks(request.query as object)),
      headers: checked(headers, request.headers),
      body: checked(route.body, form?.fields ?? request.body ?? {}),
      file: form?.file,
      rawBody: route.rawBody && (request.body ?? Buffer.alloc(0)),
      rawHeaders: request.headers,
      viewer: request.viewer,
      get client() {
        return clientOf(request);
      },
    };
  };
}

export const tooLarge = (maxBytes: number) =>
  new Refusal(413, "too_large", `That is too large. The most we take is ${sizeOf(maxBytes)}.`);

function checked(schema: Schema | undefined, input: unknown) {
  if (!schema) return undefined;
  const result = validate(schema, input);
  if (!result.fields) return result.value;
  const [field, problem] = Object.entries(result.fields).at(-1) ?? [];
  const message = field ? `Check ${field}. ${problem ?? ""}` : "Send a JSON object.";
  throw new Refusal(400, "invalid", message, result.fields);
}

/** A form sends `checkIn=` for a field that was left empty. */
function withoutBlanks(query: object) {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}

async function readForm(request: FastifyRequest, maxBytes: number) {
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    const limits = { fileSize: maxBytes, files: 1, fields: maxFormFields, fieldSize: 10_000 };
    for await (const part of request.parts({ limits })) {
      if (part.type === "file") file = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw tooLarge(maxBytes);
    }
    throw invalid("file", "The upload was incomplete. Send one file as multipart/form-data.");
  }
  if (!file) throw invalid("file", "Choose a file to upload.");
  return { file, fields: Object.fromEntries(fields) };
}

function sizeOf(bytes: number) {
  return bytes < 1_000_000 ? `${Math.round(bytes / 1024)} kB` : `${Math.round(bytes / 2 ** 20)} MB`;
}
