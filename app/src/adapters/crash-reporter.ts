import { reportCrash } from "@amrai/core/contract/crashes";
import { noop } from "@tanstack/react-query";
import { Platform } from "react-native";
import { onApi } from "../api/address";
import { appVersion } from "../api/app-version";
import type { CrashReporter } from "../device/services";

/** A fault that comes back at every draw is told once in each run of the app. */
const reported = new Set<string>();

/** Tells our own server. It passes by the app's client, which would add the session's token. */
export const crashReporter: CrashReporter = {
  async report(crash) {
    const body = JSON.stringify({ ...crash, platform: Platform.OS, appVersion });
    if (reported.has(body)) return;
    reported.add(body);
    const headers = { "content-type": "application/json" };
    await fetch(onApi(reportCrash.path), { method: reportCrash.method, headers, body }).catch(noop);
  },
};
