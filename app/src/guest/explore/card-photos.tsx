import { getProperty } from "@amrai/core/contract/property-page";
import { hourMs } from "@amrai/core/dates";
import { photoCount } from "@amrai/core/listing";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApiQuery } from "../../api/queries";
import { Photo } from "../../ui/photo";
import { palettes, radius, space } from "../../ui/theme";
import type { CardProperty } from "./card-facts";
import { PhotoStrip } from "./photo-strip";

/** A card has a page for as many photos as every listing must have. */
const pages = Array.from({ length: photoCount.min }, (_, page) => page);

/** A card's first photos, to swipe through. All but the cover wait for a swipe, or for a mouse. */
export function CardPhotos({ property, onPress }: { property: CardProperty; onPress: () => void }) {
  const [turnedTo, turnTo] = useState<number>();
  const current = turnedTo ?? 0;
  function photoOn(page: number) {
    if (page === 0) return <Photo photo={property.cover} size="card" style={styles.photo} />;
    const isNear = turnedTo !== undefined && page <= turnedTo + 1;
    return isNear && <LaterPhoto id={property.id} page={page} />;
  }
  return (
    <>
      <PhotoStrip {...{ pages, current, photoOn, onPress }} onTurn={turnTo} />
      <View style={styles.dots}>
        {pages.map((page) => (
          <View key={page} style={[styles.dot, page !== current && styles.dim]} />
        ))}
      </View>
    </>
  );
}

/** A search gives only covers. The rest come with the farmhouse's page, which then opens at once. */
function LaterPhoto({ id, page }: { id: string; page: number }) {
  const { data } = useApiQuery(
    getProperty,
    { params: { id } },
    { keepOffline: true, staleTime: hourMs },
  );
  return <Photo photo={data?.photos[page]} size="card" style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { height: "100%" },
  dots: {
    position: "absolute",
    bottom: space(3),
    alignSelf: "center",
    flexDirection: "row",
    gap: space(1.5),
    pointerEvents: "none",
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: palettes.light.onPhoto },
  dim: { opacity: 0.55 },
});
