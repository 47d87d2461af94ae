import type { FieldErrors } from "@amrai/core/schema";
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

export const signedOut = () => new Refusal(401, "signed_out", "Sign in to continue.");

export const forbidden = (message: string) => new Refusal(403, "forbidden", message);

export const notFound = (what: string) =>
  new Refusal(404, "not_found", `We couldn't find that ${what}.`);

export const conflict = (code: string, message: string) => new Refusal(409, code, message);

export const tooLarge = (maxBytes: number) =>
  new Refusal(413, "too_large", `That is too large. The most we take is ${formatSize(maxBytes)}.`);

export const tooMany = (message: string) => new Refusal(429, "too_many_requests", message);

export const unavailable = (
  message = "We couldn't finish that. Try again.",
  code = "unavailable",
) => new Refusal(503, code, message);

/** The server cannot start, and the message alone tells the operator what to set. */
export class StartupError extends Error {}
