import { createCharge } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import type { ChangeOptions } from "@amrai/core/contract/changes";
import type { Party } from "@amrai/core/lifecycle";
import { pay, reread } from "./bookings";
import type { Client } from "./client";
import type { Marketplace } from "./start-marketplace";

type Caller = Pick<Client, "call">;
type Wanted = Partial<ChangeOptions["current"]>;
type Identified = { id: string };

/** Asks for the price, as the app does, and gives the request that would propose the change. */
export async function changeRequest(
  caller: Caller,
  { id }: Identified,
  wanted: Wanted,
  side: Party = "guest",
) {
  const routes = changeRoutes[side];
  const params = { id };
  const query = { ...(await caller.call(routes.options, { params })).current, ...wanted };
  const quote = await caller.call(routes.quote, { params, query });
  return { params, body: { ...query, expectedTotal: quote.total }, quote };
}

export async function propose(
  caller: Caller,
  booking: Identified,
  wanted: Wanted,
  side: Party = "guest",
) {
  const { quote, ...request } = await changeRequest(caller, booking, wanted, side);
  return { ...(await caller.call(changeRoutes[side].propose, request)), quote };
}

export const acceptChange = (caller: Caller, { id }: Identified, side: Party = "owner") =>
  caller.call(changeRoutes[side].accept, { params: { id }, body: {} });

/** The guest proposes and pays, and the owner accepts if they are asked. */
export async function change(
  market: Marketplace,
  { guest, owner }: Record<Party, Caller>,
  booking: Identified,
  wanted: Wanted,
) {
  const { id, orderId, quote } = await propose(guest, booking, wanted);
  if (orderId) await pay(market, guest, { id: booking.id, orderId });
  if (quote.needsAnswer) await acceptChange(owner, { id });
  await market.settle();
  return reread(guest, booking);
}

export async function openBalance(guest: Caller, { id }: Identified, part?: number) {
  const body = { expectedAmount: (await reread(guest, { id })).due ?? 0, part };
  return { id, ...(await guest.call(createCharge, { params: { id }, body })) };
}

export const payBalance = async (
  market: Marketplace,
  guest: Caller,
  booking: Identified,
  part?: number,
) => pay(market, guest, await openBalance(guest, booking, part));
