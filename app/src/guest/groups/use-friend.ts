import { useDeviceKey } from "../../shared/use-device-key";
import { useDraft } from "../../ui/forms/drafts";

/** A friend has no account, and is known by their device's key. Signing out forgets only the name. */
export function useFriend() {
  const key = useDeviceKey();
  const [name, remember] = useDraft("friendName", "");
  return { name, headers: { "friend-key": key }, remember };
}
