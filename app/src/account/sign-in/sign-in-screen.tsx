import { useEffect } from "react";
import { useNav } from "../../navigation/use-nav";
import { forgetWaitingHeart } from "../../shared/wishlist/use-wishlist";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";
import { FirstProfileStep } from "./first-profile-step";
import { useSignIn } from "./use-sign-in";
import { WelcomeFrame } from "./welcome-frame";

/** It never navigates: once the person is signed in, it gives way to wherever they were. */
export function SignInScreen() {
  const nav = useNav();
  const flow = useSignIn();
  useEffect(() => forgetWaitingHeart, []);
  if (flow.newcomer) {
    return (
      <WelcomeFrame>
        <FirstProfileStep user={flow.newcomer} />
      </WelcomeFrame>
    );
  }
  if (flow.codeSentTo) {
    return (
      <WelcomeFrame exit={{ label: "Change email", onPress: flow.startOver }}>
        <CodeStep flow={flow} email={flow.codeSentTo} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame exit={{ label: "Browse first", onPress: nav.back }}>
      <EmailStep flow={flow} />
    </WelcomeFrame>
  );
}
