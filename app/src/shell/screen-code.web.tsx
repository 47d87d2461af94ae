import { findFocusedRoute } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useState } from "react";
import type { ComponentType } from "react";
import { useOnline } from "../api/online";
import { ExploreScreen } from "../guest/explore/explore-screen";
import { stateAt } from "../navigation/linking";
import type { ScreenName } from "../navigation/params";
import { screens } from "../navigation/screens";
import { lazy, onDemand } from "../ui/lazy.web";
import { Screen } from "../ui/screen";
import { PageSkeleton } from "../ui/skeleton";
import { takeOver } from "./server-page.web";

const headStartMs = 1000;

const loadLater = () => import("./later");

const laterScreens = onDemand(async () => (await loadLater()).laterScreens);
const exploreParts = {
  searchReader: onDemand(async () => (await loadLater()).readSearch),
  FilterSheet: lazy(async () => (await loadLater()).FilterSheet),
  ResultMap: lazy(async () => (await loadLater()).ResultMap),
  SearchSheet: lazy(async () => (await loadLater()).SearchSheet),
};
const noParams = {};

/** Draws a screen once its code is here. Most visits start on Explore, so that one never waits. */
export function ScreenCode({ name, params = noParams }: { name: ScreenName; params?: object }) {
  const { code, failure } = laterScreens.useCode(name !== "Explore");
  const isAsked = name === "Explore" && Object.keys(params).length > 0;
  const reader = exploreParts.searchReader.useCode(isAsked);
  const isDrawn = name === "Explore" ? !isAsked || reader.code : code;
  useLayoutEffect(() => {
    if (isDrawn) takeOver();
  }, [isDrawn]);

  if (name === "Explore") return <ExploreScreen params={params} parts={exploreParts} />;
  if (!code) return <Screen title={screens[name].title}>{failure ?? <PageSkeleton />}</Screen>;
  const Loaded = code[name]() as ComponentType<object>;
  return <Loaded {...params} />;
}

/** Fetches the code of the other screens, once the first has had a head start. */
export function usePreloading(): void {
  const online = useOnline();
  useState(fetchFirstScreen);
  useEffect(() => {
    if (!online) return;
    // What fails to load here tries again when it is needed.
    const timer = setTimeout(() => void preloadAll().catch(() => undefined), headStartMs);
    return () => clearTimeout(timer);
  }, [online]);
}

/** Its code travels while the navigators draw. A failure shows when the screen tries again. */
function fetchFirstScreen() {
  const state = stateAt(location.pathname + location.search);
  const { name, params } = (state && findFocusedRoute(state)) ?? {};
  if (name !== "Explore" || params) loadLater().catch(() => undefined);
}

async function preloadAll() {
  const parts = [laterScreens, ...Object.values(exploreParts)].map(({ preload }) => preload);
  for (const load of [...parts, ...Object.values((await loadLater()).laterScreens)]) {
    await load();
    // A tap or a scroll gets its turn between one screen and the next.
    await new Promise((resolve) => setTimeout(resolve));
  }
}
