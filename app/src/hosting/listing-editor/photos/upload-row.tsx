import { t } from "@amrai/core/translate";
import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../ui/button";
import { IconBadge } from "../../../ui/icon";
import { ProgressBar } from "../../../ui/progress-bar";
import { Row, Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { radius } from "../../../ui/theme";
import { dropUpload, retryUploads, sendForReview } from "./upload-queue";
import type { Upload } from "./upload-queue";

const size = 52;

export function UploadRow({ upload }: { upload: Upload }) {
  const { key, file, state, progress, problem } = upload;
  return (
    <Row gap={3}>
      <Stack>
        {/* The badge shows through when the file is no picture at all. */}
        <IconBadge icon={ImageOff} tone={state === "refused" ? "danger" : "neutral"} size={size} />
        <Image
          source={{ uri: file.uri }}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, { borderRadius: radius.small }]}
        />
      </Stack>
      <Stack flex gap={1}>
        <Text variant="label" numberOfLines={1}>
          {file.name}
        </Text>
        {problem ? (
          <Text role="alert" variant="small" color="danger">
            {problem}
          </Text>
        ) : (
          <ProgressBar label={t("Uploading {name}", { name: file.name })} value={progress} />
        )}
        {state === "late" && (
          <Button
            small
            variant="link"
            label={t("Add and send for review")}
            onPress={() => sendForReview(key)}
          />
        )}
      </Stack>
      <Row>
        {state === "failed" && (
          <IconButton icon={RotateCw} label={t("Try again")} onPress={retryUploads} />
        )}
        {state !== "sending" && (
          <IconButton
            icon={X}
            label={t("Discard {name}", { name: file.name })}
            onPress={() => dropUpload(upload)}
          />
        )}
      </Row>
    </Row>
  );
}
