import { t } from "./translate";

/**
 * Every SMS that we send. Indian carriers drop one that doesn't match a template registered with
 * them, so a change here needs a new registration. `{site}` is the deployment's address.
 */
export const textTemplates = {
  sign_in_code: (blanks: Blanks<"code">) =>
    t("{code} is your code to sign in to Amrai. It works for 10 minutes. Don't share it.", blanks),
  new_mobile_code: (blanks: Blanks<"code">) =>
    t(
      "{code} is your code to add this number to an Amrai account, for signing in. Don't share it.",
      blanks,
    ),
  phone_code: (blanks: Blanks<"code">) =>
    t(
      "{code} is your Amrai code to confirm this phone. It works for 10 minutes. Don't share it.",
      blanks,
    ),
  new_request: (blanks: Blanks<"place" | "date" | "deadline" | "site">) =>
    t(
      "Amrai: a guest has paid for {place} on {date}. Accept or reject by {deadline}: {site}/host/requests",
      blanks,
    ),
  request_expiring: (blanks: Blanks<"place" | "date" | "deadline" | "site">) =>
    t(
      "Amrai: the request for {place} on {date} expires {deadline}. Answer now: {site}/host/requests",
      blanks,
    ),
  booking_cancelled: (blanks: Blanks<"place" | "date" | "site">) =>
    t("Amrai: the booking at {place} on {date} is cancelled. Details: {site}/inbox", blanks),
  balance_due: (blanks: Blanks<"amount" | "place" | "deadline" | "site">) =>
    t(
      "Amrai: pay the balance of Rs {amount} for {place} by {deadline} to keep your booking: {site}/trips",
      blanks,
    ),
  booking_confirmed: (blanks: Blanks<"place" | "date" | "site">) =>
    t("Amrai: the booking at {place} on {date} is confirmed. Details: {site}/inbox", blanks),
  request_ended: (blanks: Blanks<"place" | "date" | "site">) =>
    t(
      "Amrai: your request for {place} on {date} was not accepted. We are refunding it in full: {site}/trips",
      blanks,
    ),
  guests_coming: (blanks: Blanks<"place" | "date" | "site">) =>
    t("Amrai: guests arrive at {place} on {date}. See what to prepare: {site}/host/gate", blanks),
};

type Blanks<Names extends string> = Record<Names, string>;

type TextTemplate = keyof typeof textTemplates;

export type Text<Templates extends TextTemplate = TextTemplate> = {
  [Name in Templates]: {
    template: Name;
    values: Omit<Parameters<(typeof textTemplates)[Name]>[0], "site">;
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
export const blankLength = 30;

export function fillText({ template, values }: Text, site: string): string {
  const shortened = Object.entries<string>(values).map(
    ([name, value]) => [name, Array.from(value).slice(0, blankLength).join("").trim()] as const,
  );
  return textTemplates[template]({ ...Object.fromEntries(shortened), site } as never);
}
