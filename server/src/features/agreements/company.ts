import type { Company } from "@amrai/core/contract/agreements";
import type { Deps } from "../../platform/deps";
import { companySettings } from "../../platform/settings";

export const readCompany = ({ settings }: Deps): Company => ({
  name: settings.COMPANY_NAME ?? null,
  address: settings.COMPANY_ADDRESS ?? null,
  cin: settings.COMPANY_CIN ?? null,
  website: settings.PUBLIC_URL,
  support: {
    email: settings.SUPPORT_EMAIL,
    landline: settings.SUPPORT_LANDLINE ?? null,
    mobile: settings.SUPPORT_MOBILE ?? null,
  },
  grievanceOfficer: {
    name: settings.GRIEVANCE_OFFICER ?? null,
    designation: settings.GRIEVANCE_DESIGNATION ?? null,
    email: settings.GRIEVANCE_EMAIL ?? settings.SUPPORT_EMAIL,
    landline: settings.GRIEVANCE_LANDLINE ?? null,
    mobile: settings.GRIEVANCE_MOBILE ?? null,
  },
});

export function warnOfMissingDetails({ settings, log }: Deps) {
  const names = Object.keys(companySettings) as (keyof typeof companySettings)[];
  const unset = names.filter((name) => settings[name] === undefined);
  if (unset.length > 0) log.warn({ unset }, "The public pages lack some of the company's details");
  return Promise.resolve();
}
