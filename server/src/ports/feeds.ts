import { t } from "@amrai/core/translate";
import { formatSize } from "@amrai/core/wording";

export interface FeedFetcher {
  /** The text at an `https` address that an owner gave us. Throws `FeedFailure`. */
  fetch(address: string): Promise<string>;
  /** Where a short link leads, without going there. Null if it leads nowhere or can't be reached. */
  redirectOf(address: string): Promise<string | null>;
}

/** Its message names the cause in words that the owner can act on, and never holds the address. */
export class FeedFailure extends Error {
  override name = "FeedFailure";
  /** Its code and figure, which `wordFailure` reads. */
  readonly stored: string;

  constructor(code: keyof typeof failures, figure?: number) {
    const stored = [code, figure].join(" ").trim();
    super(wordFailure(stored));
    this.stored = stored;
  }
}

/** One that was stored as a sentence reads as it is. */
export function wordFailure(stored: string): string {
  const [code = "", figure] = stored.split(" ");
  return code in failures ? failures[code as keyof typeof failures](Number(figure)) : stored;
}

const failures = {
  not_secure: () => t("This link doesn't lead to a secure (https or webcal) address."),
  not_public: () => t("This link isn't on the public internet."),
  no_site: () => t("No site has this address. Check the link."),
  redirects: () => t("This link redirects too many times."),
  slow_site: () => t("The calendar's site took too long to answer."),
  refused: () => t("The site refused this link. Copy the calendar's export link again."),
  gone: () => t("There is no calendar at this link any more. Copy its export link again."),
  site_error: (status: number) =>
    t("The calendar's site had a problem (error {status}).", { status }),
  not_downloaded: () => t("We couldn't download the calendar from its site."),
  too_large: (bytes: number) =>
    t("This calendar is larger than {size}.", { size: formatSize(bytes) }),
  empty: () => t("This is empty. Use the calendar's export link or .ics file."),
  web_page: () =>
    t(
      "This is a web page, perhaps a sign-in page, and not a calendar. Use the calendar's export link.",
    ),
  not_a_calendar: () =>
    t("This isn't a calendar that we can read. Use the calendar's export link or .ics file."),
  cut_short: () => t("Part of this calendar is missing: it seems to have been cut short."),
  too_many_events: () => t("This calendar has too many events to be one property's bookings."),
  slow_to_read: () => t("This calendar takes too long to read. Check its repeating events."),
};
