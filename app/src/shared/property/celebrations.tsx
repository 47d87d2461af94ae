import type { Property } from "@amrai/core/contract/property-page";
import type { PartyRules } from "@amrai/core/contract/terms";
import { formatRupees } from "@amrai/core/money";
import { occasionNames } from "@amrai/core/occasions";
import { kindOf } from "@amrai/core/stay";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import { Card } from "../../ui/card";
import { Icon, IconBadge } from "../../ui/icon";
import { Pill } from "../../ui/pill";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { describeRoom } from "../stay/describe-stay";
import { slotHours } from "../stay/stay-choice";
import { AddOnPhoto, describeAddOn } from "./add-on";
import { PartyRuleFacts } from "./party-rules";

interface SlotsProps extends Pick<Property, "slots"> {
  onChoose?: (slotId: string) => void;
}

export function Slots({ slots, onChoose }: SlotsProps) {
  return (
    <Section title="Come for part of a day">
      {slots.map((slot) => (
        <Card key={slot.id} onPress={onChoose && (() => onChoose(slot.id))}>
          <Row gap={3.5}>
            <IconBadge tone="accent" icon={kindOf(slot) === "day" ? Sun : Moon} />
            <Stack flex>
              <Text variant="strong">{slot.name}</Text>
              <Text variant="small" color="muted">
                {`${slotHours(slot)}\n${describeRoom(slot)}`}
              </Text>
              <Text variant="small">{`${formatRupees(slot.weekdayPrice)} on weekdays`}</Text>
              <Text variant="small">{`${formatRupees(slot.weekendPrice)} at weekends`}</Text>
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
    <Section title="Add-ons" hint="Choose any that you want at checkout." gap={4}>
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
    </Section>
  );
}

export function Celebrations({ rules }: { rules: PartyRules }) {
  const hint = rules.occasions.length > 0 ? "Occasions that are welcome" : "No events are hosted.";
  return (
    <Section title="Party rules" hint={hint} gap={4}>
      {rules.occasions.length > 0 && (
        <Row wrap gap={2}>
          {rules.occasions.map((occasion) => (
            <Pill key={occasion} tone="accent" label={occasionNames[occasion]} />
          ))}
        </Row>
      )}
      <PartyRuleFacts rules={rules} />
    </Section>
  );
}
