import { codeMinutes } from "@amrai/core/contract/accounts";
import { minuteMs } from "@amrai/core/dates";
import { useState } from "react";
import { useDraft } from "../../ui/forms/drafts";

interface SentCode {
  to: string;
  /** By the device's clock. */
  atMs: number;
}

/** Where a code that still works went. A browser may reload while its owner is away fetching it. */
export function useSentCode(draft: string) {
  const [sent, setSent] = useDraft<SentCode | undefined>(draft, undefined);
  const [openedAtMs] = useState(Date.now);
  const sentTo = sent && openedAtMs - sent.atMs < codeMinutes * minuteMs ? sent.to : undefined;
  const setSentTo = (to?: string) => setSent(to ? { to, atMs: Date.now() } : undefined);
  return [sentTo, setSentTo] as const;
}
