import { maxPlaceLength } from "@amrai/core/contract/search";
import type { PlaceSuggestion } from "@amrai/core/contract/search";
import { nameOfPlace } from "@amrai/core/place-names";
import { t } from "@amrai/core/translate";
import { howMany } from "@amrai/core/wording";
import Building from "lucide-react-native/icons/building";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import SearchIcon from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useNav } from "../../../navigation/use-nav";
import { IconButton } from "../../../ui/button";
import { Input } from "../../../ui/forms/input";
import { IconBadge } from "../../../ui/icon";
import { ListRow } from "../../../ui/list-row";
import { Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { carriedOver } from "../latest-search";
import { useSuggestions } from "../queries";
import type { SearchProps } from "../search-in-link";

export function WhereStep(props: SearchProps & { onDone: () => void; onLeave: () => void }) {
  const { place = "" } = props.search;
  const nav = useNav();
  const suggestions = useSuggestions(place.trim()).data?.items;
  const type = (text: string) => props.onChange({ place: text || undefined, bounds: undefined });

  function choose(suggestion: PlaceSuggestion) {
    if (suggestion.propertyId) {
      props.onLeave();
      return nav.go("Property", { id: suggestion.propertyId, ...carriedOver(props.search) });
    }
    type(suggestion.place);
    props.onDone();
  }
  return (
    <>
      <Input
        hideLabel
        autoFocus
        label={t("Place")}
        icon={SearchIcon}
        placeholder={t("City, village, PIN or name")}
        autoCorrect={false}
        autoComplete="off"
        // Not translated: the keyboard words it.
        enterKeyHint="next"
        maxLength={maxPlaceLength}
        value={place}
        onChangeText={type}
        onSubmitEditing={props.onDone}
        trailing={
          place !== "" && (
            <IconButton icon={X} label={t("Clear the place")} onPress={() => type("")} />
          )
        }
      />
      <Stack role="group" aria-label={t("Suggestions")}>
        {suggestions?.map((suggestion) => (
          <ListRow
            key={suggestion.propertyId ?? suggestion.place}
            title={nameOfPlace(suggestion.name)}
            subtitle={describe(suggestion)}
            leading={<Badge kind={suggestion.kind} />}
            trailing={null}
            onPress={() => choose(suggestion)}
          />
        ))}
        {place !== "" && suggestions?.length === 0 && (
          <Text variant="small" color="muted">
            {t("No suggestions. Try the nearest city, or search anyway.")}
          </Text>
        )}
      </Stack>
    </>
  );
}

function Badge({ kind }: Pick<PlaceSuggestion, "kind">) {
  if (kind === "property") return <IconBadge icon={House} tone="accent" />;
  return <IconBadge icon={kind === "city" ? Building : MapPin} />;
}

function describe({ kind, count, ...suggestion }: PlaceSuggestion) {
  const region = nameOfPlace(suggestion.region);
  if (kind === "property") return t("In {region}", { region });
  if (kind === "city")
    return t("{count, plural, one {# place} other {# places}} nearby", { count });
  const where = {
    town: region,
    district: t("District, {region}", { region }),
    state: region,
    pin: t("PIN code, {region}", { region }),
  }[kind];
  return `${where} · ${howMany.places(count)}`;
}
