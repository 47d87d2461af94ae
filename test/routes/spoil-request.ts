import type { Route } from "@amrai/core/contract/route";
import { requestSchema } from "@amrai/server/platform/http/json-schema";
import type { JsonSchema } from "@amrai/server/platform/http/json-schema";
import type { Input } from "./samples/sample";

type Path = (string | number)[];

export interface Field {
  path: Path;
  schema: JsonSchema;
}

/** A request as it travels, so that it can hold what no well-behaved client would send. */
export interface Wire {
  address: string;
  headers: Record<string, string>;
  body?: Buffer;
}

/** Every field that the route declares, at any depth, whether or not its sample fills it. */
export const fieldsOf = (route: Route): Field[] =>
  (["params", "query", "headers", "body"] as const).flatMap((part) =>
    route[part] ? fieldsWithin(requestSchema(route[part]), [part]) : [],
  );

export function withValue(whole: any, [step, ...rest]: Path, value: unknown): any {
  if (step === undefined) return value;
  const part = withValue(whole?.[step], rest, value);
  return typeof step === "number" ? [part] : { ...whole, [step]: part };
}

export async function toWire(route: Route, input: Input): Promise<Wire> {
  const { params, query = {}, headers = {} } = input as any;
  const path = route.path.replace(/:(\w+)/g, (_, name) => escaped(params[name]));
  const pairs = given(query).flatMap(([name, value]) =>
    [value].flat().map((each) => `${name}=${escaped(each)}`),
  );
  const content = contentOf(route, input);
  return {
    address: `${path}?${pairs.join("&")}`,
    headers: {
      ...Object.fromEntries(given(headers).map(([name, value]) => [name, escaped(value)])),
      ...(content && { "content-type": content.headers.get("content-type")! }),
    },
    body: content && Buffer.from(await content.arrayBuffer()),
  };
}

const sending = (text: string) => (wire: Wire) => ({ ...wire, body: Buffer.from(text) });
const editing = (edit: (bytes: string) => string) => (wire: Wire) => ({
  ...wire,
  body: Buffer.from(edit(wire.body!.toString("latin1")), "latin1"),
});
const labelled = (type: string) => (wire: Wire) => ({
  ...wire,
  headers: { ...wire.headers, "content-type": type },
});

/** Ways to break a body as a whole, be it JSON, a form with a file, or a calendar. */
export const breakages: Record<string, (wire: Wire) => Wire> = {
  empty: sending(""),
  null: sending("null"),
  "a list": sending("[1]"),
  "a bare string": sending('"{}"'),
  "deep lists": sending("[".repeat(30_000) + "]".repeat(30_000)),
  "deep objects": sending(`${'{"a":'.repeat(10_000)}1${"}".repeat(10_000)}`),
  "deep twins in a list": editing((text) => {
    const deep = "[".repeat(14_000) + "]".repeat(14_000);
    return text.replace("[", `[${deep},${deep},`);
  }),
  "a prototype": editing((text) => text.replace("{", '{"__proto__":{"id":1},')),
  "endless numbers": editing((text) => text.replace(/:\d+/g, ":1e999")),
  "cut in half": editing((text) => text.slice(0, text.length / 2)),
  "cut at the end": editing((text) => text.slice(0, -8)),
  "without its middle": editing((text) => text.slice(0, text.length / 2) + text.slice(-60)),
  "sent twice over": editing((text) => text.replace(/--\r\n$/, "\r\n") + text),
  "not UTF-8": editing((text) => text.replace(/[ae]/g, "\xff")),
  "padded past the limit": editing((text) => text.padEnd(70_000)),
  "labelled as text": labelled("text/plain"),
  "labelled as JSON": labelled("application/json; charset=utf-16"),
  "labelled as nothing known": labelled(";"),
  "labelled as a form with no boundary": labelled("multipart/form-data"),
  "labelled as a form with another boundary": labelled("multipart/form-data; boundary=x"),
};

function fieldsWithin(whole: JsonSchema, path: Path): Field[] {
  const { properties = {}, items } = whole.anyOf?.[0] ?? whole;
  const parts = items ? [[0, items] as const] : Object.entries(properties);
  return parts.flatMap(([step, schema]) => [
    { path: [...path, step], schema },
    ...fieldsWithin(schema, [...path, step]),
  ]);
}

function contentOf(route: Route, { body, file, rawBody }: any) {
  if (route.rawBody) return new Response(new Blob([rawBody], route.rawBody));
  if (!route.upload) return route.body && Response.json(body);
  const form = new FormData();
  for (const [name, value] of given(body ?? {})) form.append(name, asText(value));
  form.append("file", new Blob([file]), "upload");
  return new Response(form);
}

const given = (fields: object) => Object.entries(fields).filter(([, value]) => value !== undefined);

const asText = (value: unknown) => (typeof value === "string" ? value : `${JSON.stringify(value)}`);

/** A percent sign is left as it is, so that a value can be a broken escape. */
const escaped = (value: unknown) =>
  encodeURIComponent(asText(value).toWellFormed()).replaceAll("%25", "%");
