import { reportCrash } from "@amrai/core/contract/crashes";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { noop } from "@tanstack/react-query";
import { Platform } from "react-native";
import { onApi } from "../api/address";
import { appVersion } from "../api/app-version";
import type { CrashReporter } from "../device/services";

/** A report waits in one of these until the server has it. */
const places = Array.from({ length: 10 }, (_, place) => `amrai.crash:${place}`);

/** A fault that comes back at every draw is told once in each run of the app. */
const reported = new Set<string>();

/** Tells our own server. It passes by the app's client, which would add the session's token. */
export const crashReporter: CrashReporter = {
  async report(crash) {
    const body = JSON.stringify({ ...crash, platform: Platform.OS, appVersion });
    if (reported.has(body)) return;
    reported.add(body);
    const place = await keep(body).catch(noop);
    await send(body, place).catch(noop);
  },
  sendKept: () => sendKept().catch(noop),
};

async function keep(body: string) {
  const [place] = (await AsyncStorage.multiGet(places)).find(([, kept]) => !kept) ?? [];
  if (place) await AsyncStorage.setItem(place, body);
  return place;
}

async function sendKept() {
  for (const [place, body] of await AsyncStorage.multiGet(places)) {
    if (body) await send(body, place);
  }
}

async function send(body: string, place: string | undefined) {
  const headers = { "content-type": "application/json" };
  const { status } = await fetch(onApi(reportCrash.path), {
    method: reportCrash.method,
    headers,
    body,
  });
  if (place && status < 500) await AsyncStorage.removeItem(place);
}
