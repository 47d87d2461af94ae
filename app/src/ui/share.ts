import { t } from "@amrai/core/translate";
import { Linking, Platform, Share } from "react-native";
import { onApi } from "../api/address";
import { writeClipboard } from "../device/clipboard";
import { toast } from "../device/toast";

/** The address at which anyone's browser opens one of the app's paths. */
export const webAddress = (path: string): string =>
  Platform.OS === "web" ? window.location.origin + path : onApi(path);

interface SharedLink {
  message: string;
  path: string;
}

/** WhatsApp asks whom to send it to. */
export const shareOnWhatsApp = ({ message, path }: SharedLink): void =>
  openOutside(`https://wa.me/?text=${encodeURIComponent(`${message}\n${webAddress(path)}`)}`);

/** Opens the share sheet. Desktop browsers mostly have none, so there the link is copied. */
export async function shareLink({ message, path }: SharedLink) {
  const url = webAddress(path);
  if (Platform.OS === "web" && !("share" in navigator)) return copyText(url, t("Link copied"));
  // A browser reports a closed share sheet as an error.
  await Share.share({ message: `${message}\n${url}` }).catch(() => undefined);
}

export async function copyText(text: string, confirmation = t("Copied")): Promise<void> {
  try {
    await writeClipboard(text);
    toast.success(confirmation);
  } catch {
    toast.error(t("That couldn't be copied."));
  }
}

/** Hands an address to another app: the dialler, maps, mail or UPI. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => toast.error(t("No app on this device can open that.")));
}
