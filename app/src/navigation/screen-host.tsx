import { memo } from "react";
import { useIsSignedIn, useSession } from "../api/session";
import { EmptyState } from "../ui/empty-state";
import { lazy } from "../ui/lazy";
import { Screen } from "../ui/screen";
import { PageSkeleton } from "../ui/skeleton";
import { Coverable } from "./coverable";
import { ErrorBoundary } from "./error-boundary";
import { NotFoundScreen } from "./not-found-screen";
import { screenNames, screens } from "./screens";
import type { ScreenName } from "./screens";
import { tabs } from "./tabs";
import { useNav } from "./use-nav";

export const lazyScreens = Object.fromEntries(
  screenNames.map((name) => {
    const { load, title } = screens[name];
    return [
      name,
      lazy(load, (failure) => <Screen title={title}>{failure ?? <PageSkeleton />}</Screen>),
    ];
  }),
) as Record<ScreenName, ReturnType<typeof lazy<object>>>;

interface ScreenHostProps {
  name: ScreenName;
  params?: object;
}

/** Loads a declared screen, and shows it to those who may see it. */
export function ScreenHost(props: ScreenHostProps) {
  return (
    <Coverable>
      <ErrorBoundary title={screens[props.name].title}>
        <Gate {...props} />
      </ErrorBoundary>
    </Coverable>
  );
}

const Gate = memo(function Gate({ name, params }: ScreenHostProps) {
  const { access } = screens[name];
  const isSignedIn = useIsSignedIn();
  const isReviewer = useSession(({ user }) => user?.roles.includes("reviewer"));
  if (access !== "anyone" && !isSignedIn) return <SignInFirst name={name} />;
  if (access === "reviewer" && !isReviewer) return <NotFoundScreen />;
  const Declared = lazyScreens[name];
  return <Declared {...params} />;
});

/** Signing in happens at the screen's own address, so nothing is needed to find the way back. */
function SignInFirst({ name }: { name: ScreenName }) {
  const nav = useNav();
  const { invitation, width } = tabs.guest.find((tab) => tab.name === name) ?? {};
  if (!invitation) return <lazyScreens.SignIn />;
  return (
    <Screen title={screens[name].title} width={width}>
      <EmptyState {...invitation} action={{ label: "Sign in", onPress: () => nav.go("SignIn") }} />
    </Screen>
  );
}
