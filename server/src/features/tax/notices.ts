import { t } from "@amrai/core/translate";
import { noticeWords } from "../notifications/wording";

const aboutTax = { link: "/host/tax", topic: "hosting", email: true } as const;

const introduction = noticeWords("tax_introduced", () => ({
  title: t("How tax comes out of your payouts"),
  body: t(
    "Your prices include GST. Unless you give us a GSTIN, we pay that GST for you, out of your payout. With a GSTIN you pay it yourself, and we withhold only TCS. We also withhold TDS where it is due. Open this to see the rates, and to give your GSTIN or declare that you need none.",
  ),
}));

const newYear = noticeWords("tax_declaration_due", () => ({
  title: t("Do you need to register for GST this year?"),
  body: t(
    "A new financial year has begun. Give us your GSTIN, or declare that you still need none.",
  ),
}));

const overLimit = noticeWords("gst_registration_due", () => ({
  title: t("You now need to register for GST"),
  body: t(
    "Your sales on Amrai this financial year have passed the limit. Apply within 30 days, and give us your GSTIN.",
  ),
}));

const verified = noticeWords("gstin_verified", () => ({
  title: t("Your GSTIN is verified"),
  body: t(
    "For bookings paid from now on in its state, you invoice the stay and pay its GST. Each booking shows the figures.",
  ),
}));

const rejected = noticeWords("gstin_rejected", ({ reason }: { reason: string }) => ({
  title: t("We couldn't verify your GSTIN"),
  body: reason,
}));

export const taxNotices = {
  introduction: { ...aboutTax, ...introduction(), type: "tax_introduced", email: "always" },
  newYear: { ...aboutTax, ...newYear(), type: "tax_declaration_due" },
  overLimit: { ...aboutTax, ...overLimit(), type: "gst_registration_due" },
  verified: { ...aboutTax, ...verified(), type: "gstin_verified" },
  rejected: (reason: string) => ({ ...aboutTax, ...rejected({ reason }), type: "gstin_rejected" }),
} as const;
