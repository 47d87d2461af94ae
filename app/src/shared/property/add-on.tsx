import type { Property } from "@amrai/core/contract/property-page";
import { describeAddOn, sectionTitles } from "@amrai/core/pages/farmhouse";
import type { AddOn } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { Fold } from "../../ui/fold";
import { Photo } from "../../ui/photo";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { PhotoViewer } from "../photos/photo-viewer";

export function AddOns({ addOns, addOnPhotos }: Pick<Property, "addOns" | "addOnPhotos">) {
  return (
    <Fold title={sectionTitles.addOns} gist={addOns.map(({ name }) => name).join(", ")}>
      {addOns.map((addOn) => (
        <Row key={addOn.id} gap={4} align="flex-start">
          <Stack flex>
            <Text weight="medium">{addOn.name}</Text>
            <Text variant="small">{describeAddOn(addOn)}</Text>
            {Boolean(addOn.description) && (
              <Text variant="small" color="muted">
                {addOn.description}
              </Text>
            )}
          </Stack>
          <AddOnPhoto {...{ addOn, addOnPhotos }} />
        </Row>
      ))}
      <Text variant="small" color="muted">
        {t("Choose any that you want at checkout.")}
      </Text>
    </Fold>
  );
}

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
