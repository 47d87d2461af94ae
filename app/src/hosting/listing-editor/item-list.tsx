import type { Listing, ListingEdit } from "@amrai/core/contract/listings";
import { t } from "@amrai/core/translate";
import { randomUUID } from "expo-crypto";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import type { ComponentType } from "react";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chips";
import { Divided } from "../../ui/divider";
import type { DrawingName } from "../../ui/drawings/drawing";
import { EmptyState } from "../../ui/empty-state";
import { ListRow } from "../../ui/list-row";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { useAmendListing, useListing } from "./queries";
import { ItemSheet } from "./item-sheet";
import type { Item, ItemForm } from "./item-sheet";

/** Slots, add-ons and seasons are all short lists of named things, edited the same way. */
export interface ItemKind<T extends Item> extends ItemForm<T> {
  title: string;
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
  const amend = useAmendListing(listing.id);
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
          {...{ listing, kind, items }}
          editing={{ ...editing, ...kind.toForm?.(editing, listing) }}
          onSave={(change) => amend((latest) => kind.asEdit(change(kind.itemsOf(latest))))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
