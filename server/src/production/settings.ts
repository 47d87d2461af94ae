import { isAscii } from "node:buffer";
import { email } from "@amrai/core/fields";
import { adjusted, integer, object, oneOf, skippable, string } from "@amrai/core/schema";
import type { Infer, Schema } from "@amrai/core/schema";
import { readEnvironment, serverSettings, webAddress, withDefault } from "../platform/settings";

const isSecure = (address: string) => address.startsWith("https://") || isLoopback(address);
const secureAddress = withRule(webAddress, isSecure, "Give an address that starts with https://.");

const secret = withRule(
  string(),
  (text) => text.length >= 32 && new Set(text).size >= 10 && !text.includes(" "),
  "Give 32 or more random characters: openssl rand -base64 32",
);

const neededWith = (other: string, setting: Schema<string> = string()) =>
  adjusted(skippable(setting), (text, joi) =>
    text.when(other, { is: joi.exist(), then: joi.required() }),
  );

/** Many hosts can't keep a line break in a setting, so `\n` stands for one. */
const privateKey = withRule(
  adjusted(string(), (text) => text.replace(/\\n/g, "\n")),
  (text) => /^-----BEGIN PRIVATE KEY-----\s[\s\w+/=]+-----END PRIVATE KEY-----\s*$/.test(text),
  "Give the whole text of the .p8 file that Apple let you download.",
);

/** Razorpay allows an account 5 to 10 calls a second, and guests' own calls come on top. */
export const usualCallsPerSecond = 4;

const schema = object({
  ...serverSettings,
  PUBLIC_URL: secureAddress,
  PHOTO_CDN_URL: withDefault(secureAddress, ""),
  COMPANY_GSTINS: adjusted(serverSettings.COMPANY_GSTINS, (text, joi) =>
    text.when("RAZORPAY_KEY_ID", {
      is: joi
        .string()
        .pattern(/^rzp_live_/)
        .required(),
      then: joi.required().messages({
        "any.required":
          "A live Razorpay key takes real money, which is taxed. Give the company's GSTIN, with COMPANY_NAME, COMPANY_ADDRESS and COMPANY_SIGNATORY.",
      }),
    }),
  ),
  SESSION_SECRET: secret,
  ENCRYPTION_KEYS: withRule(
    serverSettings.ENCRYPTION_KEYS,
    (keys) => !isAscii(Buffer.from(keys.split(",", 1).join(), "base64")),
    "Give 32 random bytes in base64: openssl rand -base64 32",
  ),
  TILE_URL: withRule(
    serverSettings.TILE_URL,
    (address) => isSecure(address) && address.includes("{z}"),
    "Give an address like https://tiles.example.com/{z}/{x}/{y}.png",
  ),

  ROLE: withDefault(oneOf(["both", "api", "worker"]), "both"),
  /** The exported web app, or `none` to serve the API alone. */
  WEB_ROOT: withDefault(string(), "app/dist/web"),
  METRICS_HOST: withDefault(string(), "127.0.0.1"),
  METRICS_PORT: skippable(integer(0, 65_535)),

  RAZORPAY_API_URL: withDefault(secureAddress, "https://api.razorpay.com/v1"),
  RAZORPAY_KEY_ID: adjusted(string(), (text) =>
    text
      .pattern(/^rzp_(live|test)_\w+$/)
      .message("Give the key id from Razorpay's dashboard, which starts with rzp_."),
  ),
  RAZORPAY_KEY_SECRET: string(),
  RAZORPAY_WEBHOOK_SECRET: secret,
  RAZORPAY_PREVIOUS_WEBHOOK_SECRET: skippable(string()),
  RAZORPAY_CALLS_PER_SECOND: withDefault(integer(1, 1_000_000), usualCallsPerSecond),
  RAZORPAYX_ACCOUNT_NUMBER: string(),

  SMTP_URL: adjusted(string(), (text) =>
    text
      .uri({ scheme: ["smtp", "smtps"] })
      .message("Give an address like smtps://user:password@smtp.example.com"),
  ),
  MAIL_FROM: email,

  S3_ENDPOINT: webAddress,
  S3_REGION: withDefault(string(), "ap-south-1"),
  S3_BUCKET: string(),
  S3_ACCESS_KEY_ID: string(),
  S3_SECRET_ACCESS_KEY: string(),

  EXPO_ACCESS_TOKEN: skippable(string()),

  GOOGLE_WEB_CLIENT_ID: skippable(string()),
  GOOGLE_IOS_CLIENT_ID: skippable(string()),
  GOOGLE_CERTS_URL: withDefault(secureAddress, "https://www.googleapis.com/oauth2/v1/certs"),

  APPLE_API_URL: withDefault(secureAddress, "https://appleid.apple.com"),
  APPLE_CLIENT_ID: withDefault(string(), "com.amrai.app"),
  APPLE_KEY_ID: skippable(string()),
  APPLE_TEAM_ID: neededWith("APPLE_KEY_ID"),
  APPLE_PRIVATE_KEY: neededWith("APPLE_KEY_ID", privateKey),

  TWILIO_API_URL: withDefault(secureAddress, "https://api.twilio.com"),
  TWILIO_ACCOUNT_SID: skippable(string()),
  TWILIO_AUTH_TOKEN: neededWith("TWILIO_ACCOUNT_SID"),
  TWILIO_FROM: neededWith("TWILIO_ACCOUNT_SID"),
});

export type ProductionSettings = Infer<typeof schema>;

/** The server's own settings, held to production's standards, and those of every adapter. */
export const readProductionSettings = (env: NodeJS.ProcessEnv) => readEnvironment(schema, env);

/** Traffic that never leaves the machine needs no encryption. */
export function isLoopback(address: string) {
  return ["localhost", "127.0.0.1", "[::1]"].includes(URL.parse(address)?.hostname ?? "");
}

function withRule(
  base: Schema<string>,
  rule: (text: string) => boolean,
  advice: string,
): Schema<string> {
  return adjusted(base, (setting) =>
    setting.custom((text: string, helpers) =>
      rule(text) ? text : helpers.message({ custom: "{#advice}" }, { advice }),
    ),
  );
}
