import type { PropertyCard, Search } from "@amrai/core/contract/search";
import { formatRupees, formatRupeesShort } from "@amrai/core/money";
import { readBounds, writeBounds } from "@amrai/core/search";
import { t } from "@amrai/core/translate";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Bounds } from "../../device/map-content";
import { Heart } from "../../shared/wishlist/heart";
import { Button, IconButton } from "../../ui/button";
import { MapView } from "../../ui/map/map";
import { Photo } from "../../ui/photo";
import { Pill } from "../../ui/pill";
import { QueryView } from "../../ui/query-view";
import { Row, Stack } from "../../ui/stack";
import { gutter, radius, shadows, space, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { CardFacts } from "./card-facts";
import { useLinkToProperty } from "./property-card";
import { useMapResults } from "./queries";
import type { SearchProps } from "./search-in-link";

export function ResultMap(props: SearchProps) {
  const loading = <Stack flex role="progressbar" aria-label={t("Loading the map")} />;
  return (
    <Stack flex style={{ backgroundColor: useColors().sunken }}>
      <QueryView query={useMapResults(props.search)} skeleton={loading}>
        {({ items, nextCursor }) => <Prices {...props} found={items} hasMore={!!nextCursor} />}
      </QueryView>
    </Stack>
  );
}

function Prices(props: SearchProps & { found: PropertyCard[]; hasMore: boolean }) {
  const { search, onChange, found, hasMore } = props;
  const [selectedId, select] = useState<string>();
  const [movedTo, setMovedTo] = useState<Bounds>();
  const selected = found.find(({ id }) => id === selectedId);

  function searchWithin(view: Bounds) {
    setMovedTo(undefined);
    onChange({ place: undefined, bounds: writeBounds(view) });
  }
  return (
    <>
      <MapView
        label={t("Map of farmhouses and their prices")}
        view={search.bounds ? readBounds(search.bounds) : undefined}
        markers={found.map(toMarker)}
        selectedId={selectedId}
        onPressMarker={select}
        onMoveView={setMovedTo}
        style={styles.map}
      />
      <Stack gap={2} align="center" style={styles.top}>
        {movedTo && (
          <Button
            small
            variant="secondary"
            icon={RotateCw}
            label={t("Search this area")}
            onPress={() => searchWithin(movedTo)}
            style={styles.floatingButton}
          />
        )}
        {found.length === 0 && <Pill label={t("No farmhouses match here")} />}
        {hasMore && (
          <Pill label={t("The first {count}. Zoom in for more.", { count: found.length })} />
        )}
      </Stack>
      {selected && (
        <Preview property={selected} search={search} onClose={() => select(undefined)} />
      )}
    </>
  );
}

function toMarker({ id, name, approxLat, approxLng, stay, fromPrice }: PropertyCard) {
  const price = stay?.total ?? fromPrice;
  const facts = { name, amount: formatRupees(price) };
  const label = stay ? t("{name}, total {amount}", facts) : t("{name}, from {amount}", facts);
  return { id, lat: approxLat, lng: approxLng, text: formatRupeesShort(price), label };
}

function Preview(props: { property: PropertyCard; search: Search; onClose: () => void }) {
  const { property, search, onClose } = props;
  return (
    <View style={styles.preview}>
      <Touchable
        {...useLinkToProperty(property, search)}
        style={[styles.card, { backgroundColor: useColors().surface }]}
      >
        <Photo photo={property.cover} size="card" style={styles.photo} />
        <Stack padding={3.5}>
          <CardFacts {...{ property, search }} />
        </Stack>
      </Touchable>
      <Row style={styles.actions}>
        <Heart propertyId={property.id} name={property.name} />
        <IconButton variant="floating" icon={X} label={t("Close")} onPress={onClose} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: 0 },
  top: { position: "absolute", top: space(3), alignSelf: "center" },
  floatingButton: { borderWidth: 0, borderRadius: radius.round, boxShadow: shadows.floating },
  preview: {
    position: "absolute",
    bottom: space(19),
    alignSelf: "center",
    width: "100%",
    maxWidth: 400,
    paddingHorizontal: gutter,
  },
  card: { overflow: "hidden", borderRadius: radius.large, boxShadow: shadows.floating },
  photo: { height: 120 },
  actions: { position: "absolute", top: space(1), right: gutter + space(1) },
});
