import { t } from "@amrai/core/translate";
import { setTimeout as sleep } from "node:timers/promises";
import { paymentProof } from "@amrai/core/contract/bookings";
import { getPhoto } from "@amrai/core/contract/media";
import { getPaymentAvailability } from "@amrai/core/contract/payments";
import type { Route } from "@amrai/core/contract/route";
import { findNearestDates, searchProperties } from "@amrai/core/contract/search";
import { receivePaymentEvent, receivePayoutEvent } from "@amrai/core/contract/webhooks";
import type { FastifyRequest } from "fastify";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { RateLimiterRes } from "rate-limiter-flexible";
import { tooMany } from "../errors";
import { clientOf } from "./client-address";
import type { JsonSchema } from "./json-schema";

/** Each kind has its own allowance, so that a flood of one can't use up another's. */
export type Traffic = "webhooks" | "payments" | "search" | "photos" | "other";

declare module "fastify" {
  interface FastifyContextConfig {
    traffic?: Traffic;
  }
}

const listed = new Map<string, Traffic>([
  [receivePaymentEvent.path, "webhooks"],
  [receivePayoutEvent.path, "webhooks"],
  [getPaymentAvailability.path, "payments"],
  [searchProperties.path, "search"],
  [findNearestDates.path, "search"],
  [getPhoto.path, "photos"],
]);

/**
 * A payment's routes are known by their contracts, so a new one can't be left off a list: each
 * gives a payer an order, or takes the payment sheet's signature.
 */
export function trafficOn(route: Route, reply?: JsonSchema): Traffic {
  const isPayment = reply?.properties?.orderId !== undefined || route.body === paymentProof;
  return (
    listed.get(route.path) ?? (isPayment && route.access !== "reviewer" ? "payments" : "other")
  );
}

export const trafficOf = ({ routeOptions }: FastifyRequest): Traffic =>
  routeOptions.config.traffic ?? "other";

export const carriesMoney = (traffic: Traffic) => traffic === "webhooks" || traffic === "payments";

/**
 * Gives the function that counts a request against its client's allowance in this process. They are
 * high because mobile networks put many people on one address. Webhooks have none: Razorpay sends
 * them all from a few addresses, and refusing a bad signature costs no more than counting it would.
 */
export function createAllowances(scale: number) {
  const allow = (requests: number, seconds: number) =>
    new RateLimiterMemory({ points: requests * scale, duration: seconds });
  const allowances = {
    payments: allow(3000, 60),
    search: allow(150, 10),
    photos: allow(20_000, 60),
    other: allow(3000, 60),
  };
  return async (traffic: Traffic, request: FastifyRequest) => {
    if (traffic === "webhooks") return;
    const allowance = allowances[traffic];
    await allowance.consume(clientOf(request)).catch(async (used: unknown) => {
      // A client that ignores refusals asks again as fast as it is answered, so it is answered slowly.
      if ((used as RateLimiterRes).consumedPoints > 2 * allowance.points) await sleep(2000);
      throw tooMany(t("Too many requests. Wait a minute and try again."));
    });
  };
}
