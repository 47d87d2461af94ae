import { createTransport } from "nodemailer";
import type { MailSender } from "../ports/mail";

interface SmtpAccess {
  /** Such as `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
  /** Refuses to send unless the connection is encrypted. */
  requireTLS: boolean;
}

const timeoutMs = 10_000;

export function createSmtpMail({ url, from, requireTLS }: SmtpAccess): MailSender {
  const transport = createTransport({
    url,
    requireTLS,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({ to, ...content }) {
      await transport
        .sendMail({
          ...content,
          from: { name: "Amrai", address: from },
          to: { name: "", address: to },
        })
        .catch(withoutAddress);
    },
  };
}

/** A mail server's refusal quotes the recipient, and errors end up in logs and in the job queue. */
function withoutAddress(error: unknown): never {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  throw new Error(`The mail server didn't take a message: ${[code, responseCode].join(" ")}`);
}
