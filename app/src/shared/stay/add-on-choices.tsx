import type { Property } from "@amrai/core/contract/property-page";
import { describeAddOnPrice } from "@amrai/core/pages/farmhouse";
import type { AddOn } from "@amrai/core/stay";
import { Row, Stack } from "../../ui/stack";
import { Checkbox } from "../../ui/toggles";
import { AddOnPhoto } from "../property/add-on";

interface AddOnChoicesProps {
  addOns: AddOn[];
  addOnPhotos?: Property["addOnPhotos"];
  chosen: string[];
  /** Those that can't be taken off. */
  fixed?: string[];
  onChange: (ids: string[]) => void;
}

export function AddOnChoices({ addOns, addOnPhotos, chosen, fixed, onChange }: AddOnChoicesProps) {
  const choose = ({ id }: AddOn, wanted: boolean) =>
    onChange(wanted ? [...chosen, id] : chosen.filter((other) => other !== id));
  return (
    <Stack gap={1}>
      {addOns.map((addOn) => (
        <Row key={addOn.id} gap={3}>
          <Stack flex>
            <Checkbox
              label={addOn.name}
              hint={[describeAddOnPrice(addOn), addOn.description].filter(Boolean).join("\n")}
              value={chosen.includes(addOn.id)}
              disabled={fixed?.includes(addOn.id)}
              onChange={(wanted) => choose(addOn, wanted)}
            />
          </Stack>
          <AddOnPhoto {...{ addOn, addOnPhotos }} />
        </Row>
      ))}
    </Stack>
  );
}
