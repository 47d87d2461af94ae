import type { ListingCase } from "@amrai/core/contract/listings";
import { reviewedFieldNames } from "@amrai/core/listing";
import type { Position } from "../../device/map-content";
import { Card } from "../../ui/card";
import { Labelled } from "../../ui/forms/field";
import { MapView } from "../../ui/map/map";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { isOfPin, pinMove } from "./pin-move";

interface ListingChangesProps {
  changes: NonNullable<ListingCase["changes"]>;
  pin: Position;
}

export function ListingChanges({ changes, pin }: ListingChangesProps) {
  const { fields, addedPhotoIds, photosRemoved, photosReordered } = changes;
  const move = pinMove(fields, pin);
  const photoChanges = [
    addedPhotoIds.length > 0 && `${addedPhotoIds.length} added`,
    photosRemoved > 0 && `${photosRemoved} removed`,
    photosReordered && "Order changed",
  ].filter(Boolean);
  return (
    <Section title="Changed since the last approval">
      <Card gap={4}>
        {fields
          .filter((change) => !isOfPin(change))
          .map(({ field, before, after }) => (
            <Labelled key={field} label={reviewedFieldNames[field]}>
              <Text color="muted">Was: {before}</Text>
              <Text>Now: {after}</Text>
            </Labelled>
          ))}
        {move && (
          <Labelled label="Pin on the map">
            <Text>Moved {move.distance}</Text>
            <MapView
              still
              label="Where the pin was, and where it is now"
              pin={pin}
              markers={[{ ...move.from, id: "former", text: "Was here", label: "Where it was" }]}
              style={{ height: 220 }}
            />
          </Labelled>
        )}
        {photoChanges.length > 0 && (
          <Labelled label="Photos">
            <Text>{photoChanges.join(" · ")}</Text>
          </Labelled>
        )}
        {fields.length + photoChanges.length === 0 && (
          <Text>Nothing: the owner has undone their edit.</Text>
        )}
      </Card>
    </Section>
  );
}
