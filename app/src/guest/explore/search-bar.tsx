import type { Search } from "@amrai/core/contract/search";
import { t } from "@amrai/core/translate";
import SearchIcon from "lucide-react-native/icons/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet } from "react-native";
import { IconButton } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, shadows, space, useColors, useIsWide, widths } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { describeWhen, describeWhere, describeWho, stepNames } from "./describe-search";
import { countFilters } from "./search-in-link";
import type { Step } from "./search-sheet/search-sheet";

interface SearchBarProps {
  search: Search;
  onOpen: (part: Step | "filters") => void;
}

export function SearchBar(props: SearchBarProps) {
  const colors = useColors();
  const filters = countFilters(props.search);
  return (
    <Row style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {useIsWide() ? <ThreeParts {...props} /> : <OnePart {...props} />}
      <IconButton
        variant="outlined"
        icon={SlidersHorizontal}
        label={filters > 0 ? t("Filters, {count} chosen", { count: filters }) : t("Filters")}
        badge={filters}
        onPress={() => props.onOpen("filters")}
      />
    </Row>
  );
}

function OnePart({ search, onOpen }: SearchBarProps) {
  const where = describeWhere(search) ?? t("Where to?");
  const rest = `${describeWhen(search)} · ${describeWho(search)}`;
  return (
    <Touchable
      aria-label={t("Search: {place} {details}", { place: where, details: rest })}
      onPress={() => onOpen("where")}
      style={styles.part}
    >
      <Icon icon={SearchIcon} color="primary" />
      <Stack flex>
        <Text variant="label" weight="bold" numberOfLines={1}>
          {where}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {rest}
        </Text>
      </Stack>
    </Touchable>
  );
}

function ThreeParts({ search, onOpen }: SearchBarProps) {
  const parts: [Step, string][] = [
    ["where", describeWhere(search) ?? t("Anywhere")],
    ["when", describeWhen(search)],
    ["who", describeWho(search)],
  ];
  return parts.map(([step, chosen]) => (
    <Touchable key={step} onPress={() => onOpen(step)} style={styles.part}>
      {step === "where" && <Icon icon={SearchIcon} color="primary" />}
      <Stack flex>
        <Text variant="caption" color="muted">
          {stepNames[step]}
        </Text>
        <Text variant="label" weight="bold" numberOfLines={1}>
          {chosen}
        </Text>
      </Stack>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: widths.readable,
    alignSelf: "center",
    marginTop: space(3),
    paddingRight: space(1.5),
    borderWidth: 1,
    borderRadius: radius.round,
    boxShadow: shadows.raised,
  },
  part: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space(3),
    minHeight: 56,
    paddingLeft: space(4.5),
    borderRadius: radius.round,
  },
});
