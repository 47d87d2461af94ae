import { endSession } from "@amrai/core/contract/accounts";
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
        label="Sign out"
        busy={end.isPending}
        onPress={end.mutate}
      />
      <ConfirmSheet
        open={end.isError}
        onClose={end.reset}
        title="We can't reach Amrai"
        message="You can still clear your account from this device, but it may show your notifications until someone signs in on it again."
        confirmLabel="Sign out anyway"
        onConfirm={leave}
      />
    </>
  );
}
