import { resultsHeading } from "@amrai/core/pages/places";
import { sortNames } from "@amrai/core/search";
import type { Sort } from "@amrai/core/search";
import { t } from "@amrai/core/translate";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { use, useState } from "react";
import { StyleSheet } from "react-native";
import { screens } from "../../navigation/screens";
import { usePageTitle } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { choicesOf } from "../../ui/choice";
import { Notice } from "../../ui/notice";
import { QueryList } from "../../ui/query-list";
import { PageEnd } from "../../ui/screen";
import { Sheet } from "../../ui/sheet";
import { Skeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { RadioChoices } from "../../ui/toggles";
import { describeWhen, describeWhere } from "./describe-search";
import { NothingFound } from "./nothing-found";
import { cardGrid, PropertyCard } from "./property-card";
import type { useResults } from "./queries";
import type { SearchProps } from "./search-in-link";
import type { Step } from "./search-sheet/search-sheet";
import { SlotMatches } from "./slot-matches";

interface ResultListProps extends SearchProps {
  shown: ReturnType<typeof useResults>;
  onEdit: (step: Step) => void;
}

export function ResultList(props: ResultListProps) {
  const { search, results } = props.shown;
  const { items: [first] = [], placeName, placeHasListings, stayRuleNote } = results.data ?? {};
  const city = first?.distance?.from;
  const heading = resultsHeading(search, placeName, city);
  usePageTitle(placeName ? heading : screens.Explore.title);
  const pageEnd = use(PageEnd);

  // It holds its place while the cards load, so that they don't jump.
  const header = (first ?? results.isLoading) && (
    <Stack gap={2} style={styles.header}>
      {search !== props.search && (
        <Notice
          title={t("Showing your last search")}
          message={`${describeWhere(search) ?? t("Anywhere")} · ${describeWhen(search)}`}
        />
      )}
      <SlotMatches search={search} onChange={props.onChange} />
      <Row gap={3}>
        {first ? (
          <Text flex variant="strong" role="heading" aria-level={1}>
            {heading}
          </Text>
        ) : (
          <Stack flex>
            <Skeleton width={140} />
          </Stack>
        )}
        <SortButton {...props} city={city} />
      </Row>
    </Stack>
  );
  // The space keeps the last card clear of the map button.
  const footer = (
    <Stack gap={6} style={styles.footer}>
      {first && stayRuleNote && <Notice message={stayRuleNote} />}
      {first && !results.hasNextPage && pageEnd}
    </Stack>
  );
  return (
    <QueryList
      // A new search starts from the top.
      key={JSON.stringify(search)}
      query={results}
      empty={<NothingFound {...props} {...{ search, placeName, placeHasListings, stayRuleNote }} />}
      {...{ header, footer }}
      {...cardGrid}
    >
      {(property) => <PropertyCard {...{ property, search }} />}
    </QueryList>
  );
}

/** Sorting by distance needs a city to measure from. */
function SortButton({ search, onChange, city }: SearchProps & { city?: string }) {
  const [open, setOpen] = useState(false);
  const options = choicesOf(sortNames).filter(({ value }) => city ?? value !== "distance");
  const sort = options.find(({ value }) => value === search.sort)?.value ?? "recommended";
  const choose = (chosen: Sort) => {
    setOpen(false);
    onChange({ sort: chosen === "recommended" ? undefined : chosen });
  };
  return (
    <>
      <Button
        small
        variant="quiet"
        icon={ArrowUpDown}
        // The usual order goes unnamed, which leaves a phone room for the heading.
        label={sort === "recommended" ? t("Sort") : sortNames[sort]}
        aria-label={t("Sort: {order}", { order: sortNames[sort] })}
        onPress={() => setOpen(true)}
        style={styles.flush}
      />
      <Sheet title={t("Sort by")} open={open} onClose={() => setOpen(false)}>
        <RadioChoices label={t("Sort by")} options={options} value={sort} onChange={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -space(2), marginBottom: -space(5) },
  footer: { paddingBottom: space(12) },
  flush: { paddingHorizontal: 0 },
});
