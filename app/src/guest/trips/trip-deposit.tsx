import type { Booking } from "@amrai/core/contract/bookings";
import { getDeposit } from "@amrai/core/contract/deposits";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { DepositCard } from "../../shared/deposit/deposit-card";
import { useReportProblem } from "../../shared/problems/booking-help";
import { Button } from "../../ui/button";

export function TripDeposit({
  booking: { id, partyRules, cancelledBy, status },
}: {
  booking: Booking;
}) {
  const deposit = partyRules?.deposit;
  const input = deposit ? { params: { id } } : null;
  const { data: record } = useApiQuery(getDeposit.guest, input, { keepOffline: true });
  const report = useReportProblem(id, "guest");
  const isCalledOff = cancelledBy !== null || status === "rejected" || status === "expired";
  if (isCalledOff && !record?.status) return null;
  return (
    <DepositCard record={record ?? { deposit }}>
      {record?.status && (
        <Button small variant="link" label={t("Contest this")} onPress={() => report("deposit")} />
      )}
    </DepositCard>
  );
}
