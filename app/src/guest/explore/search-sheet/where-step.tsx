import { maxPlaceLength } from "@amrai/core/contract/search";
import type { PlaceSuggestion } from "@amrai/core/contract/search";
import { counted } from "@amrai/core/wording";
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
        label="Place"
        icon={SearchIcon}
        placeholder="City, village, PIN or name"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        maxLength={maxPlaceLength}
        value={place}
        onChangeText={type}
        onSubmitEditing={props.onDone}
        trailing={
          place !== "" && <IconButton icon={X} label="Clear the place" onPress={() => type("")} />
        }
      />
      <Stack role="group" aria-label="Suggestions">
        {suggestions?.map((suggestion) => (
          <ListRow
            key={suggestion.propertyId ?? suggestion.place}
            title={suggestion.name}
            subtitle={describe(suggestion)}
            leading={<Badge kind={suggestion.kind} />}
            trailing={null}
            onPress={() => choose(suggestion)}
          />
        ))}
        {place !== "" && suggestions?.length === 0 && (
          <Text variant="small" color="muted">
            No suggestions. Try the nearest city, or search anyway.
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

function describe({ kind, region, count }: PlaceSuggestion) {
  if (kind === "property") return `In ${region}`;
  const places = counted(count, "place");
  if (kind === "city") return `${places} nearby`;
  const what = { town: "", district: "District, ", state: "", pin: "PIN code, " }[kind];
  return `${what}${region} · ${places}`;
}
