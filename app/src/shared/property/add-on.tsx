import type { Property } from "@amrai/core/contract/property-page";
import type { AddOn } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { Photo } from "../../ui/photo";
import { radius } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { PhotoViewer } from "../photos/photo-viewer";

/** Nothing, for an add-on that has no photo. */
export function AddOnPhoto(props: { addOn: AddOn } & Partial<Pick<Property, "addOnPhotos">>) {
  const { addOn, addOnPhotos } = props;
  const [isEnlarged, setEnlarged] = useState(false);
  const photo = addOnPhotos?.find(({ addOnId }) => addOnId === addOn.id)?.photo;
  if (!photo) return null;
  return (
    <>
      <Touchable
        aria-label={t("Enlarge the photo of {name}", { name: addOn.name })}
        onPress={() => setEnlarged(true)}
      >
        <Photo
          photo={photo}
          size="thumb"
          style={{ width: 72, height: 72, borderRadius: radius.medium }}
        />
      </Touchable>
      {isEnlarged && <PhotoViewer photos={[photo]} first={0} onClose={() => setEnlarged(false)} />}
    </>
  );
}
