import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { fromPrice } from "@amrai/core/search";
import { firstName } from "@amrai/core/wording";
import { sql } from "kysely";
import type { RawBuilder } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../platform/deps";
import { statement } from "../../platform/statement";
import { takenPeriods } from "../calendar/occupancy";
import { approvedColumns, isStillShown } from "../listings/as-approved";
import { coverOf } from "../listings/cover";
import { termColumns } from "../listings/lock-property";
import { cheapestStay } from "./cheapest-stay";
import { friendOn, linkEnded } from "./links";
import type { Visit } from "./links";
import { customPrices } from "../calendar/custom-prices";

export async function readShortlist({ db, clock }: Deps, { token, key }: Visit) {
  const now = clock.now();
  const [shortlist] = await selectShortlist(db, { token, now });
  if (!shortlist) throw linkEnded();

  const { votes, checkIn, guests } = shortlist;
  const wanted = { checkIn, checkOut: shortlist.checkOut ?? undefined, guests };
  const places = (await selectPlaces(db, { ...shortlist, now })).map((place) => ({
    ...place,
    ...cheapestStay(place, wanted, dateInIndia(now)),
    cover: coverOf(place),
    fromPrice: fromPrice(place),
    onSale: place.status === "approved",
    voterNames: votes.filter((vote) => vote.places.includes(place.id)).map(({ name }) => name),
  }));
  const mostVotes = Math.max(
    1,
    ...places.map((place) => (place.stay ? place.voterNames.length : 0)),
  );
  const isUndecided = !places.some(({ chosen }) => chosen);
  const you = friendOn(shortlist, key);
  const yours = votes.find(({ friend }) => friend === you);
  const stillListed = shortlist.propertyIds.filter((id) => yours?.places.includes(id));
  return {
    ...shortlist,
    organiserName: firstName(shortlist.organiserName),
    places: places.map((place) => ({
      ...place,
      leading: isUndecided && place.stay !== null && place.voterNames.length === mostVotes,
    })),
    voters: votes,
    yourVote: yours ? { name: yours.name, propertyIds: stillListed } : null,
  };
}

const selectShortlist = statement<{ token: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("shortlists as s")
    .innerJoin("users", "users.id", "s.organiserId")
    .select([
      "s.id",
      "organiserId",
      "title",
      "checkIn",
      "checkOut",
      "guests",
      "propertyIds",
      "endsAt",
    ])
    .select((eb) => [
      "users.name as organiserName",
      jsonArrayFrom(
        eb
          .selectFrom("votes as v")
          .select(["v.id", "v.friend", "v.name", "v.propertyIds as places"])
          .whereRef("v.shortlistId", "=", "s.id")
          .orderBy("v.createdAt"),
      ).as("votes"),
    ])
    .where("token", "=", arg("token"))
    .where("endsAt", ">", arg("now")),
);

const selectPlaces = statement<{
  organiserId: string;
  propertyIds: string[];
  checkIn: IsoDate;
  endsAt: Date;
  now: Date;
}>()((db, arg) => {
  // A day's margin on each side covers any slot's hours.
  const nearby = {
    propertyId: sql<string>`properties.id`,
    startsAt: sql<Date>`${arg("checkIn")}::date - 1`,
    endsAt: sql<Date>`${arg("endsAt")}::timestamptz + interval '1 day'`,
    now: arg("now"),
  };
  const organiserHas = (booking: RawBuilder<unknown>) => sql<boolean>`id = any(array(
    select property_id from bookings
    where guest_id = ${arg("organiserId")} and check_in = ${arg("checkIn")} and ${booking}
  ))`;
  return db
    .selectFrom("properties")
    .select(termColumns.filter((column) => column !== "name"))
    .select(["type", "bedrooms", "ratingAvg", "ratingCount"])
    .select(approvedColumns)
    .select([
      takenPeriods(nearby).as("taken"),
      customPrices(sql`properties.id`, arg("checkIn"), sql`${arg("endsAt")}::timestamptz::date`).as(
        "prices",
      ),
      organiserHas(sql`status in ('requested', 'confirmed')`).as("chosen"),
      organiserHas(sql`status = 'pending_payment' and expires_at > ${arg("now")}`).as("held"),
    ])
    .where(sql<boolean>`id = any(${arg("propertyIds")})`)
    .where(isStillShown)
    .orderBy(sql`array_position(${arg("propertyIds")}::uuid[], id)`);
});
