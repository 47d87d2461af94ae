import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import * as Apple from "expo-apple-authentication";
import { Platform } from "react-native";
import type { AppleButtonProps } from "../device/services";
import { radius, useIsDark } from "../ui/theme";

export const AppleButton = Platform.OS === "ios" ? SystemButton : undefined;

function SystemButton({ onCode, onError }: AppleButtonProps) {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  const { EMAIL, FULL_NAME } = Apple.AppleAuthenticationScope;
  const signIn = useMutation({
    mutationFn: () => Apple.signInAsync({ requestedScopes: [FULL_NAME, EMAIL] }),
    onSuccess({ authorizationCode, fullName }) {
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ");
      if (authorizationCode) onCode({ authorizationCode, name });
    },
    onError(error: Error & { code?: string }) {
      if (error.code === "ERR_REQUEST_CANCELED") return;
      onError(t("Sign in with Apple didn't work. Try again, or use your email."));
    },
  });
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useIsDark() ? WHITE : BLACK}
      cornerRadius={radius.medium}
      onPress={() => {
        if (!signIn.isPending) signIn.mutate();
      }}
      // The system's button has no size of its own.
      style={{ width: "100%", height: 52 }}
    />
  );
}
