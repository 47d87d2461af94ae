import { agreements } from "../agreements";
import { inLanguage } from "../language";
import { ratesOn } from "../tax/rates";
import { howOwnersAreTaxed } from "../tax/you-get";
import { bullets } from "./page";

export const ownersTax = {
  heading: "Tax on an owner's earnings",
  blocks: [
    bullets(
      ...inLanguage("en", () => howOwnersAreTaxed(ratesOn(agreements.hostTerms.since))).map(
        ({ title, detail }) => `${title}. ${detail}`,
      ),
    ),
  ],
};
