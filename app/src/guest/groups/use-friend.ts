import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { readDraft, useDraft, writeDraft } from "../../ui/forms/drafts";

/** Others answer while a page is open. */
export const whileOthersAnswer = { refetchInterval: 20_000 };

/** Who this device answers links as. Signing out forgets the name, and keeps the key. */
export function useFriend() {
  const [newcomer] = useState(() => ({ key: randomUUID() }));
  const [{ key }] = useDraft("friend", newcomer);
  const [name, remember] = useDraft("friendName", "");
  // Kept at once, since the copy of a page that is saved for the road is filed under the key.
  useEffect(() => {
    if (!readDraft("friend")) writeDraft("friend", newcomer);
  }, [newcomer]);
  return { name, headers: { "friend-key": key }, remember };
}
