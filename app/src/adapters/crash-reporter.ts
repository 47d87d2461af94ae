import { reportCrash } from "@amrai/core/contract/crashes";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { noop } from "@tanstack/react-query";
import { Platform } from "react-native";
import { onApi } from "../api/address";
import { appVersion } from "../api/app-version";
import type { CrashReporter } from "../device/services";

/** A report waits under one of these until the server has it. */
const storageKeys = Array.from({ length: 10 }, (_, index) => `amrai.crash:${index}`);

/** A fault that comes back at every draw is reported once in each run of the app. */
const reported = new Set<string>();

/** Tells our own server. It doesn't use the app's client, which would add the session's token. */
export const crashReporter: CrashReporter = {
  async report(crash) {
    const body = JSON.stringify({ ...crash, platform: Platform.OS, appVersion });
    if (reported.has(body)) return;
    reported.add(body);
    const key = await keep(body).catch(noop);
    await send(body, key).catch(noop);
  },
  sendKept: () => sendKept().catch(noop),
};

async function keep(body: string) {
  const [key] = (await AsyncStorage.multiGet(storageKeys)).find(([, kept]) => !kept) ?? [];
  if (key) await AsyncStorage.setItem(key, body);
  return key;
}

async function sendKept() {
  for (const [key, body] of await AsyncStorage.multiGet(storageKeys)) {
    if (body) await send(body, key);
  }
}

async function send(body: string, key: string | undefined) {
  const headers = { "content-type": "application/json" };
  const { status } = await fetch(onApi(reportCrash.path), {
    method: reportCrash.method,
    headers,
    body,
  });
  if (key && status < 500) await AsyncStorage.removeItem(key);
}
