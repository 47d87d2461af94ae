import { adviceFor, nightsAhead } from "@amrai/core/advice";
import { addDays, dateInIndia, instantAt } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { eachNight, periodOf } from "@amrai/core/nights";
import { covers } from "@amrai/core/seasons";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { nightsShared, occupantsOf } from "../calendar/occupants";
import { readListing } from "../listings/read-listing";
import type { StoredListing } from "../listings/read-listing";
import { firstDayCounted } from "./views";

const neighbours = { fewest: 3, most: 200 };

export async function readInsights({ db, clock }: Deps, id: string) {
  const now = clock.now();
  const listing = await readListing(db, id);
  const firstDay = firstDayCounted(now);
  const [counts] = await selectCounts(db, { id, firstDay, since: instantAt(firstDay, "00:00") });
  if (!counts) throw notFound("property");
  const facts = {
    ...listing,
    ...counts,
    closedNights: await countClosedNights(db, listing, now),
    photos: listing.photos.length,
    minNights: listing.stayRules?.minNights ?? 1,
    hasSlots: listing.slots.length > 0,
  };
  return { ...facts, onSale: listing.status === "approved", advice: adviceFor(facts) };
}

async function countClosedNights(db: Db, { id, seasons }: StoredListing, now: Date) {
  const today = dateInIndia(now);
  const nights = { from: addDays(today, 1), to: addDays(today, nightsAhead) };
  const occupants = await occupantsOf(db, { propertyId: id, ...periodOf(nights), now });
  const blocks = occupants.filter(({ kind }) => kind === "block");
  const blocked = nightsShared(periodOf(nights), blocks);
  const closures = seasons.filter(({ closed }) => closed);
  return eachNight(nights).filter(
    (date) => blocked.includes(date) || closures.some((season) => covers(season, date)),
  ).length;
}

type Counts = Record<"views" | "saves" | "questions" | "requestsMissed" | "bookings", number> & {
  nearbyPrice: Paise | null;
};

// A stay starts after it is booked or missed, so the test of `starts_at` only spares the old ones.
const selectCounts = statement<{ id: string; firstDay: IsoDate; since: Date }>()(
  (_, arg) => sql<Counts>`
    select
      (select coalesce(sum(views), 0) from listing_views
       where property_id = p.id and date >= ${arg("firstDay")}) as views,
      (select count(*) from wishlist_items
       where property_id = p.id and created_at >= ${arg("since")}) as saves,
      (select count(*) from threads
       where property_id = p.id and asked_at >= ${arg("since")}) as questions,
      answers.requests_missed,
      answers.bookings,
      (select percentile_disc(0.5) within group (order by weekday_price)
       from (
         select weekday_price from properties
         where status = 'approved' and state = p.state and lower(district) = lower(p.district)
           and max_guests between p.max_guests * 2 / 3 and p.max_guests * 3 / 2
           and owner_id <> p.owner_id
         order by abs(max_guests - p.max_guests) limit ${sql.lit(neighbours.most)}
       ) as alike
       having count(*) >= ${sql.lit(neighbours.fewest)}) as nearby_price
    from properties p, lateral (
      select count(*) filter (where move = 'lapseRequest') as requests_missed,
             count(*) filter (where move in ('payInstant', 'accept')) as bookings
      from bookings b join booking_moves m on m.booking_id = b.id
      where b.property_id = p.id and b.starts_at >= ${arg("since")} and made_at >= ${arg("since")}
    ) as answers
    where p.id = ${arg("id")}`,
);
