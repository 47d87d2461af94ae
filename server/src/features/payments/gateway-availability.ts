import type { Deps } from "../../platform/deps";
import type { PaymentGateway } from "../../ports/payments";

/** Everyone at checkout shares one question to Razorpay for this long. */
const answerLifeMs = 2000;

const answers = new WeakMap<PaymentGateway, Promise<boolean>>();

export function isGatewayAvailable({ payments }: Deps): Promise<boolean> {
  const answer =
    answers.get(payments) ??
    payments.isUp().finally(() => {
      setTimeout(() => answers.delete(payments), answerLifeMs).unref();
    });
  answers.set(payments, answer);
  return answer;
}
