import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { bundleServer } from "../../scripts/bundle-server";
import { startBucket, startExpoServer } from "./loopback";
import { startSmtpServer } from "./smtp";
import type { Marketplace } from "./start-marketplace";

export type Deployment = Awaited<ReturnType<typeof deploy>>;
export type ServerProcess = Awaited<ReturnType<Deployment["start"]>>;

/** The production bundle on the marketplace's database and gateway, with loopback servers for the rest. */
export async function deploy(market: Marketplace) {
  const [main, smtp, bucket, expo] = await Promise.all([
    bundleServer({ name: `main-${randomUUID()}.js` }),
    startSmtpServer(),
    startBucket(),
    startExpoServer(),
  ]);
  const { access } = market.razorpay;
  const env = {
    ...process.env,
    ...market.env,
    PORT: "0",
    METRICS_PORT: "0",
    LOG_LEVEL: "info",
    WEB_ROOT: "none",
    RAZORPAY_API_URL: access.apiUrl,
    RAZORPAY_KEY_ID: access.keyId,
    RAZORPAY_KEY_SECRET: access.keySecret,
    RAZORPAY_WEBHOOK_SECRET: access.webhookSecrets[0],
    RAZORPAY_CALLS_PER_SECOND: String(access.callsPerSecond),
    RAZORPAYX_ACCOUNT_NUMBER: access.accountNumber,
    SMTP_URL: smtp.url,
    MAIL_FROM: "stays@example.com",
    S3_ENDPOINT: bucket.url,
    S3_BUCKET: "amrai",
    S3_ACCESS_KEY_ID: "key",
    S3_SECRET_ACCESS_KEY: "secret",
    EXPO_BASE_URL: expo.url,
    GOOGLE_WEB_CLIENT_ID: market.google.clientId,
    GOOGLE_CERTS_URL: market.google.certsUrl,
  };
  const killers: (() => unknown)[] = [];

  /** Resolves once the process says that it has started. */
  async function start(settings: Record<string, string> = {}) {
    const child = spawn(process.execPath, [main], {
      env: { ...env, ...settings },
      stdio: ["ignore", "pipe", "inherit"],
    });
    const exitCode = once(child, "exit").then(([code]) => code as number | null);
    const stop = (signal: NodeJS.Signals = "SIGTERM") => (child.kill(signal), exitCode);
    killers.push(() => stop("SIGKILL"));

    const log: string[] = [];
    const started = await new Promise<{ url: string; metricsUrl: string }>((resolve, reject) => {
      createInterface(child.stdout).on("line", (line) => {
        log.push(line);
        if (line.includes('"msg":"Started"')) resolve(JSON.parse(line));
      });
      exitCode.then((code) => reject(new Error(`The server ended with ${code}`)));
    });
    return { url: started.url, metricsUrl: started.metricsUrl, log, stop };
  }

  return {
    smtp,
    bucket,
    expo,
    start,
    /** Runs to its end. A failure throws, with `code` and `stderr`. */
    run: (command: string[], settings: Record<string, string | undefined> = {}) =>
      promisify(execFile)(process.execPath, [main, ...command], { env: { ...env, ...settings } }),
    async close() {
      await Promise.all(killers.map((kill) => kill()));
      for (const server of [smtp, bucket, expo]) server.close();
      await Promise.all([rm(main), rm(`${main}.map`)]);
    },
  };
}
