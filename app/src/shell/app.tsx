import "../device/plural-rules";
import { getMe } from "@amrai/core/contract/accounts";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { NotificationListener } from "../account/inbox/notification-listener";
import { keepRepliesInLanguage, useAccountLanguage } from "../api/account-language";
import { useIsOutdated } from "../api/app-version";
import { useConfig } from "../api/config";
import { restoreLanguage, useLanguage } from "../api/language";
import { watchConnection } from "../api/online";
import { useApiQuery } from "../api/queries";
import { keepQueriesSaved, queryClient, restoreQueries } from "../api/query-client";
import { keepSessionSaved, restoreSession } from "../api/saved-session";
import { updateUser, useIsSignedIn, whenSignedOut } from "../api/session";
import { discardKeptFiles, discardLeftoverFiles } from "../device/picked-files";
import { Device } from "../device/services";
import type { DeviceServices, TokenStore } from "../device/services";
import { useReopening } from "../navigation/interruption";
import { useLiveMessages } from "../shared/messages/use-live-messages";
import { forgetDrafts, keepDraftsSaved, restoreDrafts } from "../ui/forms/drafts";
import { loadFonts } from "../ui/load-fonts";
import { CrashGuard, watchForCrashes } from "./crashes";
import { Navigation } from "./navigation";
import { Root } from "./root";
import { UpdateScreen } from "./update-screen";

export function App({ services }: { services: DeviceServices }) {
  const isSignedIn = useIsSignedIn();
  const isOutdated = useIsOutdated();
  useLanguage();
  useEffect(() => watchForCrashes(services.crashReporter), [services]);
  if (!useSavedState(services.tokenStore)) return null;
  return (
    <Device value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar />
          <CrashGuard>
            <Root>
              {isOutdated ? (
                <UpdateScreen />
              ) : (
                <Navigation>
                  <Config />
                  {isSignedIn && <WhileSignedIn />}
                </Navigation>
              )}
            </Root>
          </CrashGuard>
        </SafeAreaProvider>
      </QueryClientProvider>
    </Device>
  );
}

/** Reads back what the device has saved, and from then on keeps it saved. True once it is read. */
function useSavedState(tokenStore: TokenStore) {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    discardLeftoverFiles();
    const account = restoreSession(tokenStore).then(restoreQueries);
    const parts = [account, restoreDrafts(), restoreLanguage(), loadFonts()];
    // Whatever cannot be read is simply not there, and the app starts without it.
    void Promise.allSettled(parts).then(() => setRestored(true));
  }, [tokenStore]);

  useEffect(() => {
    if (!isRestored) return;
    const stops = [
      keepSessionSaved(tokenStore),
      keepQueriesSaved(),
      keepRepliesInLanguage(),
      keepDraftsSaved(),
      whenSignedOut(forgetDrafts),
      whenSignedOut(discardKeptFiles),
      whenSignedOut(discardLeftoverFiles),
      watchConnection(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isRestored, tokenStore]);

  return isRestored;
}

/** Asked for at the start, since it says where photos come from. */
function Config() {
  useConfig();
  return null;
}

function WhileSignedIn() {
  const { data: user } = useApiQuery(getMe);
  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);
  useAccountLanguage();
  useReopening();
  useLiveMessages();
  return <NotificationListener />;
}
