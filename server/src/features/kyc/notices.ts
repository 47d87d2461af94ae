const aboutKyc = { link: "/host/verification", topic: "hosting", email: true } as const;

export const kycNotices = {
  verified: {
    ...aboutKyc,
    type: "kyc_verified",
    title: "Your KYC is verified",
    body: "You can submit listings for review, and we can pay you.",
  },
  rejected: (reason: string) => ({
    ...aboutKyc,
    type: "kyc_rejected",
    title: "We couldn't verify your KYC",
    body: reason,
  }),
  bankChanged: {
    ...aboutKyc,
    email: "always" as const,
    type: "bank_details_changed",
    title: "Your bank details were changed",
    body: "Payouts wait until we have verified the new account. If this wasn't you, write to us at once.",
  },
};
