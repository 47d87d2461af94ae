import { useEffect } from "react";
import { useOnline } from "../api/online";
import { searchReader } from "../features/explore/search-in-link";
import { lazyScreens } from "./screen-host";

const headStartMs = 1000;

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
  for (const { preload } of [searchReader, ...Object.values(lazyScreens)]) {
    await preload();
    // A tap or a scroll gets its turn between one screen and the next.
    await new Promise((resolve) => setTimeout(resolve));
  }
}
