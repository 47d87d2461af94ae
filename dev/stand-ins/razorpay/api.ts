import Fastify from "fastify";
import type { FastifyError, FastifyInstance, FastifyRequest } from "fastify";
import type { onSendHookHandler, preHandlerHookHandler } from "fastify";
import { credentials, daySeconds, digest, find, Rejection } from "./gateway";
import type { Gateway, LosableCall } from "./gateway";
import { capturePayment, createOrder } from "./payments";
import { createPayout, settlePayouts, type PayoutBody } from "./payouts";
import { createRefund, settleRefunds, type RefundBody } from "./refunds";
import { requestShapes } from "./request-shapes";
import { linesSettledOn } from "./settlements";

interface Paging {
  from?: number;
  to?: number;
  count: number;
  skip: number;
}

interface Call<Body = unknown> {
  Params: { id: string };
  Querystring: Paging & { reference_id?: string; status?: string };
  Body: Body;
}

const keyLifetimeSeconds = 7 * daySeconds;
const list = { schema: requestShapes.list };

/** The parts of Razorpay's and RazorpayX's HTTP API that the adapters use. */
export function createRazorpayApi(gateway: Gateway) {
  const http = Fastify({
    forceCloseConnections: true,
    ajv: { customOptions: { removeAdditional: false } },
    schemaErrorFormatter: ([error]) => {
      const extra = error?.params.additionalProperty;
      if (typeof extra === "string")
        return new Error(`${extra} is/are not required and should not be sent`);
      const field = error?.instancePath.split("/").at(-1);
      return new Error(["The", field, "field", error?.message].join(" "));
    },
  });

  http.addHook("onRequest", admission(gateway));
  http.setErrorHandler<FastifyError>(({ statusCode = 500, message }, _request, reply) => {
    const code = statusCode < 500 ? "BAD_REQUEST_ERROR" : "SERVER_ERROR";
    const error = { code, description: message, source: "NA", step: "NA", reason: "NA" };
    return reply.code(statusCode).send({ error: { ...error, metadata: {} } });
  });

  addPaymentRoutes(http, gateway);
  addRefundRoutes(http, gateway);
  addAccountRoutes(http, gateway);
  addPayoutRoutes(http, gateway);
  return http;
}

/** Whatever can delay a call or turn it away before it is read. */
function admission({ faults, calls }: Gateway) {
  const authorization = `Basic ${btoa(`${credentials.keyId}:${credentials.keySecret}`)}`;
  let second = { startMs: 0, calls: 0 };

  return async ({ method, routeOptions, headers }: FastifyRequest) => {
    const call = `${method} ${routeOptions.url ?? "unknown"}`;
    calls.set(call, (calls.get(call) ?? 0) + 1);
    if (Date.now() - second.startMs >= 1000) second = { startMs: Date.now(), calls: 0 };
    if (++second.calls > faults.callsPerSecond) throw new Rejection("Too many requests", 429);

    await faults.delay?.(call);
    if (faults.down) throw new Rejection("The service is unavailable", 503);
    if (headers.authorization !== authorization) throw new Rejection("Authentication failed", 401);
    if (faults.setup === "wrong_key") throw new Rejection("The api key provided is invalid");
    if (faults.setup === "wrong_address" && call.includes("/payouts")) {
      throw new Rejection("Transactions from this IP are not allowed");
    }
  };
}

function addPaymentRoutes(http: FastifyInstance, gateway: Gateway) {
  const { books } = gateway;
  http.post<Call<{ amount: number }>>("/v1/orders", write(gateway, "order"), ({ body }) =>
    createOrder(gateway, body),
  );
  http.get<Call>("/v1/orders/:id", ({ params }) => find(books.orders, params.id));
  http.get<Call>("/v1/orders/:id/payments", ({ params }) => {
    const payments = books.paymentsOf(find(books.orders, params.id).id);
    const answered = payments.filter(({ status }) => status !== "created");
    return collection(answered, { count: Infinity, skip: 0 });
  });
  http.get<Call>("/v1/payments", list, ({ query }) => collection(books.payments.values(), query));
  http.get<Call>("/v1/payments/:id", ({ params }) => find(books.payments, params.id));
  http.post<Call<{ amount: number }>>(
    "/v1/payments/:id/capture",
    write(gateway, "capture"),
    ({ params, body }) => capturePayment(gateway, params.id, body.amount),
  );
}

