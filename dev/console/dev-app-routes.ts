import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";
import Joi from "joi";
import type { AppleAccount } from "../stand-ins/apple";
import { drawMapTile, type Tile } from "../stand-ins/map-tiles";
import { Rejection } from "../stand-ins/razorpay/gateway";
import { paymentOutcomes, type Attempt } from "../stand-ins/razorpay/payments";
import type { StandIns } from "../stand-ins/start-stand-ins";

export interface ById<Body = unknown> {
  Params: { id: string };
  Body: Body;
}

export const attemptBody = {
  schema: {
    body: Joi.object({
      outcome: Joi.valid(...paymentOutcomes),
      method: Joi.valid("upi", "card", "netbanking"),
      webhook: Joi.boolean(),
    }),
  },
};

const claimsBody = {
  schema: { body: Joi.object({ email: Joi.string().trim().required() }).unknown() },
};

const whole = Joi.number().integer();
const tileParams = { schema: { params: Joi.object({ z: whole, x: whole, y: whole }) } };

/** What the dev app's payment sheet, sign-in buttons and maps call, from the app's own origin. */
export async function addDevAppRoutes(
  http: FastifyInstance,
  { razorpay, google, apple }: StandIns,
) {
  await http.register(cors);

  http.post<ById<Attempt>>("/orders/:id/checkout", attemptBody, ({ params, body }) => {
    if (razorpay.faults.down) throw new Rejection("The gateway is turned off", 503);
    if (razorpay.order(params.id).order.status === "paid") {
      throw new Rejection("This order is already paid", 409);
    }
    return razorpay.pay(params.id, body);
  });

  http.post<{ Body: { email: string } }>("/google/tokens", claimsBody, async ({ body }) => ({
    idToken: await google.signToken(body),
  }));

  http.post<{ Body: AppleAccount }>("/apple/codes", claimsBody, ({ body }) => ({
    authorizationCode: apple.authorize(body),
  }));

  http.get<{ Params: Tile }>("/tiles/:z/:x/:y.png", tileParams, ({ params }, reply) => {
    reply.type("image/png").header("cache-control", "max-age=86400");
    return drawMapTile(params);
  });
}
