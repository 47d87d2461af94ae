import { createBooking, releaseHold } from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { isBeingConfirmed } from "@amrai/core/lifecycle";
import { randomUUID } from "expo-crypto";
import { ApiError } from "../../api/api-error";
import { api } from "../../api/client";
import { draftSaved, readDraft, writeDraft } from "../../ui/forms/drafts";

type HoldRequest = RequestOf<typeof createBooking>["body"];
type StayKey = Pick<HoldRequest, "propertyId" | "checkIn" | "checkOut" | "slotId">;

/** Saved on the device before it is sent, so that a lost reply or a restart finds the same hold. */
interface Attempt {
  key: string;
  body: HoldRequest;
}

/** Holds the stay, unless an earlier attempt at it turns out to have done so. */
export async function holdStay(body: HoldRequest): Promise<Booking> {
  const isRepeat = JSON.stringify(savedAttempt(body)?.body) === JSON.stringify(body);
  let earlier = await findEarlierHold(body);
  // The guest has changed the form since that hold was made, so it is released for a new one.
  if (earlier && !isRepeat) earlier = await api(releaseHold, { params: { id: earlier.id } });
  return earlier && keepsItsDates(earlier) ? earlier : send({ key: randomUUID(), body });
}

/** Sends the saved attempt again. The server answers a repeated key with the booking that it made. */
export async function findEarlierHold(stay: StayKey): Promise<Booking | undefined> {
  const attempt = savedAttempt(stay);
  const booking = attempt && (await send(attempt).catch(unlessRefused));
  if (booking && keepsItsDates(booking)) return booking;
  forgetAttempt(stay);
  return undefined;
}

export const forgetAttempt = (stay: StayKey): void => writeDraft(nameOf(stay), undefined);

async function send(attempt: Attempt) {
  const { key, body } = attempt;
  writeDraft(nameOf(body), attempt);
  await draftSaved();
  try {
    return await api(createBooking, { headers: { "idempotency-key": key }, body });
  } catch (error) {
    if (isRefusal(error)) forgetAttempt(body);
    throw error;
  }
}

/** Whether it is certain that no hold was left behind. */
function isRefusal(error: unknown) {
  return error instanceof ApiError && (!error.isTemporary || error.code === "payments_down");
}

function unlessRefused(error: unknown) {
  if (isRefusal(error)) return undefined;
  throw error;
}

function keepsItsDates(booking: Booking) {
  const isSold = booking.status === "requested" || booking.status === "confirmed";
  return isSold || isBeingConfirmed(booking) || booking.actions.includes("pay");
}

function nameOf({ propertyId, checkIn, checkOut, slotId }: StayKey) {
  return ["hold", propertyId, checkIn, slotId ?? checkOut].join(":");
}

function savedAttempt(stay: StayKey) {
  return readDraft(nameOf(stay)) as Attempt | undefined;
}
