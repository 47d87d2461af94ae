import { checkLiveness } from "@amrai/core/contract/health";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { onApi } from "./address";

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

/** Whether the API can be reached, which a signal bar alone does not promise. */
export const useOnline = (): boolean =>
  useSyncExternalStore(subscribe, () => onlineManager.isOnline());

/** Follows the connection and the foreground, so that data refreshes when either returns. */
export function watchConnection(): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: onApi(checkLiveness.path),
    reachabilityMethod: "GET",
    reachabilityTest: ({ ok }) => Promise.resolve(ok),
  });
  const stopWatching = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === "boolean") onlineManager.setOnline(isInternetReachable);
  });
  const foreground = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => {
    stopWatching();
    foreground.remove();
  };
}

export const noteReply = (): void => onlineManager.setOnline(true);

export const noteSilence = (): void => void NetInfo.refresh();
