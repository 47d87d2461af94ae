import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { parsed } from "./schema";

/** A mobile number as people type it, stored as `+919876543210`. India unless it says otherwise. */
export const phone = parsed((typed) => {
  // A number pasted from a contact card comes wrapped in invisible direction marks.
  const bare = typed.replace(/[\s()\p{Cf}]/gu, "");
  const number = parsePhoneNumberFromString(bare, { defaultCountry: "IN", extract: false });
  return number?.isValid() ? number.number : undefined;
}, "Enter a mobile number, like 98765 43210.");

/** +91 98765 43210 */
export const formatPhone = (stored: string): string =>
  parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;

export const isIndianPhone = (stored: string): boolean => stored.startsWith("+91");
