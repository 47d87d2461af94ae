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
import { OfferSheet } from "./offer-sheet";
import type { Offer, OfferForm } from "./offer-sheet";

/** Slots and add-ons are both short lists of named things for sale, edited the same way. */
export interface OfferKind<T extends Offer> extends OfferForm<T> {
  title: string;
  drawing: DrawingName;
  explanation: string;
  most: number;
  blank: Partial<T>;
  suggestions: (Partial<T> & { name: string })[];
  describe: (offer: T) => string;
}

interface OfferListProps<T extends Offer> {
  kind: OfferKind<T>;
  offers: T[];
  onSave: (offers: T[]) => Promise<unknown>;
}

export function OfferList<T extends Offer>({ kind, offers, onSave }: OfferListProps<T>) {
  const [editing, setEditing] = useState<Partial<T> & Pick<Offer, "id">>();
  const start = (from?: Partial<T>) => setEditing({ ...kind.blank, ...from, id: randomUUID() });
  const hasRoom = offers.length < kind.most;
  const unused = kind.suggestions.filter(
    ({ name }) => !offers.some((offer) => offer.name === name),
  );
  return (
    <Screen
      title={kind.title}
      footer={hasRoom && <Button icon={Plus} label={`New ${kind.noun}`} onPress={start} />}
    >
      {offers.length === 0 ? (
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
            {offers.map((offer) => (
              <ListRow
                key={offer.id}
                title={offer.name}
                subtitle={kind.describe(offer)}
                onPress={() => setEditing(offer)}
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
        <OfferSheet {...{ kind, editing, offers, onSave }} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
