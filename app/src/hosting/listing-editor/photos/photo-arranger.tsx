import { orderPhotos, removePhoto } from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import type { Photo as StoredPhoto } from "@amrai/core/contract/media";
import { t } from "@amrai/core/translate";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { messageOf } from "../../../api/api-error";
import { useApiMutation } from "../../../api/queries";
import { IconButton } from "../../../ui/button";
import { ChipChoice } from "../../../ui/chips";
import { Divided } from "../../../ui/divider";
import { Labelled } from "../../../ui/forms/field";
import { ListRow } from "../../../ui/list-row";
import { Notice } from "../../../ui/notice";
import { Photo } from "../../../ui/photo";
import { Sheet } from "../../../ui/sheet";
import { radius } from "../../../ui/theme";
import { showListing } from "../queries";
import { photoTerms } from "../steps/review-warning";
import { DraggablePhotos, moved } from "./draggable-photos";

export function PhotoArranger({ listing }: { listing: Listing }) {
  const [chosenId, setChosenId] = useState<string>();
  const photo = listing.photos.find(({ id }) => id === chosenId);
  const order = useApiMutation(orderPhotos, { onSuccess: showListing, scope: { id: listing.id } });
  const sent = order.isPending ? order.variables.body.photoIds : [];
  return (
    <>
      <DraggablePhotos
        photos={[...listing.photos].sort((a, b) => sent.indexOf(a.id) - sent.indexOf(b.id))}
        onReorder={(photos) => order.mutate(inOrder(listing, photos))}
        corner={({ id }, index) => (
          <IconButton
            icon={Ellipsis}
            variant="floating"
            label={t("Move or remove photo {number}", { number: index + 1 })}
            onPress={() => setChosenId(id)}
          />
        )}
      />
      {photo && <PhotoSheet {...{ listing, photo }} onClose={() => setChosenId(undefined)} />}
    </>
  );
}

const inOrder = (listing: Listing, photos: StoredPhoto[]) => ({
  params: { id: listing.id },
  query: photoTerms(listing),
  body: { photoIds: photos.map((photo) => photo.id) },
});

function PhotoSheet({
  listing,
  photo,
  onClose,
}: {
  listing: Listing;
  photo: StoredPhoto;
  onClose: () => void;
}) {
  const { id, photos } = listing;
  const index = photos.indexOf(photo);
  const order = useApiMutation(orderPhotos, { onSuccess: showListing });
  const remove = useApiMutation(removePhoto, { onSuccess: showListing });
  const [problem, setProblem] = useState<string>();
  const outcomes = {
    onSuccess: onClose,
    onError: (error: unknown) => setProblem(messageOf(error)),
  };
  const disabled = order.isPending || remove.isPending;

  const moveTo = (place: number) =>
    order.mutate(inOrder(listing, moved(photos, photo, place)), outcomes);

  const places = photos.map((_, value) => ({ value, label: String(value + 1), disabled }));
  return (
    <Sheet
      open
      onClose={onClose}
      title={t("Photo {number}", { number: index + 1 })}
      footer={problem && <Notice tone="danger" message={problem} />}
    >
      <Photo
        photo={photo}
        size="card"
        style={{ aspectRatio: 3 / 2, borderRadius: radius.medium }}
      />
      <Labelled label={t("Move to place")}>
        <ChipChoice label={t("Move to place")} options={places} value={index} onChange={moveTo} />
      </Labelled>
      <Divided>
        {index > 0 && (
          <ListRow
            icon={Star}
            title={t("Make this the cover")}
            disabled={disabled}
            trailing={null}
            onPress={() => moveTo(0)}
          />
        )}
        <ListRow
          icon={Trash}
          color="danger"
          title={t("Remove this photo")}
          disabled={disabled}
          trailing={null}
          onPress={() =>
            remove.mutate(
              { params: { id, photoId: photo.id }, query: photoTerms(listing) },
              outcomes,
            )
          }
        />
      </Divided>
    </Sheet>
  );
}
