import { t } from "@amrai/core/translate";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";
import type { ComponentProps, ComponentType } from "react";
import { StyleSheet } from "react-native";
import { useNav } from "../../navigation/use-nav";
import { useBack } from "../../ui/back";
import { Button } from "../../ui/button";
import { Column } from "../../ui/column";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { PageSkeleton } from "../../ui/skeleton";
import { Row } from "../../ui/stack";
import { radius, shadows, space, useIsWide } from "../../ui/theme";
import type { FilterSheet } from "./filter-sheet";
import { useKeptAsLatest } from "./latest-search";
import { useResults } from "./queries";
import { QuickFilters } from "./quick-filters";
import { ResultList } from "./result-list";
import type { ResultMap } from "./result-map";
import { SearchBar } from "./search-bar";
import { useSearchInLink } from "./search-in-link";
import type { SearchReader } from "./search-in-link";
import type { SearchSheet, Step } from "./search-sheet/search-sheet";

/** What Explore's list can start without. The shell hands it in, since a browser fetches it later. */
interface ExploreParts {
  FilterSheet: ComponentType<ComponentProps<typeof FilterSheet>>;
  ResultMap: ComponentType<ComponentProps<typeof ResultMap>>;
  SearchSheet: ComponentType<ComponentProps<typeof SearchSheet>>;
  searchReader: SearchReader;
}

export function ExploreScreen({
  params,
  parts,
}: {
  params: { view?: "map" };
  parts: ExploreParts;
}) {
  const { FilterSheet, ResultMap, SearchSheet, searchReader } = parts;
  const nav = useNav();
  const isWide = useIsWide();
  const { isRead, failure, lostDates, ...current } = useSearchInLink(params, searchReader);
  useKeptAsLatest(isRead ? current.search : undefined);
  const [sheet, setSheet] = useState<Step | "filters">();
  const close = () => setSheet(undefined);
  const shown = useResults(current.search, isRead);
  const { data, isError } = shown.results;
  const isEmpty = data ? data.items.length === 0 : isError;
  const onMap = params.view === "map";
  const switchView = () => nav.setParams({ view: onMap ? undefined : "map" });
  useBack(onMap ? switchView : undefined);

  const top = (
    <>
      <SearchBar search={current.search} onOpen={setSheet} />
      <QuickFilters {...current} />
      {lostDates && (
        <Notice message={`${t("The dates in this link can't be used.")} ${lostDates}`} />
      )}
    </>
  );
  if (!isRead) {
    return (
      <Screen width="wide" scroll={false} top={top}>
        <Column>{failure ?? <PageSkeleton />}</Column>
      </Screen>
    );
  }
  return (
    <Screen width={onMap ? "full" : "wide"} scroll={false} top={top}>
      <Row flex align="stretch">
        {(!onMap || isWide) && <ResultList {...current} shown={shown} onEdit={setSheet} />}
        {onMap && <ResultMap {...current} />}
      </Row>
      {(onMap || !isEmpty) && (
        <Button
          small
          label={onMap ? (isWide ? t("Hide map") : t("Show list")) : t("Show map")}
          icon={onMap ? List : MapIcon}
          onPress={switchView}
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
