export interface MailSender {
  /** Throws unless the mail server took the message. The error holds no address. */
  send(mail: Mail): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}
