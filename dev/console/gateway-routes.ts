import type { Server } from "@amrai/server/create-server";
import type { FastifyInstance } from "fastify";
import Joi from "joi";
import { runJobs } from "../due-work";
import { disputeOutcomes, type Claim, type Verdict } from "../stand-ins/razorpay/disputes";
import { payoutHandlings, refundHandlings, setups } from "../stand-ins/razorpay/gateway";
import type { Faults } from "../stand-ins/razorpay/gateway";
import type { Attempt } from "../stand-ins/razorpay/payments";
import type { StandIns } from "../stand-ins/start-stand-ins";
import { attemptBody, type ById } from "./dev-app-routes";

const shownPayments = 30;

const taking = (fields: Joi.SchemaMap) => ({ schema: { body: Joi.object(fields) } });
const webhook = Joi.boolean();
const claimBody = taking({ amount: Joi.number().integer().min(100), webhook });
const verdictBody = taking({ outcome: Joi.valid(...disputeOutcomes).required(), webhook });
const faultsBody = taking({
  up: Joi.boolean(),
  setup: Joi.valid(...setups),
  refunds: Joi.valid(...refundHandlings),
  payouts: Joi.valid(...payoutHandlings),
});

/** Plays the payers, the banks and whoever uses Razorpay's dashboard. */
export function addGatewayRoutes(http: FastifyInstance, server: Server, { razorpay }: StandIns) {
  const { faults, books } = razorpay;

  /** Answers once the server has acted on the webhooks. */
  async function takenIn<Row>(event: Promise<Row>) {
    const row = await event;
    await runJobs(server);
    return row;
  }

  function state() {
    const { down, setup, refunds, payouts } = faults;
    return { up: !down, setup, refunds, payouts };
  }
  http.get("/gateway", state);
  http.put<{ Body: Partial<ReturnType<typeof state>> }>("/gateway", faultsBody, ({ body }) => {
    const { up, ...handled } = { ...state(), ...body };
    Object.assign(faults, { ...handled, down: !up } satisfies Partial<Faults>);
    return state();
  });

  http.get<ById>("/orders/:id", ({ params }) => razorpay.order(params.id));
  http.post<ById<Attempt>>("/orders/:id/payments", attemptBody, async ({ params, body }) => {
    const { paymentId } = await takenIn(razorpay.pay(params.id, body));
    return books.payments.get(paymentId);
  });

  http.get("/payments", () => ({ items: newestFirst(books.payments).slice(0, shownPayments) }));
  http.post<ById<Attempt>>("/payments/:id/outcome", attemptBody, async ({ params, body }) => {
    await takenIn(razorpay.finishPayment(params.id, body));
    return books.payments.get(params.id);
  });
  http.post<ById<Claim>>("/payments/:id/refunds", claimBody, ({ params, body }) =>
    takenIn(razorpay.refundInDashboard(params.id, body)),
  );
  http.post<ById<Claim>>("/payments/:id/disputes", claimBody, ({ params, body }) =>
    takenIn(razorpay.openDispute(params.id, body)),
  );

  http.get("/disputes", () => ({ items: newestFirst(books.disputes) }));
  http.post<ById<Verdict>>("/disputes/:id/outcome", verdictBody, ({ params, body }) =>
    takenIn(razorpay.decideDispute(params.id, body)),
  );

  http.get("/payouts", () => ({ items: newestFirst(books.payouts) }));
  http.post<ById>("/payouts/:id/reversal", ({ params }) =>
    takenIn(razorpay.reversePayout(params.id)),
  );
}

const newestFirst = <Row>(book: Map<string, Row>) => [...book.values()].reverse();
