import {
  CommonActions,
  findFocusedRoute,
  StackActions,
  useNavigation,
} from "@react-navigation/native";
import type { NavigationAction, NavigationProp, ParamListBase } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { isSignedIn, useSession } from "../api/session";
import { startFirstRead } from "./first-reads";
import { addressOfScreen, stateAt } from "./linking";
import type { ScreenName, ScreenParams } from "./params";
import { parentOf, screenNames, screens } from "./screens";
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
  /** Goes back, or to this screen's parent where nothing lies behind it. */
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
    const by = (action: Action) => (name: ScreenName, params?: object) => {
      startFirstRead(name, params);
      navigation.dispatch(actionTo(name, params, action));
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

type Action = (name: string, params?: object) => NavigationAction;

function actionTo(name: ScreenName, params: object | undefined, action: Action) {
  const { mode } = useSession.getState();
  // Only the guest's tabs hold the inbox, so elsewhere it opens over them.
  if (name === "Inbox" && mode !== "guest") return action("HostInbox");
  const holder = modeHolding(name, mode);
  return holder ? StackActions.popTo(holder, { screen: name, params }) : action(name, params);
}

/** Back from a screen with nothing behind it leads to its parent, or else to the first tab. */
export function actionUpFrom(route?: { name: string; params?: { id?: string } }) {
  const session = useSession.getState();
  const name = screenNames.find((each) => each === route?.name);
  const parent = name && parentOf(name);
  if (!parent || (screens[parent].access !== "anyone" && !isSignedIn(session))) {
    return StackActions.popTo(session.mode);
  }
  const named = screens[parent].path.includes(":id") ? { id: route?.params?.id } : undefined;
  // A farmhouse's page keeps the dates and guests that were chosen on it.
  const params = parent === "Property" ? route?.params : named;
  return actionTo(parent, params, (to, given) => StackActions.popTo(to, given));
}

/** Names the browser's tab after what the screen has loaded. */
export function usePageTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
