import type { Listing, ListingCase } from "@amrai/core/contract/listings";
import { reviewedFieldNames } from "@amrai/core/listing";
import { diffArrays } from "diff/lib/diff/array.js";
import { Card } from "../../ui/card";
import { Labelled } from "../../ui/forms/field";
import { MapView } from "../../ui/map/map";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { useColors } from "../../ui/theme";
import { describeTerms } from "./describe-terms";
import { isOfPin, pinMove } from "./pin-move";

interface ListingChangesProps extends Pick<ListingCase, "listing"> {
  changes: NonNullable<ListingCase["changes"]>;
}

export function ListingChanges({ listing, changes }: ListingChangesProps) {
  const { fields, formerTerms, addedPhotoIds, photosRemoved, photosReordered } = changes;
  const pin = { lat: listing.lat, lng: listing.lng };
  const move = pinMove(fields, pin);
  const reworded = [
    ...fields
      .filter((change) => !isOfPin(change))
      .map((change) => ({ ...change, label: reviewedFieldNames[change.field] })),
    ...changedTerms({ ...listing, ...formerTerms }, listing),
  ];
  const photoChanges = [
    addedPhotoIds.length > 0 && `${addedPhotoIds.length} added`,
    photosRemoved > 0 && `${photosRemoved} removed`,
    photosReordered && "Order changed",
  ].filter(Boolean);
  const isUnchanged = !move && reworded.length + photoChanges.length === 0;
  if (isUnchanged && listing.status !== "in_review") return null;
  return (
    <Section
      title="Changed since the last approval"
      hint={
        formerTerms
          ? undefined
          : "That approval recorded no rules, phone, rooms or prices, so read those below."
      }
    >
      <Card gap={4}>
        {reworded.map(({ label, before, after }) => (
          <Labelled key={label} label={label}>
            <ChangedWords {...{ before, after }} />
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
        {isUnchanged && <Text>Nothing: the owner has undone their edit.</Text>}
      </Card>
    </Section>
  );
}

function changedTerms(approved: Listing, current: Listing) {
  const wordsOf = (listing: Listing): Record<string, string> => {
    const { facts, passages } = describeTerms(listing);
    return { ...facts, ...passages };
  };
  const former = wordsOf(approved);
  return Object.entries(wordsOf(current))
    .map(([label, after]) => ({ label, before: former[label] ?? "", after }))
    .filter(({ before, after }) => before !== after);
}

/** The old words and the new, each with what differs marked, so that one changed digit stands out. */
function ChangedWords({ before, after }: Record<"before" | "after", string>) {
  const colors = useColors();
  // The library's own `diffWords` knows only Latin letters, and would cut Hindi words apart.
  const runs = diffArrays(before.split(/(\s+)/), after.split(/(\s+)/));
  const marks = {
    removed: { backgroundColor: colors.dangerSoft, textDecorationLine: "line-through" },
    added: { backgroundColor: colors.primarySoft, textDecorationLine: "underline" },
  } as const;
  const marking = (side: keyof typeof marks) =>
    runs.map((run, index) => {
      const words = run.value.join("");
      if (!run[side]) return run.added || run.removed ? null : words;
      return (
        <Text
          key={index}
          weight="medium"
          color={side === "added" ? "primary" : "danger"}
          style={marks[side]}
        >
          {words}
        </Text>
      );
    });
  return (
    <>
      <Text color="muted">Was: {before === "" ? "nothing" : marking("removed")}</Text>
      <Text selectable>Now: {after === "" ? "nothing" : marking("added")}</Text>
    </>
  );
}
