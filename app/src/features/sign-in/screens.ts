import type { Screens } from "../../navigation/declaration";

export const signInScreens: Screens<{
  SignIn: object;
}> = {
  SignIn: {
    path: "sign-in",
    title: "Sign in",
    access: "anyone",
    load: async () => (await import("../later")).SignInScreen,
  },
};
