import got from "got";
import type { SmsSender } from "../ports/sms";
import { withDeadline } from "./deadline";

interface TwilioAccess {
  /** Such as `https://api.twilio.com`. */
  apiUrl: string;
  accountSid: string;
  authToken: string;
  /** A number, a registered sender id, or a Messaging Service's SID. */
  from: string;
}

export function createTwilioSms(access: TwilioAccess, deadlineMs = 10_000): SmsSender {
  const { apiUrl, accountSid, authToken, from } = access;
  const senderField = /^MG[\da-f]{32}$/i.test(from) ? "MessagingServiceSid" : "From";
  return {
    async send({ to, text }) {
      const response = await withDeadline("Twilio", deadlineMs, (signal) =>
        got.post(`${apiUrl}/2010-04-01/Accounts/${accountSid}/Messages.json`, {
          headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
          form: { To: to, [senderField]: from, Body: text },
          signal,
          throwHttpErrors: false,
        }),
      );
      if (response.ok) return;

      // Twilio's own message quotes the number, so only its code is passed on.
      const [, code = "none"] = /"code": *(\d+)/.exec(response.body) ?? [];
      throw new Error(`Twilio answered ${response.statusCode} (code ${code})`);
    },
  };
}
