import type { PhotoSize, Photo as StoredPhoto } from "@amrai/core/contract/media";
import House from "lucide-react-native/icons/house";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { usePhotoHost } from "../api/config";
import { Icon } from "./icon";
import { PhotoImage } from "./photo-image";
import { useColors } from "./theme";

interface PhotoProps {
  photo: StoredPhoto | null | undefined;
  size: PhotoSize;
  /** Left out where the text beside it says the same. */
  label?: string;
  /** Gives the frame its measures and corners. */
  style?: StyleProp<ViewStyle>;
}

const addresses = { full: "url", card: "cardUrl", thumb: "thumbUrl" } as const;

export function Photo({ photo, size, label = "", style }: PhotoProps) {
  const colors = useColors();
  const host = usePhotoHost();
  return (
    <View style={[styles.frame, { backgroundColor: colors.sunken }, style]}>
      {photo ? (
        <PhotoImage
          address={host + photo[addresses[size]]}
          thumbhash={photo.placeholder}
          label={label}
        />
      ) : (
        <Icon icon={House} size={24} color="outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
