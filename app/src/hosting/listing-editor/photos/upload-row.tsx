import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { IconButton } from "../../../ui/button";
import { IconBadge } from "../../../ui/icon";
import { ProgressBar } from "../../../ui/progress-bar";
import { Row, Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { radius } from "../../../ui/theme";
import { dropUpload, retryUploads } from "./upload-queue";
import type { Upload } from "./upload-queue";

const size = 52;

export function UploadRow({ upload: { key, file, state, progress, problem } }: { upload: Upload }) {
  return (
    <Row gap={3}>
      {state === "refused" ? (
        <IconBadge icon={ImageOff} tone="danger" size={size} />
      ) : (
        <Image
          source={{ uri: file.uri }}
          accessibilityLabel=""
          style={{ width: size, height: size, borderRadius: radius.small }}
        />
      )}
      <Stack flex gap={1}>
        <Text variant="label" numberOfLines={1}>
          {file.name}
        </Text>
        {problem ? (
          <Text role="alert" variant="small" color="danger">
            {problem}
          </Text>
        ) : (
          <ProgressBar label={`Uploading ${file.name}`} value={progress} />
        )}
      </Stack>
      <Row>
        {state === "failed" && (
          <IconButton icon={RotateCw} label="Try again" onPress={retryUploads} />
        )}
        {state !== "sending" && (
          <IconButton icon={X} label={`Discard ${file.name}`} onPress={() => dropUpload(key)} />
        )}
      </Row>
    </Row>
  );
}
