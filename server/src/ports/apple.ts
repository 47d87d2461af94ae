export interface AppleSignIn {
  /**
   * Trades the code that an iPhone was given, which works once and for five minutes. Null when it
   * is wrong, used or expired. Throws when Apple can't be reached, or refuses our key.
   */
  redeem(authorizationCode: string): Promise<AppleIdentity | null>;
  /** Unlinks our app from the person's Apple account. Safe to repeat. */
  revoke(refreshToken: string): Promise<void>;
  /** Null unless Apple signed it for our app. Throws when Apple's keys can't be fetched. */
  readEvent(payload: string): Promise<AppleEvent | null>;
}

/** Something that a person did in their Apple account. It may arrive late, or twice. */
export interface AppleEvent {
  kind: "consent_revoked" | "account_deleted" | "other";
  subject: string;
  sentAt: Date;
}

export interface AppleIdentity {
  /** Apple's lasting id for the person, among our apps. */
  subject: string;
  /** In lower case, and perhaps a relay address. Null unless Apple has verified one. */
  email: string | null;
  /** True where Apple runs the mailbox (iCloud or its relay), so the address needs no code. */
  vouchesForEmail: boolean;
  refreshToken: string;
}
