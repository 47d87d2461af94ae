import { findDistricts } from "@amrai/core/contract/locations";
import { stepFields } from "@amrai/core/listing-fields";
import { stateName } from "@amrai/core/states";
import { t } from "@amrai/core/translate";
import { validate } from "@amrai/core/validate";
import { useEffect, useEffectEvent } from "react";
import { useApiQuery } from "../../../api/queries";
import { Chip } from "../../../ui/chips";
import { Labelled } from "../../../ui/forms/field";
import { Row } from "../../../ui/stack";
import { space } from "../../../ui/theme";

type Place = Record<"district" | "state", string>;

interface DistrictSuggestionsProps extends Place {
  pin: string;
  onChoose: (place: Place) => void;
}

/** A PIN code's only district fills empty fields. What the owner has typed changes only by a tap. */
export function DistrictSuggestions({ pin, district, state, onChoose }: DistrictSuggestionsProps) {
  const typed = validate(stepFields.location.pin, pin);
  const input = typed.fields ? null : { query: { pin: typed.value } };
  const places = useApiQuery(findDistricts, input, { staleTime: Infinity }).data?.items;

  const fillIn = useEffectEvent(([only, another]: Place[] = []) => {
    if (only && !another && !district && [only.state, ""].includes(state)) onChoose(only);
  });
  useEffect(() => fillIn(places), [places]);

  const isChosen = (place: Place) => place.district === district && place.state === state;
  if (!places?.length || places.some(isChosen)) return null;
  return (
    <Labelled label={t("This PIN code is in")}>
      <Row wrap style={{ columnGap: space(2) }}>
        {places.map((place) => {
          const label = `${place.district}, ${stateName(place.state)}`;
          return <Chip key={label} label={label} onPress={() => onChoose(place)} />;
        })}
      </Row>
    </Labelled>
  );
}
