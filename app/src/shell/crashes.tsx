import { mostFrames } from "@amrai/core/contract/crashes";
import { t } from "@amrai/core/translate";
import { onlineManager } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import type { ReactNode } from "react";
import { queryClient } from "../api/query-client";
import { useDevice } from "../device/services";
import type { Crash, CrashReporter } from "../device/services";
import { onUncaughtError } from "../device/uncaught-errors";
import type { ScreenName } from "../navigation/params";
import { screens } from "../navigation/screens";
import { EmptyState } from "../ui/empty-state";
import { ErrorBoundary } from "../ui/error-boundary";
import { Screen } from "../ui/screen";

/** Keeps a fault in one screen from taking the tabs and the way back with it, and reports it. */
export function CrashGuard({ screen, children }: { screen?: ScreenName; children: ReactNode }) {
  const { crashReporter } = useDevice();

  function onError(error: Error) {
    // The fault may have come before any screen could take the splash away.
    hideSplash();
    void crashReporter.report(describeCrash(error, screen));
  }

  const fallback = (drawAgain: () => void) => {
    function retry() {
      // A reply that the screen could not draw would otherwise be handed to it again.
      if (onlineManager.isOnline()) void queryClient.resetQueries();
      drawAgain();
    }
    return (
      <Screen title={screen && screens[screen].title}>
        <EmptyState
          drawing="signpost"
          title={t("Something went wrong")}
          message={t("This page ran into a problem. Your bookings and payments are not affected.")}
          action={{ label: t("Try again"), onPress: retry }}
        />
      </Screen>
    );
  };
  return <ErrorBoundary {...{ onError, fallback }}>{children}</ErrorBoundary>;
}

/** Reports the faults that no screen catches, and those that had to wait for a signal. */
export function watchForCrashes(reporter: CrashReporter): () => void {
  void reporter.sendKept();
  const stops = [
    onlineManager.subscribe((isOnline) => isOnline && void reporter.sendKept()),
    onUncaughtError((error) => reporter.report(describeCrash(error))),
  ];
  return () => stops.forEach((stop) => stop());
}

/** An error's message can quote what someone typed, so only its type and its place in the code go. */
function describeCrash(thrown: unknown, screen?: ScreenName): Crash {
  if (!(thrown instanceof Error)) return { type: typeof thrown, frames: [], screen };
  const calls = (thrown.stack ?? "").replace(`: ${thrown.message}`, "");
  const frames = calls.match(/[\w.-]{1,100}:\d+:\d+(?=\)?$)/gm) ?? [];
  return { type: thrown.name.replace(/\W/g, ""), frames: frames.slice(0, mostFrames), screen };
}
