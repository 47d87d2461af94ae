import { useRoute } from "@react-navigation/native";
import { SignInScreen } from "../account/sign-in/sign-in-screen";
import { BesideSignIn } from "../account/sign-in/welcome-frame";
import { FirstPlaces, FirstSearch } from "../guest/explore/first-look";

/** Sign-in, with places to look at unless it stands in the way of another screen. */
export function FirstScreen() {
  const firstLook = { search: <FirstSearch />, places: <FirstPlaces /> };
  return (
    <BesideSignIn value={useRoute().name === "SignIn" ? firstLook : undefined}>
      <SignInScreen />
    </BesideSignIn>
  );
}
