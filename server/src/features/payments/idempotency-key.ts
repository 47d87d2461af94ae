/** One key for each attempt at a refund or a payout, within RazorpayX's 36 characters. */
export const idempotencyKeyOf = (attemptKey: string, attempt: number): string =>
  `${attemptKey.slice(0, 30)}-${attempt}`;
