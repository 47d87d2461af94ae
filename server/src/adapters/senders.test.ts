import { describe, expect, it, onTestFinished, vi } from "vitest";
import { startGoogleStandIn } from "../../../dev/stand-ins/google";
import { serveOnLoopback, startExpoServer } from "../../../test/support/loopback";
import { startSmtpServer } from "../../../test/support/smtp";
import { createGoogleVerifier } from "./google-verifier";
import { createSmtpMail } from "./smtp-mail";
import { createTwilioSms } from "./twilio-sms";

async function forThisTest<Started extends { close(): unknown }>(starting: Promise<Started>) {
  const started = await starting;
  onTestFinished(async () => void (await started.close()));
  return started;
}

describe("SMTP", () => {
  const from = "stays@example.com";
  const mail = { to: "asha@example.com", subject: "आम का बाग़: ₹34,650.00", text: "See you soon." };

  it("signs in and sends, and a line break in the subject adds no recipient", async () => {
    const { url, inbox } = await forThisTest(startSmtpServer());
    const subject = `${mail.subject}\r\nBcc: other@example.com`;
    await createSmtpMail({ url, from, requireTLS: false }).send({ ...mail, subject });
    expect(inbox).toEqual([
      {
        recipients: ["asha@example.com"],
        from: '"Amrai" <stays@example.com>',
        subject: `${mail.subject} Bcc: other@example.com`,
        text: "See you soon.\n",
      },
    ]);
  });

  it("reports a refusal without the address", async () => {
    const { url } = await forThisTest(startSmtpServer());
    const sender = createSmtpMail({ url, from, requireTLS: false });
    await expect(sender.send({ ...mail, to: "nobody@example.com" })).rejects.toThrow(
      /^[^@]*EENVELOPE 550$/,
    );
  });

  it("sends nothing in the clear when TLS is required", async () => {
    const { url, inbox } = await forThisTest(startSmtpServer());
    await expect(createSmtpMail({ url, from, requireTLS: true }).send(mail)).rejects.toThrow(
      "ETLS",
    );
    expect(inbox).toEqual([]);
  });
});

describe("Twilio", () => {
  const access = { accountSid: "AC123", authToken: "token" };
  const sms = { to: "+919876543210", text: "Your code is 123456 & no more" };

  it.each([
    ["From", "AMRAIN"],
    ["MessagingServiceSid", `MG${"a1".repeat(16)}`],
  ])("posts a message with its %s", async (field, from) => {
    const twilio = await forThisTest(serveOnLoopback(() => ({ status: "queued" })));
    await createTwilioSms({ ...access, apiUrl: twilio.url, from }).send(sms);
    const { url, headers, body } = twilio.requests[0]!;
    expect(url).toBe("/2010-04-01/Accounts/AC123/Messages.json");
    expect(headers.authorization).toBe("Basic QUMxMjM6dG9rZW4=");
    expect(Object.fromEntries(new URLSearchParams(String(body)))).toEqual({
      To: sms.to,
      Body: sms.text,
      [field]: from,
    });
  });

  it("reports a refusal without the number", async () => {
    const refusal = JSON.stringify({ code: 21211, message: `${sms.to} is not valid` });
    const twilio = await forThisTest(
      serveOnLoopback((_, reply) => reply.writeHead(400).end(refusal)),
    );
    const sending = createTwilioSms({ ...access, apiUrl: twilio.url, from: "AMRAIN" }).send(sms);
    await expect(sending).rejects.toThrow(/^Twilio answered 400 \(code 21211\)$/);
  });
});

describe("Expo push", () => {
  it("sends in hundreds, and tells dead tokens from other failures in tickets and receipts", async () => {
    const expo = await forThisTest(startExpoServer());
    vi.stubEnv("EXPO_BASE_URL", expo.url); // The SDK reads it on import.
    const push = (await import("./expo-push")).createExpoPush("access-token");

    const tokens = [...Array.from({ length: 148 }, (_, index) => `phone ${index}`), "dead", "huge"];
    const tickets = await push.send(tokens.map((to) => ({ to, title: "Booked", body: "Enjoy" })));
    expect(tickets.slice(147)).toEqual([
      { status: "accepted", id: "ticket for phone 147" },
      { status: "dead_token" },
      { status: "failed", cause: "MessageTooBig" },
    ]);
    const batches = expo.requests.map(({ body }) => JSON.parse(String(body)));
    expect(new Set(batches.map(({ length }) => length))).toEqual(new Set([100, 50]));
    expect(batches[0][0]).toMatchObject({ title: "Booked", channelId: "bookings" });
    expect(expo.requests[0]!.headers.authorization).toBe("Bearer access-token");

    expect(await push.receipts(["fine", "dead", "huge"])).toEqual([
      { ticketId: "fine", status: "delivered" },
      { ticketId: "dead", status: "dead_token" },
      { ticketId: "huge", status: "failed", cause: "MessageTooBig" },
    ]);
  });
});

describe("Google", () => {
  async function startVerifier() {
    const google = await forThisTest(startGoogleStandIn());
    const { clientId: webClientId, certsUrl } = google;
    const verifier = createGoogleVerifier({ webClientId, iosClientId: "our-ios-app", certsUrl });
    const verify = async (claims: object) =>
      verifier.verify(await google.signToken({ email: "Asha@Gmail.com", ...claims }));
    return { verifier, verify };
  }

  it("vouches for an address only where Google runs the mailbox", async () => {
    const { verify } = await startVerifier();
    expect(await verify({ sub: "42", name: "Asha Rao", aud: "our-ios-app" })).toEqual({
      subject: "42",
      email: "asha@gmail.com",
      vouchesForEmail: true,
      name: "Asha Rao",
    });
    const vouches = async (claims: object) =>
      (await verify({ email: "asha@example.com", ...claims }))?.vouchesForEmail;
    expect(await vouches({})).toBe(false);
    expect(await vouches({ hd: "example.com" })).toBe(true);
    expect(await vouches({ hd: "example.com", email_verified: false })).toBe(false);
  });

  it("refuses a token for another client, from another issuer, expired, or signed by another key", async () => {
    const { verifier, verify } = await startVerifier();
    expect(await verify({ aud: "another-app.apps.googleusercontent.com" })).toBeNull();
    expect(await verify({ iss: "https://accounts.example.com" })).toBeNull();
    expect(await verify({ exp: Math.floor(Date.now() / 1000) - 600 })).toBeNull();
    const stranger = await forThisTest(startGoogleStandIn());
    expect(await verifier.verify(await stranger.signToken({ email: "asha@gmail.com" }))).toBeNull();
    expect(await verifier.verify("not a token")).toBeNull();
  });

  it("throws, and refuses nobody, when the keys can't be fetched", async () => {
    const broken = await forThisTest(serveOnLoopback((_, reply) => reply.writeHead(404).end()));
    const verifier = createGoogleVerifier({ webClientId: "ours", certsUrl: broken.url });
    await expect(verifier.verify("a.b.c")).rejects.toThrow("verification certificates");
  });
});
