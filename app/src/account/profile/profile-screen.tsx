import { t } from "@amrai/core/translate";
import { useIsSignedIn, useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { AgreementPrompt } from "../../shared/agreements/agreement-prompt";
import { BelowFold } from "../../ui/below-fold";
import { EmptyState } from "../../ui/empty-state";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { IdentityCard, ModeCard } from "./profile-cards";
import {
  AboutMenu,
  AccountMenu,
  DataMenu,
  HelpMenu,
  LanguageRow,
  StaffMenu,
} from "./profile-menus";
import { SignOutButton } from "./sign-out-button";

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
        <AboutMenu />
        <SignOutButton />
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
      <AboutMenu />
    </Screen>
  );
}
