import type { Property } from "@amrai/core/contract/property-page";
import {
  describeAddOn,
  describeRoom,
  sectionTitles,
  slotHours,
  slotPrices,
} from "@amrai/core/pages/farmhouse";
import { kindOf } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import { Card } from "../../ui/card";
import { Fold } from "../../ui/fold";
import { Icon, IconBadge } from "../../ui/icon";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { AddOnPhoto } from "./add-on";

interface SlotsProps extends Pick<Property, "slots"> {
  onChoose?: (slotId: string) => void;
}

export function Slots({ slots, onChoose }: SlotsProps) {
  return (
    <Section title={sectionTitles.slots}>
      {slots.map((slot) => (
        <Card key={slot.id} onPress={onChoose && (() => onChoose(slot.id))}>
          <Row gap={3.5}>
            <IconBadge tone="accent" icon={kindOf(slot) === "day" ? Sun : Moon} />
            <Stack flex>
              <Text variant="strong">{slot.name}</Text>
              <Text variant="small" color="muted">
                {`${slotHours(slot)}\n${describeRoom(slot)}`}
              </Text>
              <Text variant="small">{slotPrices(slot)}</Text>
            </Stack>
            {onChoose && <Icon icon={ChevronRight} size={18} color="muted" />}
          </Row>
        </Card>
      ))}
    </Section>
  );
}

export function AddOns({ addOns, addOnPhotos }: Pick<Property, "addOns" | "addOnPhotos">) {
  return (
    <Fold title={sectionTitles.addOns} gist={addOns.map(({ name }) => name).join(", ")}>
      {addOns.map((addOn) => (
        <Row key={addOn.id} gap={4} align="flex-start">
          <Stack flex>
            <Text weight="medium">{addOn.name}</Text>
            <Text variant="small">{describeAddOn(addOn)}</Text>
            {Boolean(addOn.description) && (
              <Text variant="small" color="muted">
                {addOn.description}
              </Text>
            )}
          </Stack>
          <AddOnPhoto {...{ addOn, addOnPhotos }} />
        </Row>
      ))}
      <Text variant="small" color="muted">
        {t("Choose any that you want at checkout.")}
      </Text>
    </Fold>
  );
}
