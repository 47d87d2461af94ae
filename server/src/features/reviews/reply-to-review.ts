import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { notify } from "../notifications/notify";
import { noticeWords } from "../notifications/wording";
import { lockReview } from "./lock-review";
import { publicColumns } from "./read-reviews";

export function replyToReview({ db, clock }: Deps, id: string, reply: string) {
  return db.transaction().execute(async (tx) => {
    const review = await lockReview(tx, id);
    const replied = await tx
      .updateTable("reviews")
      .set({ reply })
      .where("id", "=", id)
      .where("reply", "is", null)
      .where("hiddenReply", "is", null)
      .where("hidden", "is", false)
      .returning(publicColumns)
      .executeTakeFirst();
    if (!replied) throw conflict("reply_closed", t("This review has a reply, or was removed."));

    const notice = {
      userId: review.guestId,
      type: "review_answered",
      ...reviewAnswered({ place: review.propertyName }),
      bookingId: review.bookingId,
      link: `/trips/${review.bookingId}`,
    };
    await notify(tx, notice, clock.now());
    return replied;
  });
}

const reviewAnswered = noticeWords("review_answered", ({ place }: { place: string }) => ({
  title: t("Your host replied to your review"),
  body: t("Read it on your trip to {place}.", { place }),
}));
