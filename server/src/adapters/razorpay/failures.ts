import Joi from "joi";
import {
  GatewayBusy,
  GatewayRefusal,
  GatewaySetupFault,
  GatewayUnavailable,
} from "../../ports/gateway";
import type { RefusalReason } from "../../ports/gateway";

const errorShape = Joi.object<{ error: { description: string } }>({
  error: Joi.object({ description: Joi.string() }),
}).prefs({ allowUnknown: true, presence: "required" });

// Razorpay gives nearly every 400 the same code and reason, so only the wording tells them apart.
const unknownId = /does not exist|not a valid id/i;
const ourSetup = /\bapi\b|authenticat|this IP|URL was not found|should not be sent|not enabled/i;
const refusalReasons: [RefusalReason, RegExp][] = [
  ["too_old", /months old/i],
  ["low_balance", /balance|insufficient/i],
  ["bank_details", /ifsc|bank account|account number|beneficiary|\bname\b/i],
];

/** What an answer other than success means for the caller. */
export function toFailure(method: "GET" | "POST", status: number, body: unknown) {
  const reply = errorShape.validate(body);
  const description = reply.error ? undefined : reply.value.error.description;
  const answer = `Razorpay answered ${status}${description ? `: ${description}` : ""}`;

  if (status === 429) return new GatewayBusy(answer);
  if (status === 401 || status === 403) return new GatewaySetupFault(answer);
  if (status !== 400 || !description) return new GatewayUnavailable(answer);

  // A wrong key can be a 400 too. Taken for a refusal, it would read as "this order has no payment".
  const isOurFault = method === "GET" ? !unknownId.test(description) : ourSetup.test(description);
  if (isOurFault) return new GatewaySetupFault(answer);
  const [reason] = refusalReasons.find(([, wording]) => wording.test(description)) ?? [];
  return new GatewayRefusal(description, reason);
}

/**
 * A repeat can be refused just because the first try worked, and the caller would answer a refusal
 * by paying again under a new key. So a refusal stands only once a search finds nothing.
 */
export async function unlessAlreadyDone<Result>(
  attempt: Promise<Result>,
  findEarlier: () => Promise<Result | undefined>,
): Promise<Result> {
  try {
    return await attempt;
  } catch (error) {
    if (!(error instanceof GatewayRefusal)) throw error;
    const earlier = await findEarlier().catch((cause: unknown) => {
      if (cause instanceof GatewayUnavailable) throw cause;
      throw new GatewayUnavailable(`Razorpay's refusal couldn't be confirmed: ${error.message}`, {
        cause,
      });
    });
    if (!earlier) throw error;
    return earlier;
  }
}
