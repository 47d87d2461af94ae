import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createAppleSignIn } from "@amrai/server/adapters/apple-sign-in";
import { createFeedFetcher } from "@amrai/server/adapters/feed-fetcher";
import { createGoogleVerifier } from "@amrai/server/adapters/google-verifier";
import { createRazorpayPayments } from "@amrai/server/adapters/razorpay/payments";
import { createRazorpayPayouts } from "@amrai/server/adapters/razorpay/payouts";
import type { Mail } from "@amrai/server/ports/mail";
import type { Services } from "@amrai/server/ports/services";
import type { Sms } from "@amrai/server/ports/sms";
import { startAppleStandIn } from "./apple";
import { createMovableClock, type ClockOptions } from "./clock";
import { createDiskFiles } from "./disk-files";
import { startGoogleStandIn } from "./google";
import { PushRecorder } from "./push";
import { startRazorpayStandIn, type RazorpayOptions } from "./razorpay/start-razorpay";
import { Recorder } from "./recorder";

export interface StandInOptions extends ClockOptions, RazorpayOptions {
  /** Keeps files, the gateway's books and the clock's offset. Without it, `close` erases them. */
  dataFolder?: string;
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

/** Everything that the server needs from outside, on this computer, and the handles that steer it. */
export async function startStandIns(options: StandInOptions = {}) {
  const { dataFolder } = options;
  const folder = dataFolder ?? (await mkdtemp(path.join(tmpdir(), "amrai-")));
  const filesFolder = path.join(folder, "files");
  await mkdir(filesFolder, { recursive: true });

  const clock = createMovableClock(path.join(folder, "clock-offset"), options);
  const journal = dataFolder && path.join(dataFolder, "razorpay.jsonl");
  const razorpay = await startRazorpayStandIn(clock, { ...options, journal });
  const google = await startGoogleStandIn();
  const apple = await startAppleStandIn();
  const mail = new Recorder<Mail>();
  const sms = new Recorder<Sms>();
  const push = new PushRecorder();

  const services: Services = {
    clock,
    payments: createRazorpayPayments(razorpay.access),
    payouts: createRazorpayPayouts(razorpay.access),
    mail,
    sms,
    push: push.sender,
    files: createDiskFiles(filesFolder),
    google: createGoogleVerifier({ webClientId: google.clientId, certsUrl: google.certsUrl }),
    apple: createAppleSignIn(apple.access),
    feeds: createFeedFetcher({
      protocols: ["https:", "http:"],
      privateRanges: ["127.0.0.0/8", "::1/128"],
    }),
  };

  async function close() {
    await Promise.all([razorpay.close(), google.close(), apple.close()]);
    if (!dataFolder) await rm(folder, { recursive: true, force: true });
  }

  return { services, clock, razorpay, google, apple, mail, sms, push, filesFolder, close };
}
