import type { SmsSender } from "../ports/sms";

interface TwilioAccess {
  /** Such as `https://api.twilio.com`. */
  apiUrl: string;
  accountSid: string;
  authToken: string;
  /** A number, a registered sender id, or a Messaging Service's SID. */
  from: string;
}

const timeoutMs = 10_000;

export function createTwilioSms({ apiUrl, accountSid, authToken, from }: TwilioAccess): SmsSender {
  const senderField = /^MG[\da-f]{32}$/i.test(from) ? "MessagingServiceSid" : "From";
  return {
    async send({ to, text }) {
      const response = await fetch(`${apiUrl}/2010-04-01/Accounts/${accountSid}/Messages.json`, {
        method: "POST",
        headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
        body: new URLSearchParams({ To: to, [senderField]: from, Body: text }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const reply = await response.text();
      if (response.ok) return;

      // Twilio's own message quotes the number, so only its code is passed on.
      const [, code = "none"] = /"code": *(\d+)/.exec(reply) ?? [];
      throw new Error(`Twilio answered ${response.status} (code ${code})`);
    },
  };
}
