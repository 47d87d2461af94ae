import type { Photo } from "@amrai/core/contract/media";
import { t } from "@amrai/core/translate";
import { Image } from "expo-image";
import type { ImageProps } from "expo-image";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePhotoHost } from "../../api/config";
import { IconButton } from "../../ui/button";
import { onKeys } from "../../ui/keys";
import { Modal } from "../../ui/modal";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { palettes } from "../../ui/theme";
import { Pager } from "./pager";
import type { PagerControls } from "./pager";
import { Zoomable } from "./zoomable";

/** A picture that only this device holds, such as an ID. It is never written to the image cache. */
interface PrivatePhoto {
  id: string;
  uri: string;
}

interface PhotoViewerProps {
  photos: (Photo | PrivatePhoto)[];
  first: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, first, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const host = usePhotoHost();
  const pager = useRef<PagerControls>(null);
  const [index, setIndex] = useState(first);
  const [isEnlarged, setEnlarged] = useState(false);
  const turn = (by: number) => () =>
    pager.current?.turnTo((index + by + photos.length) % photos.length);
  return (
    <Modal label={t("Photos")} onClose={onClose}>
      <StatusBar style="light" />
      <Stack
        flex
        {...onKeys({ ArrowLeft: turn(-1), ArrowRight: turn(1) })}
        style={[styles.stage, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row padding={2}>
          <IconButton icon={X} color="onPhoto" label={t("Close photos")} onPress={onClose} />
        </Row>
        <Pager ref={pager} photos={photos} index={index} onTurn={setIndex} locked={isEnlarged}>
          {(photo, page) => (
            <Zoomable isInView={page === index} onEnlarged={setEnlarged}>
              <Image
                {...sourcesOf(photo, host)}
                contentFit="contain"
                placeholderContentFit="contain"
                accessibilityLabel={t("Photo {number}", { number: page + 1 })}
                style={StyleSheet.absoluteFill}
              />
            </Zoomable>
          )}
        </Pager>
        {photos.length > 1 && (
          <Row gap={6} padding={3} justify="center">
            <IconButton
              icon={ChevronLeft}
              color="onPhoto"
              label={t("Previous photo")}
              onPress={turn(-1)}
            />
            <Text variant="label" color="onPhoto" aria-live="polite">
              {t("{number} of {total}", { number: index + 1, total: photos.length })}
            </Text>
            <IconButton
              icon={ChevronRight}
              color="onPhoto"
              label={t("Next photo")}
              onPress={turn(1)}
            />
          </Row>
        )}
      </Stack>
    </Modal>
  );
}

function sourcesOf(photo: Photo | PrivatePhoto, host: string): ImageProps {
  if ("uri" in photo) return { source: { uri: photo.uri }, cachePolicy: "none" };
  return { source: { uri: host + photo.url }, placeholder: { uri: host + photo.cardUrl } };
}

const styles = StyleSheet.create({ stage: { backgroundColor: palettes.dark.background } });
