import { addressOf } from "@amrai/core/contract/route";
import { inLanguage } from "@amrai/core/language";
import { searchOfPlace } from "@amrai/core/pages/places";
import type { PlaceVersion } from "@amrai/core/pages/places";
import { getStateFromPath } from "@react-navigation/native";
import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from "@react-navigation/native";
import { Linking } from "react-native";
import { onApi } from "../api/address";
import { isSignedIn, useSession } from "../api/session";
import type { ScreenName } from "./params";
import { screenNames, screens } from "./screens";
import { modeHolding, tabs } from "./tabs";
import type { Mode } from "./tabs";

/** The screens that open over the tabs. */
export const stackedScreens = inLanguage("en", () =>
  screenNames.filter((name) => !modeHolding(name)),
);

const pathsOf = (names: ScreenName[]) =>
  Object.fromEntries(
    names.map((name) => [name, { path: screens[name].path, parse: { ...screens[name].parse } }]),
  );

const tabPaths = (mode: Mode) => pathsOf(tabs[mode].map(({ name }) => name));

export type Roots = Record<Mode, NavigatorScreenParams<ParamListBase>>;

// Addresses are the same in every language.
const config = inLanguage("en", () => ({
  screens: {
    guest: { screens: tabPaths("guest") },
    hosting: { screens: { ...tabPaths("hosting"), Profile: "host/profile" } },
    caretaking: { screens: { ...tabPaths("caretaking"), Profile: "host/gate/profile" } },
    ...pathsOf(stackedScreens),
    HostInbox: "host/inbox",
    NotFound: "*",
  },
}));

/** The app's own address opens sign-in, or the first tab for someone who is signed in. */
export function stateAt(address: string) {
  const search = searchAt(address);
  if (search) {
    // With its `path`, a place's page keeps its own address until the search is changed.
    const routes = [{ name: "Explore", params: search, path: address }];
    return { routes: [{ name: "guest", state: { routes } }] };
  }
  const session = useSession.getState();
  const start = isSignedIn(session) ? tabs[session.mode][0].name : "SignIn";
  const entrance = /^\/?(sign-in)?\/?(\?|$)/.exec(address);
  // The link in a code's email has a key for sign-in to read.
  const isEntrance = entrance && !(entrance[1] && start === "SignIn");
  return getStateFromPath<Roots>(isEntrance ? screens[start].path : address, config);
}

function searchAt(address: string) {
  const page = { screens: { Place: "farmhouses/:place/:version?" } };
  const [route] = getStateFromPath(address.replace(/\?.*/, ""), page)?.routes ?? [];
  const { place, version } = (route?.params ?? {}) as { place?: string; version?: PlaceVersion };
  return place ? searchOfPlace(place, version) : undefined;
}

export function addressOfScreen(name: ScreenName, params: object = {}): string {
  const path = `/${screens[name].path}`;
  const unnamed = Object.entries(params).filter(([param]) => !path.includes(`:${param}`));
  return addressOf({ path }, { params, query: Object.fromEntries(unnamed) });
}

export const linking: LinkingOptions<Roots> = {
  prefixes: ["amrai://", onApi("/")],
  config,
  // By default the answer gets 150 ms, and a slow phone that is starting up would lose its link.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: stateAt,
};
