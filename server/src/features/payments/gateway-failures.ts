import { unavailable } from "../../platform/errors";
import { GatewayRefusal, GatewayUnavailable } from "../../ports/gateway";

/** For a `catch`, where Razorpay's "no" is an answer: an id that it does not know, say. */
export function unlessRefused(error: unknown): undefined {
  if (!(error instanceof GatewayRefusal)) throw error;
}

/** For a `catch`, where the question will be asked again later anyway. */
export function unlessUnanswered(error: unknown): undefined {
  if (!(error instanceof GatewayUnavailable)) unlessRefused(error);
}

/** For a `catch`, where a person's request can't go on without Razorpay's answer. */
export function askAgainLater(): never {
  throw unavailable("Razorpay didn't answer, so nothing was changed. Try again soon.");
}
