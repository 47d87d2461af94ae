import { randomBytes } from "node:crypto";

/** Where the tests' clock starts, so that no result depends on the day or hour of the run. */
export const testStart = "2027-01-08T04:30:00Z";

export const testSettings = (databaseUrl: string) => ({
  DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: "10",
  PUBLIC_URL: "http://localhost:8081",
  SUPPORT_EMAIL: "help@example.com",
  SESSION_SECRET: randomBytes(32).toString("base64"),
  ENCRYPTION_KEYS: randomBytes(32).toString("base64"),
  TILE_URL: "http://localhost:4001/tiles/{z}/{x}/{y}.png",
  CLIENT_LIMIT_SCALE: "1000000",
  LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
});
