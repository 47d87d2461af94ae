import { dayMs } from "../dates";
import { id } from "../fields";
import { integer, list, nullable, object, optional, string } from "../schema";
import type { FieldErrors, Infer, Schema } from "../schema";
import type { Permission } from "../team";

// Not translated: for the API's manual.
const hosts = "The owner or a co-host of the property concerned.";
// Not translated: for the API's manual.
const owner = "The owner of the property concerned.";

// Not translated: for the API's manual.
const teamRules: Record<Permission, string> = {
  edit_listing: hosts,
  manage_calendar: hosts,
  manage_bookings: hosts,
  receive_guests: "Anyone in the team of the property concerned.",
  see_earnings: owner,
  manage_team: owner,
  copy_listing: owner,
  delete_listing: owner,
};

/**
 * Who may call a route. One about a property names the permission that it needs there. Another
 * guest's record, or another team's, is answered as not found.
 */
// Not translated: for the API's manual.
export const accessRules = {
  anyone: "No account is needed.",
  link: "Anyone who holds the secret link.",
  gateway: "Razorpay, proved by its signature.",
  account: "Anyone signed in, for their own data.",
  invited: "Anyone signed in who holds the secret link.",
  guest: "The guest whose booking or record it is.",
  participant:
    "The thread's guest, the owner or a co-host of its property, or whoever reported its problem.",
  ...teamRules,
  reviewer: "Staff with the reviewer role.",
} as const;

export type Access = keyof typeof accessRules;
export type OpenAccess = "anyone" | "link" | "gateway";

export const isPermission = (access: Access): access is Permission => access in teamRules;

export const needsAccount = (access: Access): boolean =>
  access !== "anyone" && access !== "link" && access !== "gateway";

/** One declaration gives validation, handler types, the app's client, the serializer and OpenAPI. */
export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  params?: Schema;
  query?: Schema;
  /** By lower-case name. */
  headers?: Schema;
  body?: Schema;
  /** The request is multipart: one part named `file`, beside the fields of `body`. */
  upload?: { maxBytes: number };
  /** The request's body is bytes of this media type, in place of JSON. */
  rawBody?: { type: string; maxBytes: number };
  /** 200 if there is a reply, and 204 if not, unless given. */
  status?: number;
  /** Fields that it does not declare never leave the server. */
  reply?: Schema;
  /** The reply is a file of this media type, in place of JSON. */
  produces?: string;
}

export const route = <const R extends Route>(declaration: R): R => declaration;

/** Every write by an account takes an `Idempotency-Key`. One with headers of its own sees to that itself. */
export const takesRetryKey = ({ method, access, headers }: Route): boolean =>
  method !== "GET" && needsAccount(access) && !headers;

export const retryHeader = object({ "idempotency-key": optional(string(200)) });

/** For this long, a repeated request gets its first reply. */
export const retryKeyMs = dayMs;

export type RequestOf<R extends Route> = {
  -readonly [Part in keyof R & ("params" | "query" | "headers" | "body")]: Infer<R[Part]>;
};

export type ReplyOf<R extends Route> = R extends { reply: infer S } ? Infer<S> : undefined;

export interface ErrorReply {
  error: { code: string; message: string; fields?: FieldErrors };
}

export const byId = object({ id });

export const pageQuery = { cursor: optional(string(200)), limit: optional(integer(1, 50)) };

export const page = <T>(item: Schema<T>): Schema<Page<T>> =>
  object({ items: list(item), nextCursor: nullable(string()) });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** The route's path with its parameters and query filled in. */
export function addressOf(
  { path }: { path: string },
  { params = {}, query = {} }: { params?: object; query?: object } = {},
): string {
  const named = new Map<string, string>(Object.entries(params));
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(named.get(name) ?? ""),
  );
  const pairs = Object.entries(query).flatMap(([name, value]: [string, QueryValue]) =>
    [value ?? []].flat().map((each) => `${name}=${encodeURIComponent(each)}`),
  );
  return pairs.length > 0 ? `${filled}?${pairs.join("&")}` : filled;
}

type QueryValue = string | number | boolean | string[] | undefined;
