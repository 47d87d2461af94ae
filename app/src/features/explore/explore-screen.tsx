import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { Row } from "../../ui/stack";
import { radius, shadows, space, useIsWide } from "../../ui/theme";
import { FilterSheet } from "./filter-sheet";
import { QuickFilters } from "./quick-filters";
import { ResultList } from "./result-list";
import { ResultMap } from "./result-map";
import { SearchBar } from "./search-bar";
import { useSearchInLink } from "./search-in-link";
import { SearchSheet } from "./search-sheet/search-sheet";
import type { Step } from "./search-sheet/search-sheet";
import { useResults } from "./queries";

export function ExploreScreen(params: { view?: "map" }) {
  const nav = useNav();
  const isWide = useIsWide();
  const { lostDates, ...current } = useSearchInLink(params);
  const [sheet, setSheet] = useState<Step | "filters">();
  const close = () => setSheet(undefined);
  const shown = useResults(current.search);
  const isEmpty = shown.results.data?.items.length === 0;
  const onMap = params.view === "map";

  const top = (
    <>
      <SearchBar search={current.search} onOpen={setSheet} />
      <QuickFilters {...current} />
      {lostDates && <Notice message={`The dates in this link can't be used. ${lostDates}`} />}
    </>
  );
  return (
    <Screen width={onMap ? "full" : "wide"} scroll={false} top={top}>
      <Row flex align="stretch">
        {(!onMap || isWide) && <ResultList {...current} shown={shown} onEdit={setSheet} />}
        {onMap && <ResultMap {...current} />}
      </Row>
      {(onMap || !isEmpty) && (
        <Button
          small
          label={onMap ? (isWide ? "Hide map" : "Show list") : "Show map"}
          icon={onMap ? List : MapIcon}
          onPress={() => nav.setParams({ view: onMap ? undefined : "map" })}
          style={styles.viewSwitch}
        />
      )}
      {sheet === "filters" && <FilterSheet {...current} onClose={close} />}
      {sheet && sheet !== "filters" && <SearchSheet {...current} first={sheet} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: {
    position: "absolute",
    bottom: space(5),
    alignSelf: "center",
    paddingHorizontal: space(5),
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
});
