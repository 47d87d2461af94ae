// These screens load together. Loaded apart, the code that they share would move to the first page.
export { ListingScreen } from "./listing-screen";
export { AddOnsScreen } from "./offers/add-ons-screen";
export { PartyRulesScreen } from "./offers/party-rules-screen";
export { SlotsScreen } from "./offers/slots-screen";
export { VisitorsScreen } from "./offers/visitors-screen";
export { PreviewScreen } from "./preview-screen";
export { ListingStepScreen, NewListingScreen } from "./wizard-screen";
