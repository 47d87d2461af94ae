import { kindOf } from "@amrai/core/contract/sign-in-ways";
import { t } from "@amrai/core/translate";
import { useEffect } from "react";
import { useNav } from "../../navigation/use-nav";
import { forgetWaitingHeart } from "../../shared/wishlist/use-wishlist";
import { AddressStep } from "./address-step";
import { CodeStep } from "./code-step";
import { FirstProfileStep } from "./first-profile-step";
import { HolderStep } from "./holder-step";
import { useSignIn } from "./use-sign-in";
import { WelcomeFrame } from "./welcome-frame";

/** Once the person is signed in, it gives way to wherever they were. */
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
    const label = kindOf(flow.codeSentTo) === "email" ? t("Change email") : t("Change number");
    return (
      <WelcomeFrame exit={{ label, onPress: flow.startOver }}>
        {flow.sayWhose ? (
          <HolderStep onAnswer={flow.sayWhose} onBack={flow.startOver} />
        ) : (
          <CodeStep flow={flow} address={flow.codeSentTo} />
        )}
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame exit={{ label: t("Browse first"), onPress: nav.back }}>
      <AddressStep flow={flow} />
    </WelcomeFrame>
  );
}
