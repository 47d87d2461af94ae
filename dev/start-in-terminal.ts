import { runUntilSignalled } from "@amrai/server/platform/process";
import { startDevServer } from "./start-dev-server";

/** Starts the dev server as the environment says, and prints its addresses and every sign-in code. */
export async function startInTerminal() {
  const { env } = process;
  const lanHost = env.LAN_HOST || undefined;
  const appPort = env.APP_PORT || "8081";
  const dev = await runUntilSignalled(() =>
    startDevServer({
      databaseUrl: env.DATABASE_URL || "postgres://localhost/farmhouse_dev",
      port: Number(env.PORT || 4000),
      consolePort: Number(env.CONSOLE_PORT || 4001),
      lanHost,
      appUrl: env.WEB_ROOT ? undefined : `http://${lanHost ?? "localhost"}:${appPort}`,
      webRoot: env.WEB_ROOT,
      webhookSecret: env.RAZORPAY_WEBHOOK_SECRET || undefined,
      env,
    }),
  );

  dev.standIns.mail.onSend = ({ to, subject, text }) => printCode(to, `${subject}\n${text}`);
  dev.standIns.sms.onSend = ({ to, text }) => printCode(to, text);
  console.log(`
  API      ${dev.apiUrl}
  Console  ${dev.consoleUrl}  (sent mail, the clock, the payment gateway)

  Sign in as guest@example.com, owner@example.com, reviewer@example.com or anyone new.
  The owner's team is cohost@example.com, and a caretaker with the mobile 98765 00000.
  Sign-in codes print here.
`);
  return { ...dev, appPort, lanHost };
}

function printCode(to: string, message: string) {
  const [code] = /\b\d{6}\b/.exec(message) ?? [];
  if (code && /\bcode\b/i.test(message)) console.log(`  Code for ${to}: ${code}`);
}
