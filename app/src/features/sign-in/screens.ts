import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const signInScreens: Screens<{
  SignIn: object;
}> = {
  SignIn: {
    path: "sign-in",
    title: "Sign in",
    access: "anyone",
    load: unbuilt,
  },
};
