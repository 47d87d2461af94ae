import { maskContacts } from "@amrai/core/mask-contacts";
import { firstName } from "@amrai/core/wording";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../../platform/deps";
import { notFound } from "../../../platform/errors";
import { presentAddOnPhoto } from "../../listings/read-listing";
import { reviewWithoutContacts, withoutContacts } from "../../listings/without-contacts";
import { presentPhoto } from "../../media/present-photo";
import { sharedRead } from "../shared-read";

const latestReviews = 5;

export async function readProperty({ db }: Deps, id: string) {
  const [row] = await selectProperty(db, { id });
  if (row?.status !== "approved") throw notFound("property");
  return present(row);
}

export async function readPreview({ db }: Deps, id: string) {
  const [row] = await selectProperty(db, { id });
  if (!row) throw notFound("property");
  return present(row);
}

function present(row: Awaited<ReturnType<typeof selectProperty>>[number]) {
  return {
    ...withoutContacts(row),
    hostName: firstName(maskContacts(row.hostName)),
    photos: row.photos.map(presentPhoto),
    rules: maskContacts(row.rules),
    addOnPhotos: row.addOnPhotos.map(presentAddOnPhoto),
    reviews: row.reviews.map((review) => ({
      ...reviewWithoutContacts(review),
      createdAt: new Date(review.createdAt),
    })),
  };
}

// The address, directions, phone and exact position are never read, so they cannot leak.
const selectProperty = sharedRead<{ id: string }>({ id: "uuid" })((db, arg) =>
  db
    .selectFrom("properties as p")
    .innerJoin("users as host", "host.id", "p.ownerId")
    .select(["p.id", "status", "p.name", "type", "description", "host.name as hostName"])
    .select(["town", "district", "state", "approxLat", "approxLng", "amenities", "rules"])
    .select(["bedrooms", "bathrooms", "baseGuests", "maxGuests", "maxVisitors"])
    .select(["weekdayPrice", "weekendPrice", "cleaningFee", "extraGuestFee", "visitorFee"])
    .select(["instantBook", "policy", "slots", "addOns", "partyRules", "stayRules"])
    .select(["discounts", "checkInTime", "checkOutTime", "addOnPhotos", "proofChecked"])
    .select(["ratingAvg", "ratingCount"])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom("photos")
          .select(["photos.id", "placeholder"])
          .whereRef("propertyId", "=", "p.id")
          .orderBy("position"),
      ).as("photos"),
      jsonArrayFrom(
        eb
          .selectFrom("reviews as r")
          .select(["r.id", "guestName", "stars", "text", "reply", "r.createdAt"])
          .whereRef("propertyId", "=", "p.id")
          .where("hidden", "is", false)
          .orderBy("r.createdAt", "desc")
          .orderBy("r.id", "desc")
          .limit(eb.lit(latestReviews)),
      ).as("reviews"),
    ])
    .where("p.id", "=", arg("id")),
);
