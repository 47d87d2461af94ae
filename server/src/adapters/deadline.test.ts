import { once } from "node:events";
import { createServer } from "node:net";
import type { AddressInfo } from "node:net";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { afterAll, describe, expect, it, vi } from "vitest";
import { createFeedFetcher } from "./feed-fetcher";
import { createGoogleVerifier } from "./google-verifier";
import { createS3Files } from "./s3-files";
import { createSmtpMail } from "./smtp-mail";
import { createTwilioSms } from "./twilio-sms";

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");

/** A service that says its opening, and then repeats a drip for ever. */
const service = { opening: "", drip: "", connections: 0 };
const server = createServer((socket) => {
  service.connections += 1;
  socket.resume().write(service.opening);
  const dripping = setInterval(() => socket.write(service.drip), 20);
  setTimeout(collectGarbage, 30);
  socket.on("error", () => {});
  socket.on("close", () => {
    clearInterval(dripping);
    service.connections -= 1;
  });
});
await once(server.listen(0, "127.0.0.1"), "listening");
afterAll(() => void server.close());

const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
const url = `http://${host}`;
vi.stubEnv("EXPO_BASE_URL", url); // The SDK reads it on import.
const { createExpoPush } = await import("./expo-push");

const ms = 300;
const s3 = { endpoint: url, region: "r", bucket: "b", accessKeyId: "k", secretAccessKey: "s" };
const smtp = { url: `smtp://${host}`, from: "stays@example.com", requireTLS: false };
const twilio = { apiUrl: url, accountSid: "AC1", authToken: "token", from: "AMRAIN" };
const feeds = { protocols: ["http:"], privateRanges: ["127.0.0.0/8"], timeoutSeconds: ms / 1000 };
const message = { to: "asha@example.com", subject: "Hi", text: "Hi", title: "Hi", body: "Hi" };

describe.each(
  Object.entries({
    S3: () => createS3Files(s3, ms).get("photos/any.jpg"),
    SMTP: () => createSmtpMail(smtp, ms).send(message),
    Twilio: () => createTwilioSms(twilio, ms).send(message),
    Expo: () => createExpoPush(undefined, ms).send([message]),
    Google: () => createGoogleVerifier({ webClientId: "ours", certsUrl: url }, ms).verify("a.b.c"),
    "a calendar's site": () => createFeedFetcher(feeds).fetch(url),
  }),
)("a call to %s ends at its deadline, and hangs up", (name, call) => {
  const opening = name === "SMTP" ? "220 ready\r\n" : "HTTP/1.1 200 OK\r\n\r\n";
  it.each([
    ["never comes", { opening: "", drip: "" }],
    ["trickles", { opening, drip: "250-more\r\n" }],
  ])("when the reply %s", async (_, manner) => {
    Object.assign(service, manner);
    await expect(call()).rejects.toThrow(/did not answer within|took too long/);
    await expect.poll(() => service.connections, { timeout: 10_000 }).toBe(0);
  });
});
