export interface GoogleVerifier {
  /** Public: the app asks Google for a token addressed to this client. */
  readonly webClientId: string;
  /**
   * Null when the token is forged, expired or meant for another app. Throws when Google's keys
   * can't be fetched.
   */
  verify(idToken: string): Promise<GoogleIdentity | null>;
}

export interface GoogleIdentity {
  /** Google's lasting id for the person. Their email can change, or pass to someone else. */
  subject: string;
  /** In lower case. */
  email: string;
  /** True where Google runs the mailbox (Gmail or Workspace), so the address needs no code. */
  vouchesForEmail: boolean;
  name: string | null;
}
