import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export interface PhotoImageProps {
  address: string;
  /** A blur of the photo, which shows until it has loaded. */
  thumbhash: string;
  label: string;
}

/** Covers its frame. */
export function PhotoImage({ address, thumbhash, label }: PhotoImageProps) {
  return (
    <Image
      source={{ uri: address }}
      placeholder={{ thumbhash }}
      placeholderContentFit="cover"
      recyclingKey={address}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
