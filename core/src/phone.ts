import { parsed } from "./schema";

/**
 * A mobile number as people type it, stored as `+919876543210`. We text Indian mobiles only, so a
 * foreign number needs just its shape: every country's rules would add 54 kB to the app's start.
 */
export const phone = parsed((typed) => {
  const bare = typed.replace(/[\s().\p{Pd}]/gu, "").replace(/^00/, "+");
  const [, indian] = /^(?:\+?91)?0?([6-9]\d{9})$/.exec(bare) ?? [];
  return indian ? `+91${indian}` : /^\+(?!91)[1-9]\d{7,14}$/.exec(bare)?.[0];
}, "Enter a mobile number, like 98765 43210.");

/** +91 98765 43210 */
export const formatPhone = (stored: string): string => stored.replace(/^\+91(\d{5})/, "+91 $1 ");
