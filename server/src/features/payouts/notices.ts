import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { notify } from "../notifications/notify";
import { noticeWords } from "../notifications/wording";
import type { Attempt } from "../transfers/attempts";
import type { Locked } from "../transfers/transfer-kind";
import type { Payout } from "./payout-rows";

interface Sent {
  type: "payout_paid" | "payout_failed" | "payout_returned" | "payout_repeated";
  amount: Paise;
  isExtra: boolean;
  bankReference: string | null;
}

export function tellOwner(
  { tx, now, transfer }: Locked<Payout>,
  type: Sent["type"],
  { amount, bankReference }: Attempt,
) {
  const { ownerId, bookingId, extra } = transfer;
  const notice = {
    type,
    ...payoutNotice({ type, amount, isExtra: extra > 0, bankReference }),
    link: `/host/bookings/${bookingId}`,
  };
  return notify(tx, { ...notice, userId: ownerId, bookingId, topic: "hosting", email: true }, now);
}

const payoutNotice = noticeWords("payout_news", (sent: Sent) => {
  const amount = formatRupees(sent.amount);
  const notices = {
    payout_paid: {
      title: t("{amount} sent to your bank", { amount }),
      body: sent.isExtra
        ? extraPaid(sent.bankReference)
        : t("Open the booking for the bank's reference."),
    },
    payout_failed: {
      title: t("{amount} did not reach your bank", { amount }),
      body: t("The money is safe, and we will try again. Please check your bank details."),
    },
    payout_returned: {
      title: t("{amount} did not reach your bank", { amount }),
      body: t("The money is safe, and we will send it again. You needn't change anything."),
    },
    payout_repeated: {
      title: t("{amount} was sent to you twice", { amount }),
      body: t("We are sorry for the mistake. The extra amount will come out of your next payouts."),
    },
  };
  return notices[sent.type];
});

/** The booking's page shows only its own payout, so an extra one brings its reference along. */
function extraPaid(reference: string | null) {
  const owed = t("We owed you this on top of the booking's own payout.");
  return reference ? `${owed} ${t("The bank's reference is {reference}.", { reference })}` : owed;
}
