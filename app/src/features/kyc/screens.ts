import type { Screens } from "../../navigation/declaration";

export const kycScreens: Screens<{
  Kyc: object;
  ResubmitKyc: object;
  ChangeBank: object;
}> = {
  Kyc: {
    path: "host/verification",
    title: "KYC",
    access: "account",
    load: async () => (await import("../later")).KycScreen,
  },
  ResubmitKyc: {
    path: "host/verification/correction",
    title: "KYC",
    access: "account",
    load: async () => (await import("../later")).ResubmitKycScreen,
  },
  ChangeBank: {
    path: "host/verification/bank",
    title: "Change bank details",
    access: "account",
    load: async () => (await import("../later")).ChangeBankScreen,
  },
};
