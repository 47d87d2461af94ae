import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const listingEditorScreens: Screens<{
  NewListing: object;
  Listing: { id: string };
}> = {
  NewListing: {
    path: "host/listings/new",
    title: "List your farmhouse",
    access: "account",
    load: unbuilt,
  },
  Listing: {
    path: "host/listings/:id",
    title: "Your listing",
    access: "account",
    load: unbuilt,
  },
};
