import { cancelAsOwner } from "@amrai/core/contract/booking-answers";
import type { HostBooking } from "@amrai/core/contract/earnings";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import { ReasonSheet } from "../../ui/reason-sheet";

export function OwnerCancellation({ booking }: { booking: HostBooking }) {
  const [open, setOpen] = useState(false);
  const cancellation = useApiMutation(cancelAsOwner);
  async function cancel(reason: string) {
    await cancellation.mutateAsync({ params: { id: booking.id }, body: { reason } });
    toast.success(t("Booking cancelled. We're refunding the guest"));
  }
  return (
    <>
      <Button
        variant="quietDanger"
        label={t("Cancel this booking")}
        onPress={() => setOpen(true)}
      />
      <ReasonSheet
        danger
        open={open}
        onClose={() => setOpen(false)}
        title={t("Cancel this booking?")}
        message={t(
          "{name} gets all {amount} back, you earn nothing from it, and the dates are blocked on your calendar.",
          { name: booking.guestName, amount: formatRupees(booking.total) },
        )}
        hint={t("The guest will read this.")}
        draft={`owner-cancellation:${booking.id}`}
        confirmLabel={t("Cancel and refund")}
        onConfirm={cancel}
      />
    </>
  );
}
