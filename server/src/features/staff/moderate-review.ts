import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { notify } from "../notifications/notify";
import type { Notice } from "../notifications/notify";
import { noticeWords } from "../notifications/wording";
import { setReplyHidden, setReviewHidden } from "../reviews/hide-review";
import type { LockedReview } from "../reviews/lock-review";

export const hideReview = moderation({
  action: "Hid the review",
  change: (tx, id) => setReviewHidden(tx, id, true),
  notice: (review, reason) => ({
    ...toGuest(review),
    type: "review_hidden",
    ...reviewHidden({ place: review.propertyName, reason }),
    email: true,
  }),
});

export const restoreReview = moderation({
  action: "Restored the review",
  change: (tx, id) => setReviewHidden(tx, id, false),
  notice: (review) => ({
    ...toGuest(review),
    type: "review_restored",
    ...reviewRestored({ place: review.propertyName }),
  }),
});

export const hideReply = moderation({
  action: "Hid the host's reply",
  change: (tx, id) => setReplyHidden(tx, id, true),
  notice: (review, reason) => ({
    ...toOwner(review),
    type: "reply_hidden",
    ...replyHidden({ place: review.propertyName, reason }),
    email: true,
  }),
});

export const restoreReply = moderation({
  action: "Restored the host's reply",
  change: (tx, id) => setReplyHidden(tx, id, false),
  notice: (review) => ({
    ...toOwner(review),
    type: "reply_restored",
    ...replyRestored({ place: review.propertyName }),
  }),
});

/** Asking for what is already so, as a second tap does, logs nothing and tells nobody. */
function moderation({
  action,
  change,
  notice,
}: {
  action: string;
  change: (tx: Tx, id: string) => Promise<LockedReview | undefined>;
  notice: (review: LockedReview, reason: string) => Notice;
}) {
  return ({ db, clock }: Deps, { id, ...who }: StaffRequest) =>
    db.transaction().execute(async (tx) => {
      const review = await change(tx, id);
      if (!review) return;
      const now = clock.now();
      const concerns = [review.guestId, review.ownerId];
      await logStaffAction(tx, { ...who, action, subjectId: id, concerns }, now);
      await notify(tx, notice(review, who.reason), now);
    });
}

function toGuest({ guestId, bookingId }: LockedReview) {
  return { userId: guestId, bookingId, link: `/trips/${bookingId}` };
}

function toOwner({ ownerId, bookingId }: LockedReview) {
  const link = `/host/bookings/${bookingId}`;
  return { userId: ownerId, bookingId, link, topic: "hosting" } as const;
}

type Hiding = Record<"place" | "reason", string>;

const reviewHidden = noticeWords("review_hidden", ({ place, reason }: Hiding) => ({
  title: t("We have hidden your review of {place}", { place }),
  body: reason,
}));

const reviewRestored = noticeWords("review_restored", ({ place }: { place: string }) => ({
  title: t("Your review shows again"),
  body: t("It is back on the page of {place}.", { place }),
}));

const replyHidden = noticeWords("reply_hidden", ({ place, reason }: Hiding) => ({
  title: t("We have hidden your reply to a review of {place}", { place }),
  body: reason,
}));

const replyRestored = noticeWords("reply_restored", ({ place }: { place: string }) => ({
  title: t("Your reply shows again"),
  body: t("It is back under the review of {place}.", { place }),
}));
