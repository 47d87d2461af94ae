import { compact } from "../fields";
import { adjusted, string } from "../schema";
import type { Schema } from "../schema";
import { t } from "../translate";
import { plainly } from "../typing";

// prettier-ignore
// Not translated: these are the stored names.
const statesByCode: Record<string, string> = {
  "01": "Jammu and Kashmir", "02": "Himachal Pradesh", "03": "Punjab", "04": "Chandigarh",
  "05": "Uttarakhand", "06": "Haryana", "07": "Delhi", "08": "Rajasthan", "09": "Uttar Pradesh",
  "10": "Bihar", "11": "Sikkim", "12": "Arunachal Pradesh", "13": "Nagaland", "14": "Manipur",
  "15": "Mizoram", "16": "Tripura", "17": "Meghalaya", "18": "Assam", "19": "West Bengal",
  "20": "Jharkhand", "21": "Odisha", "22": "Chhattisgarh", "23": "Madhya Pradesh", "24": "Gujarat",
  "26": "Dadra and Nagar Haveli and Daman and Diu", "27": "Maharashtra", "29": "Karnataka",
  "30": "Goa", "31": "Lakshadweep", "32": "Kerala", "33": "Tamil Nadu", "34": "Puducherry",
  "35": "Andaman and Nicobar Islands", "36": "Telangana", "37": "Andhra Pradesh", "38": "Ladakh",
};

export const stateOfGstin = (gstin: string): string => statesByCode[gstin.slice(0, 2)] ?? "";

/** 36-Telangana, as invoices and returns name a place of supply. */
export const withStateCode = (state: string): string =>
  [Object.keys(statesByCode).find((code) => statesByCode[code] === state), state].join("-");

/** A union territory with no legislature has UTGST in place of SGST. */
export const localTaxName = (state: string): string =>
  /^(04|26|31|35|38)-/.test(withStateCode(state)) ? "UTGST" : "SGST";

export const panOfGstin = (gstin: string): string => gstin.slice(2, 12);

/** `Z` for an ordinary taxpayer, and `C` for a registration that only collects TCS. */
export const registrationKind = (gstin: string): string => gstin.charAt(13);

const alphabet = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ";

export function withCheckCharacter(first14: string): string {
  const total = Array.from(first14).reduce((sum, character, index) => {
    const product = alphabet.indexOf(character) * (1 + (index % 2));
    return sum + Math.floor(product / 36) + (product % 36);
  }, 0);
  return first14 + alphabet.charAt((36 - (total % 36)) % 36);
}

export function gstinProblem(text: string): string | undefined {
  if (!/^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z][\dA-Z]{2}$/.test(text) || !stateOfGstin(text)) {
    return t("A GSTIN has 15 characters, like 36ABCDE1234F1Z1.");
  }
  return withCheckCharacter(text.slice(0, 14)) === text
    ? undefined
    : t("One character of this GSTIN is wrong. Check it against the GST certificate.");
}

/** Of someone who sells or buys. */
export const gstin: Schema<string> = adjusted(string(40), (base) =>
  base.custom((typed: string, helpers) => {
    const text = compact(plainly(typed)).replace(/^GST(IN|NO\.?)?:?/, "");
    const problem =
      gstinProblem(text) ??
      (registrationKind(text) === "C" && t("This GSTIN only collects TCS. Give the regular one."));
    return problem ? helpers.message({ custom: problem }) : text;
  }),
);
