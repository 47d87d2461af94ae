import type { Listing } from "@amrai/core/contract/listings";
import { holdsApproval, photoCount } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { PhotoGrid } from "../../../shared/photos/photo-grid";
import { Button, IconButton } from "../../../ui/button";
import { EmptyState } from "../../../ui/empty-state";
import { IconBadge } from "../../../ui/icon";
import { Notice } from "../../../ui/notice";
import { PickPhotos } from "../../../ui/pick-photos";
import { ProgressBar } from "../../../ui/progress-bar";
import { Row, Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { radius } from "../../../ui/theme";
import { PhotoArranger } from "../photos/photo-arranger";
import {
  dropUpload,
  largestPhoto,
  queueUploads,
  retryUploads,
  sendForReview,
  useUploads,
} from "../photos/upload-queue";
import type { Upload } from "../photos/upload-queue";
import { reviewWarning } from "./review-warning";
import { StepScreen } from "./step-screen";
import { useWizard } from "./use-wizard";

export function PhotosStep({ listing }: { listing: Listing }) {
  const wizard = useWizard("photos", listing);
  const [isWarned, setWarned] = useState(false);
  const missing = photoCount.min - listing.photos.length;
  const footer = (
    <>
      {missing > 0 && (
        <Text variant="small" color="muted" align="center">
          {t(
            "You need {count, plural, one {# more photo} other {# more photos}} before you submit.",
            { count: missing },
          )}
        </Text>
      )}
      <Button
        label={wizard.isGuided ? wizard.forwardLabel : t("Done")}
        onPress={() => wizard.forward(listing)}
      />
    </>
  );
  return (
    <StepScreen
      {...{ wizard, footer }}
      exit={{ onPress: () => wizard.exit(listing) }}
      question={t("Show it off")}
      advice={t(
        "Add {min} to {max} photos, JPEG or PNG, up to {size} each. The first is your cover.",
        { min: photoCount.min, max: photoCount.max, size: largestPhoto },
      )}
    >
      {holdsApproval(listing.status) && !isWarned ? (
        <>
          <Notice
            tone="warning"
            title={t("Any change to photos needs a review")}
            message={reviewWarning()}
          >
            <Button variant="link" label={t("Change photos")} onPress={() => setWarned(true)} />
          </Notice>
          <PhotoGrid photos={listing.photos} />
        </>
      ) : (
        <PhotoEditor listing={listing} />
      )}
    </StepScreen>
  );
}

function PhotoEditor({ listing }: { listing: Listing }) {
  const uploads = useUploads(listing.id);
  const coming = uploads.filter(({ state }) => state !== "refused").length;
  const room = photoCount.max - listing.photos.length - coming;
  return (
    <>
      {room > 0 && (
        <PickPhotos
          label={t("Add photos")}
          limit={room}
          purpose="place"
          onPicked={(files) => queueUploads(listing, files, room)}
        />
      )}
      {uploads.map((upload) => (
        <UploadRow key={upload.key} upload={upload} />
      ))}
      {listing.photos.length > 1 && (
        <Text variant="small" color="muted">
          {t("Hold a photo and drag it to change the order.")}
        </Text>
      )}
      {listing.photos.length + uploads.length > 0 ? (
        <PhotoArranger listing={listing} />
      ) : (
        <EmptyState
          drawing="farmhouse"
          title={t("No photos yet")}
          message={t("Start with the house in daylight, then the pool, the lawn and each bedroom.")}
        />
      )}
    </>
  );
}

const size = 52;

function UploadRow({ upload }: { upload: Upload }) {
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
