import type { Property } from "@amrai/core/contract/property-page";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { LongText } from "../../ui/long-text";
import { Section } from "../../ui/section";
import { PartyRuleFacts } from "./party-rules";

type HouseRulesProps = Pick<Property, "rules" | "partyRules"> & { children?: ReactNode };

/** The rules that a stay is sold with. */
export function HouseRules({ rules, partyRules, children }: HouseRulesProps) {
  return (
    <Section title={t("House rules")}>
      {rules !== "" && <LongText text={rules} />}
      {partyRules && <PartyRuleFacts rules={partyRules} />}
      {children}
    </Section>
  );
}
