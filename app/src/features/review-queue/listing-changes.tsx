import type { ListingCase } from "@amrai/core/contract/listings";
import { reviewedFieldNames } from "@amrai/core/listing";
import { Card } from "../../ui/card";
import { Labelled } from "../../ui/forms/field";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";

export function ListingChanges({ changes }: { changes: NonNullable<ListingCase["changes"]> }) {
  const { fields, addedPhotoIds, photosRemoved, photosReordered } = changes;
  const photoChanges = [
    addedPhotoIds.length > 0 && `${addedPhotoIds.length} added`,
    photosRemoved > 0 && `${photosRemoved} removed`,
    photosReordered && "Order changed",
  ].filter(Boolean);
  return (
    <Section title="Changed since the last approval">
      <Card gap={4}>
        {fields.map(({ field, before, after }) => (
          <Labelled key={field} label={reviewedFieldNames[field]}>
            <Text color="muted">Was: {before}</Text>
            <Text>Now: {after}</Text>
          </Labelled>
        ))}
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
