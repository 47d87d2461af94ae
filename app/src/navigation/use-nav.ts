import {
  CommonActions,
  StackActions,
  findFocusedRoute,
  useNavigation,
} from "@react-navigation/native";
import type { NavigationAction, NavigationProp, ParamListBase } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useSession } from "../api/session";
import { startFirstRead } from "./first-reads";
import { addressOfScreen, stateAt } from "./linking";
import type { ScreenName, ScreenParams } from "./params";
import { modeHolding } from "./tabs";

type Destination = {
  [Name in ScreenName]: Partial<ScreenParams[Name]> extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

/** The props that make a `Touchable`, or anything built on one, a link. */
interface Link {
  href: string;
  onPress: () => void;
  onPressIn?: () => void;
}

interface Nav {
  /** Opens a screen or a tab. A tab of the other mode switches to that mode. */
  go: (...to: Destination) => void;
  /** Opens a screen in this one's place, so that Back skips this one. */
  replace: (...to: Destination) => void;
  /** Returns to a screen further back, or else replaces this one with it. */
  backTo: (...to: Destination) => void;
  /** Goes back, or to the first tab where a link opened this screen. */
  back: () => void;
  /** Opens one of the app's addresses, such as a notification's. */
  open: (path: string) => void;
  /** A link that does as `go` does, and starts to load its screen's data when it is touched. */
  link: (...to: Destination) => Link;
  /** A link that does as `open` does. */
  linkTo: (path: string) => Link;
  /** Changes this screen's params, and so its address. */
  setParams: (params: object) => void;
}

export function useNav(): Nav {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useMemo(() => {
    const by =
      (action: (name: string, params?: object) => NavigationAction) =>
      (name: ScreenName, params?: object) => {
        startFirstRead(name, params);
        const { mode } = useSession.getState();
        // Only the guest's tabs hold the inbox, so elsewhere it opens over them.
        if (name === "Inbox" && mode !== "guest") return navigation.dispatch(action("HostInbox"));
        const holder = modeHolding(name, mode);
        if (!holder) return navigation.dispatch(action(name, params));
        navigation.dispatch(StackActions.popTo(holder, { screen: name, params }));
      };
    const go = by((name, params) => CommonActions.navigate(name, params));
    function open(path: string) {
      const state = stateAt(path);
      const route = state && findFocusedRoute(state);
      if (route) go(route.name as ScreenName, route.params);
    }
    return {
      go,
      replace: by((name, params) => StackActions.replace(name, params)),
      backTo: by((name, params) => StackActions.popTo(name, params)),
      back: () => navigation.goBack(),
      open,
      link: (name: ScreenName, params?: object) => ({
        href: addressOfScreen(name, params),
        onPress: () => go(name, params),
        onPressIn: () => startFirstRead(name, params),
      }),
      linkTo: (path) => ({ href: path, onPress: () => open(path) }),
      setParams: (params) => navigation.setParams(params),
    };
  }, [navigation]);
}

/** Names the browser's tab after what the screen has loaded. */
export function usePageTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
