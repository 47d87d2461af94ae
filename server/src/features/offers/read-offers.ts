import { maskContacts } from "@amrai/core/mask-contacts";
import { firstName } from "@amrai/core/wording";
import type { InferResult } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { isOfferUsed, isOfferWithdrawn, offerStatus } from "../bookings/offered-terms";
import { coverOf } from "../listings/cover";

type OfferRow = Omit<InferResult<ReturnType<typeof selectOffers>>[number], "expiresAt">;

export const selectOffers = (db: Db) =>
  db
    .selectFrom("offers")
    .select(["offers.id", "token", "propertyId", "request", "outline", "expiresAt"])
    .select([isOfferUsed.as("used"), isOfferWithdrawn.as("withdrawn")]);

export function presentOffer(row: OfferRow & { expiresAt: Date | string }, now: Date) {
  const offer = { ...row, ...row.outline, expiresAt: new Date(row.expiresAt) };
  return { ...offer, status: offerStatus(offer, now) };
}

/** An offer's page shows only while its listing is on sale. */
export async function readOffer({ db, clock }: Deps, token: string) {
  const row = await selectOffers(db)
    .innerJoin("properties", "properties.id", "offers.propertyId")
    .select(["name", "town", "coverPhotoId", "coverPlaceholder"])
    .where("token", "=", token)
    .where("status", "=", "approved")
    .executeTakeFirstOrThrow(() => notFound("offer"));
  const place = { propertyName: row.name, town: row.town, cover: coverOf(row) };
  return { ...presentOffer(row, clock.now()), ...place };
}

export async function openOffers(db: Db, propertyId: string, now: Date) {
  const rows = await selectOffers(db)
    .leftJoin("users", "users.id", "offers.guestId")
    .select("users.name as guestName")
    .where("propertyId", "=", propertyId)
    .where("expiresAt", ">", now)
    .orderBy("offers.createdAt", "desc")
    .execute();
  return rows
    .map((row) => ({
      ...presentOffer(row, now),
      guestName: row.guestName && firstName(maskContacts(row.guestName)),
    }))
    .filter(({ status }) => status === "open");
}
