import { isReviewable, reviewDays } from "@amrai/core/lifecycle";
import { maskContacts } from "@amrai/core/mask-contacts";
import { t } from "@amrai/core/translate";
import { firstName } from "@amrai/core/wording";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { lockAccount } from "../accounts/lock-account";
import { withBooking } from "../bookings/booking-rows";
import type { BookingKey, LockedBooking } from "../bookings/booking-rows";
import { noticeWords } from "../notifications/wording";
import { notifyTeam } from "../teams/notify-team";
import { publicColumns } from "./read-reviews";
import { recountRating } from "./recount-rating";

export function writeReview(deps: Deps, key: BookingKey, written: { stars: number; text: string }) {
  return withBooking(deps, key, async (tx, booking, now) => {
    const { id: bookingId, propertyId, guestId } = booking;
    ensureReviewable(booking, now);
    const guestName = await signatureOf(tx, guestId);
    const review = await tx
      .insertInto("reviews")
      .values({ bookingId, propertyId, guestId, guestName, ...written, createdAt: now })
      .onConflict((clash) => clash.column("bookingId").doNothing())
      .returning(publicColumns)
      .executeTakeFirst();
    if (!review) throw conflict("already_reviewed", t("You have already reviewed this stay."));

    await recountRating(tx, propertyId);
    await notifyTeam(tx, noticeToHosts(booking, written.stars), now);
    return review;
  });
}

function ensureReviewable(booking: LockedBooking, now: Date) {
  if (isReviewable(booking, now)) return;
  throw booking.status === "completed"
    ? conflict("review_closed", t("Reviews close {days} days after a stay.", { days: reviewDays }))
    : conflict("not_completed", t("You can review a stay once it is completed."));
}

/** Under the guest's lock, so that a name is never copied while the account is being deleted. */
async function signatureOf(tx: Tx, guestId: string) {
  await lockAccount(tx, guestId);
  const guest = tx.selectFrom("users").select("name").where("id", "=", guestId);
  return firstName(maskContacts((await guest.executeTakeFirstOrThrow()).name));
}

function noticeToHosts({ id, propertyId, propertyName }: LockedBooking, stars: number) {
  return {
    propertyId,
    to: "manage_bookings",
    type: "review_received",
    ...reviewReceived({ stars, place: propertyName }),
    bookingId: id,
    link: `/host/bookings/${id}`,
  } as const;
}

const reviewReceived = noticeWords(
  "review_received",
  ({ stars, place }: { stars: number; place: string }) => ({
    title: t("A guest gave you {stars, plural, one {# star} other {# stars}}", { stars }),
    body: t("Read the new review of {place}, and reply if you wish.", { place }),
  }),
);
