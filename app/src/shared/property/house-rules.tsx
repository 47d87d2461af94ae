import type { Property } from "@amrai/core/contract/property-page";
import { partyFacts } from "@amrai/core/pages/farmhouse";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { LongText } from "../../ui/long-text";
import { Section } from "../../ui/section";
import { KeyFacts } from "./facts";

type HouseRulesProps = Pick<Property, "rules" | "partyRules"> & { children?: ReactNode };

/** The rules that a stay is sold with. */
export function HouseRules({ rules, partyRules, children }: HouseRulesProps) {
  return (
    <Section title={t("House rules")}>
      {rules !== "" && <LongText text={rules} />}
      {partyRules && <KeyFacts facts={partyFacts(partyRules)} />}
      {children}
    </Section>
  );
}
