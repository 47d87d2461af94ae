import { editableNames } from "@amrai/core/contract/listings";
import type { ListingEdit } from "@amrai/core/contract/listings";
import { locationFields } from "@amrai/core/listing";
import type { Deps } from "../../platform/deps";
import { createListing } from "./edit-listing";
import { readListing } from "./read-listing";

/** These could only be wrong at another place, and so could the photos and the proof. */
const notCopied: readonly string[] = ["name", "directions", ...locationFields];

export async function copyListing(deps: Deps, id: string) {
  const original = await readListing(deps.db, id);
  const copied = editableNames.filter((name) => !notCopied.includes(name));
  const edit: ListingEdit = Object.fromEntries(copied.map((name) => [name, original[name]]));
  return createListing(deps, original.ownerId, edit, original.stayRules);
}
