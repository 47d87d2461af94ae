import { t } from "@amrai/core/translate";
import { noticeWords } from "../notifications/wording";

const aboutKyc = { link: "/host/verification", topic: "hosting", email: true } as const;

const verified = noticeWords("kyc_verified", () => ({
  title: t("Your KYC is verified"),
  body: t("You can submit listings for review, and we can pay you."),
}));

const rejected = noticeWords("kyc_rejected", ({ reason }: { reason: string }) => ({
  title: t("We couldn't verify your KYC"),
  body: reason,
}));

const bankChanged = noticeWords("bank_details_changed", () => ({
  title: t("Your bank details were changed"),
  body: t(
    "Payouts wait until we have verified the new account. If this wasn't you, write to us at once.",
  ),
}));

export const kycNotices = {
  verified: { ...aboutKyc, ...verified(), type: "kyc_verified" },
  rejected: (reason: string) => ({ ...aboutKyc, ...rejected({ reason }), type: "kyc_rejected" }),
  bankChanged: { ...aboutKyc, ...bankChanged(), type: "bank_details_changed", email: "always" },
} as const;
