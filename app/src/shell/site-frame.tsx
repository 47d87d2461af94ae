import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import type { ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsSignedIn, useSession } from "../api/session";
import { addressOfScreen } from "../navigation/linking";
import type { ScreenName } from "../navigation/params";
import { screens } from "../navigation/screens";
import { useNav } from "../navigation/use-nav";
import { BelowFold } from "../ui/below-fold";
import { PageEnd } from "../ui/screen";
import { useIsWide } from "../ui/theme";
import { SiteFooter } from "./site-footer";
import { NavigationBar } from "./tab-bar";

/** What a visitor reads or pays on. The screens that people work in have no footer. */
// Not translated: screens' names.
const withFooter: ScreenName[] = [
  ...(["SignIn", "Explore", "Property", "Checkout", "Trip", "Shortlist", "TripPage"] as const),
  ...(["Policy", "Terms", "Privacy", "HostTerms", "Pricing", "About", "Contact"] as const),
];

const footer = (
  <BelowFold>
    <SiteFooter />
  </BelowFold>
);

/** On a desktop the logo and the tabs stay above every screen. Sign-in has a logo of its own. */
export function SiteFrame({ name, children }: { name: ScreenName; children: ReactNode }) {
  const nav = useNav();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const mode = useSession((session) => session.mode);
  const isTab = use(TabBarLayoutContext) !== undefined;
  const isSigningIn = !useIsSignedIn() && (name === "SignIn" || screens[name].access !== "anyone");
  const hasBar = isWide && !isTab && !isSigningIn;
  return (
    <>
      {hasBar && (
        <NavigationBar {...{ mode, insets }} onOpen={(tab) => nav.open(addressOfScreen(tab))} />
      )}
      <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>
        <PageEnd value={isWide && withFooter.includes(name) ? footer : null}>{children}</PageEnd>
      </SafeAreaInsetsContext>
    </>
  );
}
