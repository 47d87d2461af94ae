import { seasonMinimum } from "@amrai/core/contract/calendar";
import { maxNights } from "@amrai/core/stay";
import type { StayRules } from "@amrai/core/stay-rules";
import { counted } from "@amrai/core/wording";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Button, IconButton } from "../../ui/button";
import { Divided } from "../../ui/divider";
import { Field } from "../../ui/forms/field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Stepper } from "../../ui/stepper";
import { nightsLabel } from "./date-labels";
import { NightRangeFields } from "./night-range-fields";

type Season = StayRules["seasons"][number];

interface SeasonMinimumsProps {
  propertyId: string;
  value: Season[];
  onChange: (seasons: Season[]) => void;
}

export function SeasonMinimums({ propertyId, value: seasons, onChange }: SeasonMinimumsProps) {
  const [isAdding, setAdding] = useState(false);
  function add(season: Season) {
    onChange([...seasons, season].sort((a, b) => a.from.localeCompare(b.from)));
    setAdding(false);
  }
  return (
    <Section
      title="Busy dates"
      hint="Ask for a longer stay over Diwali, New Year or a long weekend."
    >
      <Divided>
        {seasons.map((season, index) => {
          const dates = nightsLabel(season);
          const remove = () => onChange(seasons.filter((other) => other !== season));
          return (
            <ListRow
              key={index}
              title={`At least ${counted(season.minNights, "night")}`}
              subtitle={dates}
              trailing={<IconButton icon={Trash} label={`Remove ${dates}`} onPress={remove} />}
            />
          );
        })}
      </Divided>
      <Button variant="secondary" icon={Plus} label="Add dates" onPress={() => setAdding(true)} />
      {isAdding && (
        <SeasonSheet propertyId={propertyId} onAdd={add} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}

interface SeasonSheetProps {
  propertyId: string;
  onAdd: (season: Season) => void;
  onClose: () => void;
}

function SeasonSheet({ propertyId, onAdd, onClose }: SeasonSheetProps) {
  const form = useForm(seasonMinimum, {
    defaults: { minNights: 2 },
    draft: `busy-dates:${propertyId}`,
    onSubmit: onAdd,
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title="Busy dates"
      footer={<SubmitButton form={form} label="Add" />}
    >
      <NightRangeFields form={form} />
      <Field form={form} name="minNights">
        {(control) => (
          <Stepper label="Shortest stay" hint="In nights" min={1} max={maxNights} {...control} />
        )}
      </Field>
    </Sheet>
  );
}
