import type { Attachment } from "@amrai/core/contract/attachments";
import { t } from "@amrai/core/translate";
import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { onApi } from "../../api/address";
import { IconButton } from "../../ui/button";
import { Row } from "../../ui/stack";
import type { StackProps } from "../../ui/stack";
import { radius, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { PhotoViewer } from "../photos/photo-viewer";

interface AttachmentsProps extends Pick<StackProps, "justify"> {
  photos: readonly Attachment[];
  size?: number;
  onRemove?: (photo: Attachment) => void;
}

/** Private photos, which open full screen. They are never written to the device's image cache. */
export function Attachments({ photos, size = 96, justify, onRemove }: AttachmentsProps) {
  const colors = useColors();
  const [opened, setOpened] = useState<number>();
  if (photos.length === 0) return null;
  const frame = { width: size, height: size, borderRadius: radius.medium };
  return (
    <Row wrap gap={1.5} justify={justify}>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Touchable
            aria-label={t("Open photo {number}", { number: index + 1 })}
            onPress={() => setOpened(index)}
          >
            <Image
              source={{ uri: onApi(photo.url), cacheKey: photo.id }}
              cachePolicy="memory"
              accessibilityLabel=""
              style={{ ...frame, backgroundColor: colors.sunken }}
            />
          </Touchable>
          {onRemove && (
            <IconButton
              icon={X}
              variant="floating"
              label={t("Remove photo {number}", { number: index + 1 })}
              onPress={() => onRemove(photo)}
              style={{ position: "absolute", top: 0, right: 0 }}
            />
          )}
        </View>
      ))}
      {opened !== undefined && (
        <PhotoViewer
          photos={photos.map(({ id, url }) => ({ id, uri: onApi(url) }))}
          first={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Row>
  );
}
