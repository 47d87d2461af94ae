import { GatewayRefusal, GatewayUnavailable } from "../../ports/gateway";

/** For a `catch`, where Razorpay's "no" is an answer: an id that it does not know, say. */
export function unlessRefused(error: unknown): undefined {
  if (!(error instanceof GatewayRefusal)) throw error;
}

/** For a `catch`, where the question will be asked again later anyway. */
export function unlessUnanswered(error: unknown): undefined {
  if (!(error instanceof GatewayUnavailable)) unlessRefused(error);
}
