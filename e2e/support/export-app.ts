import { execSync } from "node:child_process";
import path from "node:path";
import { workers } from "../../test/support/workers";

const devApp = path.join(import.meta.dirname, "../../dev/app");

export const webRoot = process.env.E2E_WEB_ROOT ?? path.join(devApp, "dist");

/** Every worker serves the same export. `E2E_WEB_ROOT` names an earlier one to use again. */
export default function exportApp() {
  if (process.env.E2E_WEB_ROOT) return;
  execSync(`npx expo export --platform web --no-minify --max-workers ${workers}`, {
    cwd: devApp,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  execSync("npx tsx ../../app/scripts/add-service-worker.mts dist", { cwd: devApp });
}
