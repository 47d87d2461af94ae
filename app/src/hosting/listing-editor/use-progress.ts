import type { Listing } from "@amrai/core/contract/listings";
import { wizardSteps } from "@amrai/core/listing-fields";
import type { WizardStep } from "@amrai/core/listing-fields";
import { useHasDraft } from "../../ui/forms/drafts";

export const stepDraft = (step: WizardStep, listing: Listing | undefined) =>
  `listing.${listing?.id ?? "new"}.${step}`;

/** The steps that hold changes which only this device has, and the step to carry on from. */
export function useProgress(listing: Listing) {
  const hasDraft = useHasDraft();
  const { unfinishedSteps, amenities, rules } = listing;
  const unsaved = wizardSteps.filter((step) => hasDraft(stepDraft(step, listing)));
  // A listing needs no amenities or rules, but an owner who is still setting up must be asked.
  const asksAmenities = unfinishedSteps.length > 0 && amenities.length === 0 && !rules;
  const open = [...unfinishedSteps, ...unsaved, ...(asksAmenities ? ["amenities"] : [])];
  return { unsaved, nextStep: wizardSteps.find((step) => open.includes(step)) };
}
