import type { FieldErrors } from "@amrai/core/schema";
import { t, translated } from "@amrai/core/translate";
import { formatSize } from "@amrai/core/wording";

/** An answer of "no", in words that the person who asked can read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export const invalid = (field: string, message: string) =>
  new Refusal(400, "invalid", message, { [field]: message });

export const signedOut = () => new Refusal(401, "signed_out", t("Sign in to continue."));

export const forbidden = (message: string) => new Refusal(403, "forbidden", message);

export const notFound = (what: Findable) => new Refusal(404, "not_found", missing[what]);

export type Findable = keyof typeof missing;

const missing = translated(() => ({
  "add-on": t("We couldn't find that add-on."),
  booking: t("We couldn't find that booking."),
  calendar: t("We couldn't find that calendar."),
  change: t("We couldn't find that change."),
  conversation: t("We couldn't find that conversation."),
  debt: t("We couldn't find that debt."),
  difference: t("We couldn't find that difference."),
  document: t("We couldn't find that document."),
  GSTIN: t("We couldn't find that GSTIN."),
  job: t("We couldn't find that job."),
  KYC: t("We couldn't find that KYC."),
  notification: t("We couldn't find that notification."),
  offer: t("We couldn't find that offer."),
  page: t("We couldn't find that page."),
  payment: t("We couldn't find that payment."),
  payout: t("We couldn't find that payout."),
  photo: t("We couldn't find that photo."),
  problem: t("We couldn't find that problem."),
  property: t("We couldn't find that property."),
  receipt: t("We couldn't find that receipt."),
  refund: t("We couldn't find that refund."),
  report: t("We couldn't find that report."),
  review: t("We couldn't find that review."),
  shortlist: t("We couldn't find that shortlist."),
}));

export const conflict = (code: string, message: string) => new Refusal(409, code, message);

export const tooLarge = (maxBytes: number) =>
  new Refusal(
    413,
    "too_large",
    t("That is too large. The most we take is {size}.", { size: formatSize(maxBytes) }),
  );

export const tooMany = (message: string) => new Refusal(429, "too_many_requests", message);

export const unavailable = (
  message = t("We couldn't finish that. Try again."),
  code = "unavailable",
) => new Refusal(503, code, message);

/** The server cannot start, and the message alone tells the operator what to set. */
export class StartupError extends Error {}
