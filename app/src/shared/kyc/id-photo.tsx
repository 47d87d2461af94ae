import { t, translated } from "@amrai/core/translate";
import { Image } from "expo-image";
import Maximize from "lucide-react-native/icons/maximize-2";
import { useState } from "react";
import { View } from "react-native";
import { Pill } from "../../ui/pill";
import { radius, space, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { PhotoViewer } from "../photos/photo-viewer";

const labels = translated(() => ({
  ID: { enlarge: t("Enlarge the ID"), photo: t("Photo of the ID") },
  proof: { enlarge: t("Enlarge the proof"), photo: t("Photo of the proof") },
}));

export type DocumentNoun = keyof typeof labels;

/** An ID or a like document, whole and uncropped. It is never written to the device's image cache. */
export function IdPhoto({ uri, noun = "ID" }: { uri: string; noun?: DocumentNoun }) {
  const colors = useColors();
  const [isEnlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label={labels[noun].enlarge} onPress={() => setEnlarged(true)}>
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          accessibilityLabel={labels[noun].photo}
          style={{
            aspectRatio: 3 / 2,
            borderRadius: radius.medium,
            backgroundColor: colors.sunken,
          }}
        />
        <View style={{ position: "absolute", right: space(2), bottom: space(2) }}>
          <Pill icon={Maximize} label={t("Enlarge")} />
        </View>
      </Touchable>
      {isEnlarged && (
        <PhotoViewer photos={[{ id: "id", uri }]} first={0} onClose={() => setEnlarged(false)} />
      )}
    </>
  );
}
