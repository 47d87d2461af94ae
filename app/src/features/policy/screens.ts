import type { Screens } from "../../navigation/declaration";

export const policyScreens: Screens<{
  Policy: object;
}> = {
  Policy: {
    path: "policy",
    title: "Cancellation and refund policy",
    access: "anyone",
    load: async () => (await import("../later")).PolicyScreen,
  },
};
