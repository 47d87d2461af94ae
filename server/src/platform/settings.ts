import { userInfo } from "node:os";
import { versionPattern } from "@amrai/core/app-version";
import { rupees } from "@amrai/core/money";
import {
  adjusted,
  boolean,
  ignoringOthers,
  integer,
  object,
  oneOf,
  parsed,
  skippable,
  string,
} from "@amrai/core/schema";
import type { Infer, Schema } from "@amrai/core/schema";
import { email, line } from "@amrai/core/fields";
import { gstinProblem, registrationKind } from "@amrai/core/tax/gstin";
import { validate } from "@amrai/core/validate";
import { StartupError } from "./errors";

export const withDefault = <T extends string | number | boolean>(
  schema: Schema<T>,
  value: NoInfer<T>,
): Schema<T> => adjusted(schema, (base) => base.empty("").optional().default(value));

export const webAddress = adjusted(string(), (text) =>
  text
    .uri({ scheme: ["http", "https"] })
    .message("Give an address that starts with https://.")
    .replace(/\/+$/, ""),
);

const key = "[A-Za-z0-9+/]{43}=";

export const databaseSettings = {
  DATABASE_URL: string(2000),
  DATABASE_POOL_SIZE: withDefault(integer(4, 200), 12),
  /** Turn off behind a pooler that does not carry named statements. */
  DATABASE_NAMED_STATEMENTS: withDefault(boolean, true),
};

const network = adjusted(string(), (text) => text.trim().ip({ cidr: "optional" }));
const isNetworks = (list: string) =>
  list.split(",").every((each) => !validate(network, each).fields);
const proxyAdvice =
  "Give your proxies' addresses or ranges, separated by commas, like 127.0.0.1, 10.0.0.0/8. With no proxy, give none";

/**
 * Only a proxy on this machine can reach a server on loopback. Anywhere else there is no safe guess:
 * believing nobody puts all users under one limit, and believing anybody lets them choose an address.
 */
const proxies = adjusted(
  parsed((list) => (list === "none" || isNetworks(list) ? list : undefined), proxyAdvice),
  (list, joi) =>
    list.empty("").when("HOST", {
      is: joi.string().pattern(/^(localhost|::1|127(\.\d+){3})$/),
      then: joi.optional().default("127.0.0.0/8, ::1"),
      otherwise: joi.any().messages({ "any.required": proxyAdvice }),
    }),
);

const detail = skippable(line(1, 300));

const onInvoices = adjusted(detail, (text, joi) =>
  text.when("COMPANY_GSTINS", {
    is: joi.exist(),
    then: joi.required().messages({ "any.required": "Tax is on, and its documents need this." }),
  }),
);

/** Each GSTIN may be followed by its own address, if that is not the company's. */
export const readGstins = (text: string) =>
  text
    .trim()
    .split(/[\s,;]+(?=\d\d[a-z]{4}[a-z\d]{7,11}\b)/i)
    .map((part) => {
      const [, gstin = "", address = ""] = /^(\w*)[\s:,;]*(.*?)[\s,;]*$/s.exec(part) ?? [];
      return { gstin: gstin.toUpperCase(), address };
    });

const gstins = adjusted(string(20_000), (setting) =>
  setting.custom((text: string, helpers) => {
    const given = readGstins(text).map(({ gstin }) => gstin);
    for (const gstin of given) {
      const problem = gstinProblem(gstin);
      if (problem) return helpers.message({ custom: `${gstin}: ${problem}` });
    }
    const hasRegular = given.some((gstin) => registrationKind(gstin) === "Z");
    return hasRegular ? text : helpers.message({ custom: "Give the regular GSTIN too." });
  }),
);

/** What the public pages say of the company. The server starts without them, and warns. */
export const companySettings = {
  COMPANY_NAME: onInvoices,
  COMPANY_ADDRESS: onInvoices,
  COMPANY_CIN: detail,
  SUPPORT_LANDLINE: detail,
  SUPPORT_MOBILE: detail,
  GRIEVANCE_OFFICER: detail,
  GRIEVANCE_DESIGNATION: detail,
  GRIEVANCE_EMAIL: skippable(email),
  GRIEVANCE_LANDLINE: detail,
  GRIEVANCE_MOBILE: detail,
};

/** What the server itself reads from the environment. An entry point adds its adapters' settings. */
export const serverSettings = {
  ...databaseSettings,
  HOST: withDefault(string(), "127.0.0.1"),
  PORT: withDefault(integer(0, 65_535), 4000),
  /** Where people open the app; links in mail start with it. */
  PUBLIC_URL: webAddress,
  SUPPORT_EMAIL: email,
  ...companySettings,
  /** Turns tax on. The first regular one is the home registration. */
  COMPANY_GSTINS: skippable(gstins),
  /** Who signs credit notes. */
  COMPANY_SIGNATORY: onInvoices,
  SESSION_SECRET: adjusted(string(), (text) =>
    text.min(32).message("Give 32 or more characters: openssl rand -base64 32"),
  ),
  /** Separated by commas. The first encrypts, and any of them decrypts. */
  ENCRYPTION_KEYS: adjusted(string(), (text) =>
    text
      .pattern(new RegExp(`^${key}(, ?${key})*$`))
      .message("Give 32 random bytes in base64: openssl rand -base64 32"),
  ),
  /** A CDN that fetches `/v1/photos/…` from this server. The app then loads photos from it. */
  PHOTO_CDN_URL: withDefault(webAddress, ""),
  TILE_URL: string(),
  TILE_ATTRIBUTION: withDefault(string(), "© OpenStreetMap contributors"),
  PAYMENT_LIMIT_PAISE: withDefault(integer(100), rupees(5_00_000)),
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed, separated by commas. */
  TRUSTED_PROXIES: proxies,
  /** Multiplies every limit that is counted by client address. */
  CLIENT_LIMIT_SCALE: withDefault(integer(1, 1_000_000), 1),
  /** The most texts that all processes together send in a day. */
  SMS_DAILY_LIMIT: withDefault(integer(0, 10_000_000), 2000),
  /** How many apps one process keeps a live connection to. Any more ask for their messages instead. */
  LIVE_CONNECTIONS: withDefault(integer(0), 10_000),
  /** An older app is asked to update. */
  MIN_APP_VERSION: withDefault(
    adjusted(string(), (text) => text.pattern(versionPattern).message("Give a version like 1.1.0")),
    "1.0.0",
  ),
  LOG_LEVEL: withDefault(oneOf(["silent", "error", "warn", "info", "debug"]), "info"),
};

const schema = object(serverSettings);
export type Settings = Infer<typeof schema>;
export type DatabaseSettings = Pick<Settings, keyof typeof databaseSettings>;

export const readSettings = (env: NodeJS.ProcessEnv): Settings => readEnvironment(schema, env);

/** Names every missing or weak setting at once. */
export function readEnvironment<T>(wanted: Schema<T>, env: NodeJS.ProcessEnv): T {
  const result = validate(ignoringOthers(wanted), { ...env });
  if (!result.fields) return result.value;
  const lines = Object.entries(result.fields).map(([name, problem]) => `  ${name}: ${problem}`);
  throw new StartupError(["These settings need fixing:", ...lines.sort()].join("\n"));
}

/** With no user in the address pg reads `USER`, which a service manager may leave unset. */
export function withDatabaseUser(address: string): string {
  const url = URL.parse(address);
  if (!url?.host || url.username || url.searchParams.has("user")) return address;
  url.username = process.env.PGUSER ?? userInfo().username;
  return url.href;
}
