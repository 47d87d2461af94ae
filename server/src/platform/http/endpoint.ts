import type { IncomingHttpHeaders } from "node:http";
import type { Readable } from "node:stream";
import type { Role } from "@amrai/core/contract/accounts";
import type { OpenAccess, ReplyOf, RequestOf, Route } from "@amrai/core/contract/route";
import type { Instant } from "@amrai/core/dates";
import type { Permission, TeamRole } from "@amrai/core/team";
import type { Deps } from "../deps";

/** Whoever is signed in on a request. */
export interface Viewer {
  id: string;
  signInId: string;
  roles: Role[];
}

/** Someone in a property's team. */
export interface Member {
  userId: string;
  propertyId: string;
  role: TeamRole;
}

/** The reply of a route that `produces` a file. With a `filename`, browsers save it. */
export interface Download {
  body: Buffer | string | Readable;
  type?: string;
  filename?: string;
  cacheControl?: string;
}

/** A reply before it is serialized: its instants are still dates. */
export type Unsent<T> = T extends Instant
  ? Date | string
  : T extends object
    ? { readonly [K in keyof T]: Unsent<T[K]> }
    : T;

/** A request that has been let in and validated. */
export type Call<R extends Route> = RequestOf<R> & {
  /** The caller's network address, for rate limits. */
  client: string;
} & (R["access"] extends OpenAccess ? unknown : { viewer: Viewer }) &
  (R["access"] extends Permission ? { member: Member } : unknown) &
  (R extends { upload: object } ? { file: Buffer } : unknown) &
  (R extends { rawBody: object } ? { rawBody: Buffer; rawHeaders: IncomingHttpHeaders } : unknown);

type Answer<R extends Route> = R extends { produces: string }
  ? Download
  : R extends { reply: object }
    ? Unsent<ReplyOf<R>>
    : unknown;

export interface Endpoint {
  route: Route;
  handle: (deps: Deps, call: never) => unknown;
}

export const serve = <R extends Route>(
  route: R,
  handle: (deps: Deps, call: Call<R>) => Promise<Answer<R>> | Answer<R>,
): Endpoint => ({ route, handle });

export const statusOf = (route: Route): number =>
  route.status ?? ((route.reply ?? route.produces) ? 200 : 204);
