/** Why the gateway said no, as far as it changes what we do next. */
export type RefusalReason =
  /** Banks take no normal refund of a payment that is over six months old. */
  | "too_old"
  /** Our own balance at the gateway is short. */
  | "low_balance"
  /** The payee's name, account number or IFSC. */
  | "bank_details"
  | "other";

/** The gateway answered no: what was asked for definitely did not happen. */
export class GatewayRefusal extends Error {
  override name = "GatewayRefusal";

  constructor(
    message: string,
    readonly reason: RefusalReason = "other",
  ) {
    super(message);
  }
}

/** No usable answer came: what was asked for may have happened. Ask again with the same key. */
export class GatewayUnavailable extends Error {
  override name = "GatewayUnavailable";
}

/** The gateway is up, and wants fewer calls. This says nothing of what an earlier try did. */
export class GatewayBusy extends GatewayUnavailable {
  override name = "GatewayBusy";
}

/**
 * The gateway turns us away because of our keys, our address or our account. Only we can mend
 * that, so it never counts against a payment or a payee.
 */
export class GatewaySetupFault extends GatewayUnavailable {
  override name = "GatewaySetupFault";
}

export interface Gateway {
  /** Tells the listener how each call ends from now on: with nothing, or with what it throws. */
  watch(listener: (failure?: GatewayRefusal | GatewayUnavailable) => void): void;
}

export type WebhookHeaders = Record<string, string | string[] | undefined>;

/** Both ends are included, to the second. */
export interface TimeSpan {
  from: Date;
  to: Date;
}
