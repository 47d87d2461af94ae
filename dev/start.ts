import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { startInTerminal } from "./start-in-terminal";

const { apiUrl, consoleUrl, appPort, lanHost, server } = await startInTerminal();
console.log(`  Open the app at ${server.deps.settings.PUBLIC_URL}\n`);

const devApp = path.join(import.meta.dirname, "app");
const expoCli = createRequire(path.join(devApp, "package.json")).resolve("expo/bin/cli");
const expo = spawn(
  process.execPath,
  [expoCli, "start", "--port", appPort, lanHost ? "--lan" : "--localhost"],
  {
    cwd: devApp,
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_CONSOLE_URL: consoleUrl,
    },
  },
);

// Expo reads the keyboard, so Ctrl+C may reach it alone. Whichever ends first ends the other.
expo.on("exit", (code) => {
  process.exitCode = code ?? 0;
  process.kill(process.pid, "SIGTERM");
});
process.on("exit", () => expo.kill());
