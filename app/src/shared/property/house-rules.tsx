import type { Property } from "@amrai/core/contract/property-page";
import { partyFacts } from "@amrai/core/pages/farmhouse";
import { LongText } from "../../ui/long-text";
import { KeyFacts } from "./facts";

/** The rules that a stay is sold with: the owner's own words, and then the party rules. */
export function HouseRules({ rules, partyRules }: Pick<Property, "rules" | "partyRules">) {
  return (
    <>
      {rules !== "" && <LongText text={rules} />}
      {partyRules && <KeyFacts facts={partyFacts(partyRules)} />}
    </>
  );
}
