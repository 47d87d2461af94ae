import { isPermission } from "@amrai/core/contract/route";
import { may } from "@amrai/core/team";
import type { Permission } from "@amrai/core/team";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { forbidden, notFound } from "../../platform/errors";
import type { Findable } from "../../platform/errors";
import type { Endpoint, Member, Viewer } from "../../platform/http/endpoint";
import { statement } from "../../platform/statement";
import { whoMay } from "./who-may";

/** What the `:id` in `/v1/host/<kind>/:id` names, and how that leads to a property. */
const records = {
  properties: recordIn("properties", "property", "id"),
  bookings: recordIn("bookings", "booking"),
  changes: recordIn(
    "booking_changes",
    "change",
    "(select property_id from bookings where bookings.id = booking_id)",
  ),
  "own-bookings": recordIn("own_bookings", "booking"),
  "calendar-sources": recordIn("calendar_sources", "calendar"),
  stays: recordIn(
    "(select id, property_id from bookings union all select id, property_id from own_bookings) stays",
    "booking",
  ),
  offers: recordIn("offers", "offer"),
  reviews: recordIn("reviews", "review"),
};

type Kind = keyof typeof records;

/** A route that names a permission runs only for a member who has it, and is handed that member. */
export function forItsTeam(endpoint: Endpoint): Endpoint {
  const { route, handle } = endpoint;
  const { access, path } = route;
  if (!isPermission(access)) return endpoint;
  const kind = /^\/v1\/host\/([\w-]+)\/:id\b/.exec(path)?.[1] as Kind;
  if (!(kind in records)) throw new Error(`Nothing says which property ${path} is about.`);
  return {
    route,
    async handle(deps, call: { viewer: Viewer; params: { id: string } }) {
      const member = await authorize(deps.db, call.viewer.id, access, kind, call.params.id);
      return handle(deps, Object.assign(call, { member }) as never);
    },
  };
}

/** Someone outside the team can't tell the record from one that doesn't exist. */
async function authorize(db: Db, userId: string, permission: Permission, kind: Kind, id: string) {
  const { noun, selectMember } = records[kind];
  const [member] = await selectMember(db, { userId, id });
  if (!member) throw notFound(noun);
  if (may(member.role, permission)) return member;
  throw forbidden(
    may("co_host", permission)
      ? t("Only the owner or a co-host can do that.")
      : t("Only the owner can do that."),
  );
}

/** `table` is SQL, and so is `propertyId`, over one of its rows. */
function recordIn(table: string, noun: Findable, propertyId = "property_id") {
  const selectMember = statement<{ userId: string; id: string }>()(
    (_, arg) => sql<Member>`
      select user_id, property_id, role from ${whoMay("receive_guests")}
      where user_id = ${arg("userId")}
        and property_id = (select ${sql.raw(propertyId)} from ${sql.raw(table)} where id = ${arg("id")})`,
  );
  return { noun, selectMember };
}
