/**
 * Every SMS that we send. Indian carriers drop one that doesn't match a template registered with
 * them, so a change here needs a new registration. `{site}` is the deployment's address.
 */
export const textTemplates = {
  sign_in_code: "{code} is your code to sign in to Amrai. It works for 10 minutes. Don't share it.",
  new_mobile_code:
    "{code} is your code to add this number to an Amrai account, for signing in. Don't share it.",
  phone_code:
    "{code} is your Amrai code to confirm this phone. It works for 10 minutes. Don't share it.",
  new_request:
    "Amrai: a guest has paid for {place} on {date}. Accept or reject by {deadline}: {site}/host/requests",
  request_expiring:
    "Amrai: the request for {place} on {date} expires {deadline}. Answer now: {site}/host/requests",
  booking_cancelled: "Amrai: the booking at {place} on {date} is cancelled. Details: {site}/inbox",
  balance_due:
    "Amrai: pay the balance of Rs {amount} for {place} by {deadline} to keep your booking: {site}/trips",
  booking_confirmed: "Amrai: the booking at {place} on {date} is confirmed. Details: {site}/inbox",
  request_ended:
    "Amrai: your request for {place} on {date} was not accepted. We are refunding it in full: {site}/trips",
  guests_coming: "Amrai: guests arrive at {place} on {date}. See what to prepare: {site}/host/gate",
} as const;

type TextTemplate = keyof typeof textTemplates;

type Blanks<Words> = Words extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Blanks<Rest>
  : never;

export type Text<Templates extends TextTemplate = TextTemplate> = {
  [Name in Templates]: {
    template: Name;
    values: Record<Exclude<Blanks<(typeof textTemplates)[Name]>, "site">, string>;
  };
}[Templates];

/** The switch that turns each notice's text off. `confirmations` go only to people with no email. */
export const textSwitches = {
  new_request: "requests",
  request_expiring: "expiringRequests",
  booking_cancelled: "cancellations",
  balance_due: "balances",
  booking_confirmed: "confirmations",
  request_ended: "confirmations",
  guests_coming: "confirmations",
} as const;

export type NoticeText = Text<keyof typeof textSwitches>;

/** The most that the carriers allow in one blank. */
const blankLength = 30;

export function fillText({ template, values }: Text, site: string): string {
  const given: Record<string, string | undefined> = values;
  return textTemplates[template].replace(/\{(\w+)\}/g, (_, name: string) =>
    name === "site"
      ? site
      : Array.from(given[name] ?? "")
          .slice(0, blankLength)
          .join("")
          .trim(),
  );
}
