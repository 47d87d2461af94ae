/** The gateway answered no: what was asked for definitely did not happen. */
export class GatewayRefusal extends Error {
  override name = "GatewayRefusal";
}

/** No usable answer came: what was asked for may have happened. Ask again with the same key. */
export class GatewayUnavailable extends Error {
  override name = "GatewayUnavailable";
}

export type WebhookHeaders = Record<string, string | string[] | undefined>;

/** Both ends are included, to the second. */
export interface TimeSpan {
  from: Date;
  to: Date;
}
