import { insightDays } from "@amrai/core/advice";
import { addDays, dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { statement } from "../../platform/statement";
import { isInTeam } from "../teams/who-may";

export const firstDayCounted = (now: Date): IsoDate => addDays(dateInIndia(now), 1 - insightDays);

/**
 * The app reports a look once the page has opened, so that the page itself writes nothing. The
 * route takes no session, because a signed-in write is remembered for a day, with who made it.
 */
export async function countView({ db, clock }: Deps, id: string, viewerId?: string) {
  await addView(db, { id, viewerId, today: dateInIndia(clock.now()) });
}

export const forgetOldViews = ({ db, clock }: Deps) =>
  db.deleteFrom("listingViews").where("date", "<", firstDayCounted(clock.now())).execute();

const addView = statement<{ id: string; viewerId?: string; today: IsoDate }>()(
  (_, arg) => sql`
    insert into listing_views (property_id, date, views)
    select id, ${arg("today")}, 1 from properties
    where id = ${arg("id")} and status = 'approved' and not ${isInTeam(arg("viewerId"), arg("id"))}
    on conflict (property_id, date) do update set views = listing_views.views + 1`,
);
