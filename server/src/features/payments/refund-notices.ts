import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { noticeWords } from "../notifications/wording";

export const refundDone = noticeWords("refund_done", ({ amount }: { amount: Paise }) => ({
  title: t("{amount} refunded", { amount: formatRupees(amount) }),
  body: t("We have sent your refund. Banks take up to 10 working days to show it."),
}));

export const refundReturned = noticeWords("refund_returned", ({ amount }: { amount: Paise }) => ({
  title: t("Your refund of {amount} came back from your bank", { amount: formatRupees(amount) }),
  body: t("The money is safe, and we will send it again."),
}));

export const refundNeedsAccount = noticeWords(
  "refund_needs_account",
  ({ amount, willCall }: { amount: Paise; willCall: boolean }) => ({
    title: t("Your refund of {amount} needs a bank account", { amount: formatRupees(amount) }),
    body: [
      t("Your bank won't take it back the way that you paid."),
      willCall
        ? t("Our staff will call you to ask which account it should go to.")
        : t("Our staff will write to ask which account it should go to."),
      t("They will never ask for a PIN or a one-time code."),
    ].join(" "),
  }),
);
