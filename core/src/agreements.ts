import type { IsoDate } from "./dates";
import { t, translated } from "./translate";

interface Published {
  name: string;
  /** Where its words can be read. */
  path: string;
  version: number;
  since: IsoDate;
}

/** What people agree to. Raising a version tells those who accepted an earlier one, and asks again. */
export const agreements = translated(
  () =>
    ({
      terms: { name: t("Terms of use"), path: "/terms", version: 1, since: "2027-01-09" },
      privacy: { name: t("Privacy policy"), path: "/privacy", version: 1, since: "2027-01-09" },
      hostTerms: { name: t("Host terms"), path: "/host-terms", version: 1, since: "2027-01-09" },
      kycConsent: {
        name: t("KYC consent"),
        path: "/host/verification",
        version: 1,
        since: "2027-01-09",
      },
    }) satisfies Record<string, Published>,
);

export type Agreement = keyof typeof agreements;
export const agreementKinds = Object.keys(agreements) as Agreement[];

export interface Edition {
  agreement: Agreement;
  version: number;
}

export const presentEdition = (agreement: Agreement): Edition => ({
  agreement,
  version: agreements[agreement].version,
});

export const hasPresent = (editions: Edition[], agreement: Agreement): boolean =>
  editions.some(
    (each) => each.agreement === agreement && each.version === agreements[agreement].version,
  );

export const forEveryone: Agreement[] = ["terms", "privacy"];

/** KYC's consent is given for one submission, so a new wording of it concerns only the next. */
export const forOwners: Agreement[] = [...forEveryone, "hostTerms"];

/** The words beside the KYC form's tick box. */
export const kycConsent = (): string =>
  t(
    "I consent to Amrai storing my PAN, ID photo and bank details, and to its staff checking them, only to verify me and to pay me through RazorpayX. I can withdraw this by deleting my account.",
  );
