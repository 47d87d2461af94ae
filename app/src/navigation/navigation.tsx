import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer, useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useIsSignedIn, useSession } from "../api/session";
import { useColors, useIsDark, useIsWide } from "../ui/theme";
import { Coverable } from "./coverable";
import { linking, stackedScreens } from "./linking";
import { NotFoundScreen } from "./not-found-screen";
import { ScreenHost } from "./screen-host";
import { screens } from "./screens";
import { TabBar } from "./tab-bar";
import { modes, tabs } from "./tabs";
import type { Mode } from "./tabs";
import { usePreloading } from "./use-preloading";

const Stack = createNativeStackNavigator<Record<string, { id?: string } | undefined>>();
const Tabs = createBottomTabNavigator();

// On the web this keeps a covered screen laid out, so that its list keeps its place.
const presentation = Platform.OS === "web" ? "transparentModal" : "card";

/** One stack, with the guest's or the owner's tabs at its foot. */
export function Navigation({ children }: { children: ReactNode }) {
  const isSignedIn = useIsSignedIn();
  const [firstMode] = useState(useSession.getState().mode);
  usePreloading();
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: (options) => [options?.title, "Amrai"].filter(Boolean).join(" · "),
      }}
      onReady={hideSplash}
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
          options={{ title: "Not found" }}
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
