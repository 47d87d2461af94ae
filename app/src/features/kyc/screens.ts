import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const kycScreens: Screens<{
  Kyc: object;
}> = {
  Kyc: {
    path: "host/verification",
    title: "Verification",
    access: "account",
    load: unbuilt,
  },
};
