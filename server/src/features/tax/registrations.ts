import { registrationKind, stateOfGstin } from "@amrai/core/tax/gstin";
import type { Supplier } from "@amrai/core/tax/reckon-tax";
import { readGstins } from "../../platform/settings";
import type { Settings } from "../../platform/settings";

export const isTaxOn = (settings: Settings): boolean => settings.COMPANY_GSTINS !== undefined;

/** Amrai's home registration, and the one that invoices stays in this state. */
export function suppliersFor(
  settings: Settings,
  state: string,
): Record<"home" | "local", Supplier> {
  const { COMPANY_NAME: name = "", COMPANY_SIGNATORY: signatory = "" } = settings;
  const suppliers = registrations(settings, "Z").map(({ gstin, address }) => ({
    name,
    signatory,
    gstin,
    address: address || (settings.COMPANY_ADDRESS ?? ""),
  }));
  const [home] = suppliers;
  if (!home) throw new Error("COMPANY_GSTINS names no regular registration.");
  return { home, local: suppliers.find(({ gstin }) => stateOfGstin(gstin) === state) ?? home };
}

/** The registration under which Amrai files a state's TCS. */
export const collectorIn = (settings: Settings, state: string): string | null =>
  registrations(settings, "C").find(({ gstin }) => stateOfGstin(gstin) === state)?.gstin ?? null;

const registrations = ({ COMPANY_GSTINS = "" }: Settings, kind: string) =>
  readGstins(COMPANY_GSTINS).filter(({ gstin }) => registrationKind(gstin) === kind);
