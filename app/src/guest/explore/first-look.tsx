// What a desktop's first screen shows beside sign-in.
import { searchProperties } from "@amrai/core/contract/search";
import type { Search } from "@amrai/core/contract/search";
import { firstScreenSearch } from "@amrai/core/pages/site";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePagedQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { Chip } from "../../ui/chips";
import { Row, Stack } from "../../ui/stack";
import { gutter, space, touchSize } from "../../ui/theme";
import { FilterSheet } from "./filter-sheet";
import { cardGrid, PropertyLink } from "./property-card";
import { useCityLinks } from "./queries";
import { SearchBar } from "./search-bar";
import { withoutBlanks } from "./search-in-link";
import { SearchSheet } from "./search-sheet/search-sheet";
import type { Step } from "./search-sheet/search-sheet";

const search: Search = {};

export function FirstSearch() {
  const nav = useNav();
  const [sheet, setSheet] = useState<Step | "filters">();
  const asking = {
    search,
    onChange: (chosen: Search) => nav.go("Explore", withoutBlanks(chosen)),
    onClose: () => setSheet(undefined),
  };
  return (
    <>
      <SearchBar search={search} onOpen={setSheet} />
      {sheet === "filters" && <FilterSheet {...asking} />}
      {sheet && sheet !== "filters" && <SearchSheet {...asking} first={sheet} />}
    </>
  );
}

/** A failure shows no error here: sign-in and search still work, and Explore says what is wrong. */
export function FirstPlaces() {
  const nav = useNav();
  const { data } = usePagedQuery(searchProperties, { query: firstScreenSearch });
  return (
    <Stack gap={4}>
      <Row wrap style={styles.cities}>
        {useCityLinks().map(({ name, path }) => (
          <Chip key={path} label={name} {...nav.linkTo(path)} />
        ))}
      </Row>
      <Row wrap align="flex-start" style={styles.grid}>
        {data?.items.map((property) => (
          <View key={property.id} style={[styles.cell, styles.card]}>
            <PropertyLink property={property} />
          </View>
        ))}
        {/* These keep the cards of a short last row as narrow as the others. */}
        <View style={styles.cell} />
        <View style={styles.cell} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cities: { minHeight: touchSize, columnGap: space(2) },
  grid: { columnGap: gutter },
  cell: { flexGrow: 1, flexBasis: cardGrid.columnWidth },
  card: { paddingBottom: space(cardGrid.gap) },
});
