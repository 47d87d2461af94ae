import type { Listing, ListingEdit } from "@amrai/core/contract/listings";
import type { Schema } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { randomUUID } from "expo-crypto";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import type { ComponentType } from "react";
import type { DefaultValues } from "react-hook-form";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chips";
import { ConfirmButton } from "../../ui/confirm-sheet";
import { Divided } from "../../ui/divider";
import type { DrawingName } from "../../ui/drawings/drawing";
import { EmptyState } from "../../ui/empty-state";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { ListRow } from "../../ui/list-row";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { useAmendListing, useListing } from "./queries";
import type { FieldsProps } from "./settings-screen";

/** A slot, an add-on or a season. */
interface Item {
  id: string;
  name: string;
}

/** Slots, add-ons and seasons are all short lists of named things, edited the same way. */
export interface ItemKind<T extends Item> {
  title: string;
  /** Names the kind in the keys of its drafts. */
  code: string;
  words: Record<"none" | "add" | "edit" | "remove" | "askToRemove", string>;
  afterRemoval?: string;
  schema: Schema<T>;
  Fields: ComponentType<FieldsProps<T>>;
  drawing: DrawingName;
  explanation: string;
  most: number;
  blank: Partial<T>;
  suggestions: (Partial<T> & { name: string })[];
  describe: (item: T, listing: Listing) => string;
  /** Fills in what the form needs and an item may lack. */
  toForm?: (item: Partial<T>, listing: Listing) => Partial<T>;
  /** Shows under the list, and can start a new item. */
  Tip?: ComponentType<{ listing: Listing; onStart: (from: Partial<T>) => void }>;
  itemsOf: (listing: Listing) => T[];
  asEdit: (items: T[]) => ListingEdit;
}

export function ItemListScreen<T extends Item>(props: { id: string; kind: ItemKind<T> }) {
  return (
    <QueryScreen query={useListing(props.id)} title={props.kind.title} width="narrow">
      {(listing) => <ItemList listing={listing} kind={props.kind} />}
    </QueryScreen>
  );
}

function ItemList<T extends Item>(props: { listing: Listing; kind: ItemKind<T> }) {
  const { listing, kind } = props;
  const items = kind.itemsOf(listing);
  const [editing, setEditing] = useState<Partial<T> & Pick<Item, "id">>();
  const start = (from?: Partial<T>) => setEditing({ ...kind.blank, ...from, id: randomUUID() });
  const hasRoom = items.length < kind.most;
  const unused = kind.suggestions.filter(({ name }) => !items.some((item) => item.name === name));
  return (
    <Screen
      title={kind.title}
      subtitle={listing.name || undefined}
      width="narrow"
      footer={hasRoom && <Button icon={Plus} label={kind.words.add} onPress={start} />}
    >
      {items.length === 0 ? (
        <EmptyState drawing={kind.drawing} title={kind.words.none} message={kind.explanation} />
      ) : (
        <>
          <Text color="muted">
            {kind.explanation} {t("You can have up to {most}.", { most: kind.most })}
          </Text>
          <Divided>
            {items.map((item) => (
              <ListRow
                key={item.id}
                title={item.name}
                subtitle={kind.describe(item, listing)}
                onPress={() => setEditing(item)}
              />
            ))}
          </Divided>
        </>
      )}
      {hasRoom && kind.Tip && <kind.Tip listing={listing} onStart={start} />}
      {hasRoom && unused.length > 0 && (
        <Section title={t("Start from one of these")} gap={1}>
          <Row wrap style={{ columnGap: space(2) }}>
            {unused.map((suggestion) => (
              <Chip
                key={suggestion.name}
                icon={Plus}
                label={suggestion.name}
                onPress={() => start(suggestion)}
              />
            ))}
          </Row>
        </Section>
      )}
      {editing && (
        <ItemSheet
          {...{ listing, kind }}
          editing={{ ...editing, ...kind.toForm?.(editing, listing) }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

interface ItemSheetProps<T extends Item> {
  listing: Listing;
  kind: ItemKind<T>;
  editing: Partial<T> & Pick<Item, "id">;
  onClose: () => void;
}

function ItemSheet<T extends Item>({ listing, kind, editing, onClose }: ItemSheetProps<T>) {
  const amend = useAmendListing(listing.id);
  const save = (change: (latest: T[]) => T[]) =>
    amend((latest) => kind.asEdit(change(kind.itemsOf(latest)))).then(onClose);
  const isThis = ({ id }: T) => id === editing.id;
  const isNew = !kind.itemsOf(listing).some(isThis);
  // A save whose reply is lost turns a new item into a saved one, and its draft must keep its name.
  const [draftName] = useState(isNew ? (editing.name ?? "new") : editing.id);
  const form = useForm(kind.schema, {
    defaults: editing as DefaultValues<T>,
    draft: `listing.${listing.id}.${kind.code}.${draftName}`,
    onSubmit: (item, edits) =>
      save((latest) =>
        latest.some(isThis)
          ? latest.map((old) => (isThis(old) ? { ...old, ...edits } : old))
          : [...latest, item],
      ),
  });
  const footer = (
    <>
      <SubmitButton form={form} label={t("Save")} />
      {!isNew && (
        <ConfirmButton
          danger
          button={{ small: true, variant: "quietDanger", label: kind.words.remove }}
          title={kind.words.askToRemove}
          message={
            kind.afterRemoval ?? t("Guests can no longer choose it. Bookings that have it keep it.")
          }
          confirmLabel={t("Remove")}
          onConfirm={() => save((latest) => latest.filter((old) => !isThis(old)))}
        />
      )}
    </>
  );
  return (
    <Sheet open {...{ onClose, footer }} title={isNew ? kind.words.add : kind.words.edit}>
      <kind.Fields {...{ form, listing }} />
    </Sheet>
  );
}
