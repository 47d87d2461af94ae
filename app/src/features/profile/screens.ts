import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const profileScreens: Screens<{
  Profile: object;
  DeleteAccount: object;
}> = {
  Profile: {
    path: "profile",
    title: "Profile",
    access: "anyone",
    load: unbuilt,
  },
  DeleteAccount: {
    path: "delete-account",
    title: "Delete my account",
    access: "account",
    load: unbuilt,
  },
};
