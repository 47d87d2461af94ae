import type { Listing } from "@amrai/core/contract/listings";
import { randomUUID } from "expo-crypto";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Button } from "../../../ui/button";
import { Chip } from "../../../ui/chips";
import { Divided } from "../../../ui/divider";
import type { DrawingName } from "../../../ui/drawings/drawing";
import { EmptyState } from "../../../ui/empty-state";
import { ListRow } from "../../../ui/list-row";
import { Screen } from "../../../ui/screen";
import { Section } from "../../../ui/section";
import { Row } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { space } from "../../../ui/theme";
import { ItemSheet } from "./item-sheet";
import type { CelebrationItem, ItemForm } from "./item-sheet";

/** Slots and add-ons are both short lists of named things for sale, edited the same way. */
export interface ItemKind<T extends CelebrationItem> extends ItemForm<T> {
  title: string;
  drawing: DrawingName;
  explanation: string;
  most: number;
  blank: Partial<T>;
  suggestions: (Partial<T> & { name: string })[];
  describe: (item: T) => string;
}

interface ItemListProps<T extends CelebrationItem> {
  listing: Listing;
  kind: ItemKind<T>;
  items: T[];
  onSave: (items: T[]) => Promise<unknown>;
}

export function ItemList<T extends CelebrationItem>({
  listing,
  kind,
  items,
  onSave,
}: ItemListProps<T>) {
  const [editing, setEditing] = useState<Partial<T> & Pick<CelebrationItem, "id">>();
  const start = (from?: Partial<T>) => setEditing({ ...kind.blank, ...from, id: randomUUID() });
  const hasRoom = items.length < kind.most;
  const unused = kind.suggestions.filter(({ name }) => !items.some((item) => item.name === name));
  return (
    <Screen
      title={kind.title}
      subtitle={listing.name || undefined}
      width="narrow"
      footer={hasRoom && <Button icon={Plus} label={`New ${kind.noun}`} onPress={start} />}
    >
      {items.length === 0 ? (
        <EmptyState
          drawing={kind.drawing}
          title={`No ${kind.noun}s yet`}
          message={kind.explanation}
        />
      ) : (
        <>
          <Text color="muted">
            {kind.explanation} You can have up to {kind.most}.
          </Text>
          <Divided>
            {items.map((item) => (
              <ListRow
                key={item.id}
                title={item.name}
                subtitle={kind.describe(item)}
                onPress={() => setEditing(item)}
              />
            ))}
          </Divided>
        </>
      )}
      {hasRoom && unused.length > 0 && (
        <Section title="Start from one of these" gap={1}>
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
          listingId={listing.id}
          {...{ kind, editing, items, onSave }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
