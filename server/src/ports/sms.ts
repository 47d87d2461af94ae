export interface SmsSender {
  /** Throws unless the provider took the message. The error holds no number. */
  send(sms: Sms): Promise<void>;
}

export interface Sms {
  /** With the country code: `+919876543210`. */
  to: string;
  text: string;
}
