import { getMe } from "@amrai/core/contract/accounts";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { NotificationListener } from "../account/inbox/notification-listener";
import { watchConnection } from "../api/online";
import { useApiQuery } from "../api/queries";
import { keepQueriesSaved, queryClient, restoreQueries } from "../api/query-client";
import { keepSessionSaved, restoreSession } from "../api/saved-session";
import { updateUser, useIsSignedIn, whenSignedOut } from "../api/session";
import { Device } from "../device/services";
import type { DeviceServices, TokenStore } from "../device/services";
import { forgetDrafts, keepDraftsSaved, restoreDrafts } from "../ui/forms/drafts";
import { loadFonts } from "../ui/load-fonts";
import { Toasts } from "../ui/toasts";
import { Navigation } from "./navigation";

export function App({ services }: { services: DeviceServices }) {
  const isSignedIn = useIsSignedIn();
  if (!useSavedState(services.tokenStore)) return null;
  return (
    <Device value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar />
          <Navigation>{isSignedIn && <WhileSignedIn />}</Navigation>
          <Toasts />
        </SafeAreaProvider>
      </QueryClientProvider>
    </Device>
  );
}

/** Reads back what the device has saved, and from then on keeps it saved. True once it is read. */
function useSavedState(tokenStore: TokenStore) {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    const account = restoreSession(tokenStore).then(restoreQueries);
    const parts = [account, restoreDrafts(), loadFonts()];
    // Whatever cannot be read is simply not there, and the app starts without it.
    void Promise.allSettled(parts).then(() => setRestored(true));
  }, [tokenStore]);

  useEffect(() => {
    if (!isRestored) return;
    const stops = [
      keepSessionSaved(tokenStore),
      keepQueriesSaved(),
      keepDraftsSaved(),
      whenSignedOut(forgetDrafts),
      watchConnection(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isRestored, tokenStore]);

  return isRestored;
}

function WhileSignedIn() {
  const { data: user } = useApiQuery(getMe);
  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);
  return <NotificationListener />;
}
