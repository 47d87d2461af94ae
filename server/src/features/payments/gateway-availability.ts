import type { Deps } from "../../platform/deps";
import type { PaymentGateway } from "../../ports/payments";

/** Everyone at checkout shares one question to Razorpay for this long. */
const answerLifeMs = 2000;

const answers = new WeakMap<PaymentGateway, Promise<boolean>>();

export function isGatewayAvailable({ payments, clock }: Deps): Promise<boolean> {
  const answer =
    answers.get(payments) ??
    probe(payments, clock.now()).finally(() => {
      setTimeout(() => answers.delete(payments), answerLifeMs).unref();
    });
  answers.set(payments, answer);
  return answer;
}

/** Razorpay has no health route, so this asks for one second's payments. */
function probe(payments: PaymentGateway, now: Date) {
  const recent = payments.paymentsBetween({ from: now, to: now })[Symbol.asyncIterator]();
  return recent.next().then(
    () => true,
    () => false,
  );
}
