import type { Screens } from "../../navigation/declaration";

export const profileScreens: Screens<{
  Profile: object;
  EditProfile: object;
  ConfirmPhone: object;
  DeleteAccount: object;
}> = {
  Profile: {
    path: "profile",
    title: "Profile",
    access: "anyone",
    load: async () => (await import("../later")).ProfileScreen,
  },
  EditProfile: {
    path: "profile/details",
    title: "Name and phone",
    access: "account",
    load: async () => (await import("../later")).EditProfileScreen,
  },
  ConfirmPhone: {
    path: "profile/phone",
    title: "Confirm your phone",
    access: "account",
    load: async () => (await import("../later")).ConfirmPhoneScreen,
  },
  DeleteAccount: {
    path: "delete-account",
    title: "Delete my account",
    // The app stores link here, so it explains itself before it asks anyone to sign in.
    access: "anyone",
    load: async () => (await import("../later")).DeleteAccountScreen,
  },
};
