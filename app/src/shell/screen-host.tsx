import { t } from "@amrai/core/translate";
import { memo } from "react";
import { useLanguage } from "../api/language";
import { useIsSignedIn, useSession } from "../api/session";
import type { ScreenName } from "../navigation/params";
import { screens } from "../navigation/screens";
import { tabs } from "../navigation/tabs";
import { useNav } from "../navigation/use-nav";
import { EmptyState } from "../ui/empty-state";
import { Screen } from "../ui/screen";
import { Coverable } from "./coverable";
import { CrashGuard } from "./crashes";
import { NotFoundScreen } from "./not-found-screen";
import { ScreenCode } from "./screen-code";
import { SiteFrame } from "./site-frame";

interface ScreenHostProps {
  name: ScreenName;
  params?: object;
}

/** Loads a declared screen, and shows it to those who may see it. */
export function ScreenHost(props: ScreenHostProps) {
  return (
    <Coverable>
      <CrashGuard screen={props.name}>
        <SiteFrame name={props.name}>
          <IfAllowed {...props} />
        </SiteFrame>
      </CrashGuard>
    </Coverable>
  );
}

const IfAllowed = memo(function IfAllowed({ name, params }: ScreenHostProps) {
  useLanguage();
  const { access, needsEmail } = screens[name];
  const isSignedIn = useIsSignedIn();
  const isReviewer = useSession(({ user }) => user?.roles.includes("reviewer"));
  const hasEmail = useSession(({ user }) => Boolean(user?.email));
  if (access !== "anyone" && !isSignedIn) return <SignInFirst name={name} />;
  if (access === "reviewer" && !isReviewer) return <NotFoundScreen />;
  if (needsEmail && !hasEmail) return <EmailFirst name={name} />;
  return <ScreenCode name={name} params={params} />;
});

/** Signing in happens at the screen's own address, so nothing is needed to find the way back. */
function SignInFirst({ name }: { name: ScreenName }) {
  const nav = useNav();
  const { signInPrompt, width } = tabs.guest.find((tab) => tab.name === name) ?? {};
  if (!signInPrompt) return <ScreenCode name="SignIn" />;
  return (
    <Screen title={screens[name].title} width={width}>
      <EmptyState
        {...signInPrompt}
        action={{ label: t("Sign in"), onPress: () => nav.go("SignIn") }}
      />
    </Screen>
  );
}

function EmailFirst({ name }: { name: ScreenName }) {
  const nav = useNav();
  return (
    <Screen title={screens[name].title} width="narrow">
      <EmptyState
        drawing="inbox"
        title={t("Add an email first")}
        message={t(
          "A number can pass to someone else, so we guard an owner's bank account with emailed codes.",
        )}
        action={{
          label: t("Add an email"),
          onPress: () => nav.go("SignInAddress", { kind: "email" }),
        }}
      />
    </Screen>
  );
}
