import type { Photo as StoredPhoto } from "@amrai/core/contract/media";
import { t } from "@amrai/core/translate";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../../api/language";
import { Button } from "../../ui/button";
import { Photo } from "../../ui/photo";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { palettes, radius, space } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { Pager } from "./pager";
import { PhotoViewer } from "./photo-viewer";

interface LayoutProps {
  photos: StoredPhoto[];
  onOpen: (index: number) => void;
}

/** A strip to swipe, or a mosaic where there is room. Any photo opens full screen. */
export const Gallery = memo(function Gallery({
  photos,
  mosaic,
}: {
  photos: StoredPhoto[];
  mosaic?: boolean;
}) {
  useLanguage();
  const [opened, setOpened] = useState<number>();
  const Layout = mosaic ? Mosaic : Strip;
  if (photos.length === 0) return <Photo photo={null} size="card" style={styles.strip} />;
  return (
    <>
      <Layout photos={photos} onOpen={setOpened} />
      {opened !== undefined && (
        <PhotoViewer photos={photos} first={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
});

function Strip(props: LayoutProps) {
  const [index, setIndex] = useState(0);
  return (
    <View style={styles.strip}>
      <Pager photos={props.photos} index={index} onTurn={setIndex}>
        {(_photo, page) => <Tile {...props} index={page} isOutOfView={page !== index} />}
      </Pager>
      <View style={styles.counter}>
        <Text variant="caption" color="onPhoto">{`${index + 1} / ${props.photos.length}`}</Text>
      </View>
    </View>
  );
}

function Mosaic(props: LayoutProps) {
  return (
    <Row gap={2} align="stretch" style={styles.mosaic}>
      <Stack style={styles.lead}>
        <Tile {...props} index={0} isLarge />
      </Stack>
      {[1, 3].map((top) => (
        <Stack key={top} flex gap={2}>
          <Tile {...props} index={top} />
          <Tile {...props} index={top + 1} />
        </Stack>
      ))}
      <Button
        small
        variant="secondary"
        icon={LayoutGrid}
        label={t("See all {count} photos", { count: props.photos.length })}
        onPress={() => props.onOpen(0)}
        style={styles.seeAll}
      />
    </Row>
  );
}

function Tile(props: LayoutProps & { index: number; isLarge?: boolean; isOutOfView?: boolean }) {
  const { photos, index } = props;
  if (!photos[index]) return null;
  return (
    <Touchable
      aria-label={t("Open photo {number} of {total}", { number: index + 1, total: photos.length })}
      tabIndex={props.isOutOfView ? -1 : 0}
      onPress={() => props.onOpen(index)}
      style={styles.fill}
    >
      <Photo photo={photos[index]} size={props.isLarge ? "full" : "card"} style={styles.fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { width: "100%", aspectRatio: 1.15, maxHeight: 460 },
  counter: {
    position: "absolute",
    right: space(4),
    bottom: space(9),
    paddingHorizontal: space(2.5),
    paddingVertical: space(1),
    borderRadius: radius.round,
    backgroundColor: palettes.dark.scrim,
    pointerEvents: "none",
  },
  mosaic: { height: 360, overflow: "hidden", borderRadius: radius.large },
  lead: { flex: 2 },
  seeAll: { position: "absolute", right: space(4), bottom: space(4) },
});