function addRefundRoutes(http: FastifyInstance, gateway: Gateway) {
  const { books } = gateway;
  http.post<Call<RefundBody>>("/v1/payments/:id/refund", write(gateway, "refund"), (request) => {
    settleRefunds(gateway);
    const create = () => createRefund(gateway, request.params.id, request.body);
    return find(books.refunds, oncePerKey(gateway, request, "x-refund-idempotency", create));
  });
  http.get<Call>("/v1/payments/:id/refunds", list, ({ params, query }) => {
    settleRefunds(gateway);
    return collection(books.refundsOf(find(books.payments, params.id).id), query);
  });
  http.get<Call>("/v1/refunds/:id", ({ params }) => {
    settleRefunds(gateway);
    return find(books.refunds, params.id);
  });
  http.get<Call>("/v1/refunds", list, ({ query }) => {
    settleRefunds(gateway);
    return collection(books.refunds.values(), query);
  });
}

function addAccountRoutes(http: FastifyInstance, gateway: Gateway) {
  const { books } = gateway;
  http.get<Call>("/v1/disputes", list, ({ query }) => collection(books.disputes.values(), query));
  http.get<Call>("/v1/disputes/:id", ({ params }) => find(books.disputes, params.id));
  http.get<{ Querystring: Paging & Record<"year" | "month" | "day", string> }>(
    "/v1/settlements/recon/combined",
    { schema: requestShapes.settled },
    ({ query }) =>
      collection(linesSettledOn(gateway, `${query.year}-${query.month}-${query.day}`), query),
  );
}

function addPayoutRoutes(http: FastifyInstance, gateway: Gateway) {
  const { books } = gateway;
  http.post<Call<PayoutBody>>("/v1/payouts", write(gateway, "payout"), (request) => {
    settlePayouts(gateway);
    const create = () => createPayout(gateway, request.body);
    return find(books.payouts, oncePerKey(gateway, request, "x-payout-idempotency", create));
  });
  http.get<Call>("/v1/payouts/:id", ({ params }) => {
    settlePayouts(gateway);
    return find(books.payouts, params.id);
  });
  http.get<Call>("/v1/payouts", { schema: requestShapes.payoutSearch }, ({ query }) => {
    settlePayouts(gateway);
    const matches = [...books.payouts.values()]
      .filter((payout) => !query.reference_id || payout.reference_id === query.reference_id)
      .filter((payout) => !query.status || payout.status === query.status);
    return collection(matches, query);
  });
}

/** Route options for a call that changes the books. It can hang, or lose its reply on the way back. */
function write(gateway: Gateway, call: LosableCall) {
  const { faults, hung } = gateway;
  const preHandler: preHandlerHookHandler = ({ url, headers, body }, _reply, done) => {
    if (!faults.hangRequests.delete(call)) return done();
    const request = { method: "POST", url, headers, body: JSON.stringify(body) } as const;
    hung.push({ request, since: gateway.now() });
    throw new Rejection("The request timed out", 504);
  };
  const onSend: onSendHookHandler = (request, reply, _payload, done) => {
    if (reply.statusCode === 200 && faults.loseReplies.delete(call)) request.socket.destroy();
    done();
  };
  return { schema: requestShapes[call], preHandler, onSend };
}

/** The id of what this request's key made before, or else of what `create` makes now. */
function oncePerKey(
  gateway: Gateway,
  request: FastifyRequest,
  header: string,
  create: () => { id: string },
) {
  const key = request.headers[header];
  if (typeof key !== "string") return create().id;

  const id = `${header}/${key}`;
  const bodyHash = digest(request.url + JSON.stringify(request.body));
  const used = gateway.books.keys.get(id);
  if (used && gateway.now() - used.created_at < keyLifetimeSeconds) {
    if (used.bodyHash === bodyHash) return used.resultId;
    throw new Rejection("This idempotency key was used for a different request", 409);
  }
  const resultId = create().id;
  gateway.books.save({ entity: "key", id, bodyHash, resultId, created_at: gateway.now() });
  return resultId;
}

/** One page, newest first. */
function collection<Row extends { created_at: number }>(rows: Iterable<Row>, paging: Paging) {
  const { from = 0, to = Infinity, count, skip } = paging;
  const items = [...rows]
    .filter(({ created_at }) => created_at >= from && created_at <= to)
    .reverse()
    .slice(skip, skip + count);
  return { entity: "collection", count: items.length, items };
}
