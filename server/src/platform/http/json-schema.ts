import type { Schema } from "@amrai/core/schema";
import { inJoi } from "@amrai/core/validate";
import type { FastifyReply } from "fastify";

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  format?: string;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

export const requestSchema = (schema: Schema): JsonSchema =>
  inJoi(schema)["~standard"].jsonSchema.input({ target: "draft-2020-12" });

const replyShapes = new Map<Schema, JsonSchema>();

/** A reply's shape alone. Lengths and ranges are rules for input, and replies are not held to them. */
export function replySchema(schema: Schema): JsonSchema {
  const shape = replyShapes.get(schema) ?? shapeOf(requestSchema(schema));
  replyShapes.set(schema, shape);
  return shape;
}

const serializers = new Map<Schema, (answer: Record<string, unknown>) => string>();

/**
 * An answer as JSON, without the fields that its schema does not declare. Compiling every route's
 * serializer would be most of a server's start, so each is compiled when it is first needed.
 */
export function serialize(reply: FastifyReply, schema: Schema, answer: unknown): string {
  let serializer = serializers.get(schema);
  if (!serializer) {
    serializer = reply.compileSerializationSchema({ ...replySchema(schema) });
    serializers.set(schema, serializer);
  }
  return serializer(answer as Record<string, unknown>);
}

function shapeOf({ anyOf, ...schema }: JsonSchema): JsonSchema {
  // A set may arrive as one bare value, but always leaves as an array.
  const { type, format, required, items, properties, enum: values } = anyOf?.[0] ?? schema;
  const shape: JsonSchema = { type };
  if (format === "date-time") shape.format = format;
  if (values) shape.enum = type?.includes("null") ? [...values, null] : values;
  if (required) shape.required = required;
  if (items) shape.items = shapeOf(items);
  if (properties) {
    const fields = Object.entries(properties).map(
      ([name, field]) => [name, shapeOf(field)] as const,
    );
    shape.properties = Object.fromEntries(fields);
  }
  return shape;
}
