import { endSession } from "@amrai/core/contract/accounts";
import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import { api } from "../../api/client";
import { signOut } from "../../api/session";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { useRestart } from "./use-restart";

export function SignOutButton() {
  const restart = useRestart();
  function leave() {
    signOut();
    restart();
  }
  const end = useMutation({ mutationFn: () => api(endSession), onSuccess: leave });
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t("Sign out")}
        busy={end.isPending}
        onPress={end.mutate}
      />
      <ConfirmSheet
        open={end.isError}
        onClose={end.reset}
        title={t("We can't reach Amrai")}
        message={t(
          "You can still clear your account from this device, but it may show your notifications until someone signs in on it again.",
        )}
        confirmLabel={t("Sign out anyway")}
        onConfirm={leave}
      />
    </>
  );
}
