import { useEffect } from "react";
import type { ComponentType } from "react";
import { useOnline } from "../api/online";
import { ExploreScreen } from "../guest/explore/explore-screen";
import { lazyParts } from "../guest/explore/lazy-parts";
import type { ScreenName } from "../navigation/params";
import { screens } from "../navigation/screens";
import { onDemand } from "../ui/lazy";
import { Screen } from "../ui/screen";
import { PageSkeleton } from "../ui/skeleton";

const headStartMs = 1000;

export const loadLater = () => import("./later");

const laterScreens = onDemand(async () => (await loadLater()).laterScreens);
const exploreParts = lazyParts(loadLater);
const noParams = {};

/** Draws a screen once its code is here. Most visits start on Explore, so that one never waits. */
export function ScreenCode({ name, params = noParams }: { name: ScreenName; params?: object }) {
  const { code, failure } = laterScreens.useCode(name !== "Explore");
  if (name === "Explore") return <ExploreScreen params={params} parts={exploreParts} />;
  if (!code) return <Screen title={screens[name].title}>{failure ?? <PageSkeleton />}</Screen>;
  const Loaded = code[name]() as ComponentType<object>;
  return <Loaded {...params} />;
}

/** Fetches the code of the other screens, once the first has had a head start. */
export function usePreloading(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    // What fails to load here tries again when it is needed.
    const timer = setTimeout(() => void preloadAll().catch(() => undefined), headStartMs);
    return () => clearTimeout(timer);
  }, [online]);
}

async function preloadAll() {
  const parts = [laterScreens, ...Object.values(exploreParts)].map(({ preload }) => preload);
  for (const load of [...parts, ...Object.values((await loadLater()).laterScreens)]) {
    await load();
    // A tap or a scroll gets its turn between one screen and the next.
    await new Promise((resolve) => setTimeout(resolve));
  }
}
