import type { SmsSender } from "../ports/sms";
import { callService, formPost } from "./call-service";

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
  const url = `${apiUrl}/2010-04-01/Accounts/${accountSid}/Messages.json`;
  const headers = { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` };
  const senderField = /^MG[\da-f]{32}$/i.test(from) ? "MessagingServiceSid" : "From";
  return {
    async send({ to, text }) {
      const fields = { To: to, [senderField]: from, Body: text };
      const response = await callService("Twilio", deadlineMs, formPost(url, fields, headers));
      if (response.ok) return;

      // Twilio's own message quotes the number, so only its code is passed on.
      const [, code = "none"] = /"code": *(\d+)/.exec(response.body.toString()) ?? [];
      throw new Error(`Twilio answered ${response.status} (code ${code})`);
    },
  };
}
