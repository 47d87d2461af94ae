import { t } from "@amrai/core/translate";
import { GoogleSignin, GoogleSigninButton } from "@react-native-google-signin/google-signin";
import { useMutation } from "@tanstack/react-query";
import type { GoogleButtonProps } from "../device/services";
import { useIsDark } from "../ui/theme";

export function GoogleButton({ clientId, onToken, onError }: GoogleButtonProps) {
  const signIn = useMutation({
    mutationFn: () => askGoogle(clientId),
    onSuccess(idToken) {
      if (idToken) onToken(idToken);
    },
    onError: () => onError(t("Google sign-in didn't work. Try again, or use your email.")),
  });
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={useIsDark() ? "dark" : "light"}
      disabled={signIn.isPending}
      onPress={() => signIn.mutate()}
      style={{ alignSelf: "center", maxWidth: "100%" }}
    />
  );
}

async function askGoogle(webClientId: string) {
  GoogleSignin.configure({
    webClientId,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();
  const reply = await GoogleSignin.signIn();
  if (reply.type === "cancelled") return undefined;
  // Our own session takes over, and the next person on this phone must choose their own account.
  await GoogleSignin.signOut();
  if (!reply.data.idToken) throw new Error("Google gave no ID token.");
  return reply.data.idToken;
}
