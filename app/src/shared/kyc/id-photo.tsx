import { Image } from "expo-image";
import { radius, useColors } from "../../ui/theme";

/** An ID, whole and uncropped. It is never written to the device's image cache. */
export function IdPhoto({ uri }: { uri: string }) {
  const colors = useColors();
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      accessibilityLabel="Photo of the ID"
      style={{ aspectRatio: 3 / 2, borderRadius: radius.medium, backgroundColor: colors.sunken }}
    />
  );
}
