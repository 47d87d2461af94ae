import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { readDraft, useDraft, writeDraft } from "../ui/forms/drafts";

/** The secret by which the server knows this device without an account. It outlasts signing out. */
export function useDeviceKey(): string {
  const [newcomer] = useState(() => ({ key: randomUUID() }));
  const [{ key }] = useDraft("friend", newcomer);
  // Stored before any answer is sent, since a trip page that is saved for use with no signal is
  // found again by this key.
  useEffect(() => {
    if (!readDraft("friend")) writeDraft("friend", newcomer);
  }, [newcomer]);
  return key;
}
