export interface FeedFetcher {
  /** The text at an `https` address that an owner gave us. Throws `FeedFailure`. */
  fetch(address: string): Promise<string>;
  /** Where a short link leads, without going there. Null if it leads nowhere or can't be reached. */
  redirectOf(address: string): Promise<string | null>;
}

/** Its message names the cause in words that the owner can act on, and never holds the address. */
export class FeedFailure extends Error {
  override name = "FeedFailure";
}
