import type { Booking } from "@amrai/core/contract/bookings";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { useOnline } from "../../api/online";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { useAbandonBooking } from "./queries";

/** For a guest whose bank has not answered, and who would rather have the money back. */
export function AbandonButton({ booking: { id }, quiet }: { booking: Booking; quiet?: boolean }) {
  const [isAsking, setAsking] = useState(false);
  const abandon = useAbandonBooking();
  return (
    <>
      <Button
        small={quiet}
        variant={quiet ? "quiet" : "secondary"}
        label={t("I no longer want this stay")}
        disabled={!useOnline()}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("Give up this stay?")}
        message={t(
          "Nothing will be booked. If your bank still sends the payment, we'll refund all of it and tell you.",
        )}
        confirmLabel={t("Give it up")}
        cancelLabel={t("Keep waiting")}
        onConfirm={() => abandon.mutateAsync({ params: { id } })}
      />
    </>
  );
}
