import type { Listing } from "@amrai/core/contract/listings";
import { wizardSteps } from "@amrai/core/listing-fields";
import type { WizardStep } from "@amrai/core/listing-fields";
import { t } from "@amrai/core/translate";
import { useNav } from "../../../navigation/use-nav";

export type Wizard = ReturnType<typeof useWizard>;

/** A draft goes through the steps in order. Once it is submitted, each step is an editor of its own. */
export function useWizard(step: WizardStep, listing: Listing | undefined) {
  const nav = useNav();
  const index = wizardSteps.indexOf(step);
  const isGuided = !listing || listing.status === "draft";
  const [previous, next] = isGuided ? [wizardSteps[index - 1], wizardSteps[index + 1]] : [];
  const exit = ({ id }: Listing) => nav.backTo("Listing", { id });
  return {
    step,
    number: index + 1,
    isGuided,
    forwardLabel: isGuided ? (next ? t("Next") : t("Finish")) : t("Save"),
    exit,
    back: () => (previous ? nav.setParams({ step: previous }) : nav.back()),
    forward: (saved: Listing) => {
      if (!next) exit(saved);
      else if (listing) nav.setParams({ step: next });
      else nav.replace("ListingStep", { id: saved.id, step: next });
    },
  };
}
