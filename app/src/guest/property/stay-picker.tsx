import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { describeDiscounts } from "../../shared/stay/describe-stay";
import { KindOfStay, GuestSteppers, PartyTooLarge } from "../../shared/stay/party-pickers";
import type { StayPickerProps } from "../../shared/stay/stay-choice";
import { StayMonths } from "../../shared/stay/stay-months";
import { Button } from "../../ui/button";
import { Divider } from "../../ui/divider";
import { Notice } from "../../ui/notice";
import { Sheet } from "../../ui/sheet";
import { Skeleton } from "../../ui/skeleton";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useAvailability } from "./queries";

interface StaySheetProps extends StayPickerProps {
  open: boolean;
  onClose: () => void;
  footer: ReactNode;
}

export function StaySheet({ open, onClose, footer, ...picker }: StaySheetProps) {
  return (
    <Sheet tall title={t("Dates and guests")} {...{ open, onClose, footer }}>
      <StayPicker {...picker} />
    </Sheet>
  );
}

/** The kind of stay, its dates and who is coming. */
export function StayPicker(props: StayPickerProps) {
  return (
    <Stack gap={2}>
      {props.property.slots.length > 0 && <KindOfStay {...props} />}
      <PartyTooLarge {...props} />
      <StayCalendar key={props.choice.slotId} {...props} />
      {!props.choice.slotId && props.property.discounts.length > 0 && (
        <Text variant="small" color="primary">
          {describeDiscounts(props.property.discounts)}
        </Text>
      )}
      <Divider />
      <GuestSteppers {...props} />
    </Stack>
  );
}

function StayCalendar(props: StayPickerProps) {
  const { data, error, refetch } = useAvailability(props.property.id);
  if (data) return <StayMonths {...props} availability={data} />;
  if (!error) return <Skeleton height={380} corner="large" />;
  return (
    <Notice tone="neutral" title={t("Free dates can't be shown")} message={error.message}>
      <Button small variant="link" label={t("Try again")} onPress={refetch} />
    </Notice>
  );
}
