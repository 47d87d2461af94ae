import { inLanguage } from "@amrai/core/language";
import type { NoticeText } from "@amrai/core/texts";
import type { BillRow, SideLink } from "../accounts/compose-mail";

interface Words {
  title: string;
  body: string;
  /** Sentences about the owner's money, which follow the body for the owner alone. */
  earnings?: string;
  /** Shown in its email, under the body. */
  bill?: BillRow[] | null;
  /** Where a friend, who has no trip to open, finds their receipts. */
  documents?: SideLink | null;
  /** It can't wait, and so goes by SMS too, to someone who has a confirmed mobile. */
  sms?: NoticeText | null;
}

/** What is stored of a notice, so that it can be worded for whoever reads it. */
export interface Wording {
  code: string;
  figures: unknown;
  withEarnings?: boolean;
}

export type Worded = Words & { wording: Wording };

/** Figures go through JSON, which would turn a `Date` into text. */
type Storable<Figures> = Figures extends Date
  ? never
  : { [Name in keyof Figures]: Storable<Figures[Name]> };

const wordings = new Map<string, (figures: never) => Words>();

/**
 * Declares, at the top of a module, how one kind of notice is worded. The words may change at any
 * time. Stored rows keep their figures, so different figures need a new code.
 */
export function noticeWords<Figures = void>(code: string, word: (figures: Figures) => Words) {
  if (wordings.has(code)) throw new Error(`Two notices have the code ${code}.`);
  wordings.set(code, word);
  return (figures: Storable<Figures>): Worded => ({
    ...inLanguage("en", () => word(figures as Figures)),
    wording: { code, figures },
  });
}

/** A notice in its reader's language. One with no code that we know reads as it was written. */
export function wordNotice(stored: Words & { wording?: Wording | null }): Words {
  const { wording } = stored;
  const words = wording && wordings.get(wording.code)?.(wording.figures as never);
  if (!words) return stored;
  return wording.withEarnings ? withEarnings(words) : words;
}

export const withEarnings = <Notice extends Words & { wording?: Wording }>(notice: Notice) => ({
  ...notice,
  body: notice.earnings ? `${notice.body} ${notice.earnings}` : notice.body,
  wording: notice.wording && { ...notice.wording, withEarnings: true },
});
