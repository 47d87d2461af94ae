import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const policyScreens: Screens<{
  Policy: object;
}> = {
  Policy: {
    path: "policy",
    title: "Cancellation and refund policy",
    access: "anyone",
    load: unbuilt,
  },
};
