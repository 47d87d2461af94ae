import type { AppleSignIn } from "./apple";
import type { Clock } from "./clock";
import type { FeedFetcher } from "./feeds";
import type { FileStore } from "./files";
import type { GoogleVerifier } from "./google";
import type { MailSender } from "./mail";
import type { PaymentGateway } from "./payments";
import type { PayoutGateway } from "./payouts";
import type { PushSender } from "./push";
import type { SmsSender } from "./sms";

/** Everything outside the process except PostgreSQL. An entry point hands these in. */
export interface Services {
  clock: Clock;
  payments: PaymentGateway;
  payouts: PayoutGateway;
  mail: MailSender;
  /** Without it, nothing is texted and nobody signs in by mobile. */
  sms?: SmsSender;
  push: PushSender;
  files: FileStore;
  /** Without it, Google sign-in isn't offered. */
  google?: GoogleVerifier;
  /** Without it, Sign in with Apple isn't offered. */
  apple?: AppleSignIn;
  feeds: FeedFetcher;
}
