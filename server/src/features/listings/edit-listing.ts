import { t, translated } from "@amrai/core/translate";
import { isDeepStrictEqual } from "node:util";
import type { ApprovalTerms, ListingEdit } from "@amrai/core/contract/listings";
import { changedReviewedFields, locationFields } from "@amrai/core/listing";
import { tooManyIncluded } from "@amrai/core/listing-fields";
import type { StayRules } from "@amrai/core/stay-rules";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { lockAccount } from "../accounts/lock-account";
import { grantRole } from "../accounts/roles";
import { keepAddOnPhotos } from "./add-on-photos";
import { approximatePosition } from "./approximate-position";
import { rulesWithSeasons } from "./busy-dates";
import { backToReview, changeListing, saveColumns } from "./change-listing";
import type { Columns } from "./change-listing";
import { readListing } from "./read-listing";
import type { StoredListing } from "./read-listing";

const newListings: RateLimit = translated(() => ({
  name: "new-listings",
  most: 250,
  minutes: 24 * 60,
  message: t("You have started many listings today. Try again tomorrow."),
}));

export async function createListing(
  deps: Deps,
  ownerId: string,
  edit: ListingEdit,
  stayRules: StayRules | null = null,
) {
  await countAgainstLimit(deps, newListings, ownerId);
  return deps.db.transaction().execute(async (tx) => {
    await lockAccount(tx, ownerId);
    await grantRole(tx, ownerId, "owner");
    const now = deps.clock.now();
    const { id } = await tx
      .insertInto("properties")
      .values({ ownerId, stayRules: stayRules && JSON.stringify(stayRules), createdAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
    const draft = await readListing(tx, id);
    return saveColumns(tx, draft, await editedColumns(tx, draft, edit, now));
  });
}

export const editListing = (deps: Deps, id: string, edit: ListingEdit, terms: ApprovalTerms) =>
  changeListing(deps, id, (listing, now, tx) => editedColumns(tx, listing, edit, now, terms));

async function editedColumns(
  tx: Tx,
  listing: StoredListing,
  edit: ListingEdit,
  now: Date,
  terms: ApprovalTerms = {},
): Promise<Columns | undefined> {
  // An add-on keeps whichever of its optional fields the edit leaves out.
  const addOns = (edit.addOns ?? listing.addOns).map((addOn) => ({
    ...listing.addOns.find(({ id }) => id === addOn.id),
    ...addOn,
  }));
  const edited = { ...listing, ...edit, addOns };
  if (isDeepStrictEqual(edited, listing)) return undefined;
  refuseRepeats("slots", edited.slots);
  refuseRepeats("addOns", edited.addOns);
  const seasons = seasonsOf(edited);
  const isOffered = (addOnId: string) => addOns.some(({ id }) => id === addOnId);
  const hasMoved = locationFields.some((field) => edited[field] !== listing[field]);
  return {
    ...edit,
    ...positionColumns(listing, edit),
    ...(changedReviewedFields(listing, edit).length > 0 && backToReview(listing, now, terms)),
    baseGuests: includedGuests(edited, edit),
    slots: JSON.stringify(edited.slots),
    addOns: JSON.stringify(addOns),
    addOnPhotos: JSON.stringify(await keepAddOnPhotos(tx, listing, isOffered)),
    discounts: JSON.stringify(edited.discounts.toSorted((a, b) => a.minNights - b.minNights)),
    seasons: JSON.stringify(seasons),
    ...(edit.seasons && {
      stayRules: JSON.stringify(rulesWithSeasons(listing.stayRules, seasons)),
    }),
    ...(hasMoved && { proofChecked: false }),
    partyRules: edited.partyRules && JSON.stringify(edited.partyRules),
  };
}

/** In order of date, and with nothing about slots that the listing no longer has. */
function seasonsOf({ seasons, slots }: StoredListing) {
  if (new Set(seasons.map(({ id }) => id)).size < seasons.length) {
    throw invalid("seasons", t("Each one needs an id of its own."));
  }
  const isOffered = (slot: { id: string }) => slots.some(({ id }) => id === slot.id);
  return seasons
    .map((season) => ({ ...season, slots: season.slots.filter(isOffered) }))
    .sort((a, b) => a.from.localeCompare(b.from));
}

function includedGuests({ status, baseGuests, maxGuests }: StoredListing, edit: ListingEdit) {
  if (baseGuests <= maxGuests) return baseGuests;
  if (edit.baseGuests === undefined) {
    // A draft's prices are still ahead. Elsewhere, more room later would raise the price unseen.
    if (status === "draft") return maxGuests;
    throw invalid(
      "maxGuests",
      t(
        "Your price includes {count} guests. To have room for fewer, first lower that in Pricing.",
        { count: baseGuests },
      ),
    );
  }
  throw invalid(
    "baseGuests",
    maxGuests > 0 ? tooManyIncluded(maxGuests) : t("First say how many guests you have room for."),
  );
}

function positionColumns(
  { approxLat, approxLng }: StoredListing,
  { lat, lng }: ListingEdit,
): Columns {
  if (lat === undefined && lng === undefined) return {};
  if (lat === undefined || lng === undefined)
    throw invalid("lat", t("Give the latitude and longitude together."));
  const shown = approximatePosition({ lat, lng }, { lat: approxLat, lng: approxLng });
  return { approxLat: shown.lat, approxLng: shown.lng };
}

function refuseRepeats(field: string, items: { id: string; name: string }[]) {
  const ids = new Set(items.map(({ id }) => id));
  const names = new Set(items.map(({ name }) => name.toLowerCase()));
  if (ids.size < items.length) throw invalid(field, t("Each one needs an id of its own."));
  if (names.size < items.length) throw invalid(field, t("You already have one with that name."));
}
