import { Socket } from "node:net";
import { createTransport } from "nodemailer";
import type { MailSender } from "../ports/mail";
import { withDeadline } from "./deadline";

interface SmtpAccess {
  /** Such as `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
  /** Refuses to send unless the connection is encrypted. */
  requireTLS: boolean;
}

export function createSmtpMail(access: SmtpAccess, deadlineMs = 15_000): MailSender {
  const { url, from, requireTLS } = access;
  return {
    send: ({ to, ...content }) =>
      withDeadline("The mail server", deadlineMs, async (signal) => {
        // Nodemailer can't be told to stop, but it connects through a socket that we can close.
        const socket = new Socket();
        signal.addEventListener("abort", () => socket.destroy());
        const transport = createTransport({ url, requireTLS, socket });
        await transport
          .sendMail({
            ...content,
            from: { name: "Amrai", address: from },
            to: { name: "", address: to },
          })
          .catch(withoutAddress)
          .finally(() => transport.close());
      }),
  };
}

/** A mail server's refusal quotes the recipient, and errors end up in logs and in the job queue. */
function withoutAddress(error: unknown): never {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  throw new Error(`The mail server didn't take a message: ${[code, responseCode].join(" ")}`);
}
