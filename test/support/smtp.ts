import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Takes mail for anyone but `nobody@…`, from the user `amrai`, without TLS. */
export async function startSmtpServer() {
  const inbox: { recipients: string[]; from?: string; subject?: string; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss word" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith("nobody@") ? new Error(`No mailbox for ${address}`) : null),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ from, subject, text = "" }) => {
        inbox.unshift({ recipients, from: from?.text, subject, text });
        done();
      }, done);
    },
  });
  // A sender may be killed in the middle of a message.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const { port } = smtp.server.address() as AddressInfo;
  return { url: `smtp://amrai:p%40ss%20word@127.0.0.1:${port}`, inbox, close: () => smtp.close() };
}
