import type { Screens } from "../../navigation/declaration";

export const listingEditorScreens: Screens<{
  NewListing: object;
  Listing: { id: string };
  ListingStep: { id: string; step: string };
  ListingPreview: { id: string };
  ListingSlots: { id: string };
  ListingVisitors: { id: string };
  ListingPartyRules: { id: string };
  ListingAddOns: { id: string };
}> = {
  NewListing: {
    path: "host/listings/new",
    title: "List your farmhouse",
    access: "account",
    load: async () => (await import("../later")).NewListingScreen,
  },
  Listing: {
    path: "host/listings/:id",
    title: "Your listing",
    access: "account",
    load: async () => (await import("../later")).ListingScreen,
  },
  ListingStep: {
    path: "host/listings/:id/edit/:step",
    title: "Edit your listing",
    access: "account",
    load: async () => (await import("../later")).ListingStepScreen,
  },
  ListingPreview: {
    path: "host/listings/:id/preview",
    title: "Preview",
    access: "account",
    load: async () => (await import("../later")).PreviewScreen,
  },
  ListingSlots: {
    path: "host/listings/:id/slots",
    title: "Slots",
    access: "account",
    load: async () => (await import("../later")).SlotsScreen,
  },
  ListingVisitors: {
    path: "host/listings/:id/visitors",
    title: "Day visitors",
    access: "account",
    load: async () => (await import("../later")).VisitorsScreen,
  },
  ListingPartyRules: {
    path: "host/listings/:id/party-rules",
    title: "Party rules",
    access: "account",
    load: async () => (await import("../later")).PartyRulesScreen,
  },
  ListingAddOns: {
    path: "host/listings/:id/add-ons",
    title: "Add-ons",
    access: "account",
    load: async () => (await import("../later")).AddOnsScreen,
  },
};
