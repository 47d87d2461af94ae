import { endSession } from "@amrai/core/contract/accounts";
import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import { api } from "../../api/client";
import { signOut, useIsSignedIn, useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { AgreementPrompt } from "../../shared/agreements/agreement-prompt";
import { BelowFold } from "../../ui/below-fold";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { EmptyState } from "../../ui/empty-state";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { IdentityCard, ModeCard } from "./profile-cards";
import {
  AboutLinks,
  AccountMenu,
  DataMenu,
  HelpMenu,
  LanguageRow,
  StaffMenu,
} from "./profile-menus";
import { useRestart } from "./use-restart";

export function ProfileScreen() {
  const user = useUser();
  if (!useIsSignedIn() || !user) return <VisitorProfile />;
  return (
    <Screen title={t("Profile")}>
      <Stack gap={3}>
        <IdentityCard user={user} />
        <ModeCard user={user} />
      </Stack>
      <AgreementPrompt />
      {user.roles.includes("reviewer") && <StaffMenu />}
      <AccountMenu user={user} />
      <BelowFold>
        <HelpMenu />
        <DataMenu />
        <SignOutButton />
        <AboutLinks />
      </BelowFold>
    </Screen>
  );
}

function VisitorProfile() {
  const nav = useNav();
  return (
    <Screen title={t("Profile")}>
      <EmptyState
        drawing="door"
        title={t("Come on in")}
        message={t("Sign in to book a farmhouse, or to host guests at your own.")}
        action={{ label: t("Sign in"), onPress: () => nav.go("SignIn") }}
      />
      <LanguageRow />
      <HelpMenu />
      <AboutLinks />
    </Screen>
  );
}

function SignOutButton() {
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
