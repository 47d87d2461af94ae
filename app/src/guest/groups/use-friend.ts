import { useDeviceKey } from "../../shared/use-device-key";
import { useDraft } from "../../ui/forms/drafts";

/** Others answer while a page is open. */
export const whileOthersAnswer = { refetchInterval: 20_000 };

/** Who this device answers links as. Signing out forgets the name, and keeps the key. */
export function useFriend() {
  const key = useDeviceKey();
  const [name, remember] = useDraft("friendName", "");
  return { name, headers: { "friend-key": key }, remember };
}
