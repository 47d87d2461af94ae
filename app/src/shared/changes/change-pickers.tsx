import type { ChangeOptions } from "@amrai/core/contract/changes";
import { addDays, daysBetween } from "@amrai/core/dates";
import { slotHours } from "@amrai/core/pages/farmhouse";
import { maxNights, suits } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import type { StayChoice } from "../../navigation/params";
import { Button } from "../../ui/button";
import { formatDay } from "../../ui/dates";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Sheet } from "../../ui/sheet";
import { Stack } from "../../ui/stack";
import { Stepper } from "../../ui/stepper";
import { AddOnChoices } from "../stay/add-on-choices";
import { describeDates } from "../stay/describe-stay";
import { GuestSteppers, KindOfStay, PartyTooLarge } from "../stay/party-pickers";
import { requestOf, slotOf } from "../stay/stay-choice";
import { StayMonths } from "../stay/stay-months";

export type WantedStay = StayChoice & { addOnIds?: string[] };

interface PickersProps {
  /** An offer uses these pickers too, and has no `current` stay. */
  options: Omit<ChangeOptions, "current"> & Partial<Pick<ChangeOptions, "current">>;
  choice: WantedStay;
  onChange: (change: Partial<WantedStay>) => void;
}

/** Checkout's pickers, laid out so that one more night, guest or add-on is a single tap. */
export function ChangePickers(props: PickersProps) {
  const { options, choice, onChange } = props;
  const { terms: property, current, canOnlyAdd } = options;
  const least = canOnlyAdd ? current : undefined;
  const addOns = addOnsFor(options, choice);
  return (
    <Divided gap={4}>
      <Stack>
        <Dates {...props} />
        <Nights {...props} />
        <PartyTooLarge {...{ property, choice, onChange }} />
        <GuestSteppers {...{ property, choice, onChange, least }} />
      </Stack>
      {addOns.length > 0 && (
        <Section title={t("Add-ons")} gap={1}>
          <AddOnChoices
            addOns={addOns}
            chosen={choice.addOnIds ?? []}
            fixed={least?.addOnIds}
            onChange={(addOnIds) => onChange({ addOnIds })}
          />
        </Section>
      )}
    </Divided>
  );
}

export const addOnsFor = ({ terms }: Pick<ChangeOptions, "terms">, choice: WantedStay) =>
  terms.addOns.filter((addOn) => suits(addOn, slotOf(terms, choice)));

function Dates({ options, choice, onChange }: PickersProps) {
  const { terms: property, availability, canOnlyAdd } = options;
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const request = requestOf(choice);
  const slot = slotOf(property, choice);
  const picker = { property, choice, onChange };
  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={request ? describeDates(request) : t("Choose dates")}
        subtitle={
          slot
            ? `${slot.name}, ${slotHours(slot)}`
            : options.current && hints[canOnlyAdd ? "fixed" : "free"]
        }
        onPress={canOnlyAdd ? undefined : () => setOpen(true)}
      />
      <Sheet
        tall
        title={options.current ? t("New dates") : t("Dates")}
        open={isOpen}
        onClose={close}
        footer={<Button label={t("Done")} disabled={!request} onPress={close} />}
      >
        <Stack gap={2}>
          {property.slots.length > 0 && <KindOfStay {...picker} />}
          <StayMonths key={choice.slotId} {...picker} availability={availability} />
        </Stack>
      </Sheet>
    </>
  );
}

const hints = translated(() => ({
  free: t("Move to other dates"),
  fixed: t("From now on, a change can only add"),
}));

function Nights({ options, choice: { checkIn, checkOut }, onChange }: PickersProps) {
  if (!checkIn || !checkOut) return null;
  const { current, availability, canOnlyAdd } = options;
  const nights = daysBetween(checkIn, checkOut);
  const nextTaken = availability.takenNights.find((night) => night >= checkOut);
  const leaving = t("Check out on {date}", { date: formatDay(checkOut) });
  return (
    <Stepper
      label={t("Nights")}
      hint={nextTaken === checkOut ? `${leaving}\n${t("The next night is taken")}` : leaving}
      min={canOnlyAdd ? daysBetween(checkIn, current?.checkOut ?? checkOut) : 1}
      max={Math.min(maxNights, nextTaken ? daysBetween(checkIn, nextTaken) : maxNights)}
      value={nights}
      onChange={(count) => onChange({ checkOut: addDays(checkIn, count) })}
    />
  );
}
