import { t } from "@amrai/core/translate";
import type { StayPickerProps } from "../../../shared/stay/stay-choice";
import { StayMonths } from "../../../shared/stay/stay-months";
import { Button } from "../../../ui/button";
import { Notice } from "../../../ui/notice";
import { Skeleton } from "../../../ui/skeleton";
import { useAvailability } from "../queries";

export function StayCalendar(props: StayPickerProps) {
  const { data, error, refetch } = useAvailability(props.property.id);
  if (data) return <StayMonths {...props} availability={data} />;
  if (!error) return <Skeleton height={380} corner="large" />;
  return (
    <Notice tone="neutral" title={t("Free dates can't be shown")} message={error.message}>
      <Button small variant="link" label={t("Try again")} onPress={refetch} />
    </Notice>
  );
}
