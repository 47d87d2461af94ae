import { createAppleSignIn } from "./adapters/apple-sign-in";
import { createExpoPush } from "./adapters/expo-push";
import { createFeedFetcher } from "./adapters/feed-fetcher";
import { createGoogleVerifier } from "./adapters/google-verifier";
import { createRazorpayPayments } from "./adapters/razorpay/payments";
import { createRazorpayPayouts } from "./adapters/razorpay/payouts";
import { createS3Files } from "./adapters/s3-files";
import { createSmtpMail } from "./adapters/smtp-mail";
import { createTwilioSms } from "./adapters/twilio-sms";
import { createServer } from "./create-server";
import { exitWithReason, runUntilSignalled } from "./platform/process";
import type { Services } from "./ports/services";
import { runCommand } from "./production/run-command";
import { isLoopback, readProductionSettings, type ProductionSettings } from "./production/settings";
import { startServing } from "./production/start-serving";

const command = process.argv.slice(2);
if (command.length > 0) {
  const open = () => openServer(readProductionSettings(process.env));
  console.log(await runCommand(command, open).catch(exitWithReason));
} else {
  await runUntilSignalled(async () => {
    const settings = readProductionSettings(process.env);
    return startServing(await openServer(settings), settings);
  });
}

function openServer(settings: ProductionSettings) {
  return createServer(settings, realServices(settings));
}

function realServices(settings: ProductionSettings): Services {
  const { RAZORPAY_WEBHOOK_SECRET: current, RAZORPAY_PREVIOUS_WEBHOOK_SECRET: previous } = settings;
  const razorpay = {
    apiUrl: settings.RAZORPAY_API_URL,
    keyId: settings.RAZORPAY_KEY_ID,
    keySecret: settings.RAZORPAY_KEY_SECRET,
    webhookSecrets: previous ? [current, previous] : [current],
    callsPerSecond: settings.RAZORPAY_CALLS_PER_SECOND,
    accountNumber: settings.RAZORPAYX_ACCOUNT_NUMBER,
  };
  return {
    clock: { now: () => new Date() },
    payments: createRazorpayPayments(razorpay),
    payouts: createRazorpayPayouts(razorpay),
    mail: createSmtpMail({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
      requireTLS: !isLoopback(settings.SMTP_URL),
    }),
    sms: smsIfSet(settings),
    push: createExpoPush(settings.EXPO_ACCESS_TOKEN),
    files: createS3Files({
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      bucket: settings.S3_BUCKET,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    }),
    google: googleIfSet(settings),
    apple: appleIfSet(settings),
    feeds: createFeedFetcher(),
  };
}

function smsIfSet(settings: ProductionSettings) {
  const {
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_AUTH_TOKEN: authToken,
    TWILIO_FROM: from,
  } = settings;
  if (!accountSid || !authToken || !from) return undefined;
  return createTwilioSms({ apiUrl: settings.TWILIO_API_URL, accountSid, authToken, from });
}

function appleIfSet(settings: ProductionSettings) {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = settings;
  if (!teamId || !keyId || !privateKey) return undefined;
  const { APPLE_API_URL: apiUrl, APPLE_CLIENT_ID: clientId } = settings;
  return createAppleSignIn({ apiUrl, clientId, teamId, keyId, privateKey });
}

function googleIfSet(settings: ProductionSettings) {
  if (!settings.GOOGLE_WEB_CLIENT_ID) return undefined;
  return createGoogleVerifier({
    webClientId: settings.GOOGLE_WEB_CLIENT_ID,
    iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
    certsUrl: settings.GOOGLE_CERTS_URL,
  });
}
