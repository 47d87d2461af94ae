import type { Schema } from "@amrai/core/schema";
import { inJoi } from "@amrai/core/validate";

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

/** A reply's shape alone. Lengths and ranges are rules for input, and replies are not held to them. */
export const replySchema = (schema: Schema): JsonSchema => shapeOf(requestSchema(schema));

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
