const aboutTax = { link: "/host/tax", topic: "hosting", email: true } as const;

export const taxNotices = {
  introduction: {
    ...aboutTax,
    email: "always" as const,
    type: "tax_introduced",
    title: "How tax comes out of your payouts",
    body:
      "Your prices include GST. Unless you give us a GSTIN, we pay that GST for you, out of your " +
      "payout. With a GSTIN you pay it yourself, and we withhold only TCS. We also withhold TDS " +
      "where it is due. Open this to see the rates, and to give your GSTIN or declare that you need none.",
  },
  newYear: {
    ...aboutTax,
    type: "tax_declaration_due",
    title: "Do you need to register for GST this year?",
    body: "A new financial year has begun. Give us your GSTIN, or declare that you still need none.",
  },
  overLimit: {
    ...aboutTax,
    type: "gst_registration_due",
    title: "You now need to register for GST",
    body: "Your sales on Amrai this financial year have passed the limit. Apply within 30 days, and give us your GSTIN.",
  },
  verified: {
    ...aboutTax,
    type: "gstin_verified",
    title: "Your GSTIN is verified",
    body: "For bookings paid from now on in its state, you invoice the stay and pay its GST. Each booking shows the figures.",
  },
  rejected: (reason: string) => ({
    ...aboutTax,
    type: "gstin_rejected",
    title: "We couldn't verify your GSTIN",
    body: reason,
  }),
};
