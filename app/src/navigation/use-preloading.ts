import { useEffect } from "react";
import { useOnline } from "../api/online";
import { lazyScreens } from "./screen-host";
import type { ScreenName } from "./screens";
import { tabs } from "./tabs";
import type { Mode } from "./tabs";

const behindTabs: Record<Mode, ScreenName[]> = {
  guest: ["Property", "Checkout", "Trip"],
  hosting: ["HostRequests", "HostBooking"],
};

const headStartMs = 1000;

/** Fetches the code of the screens likely to open next, once the first has had a head start. */
export function usePreloading(mode: Mode): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const names = [...behindTabs[mode], ...tabs[mode].map(({ name }) => name)];
    // A screen that fails to load here tries again when it is opened.
    const preload = () => Promise.allSettled(names.map((name) => lazyScreens[name].preload()));
    const timer = setTimeout(() => void preload(), headStartMs);
    return () => clearTimeout(timer);
  }, [mode, online]);
}
