import { hourMs } from "@amrai/core/dates";
import { useEffect } from "react";
import { Platform } from "react-native";
import { draftSaved, readDraft, writeDraft } from "../ui/forms/drafts";
import { useNav } from "./use-nav";

interface Interruption {
  path: string;
  startedAtMs: number;
}

const draft = "interruption";

/** Someone who comes back later than this has come for something else. */
const reopensForMs = hourMs;

/**
 * Does work that leads into other apps, such as paying by UPI. A phone that is short of memory ends
 * this app meanwhile, and its next start then opens `path`.
 */
export async function reopeningAt<T>(path: string, work: () => Promise<T>): Promise<T> {
  // A browser's tab keeps its own address, and its other tabs must keep theirs.
  if (Platform.OS === "web") return work();
  writeDraft(draft, { path, startedAtMs: Date.now() } satisfies Interruption);
  await draftSaved();
  return work().finally(() => writeDraft(draft, undefined));
}

/** This wins over a link, since Android hands a restarted app the link that first started it. */
export function useReopening(): void {
  const nav = useNav();
  useEffect(() => {
    const interruption = readDraft(draft) as Interruption | undefined;
    if (!interruption) return;
    writeDraft(draft, undefined);
    if (Date.now() - interruption.startedAtMs < reopensForMs) nav.open(interruption.path);
  }, [nav]);
}
