import { nameOfPlace } from "@amrai/core/place-names";
import { t } from "@amrai/core/translate";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chips";
import { formatDays } from "../../ui/dates";
import { EmptyState } from "../../ui/empty-state";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { useNearestDates } from "./queries";
import { countFilters, noFilters } from "./search-in-link";
import type { SearchProps } from "./search-in-link";
import type { Step } from "./search-sheet/search-sheet";
import { SlotMatches } from "./slot-matches";

interface NothingFoundProps extends SearchProps {
  placeName?: string | null;
  stayRuleNote?: string | null;
  onEdit: (step: Step) => void;
  /** Whether the place has any listing at all, whatever the dates and filters. */
  placeHasListings?: boolean;
}

export function NothingFound(props: NothingFoundProps) {
  const { search, onChange, onEdit } = props;
  if (!props.placeHasListings) return <EmptyPlace {...props} />;

  const hasDates = Boolean(search.checkIn ?? search.weekendsIn);
  const advice = hasDates
    ? t("Try other dates, a smaller group or fewer filters.")
    : t("Try a wider area, a smaller group or fewer filters.");
  return (
    <EmptyState
      drawing="search"
      title={hasDates ? t("No farmhouses match these dates") : t("No farmhouses match this search")}
      message={props.stayRuleNote ?? advice}
    >
      <SlotMatches {...{ search, onChange }} />
      <NearestDates {...{ search, onChange }} />
      <Row gap={3} wrap justify="center">
        {countFilters(search) > 0 && (
          <Button small label={t("Clear filters")} onPress={() => onChange(noFilters)} />
        )}
        <Button
          small
          variant="secondary"
          label={hasDates ? t("Change dates") : t("Change search")}
          onPress={() => onEdit(hasDates ? "when" : "where")}
        />
      </Row>
    </EmptyState>
  );
}

function EmptyPlace({ search: { place }, placeName, onEdit }: NothingFoundProps) {
  if (!place) {
    const message = t("The first ones are being checked. Come back soon.");
    return <EmptyState drawing="farmhouse" title={t("No farmhouses yet")} message={message} />;
  }
  return (
    <EmptyState
      drawing="signpost"
      title={
        placeName
          ? t("No farmhouses around {place} yet", { place: nameOfPlace(placeName) })
          : t("We couldn't find “{place}”", { place })
      }
      message={t("Try a city near it, a district or a PIN code.")}
      action={{ label: t("Search another place"), onPress: () => onEdit("where") }}
    />
  );
}

function NearestDates({ search, onChange }: SearchProps) {
  const free = useNearestDates(search).data?.items ?? [];
  if (free.length === 0) return null;
  return (
    <Stack align="center">
      <Text variant="label">{t("The nearest free dates")}</Text>
      <Row wrap justify="center" style={{ columnGap: space(2) }}>
        {free.map(({ checkIn, checkOut }) => (
          <Chip
            key={checkIn}
            label={formatDays(checkIn, checkOut ?? checkIn)}
            onPress={() => onChange({ checkIn, checkOut: checkOut ?? undefined })}
          />
        ))}
      </Row>
    </Stack>
  );
}
