import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useDraft } from "../../ui/forms/drafts";

/** Others answer while a page is open. */
export const whileOthersAnswer = { refetchInterval: 20_000 };

/** Who this device answers links as, with or without an account. */
export function useFriend() {
  const [newKey] = useState(randomUUID);
  const [{ key, name }, keep] = useDraft("friend", { key: newKey, name: "" });
  return {
    name,
    headers: { "friend-key": key },
    /** Call it before sending, so that an answer whose reply is lost is still this device's. */
    remember: (name: string) => keep({ key, name }),
  };
}
