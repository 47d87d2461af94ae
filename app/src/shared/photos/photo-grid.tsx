import type { Photo as StoredPhoto } from "@amrai/core/contract/media";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Photo } from "../../ui/photo";
import { Pill } from "../../ui/pill";
import { radius, space, useIsWide } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

interface PhotoGridProps {
  photos: StoredPhoto[];
  /** Laid over a photo's top right corner. */
  corner?: (photo: StoredPhoto, index: number) => ReactNode;
  /** A photo that is being dragged, whose place shows faintly. */
  liftedId?: string;
  onOpen?: (index: number) => void;
}

/** On a phone, the cover takes the full width and the others go in pairs. Otherwise, in threes. */
export function PhotoGrid({ photos, corner, liftedId, onOpen }: PhotoGridProps) {
  const isWide = useIsWide();
  const inRowOf = (index: number) => (isWide ? 3 : index === 0 ? 1 : 2);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={{ width: `${100 / inRowOf(index)}%`, padding: space(1) }}>
          <Photo
            photo={photo}
            size="card"
            label={t("Photo {number}", { number: index + 1 })}
            style={[styles.photo, photo.id === liftedId && styles.lifted]}
          />
          <View style={styles.overlay}>
            <View>{index === 0 && <Pill label={t("Cover")} tone="success" />}</View>
            {corner?.(photo, index)}
          </View>
          {onOpen && (
            <Touchable
              aria-label={t("Open photo {number} of {total}", {
                number: index + 1,
                total: photos.length,
              })}
              onPress={() => onOpen(index)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space(1) },
  photo: { aspectRatio: 3 / 2, borderRadius: radius.medium },
  lifted: { opacity: 0.3 },
  overlay: {
    position: "absolute",
    top: space(1.5),
    left: space(3.5),
    right: space(2),
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
