import { t } from "@amrai/core/translate";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from "@react-navigation/native";
import type { NavigationState, PartialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useIsSignedIn, useSession } from "../api/session";
import { linking, stackedScreens } from "../navigation/linking";
import type { Roots } from "../navigation/linking";
import { screens } from "../navigation/screens";
import { modes, tabs } from "../navigation/tabs";
import type { Mode } from "../navigation/tabs";
import { actionUpFrom } from "../navigation/use-nav";
import { useColors, useIsDark, useIsWide } from "../ui/theme";
import { Coverable } from "./coverable";
import { NotFoundScreen } from "./not-found-screen";
import { ScreenHost } from "./screen-host";
import { TabBar } from "./tab-bar";

const Stack = createNativeStackNavigator<Record<string, { id?: string } | undefined>>();
const Tabs = createBottomTabNavigator();

// On the web this keeps a covered screen laid out, so that its list keeps its place.
const presentation = Platform.OS === "web" ? "transparentModal" : "card";

const footOfStack = [...modes, "SignIn"];

/** One stack, with a guest's, a host's or a caretaker's tabs at its foot. */
export function Navigation({ children }: { children: ReactNode }) {
  const isSignedIn = useIsSignedIn();
  const [firstMode] = useState(useSession.getState().mode);
  const root = useNavigationContainerRef<Roots>();

  // A link that starts the app opens its screen alone, where Back would quit and iOS has no swipe.
  function keepTabsBeneath() {
    const [first, ...rest] = root.getRootState()?.routes ?? [];
    if (Platform.OS === "web" || !first || footOfStack.includes(first.name)) return;
    const routes = [{ name: useSession.getState().mode }, first, ...rest];
    root.resetRoot({ index: routes.length - 1, routes } as PartialState<NavigationState>);
  }

  return (
    <NavigationContainer
      ref={root}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: (options) => [options?.title, "Amrai"].filter(Boolean).join(" · "),
      }}
      onReady={() => {
        hideSplash();
        keepTabsBeneath();
      }}
      onStateChange={keepTabsBeneath}
      onUnhandledAction={({ type }) => {
        // Nothing lies behind sign-in, a browser's first page, or a page that was reloaded.
        if (type === "GO_BACK") root.dispatch(actionUpFrom(root.getCurrentRoute()));
      }}
    >
      <Stack.Navigator
        initialRouteName={isSignedIn ? firstMode : "SignIn"}
        screenOptions={{ headerShown: false, presentation }}
      >
        {modes.map((mode) => (
          <Stack.Screen key={mode} name={mode}>
            {() => (
              <Coverable>
                <ModeTabs mode={mode} />
              </Coverable>
            )}
          </Stack.Screen>
        ))}
        {stackedScreens
          // Signing in removes the sign-in screen, which uncovers the one that it was opened from.
          .filter((name) => !(isSignedIn && name === "SignIn"))
          .map((name) => (
            <Stack.Screen key={name} name={name} options={{ title: screens[name].title }}>
              {({ route }) => (
                <ScreenHost key={route.params?.id} name={name} params={route.params} />
              )}
            </Stack.Screen>
          ))}
        <Stack.Screen name="HostInbox" options={{ title: screens.Inbox.title }}>
          {() => <ScreenHost name="Inbox" />}
        </Stack.Screen>
        <Stack.Screen
          name="NotFound"
          component={NotFoundScreen}
          layout={({ children }) => <Coverable>{children}</Coverable>}
          options={{ title: t("Not found") }}
        />
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

function ModeTabs({ mode }: { mode: Mode }) {
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (isFocused && isSignedIn) useSession.setState({ mode });
  }, [isFocused, isSignedIn, mode]);

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? "top" : "bottom" }}
      tabBar={(props) => (isSignedIn || mode === "guest") && <TabBar {...props} mode={mode} />}
    >
      {tabs[mode].map(({ name }) => (
        <Tabs.Screen key={name} name={name} options={{ title: screens[name].title }}>
          {({ route }) => <ScreenHost name={name} params={route.params} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function useNavigationTheme() {
  const { primary, background, surface: card, text, border, accent: notification } = useColors();
  const colors = { primary, background, card, text, border, notification };
  return { ...DefaultTheme, dark: useIsDark(), colors };
}
