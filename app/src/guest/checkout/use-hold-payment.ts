import { releaseHold } from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApiMutation } from "../../api/queries";
import { useDevice } from "../../device/services";
import { payForHold } from "./pay-charge";
import { rememberBooking, useIsGatewayDown } from "./queries";
import {
  keepSheetEnding,
  reportSheetEnding,
  useIsConfirming,
  useSheetEnding,
} from "./sheet-ending";

const reportEveryMs = 5000;

export type HoldPayment = ReturnType<typeof useHoldPayment>;

/** Paying for a hold from its own page, and seeing a payment that was made through to its end. */
export function useHoldPayment(booking: Booking) {
  const { id } = booking;
  const { paymentSheet } = useDevice();
  const ending = useSheetEnding(id);
  const isHeld = booking.status === "pending_payment";
  const proof = ending?.proof;
  // The booking lists the payment once the server has it, even if the reply to its report was lost.
  const isUnheard =
    proof !== undefined && !booking.payments.some((paid) => paid.id === proof.paymentId);
  const hasProofToReport = isUnheard && (isHeld || booking.status === "confirmed");
  const paying = useMutation({ mutationFn: () => payForHold(paymentSheet, booking) });
  const releasing = useApiMutation(releaseHold, {
    onSuccess(released) {
      rememberBooking(released);
      // The server keeps a hold whose payment may still arrive.
      if (released.status === "pending_payment") keepSheetEnding(id, {});
    },
  });

  useEffect(() => {
    if (ending && !isHeld && !hasProofToReport) keepSheetEnding(id, undefined);
    if (!ending || !hasProofToReport) return;
    const timer = setInterval(() => void reportSheetEnding(id, ending), reportEveryMs);
    return () => clearInterval(timer);
  }, [id, ending, isHeld, hasProofToReport]);

  return {
    isConfirming: useIsConfirming(booking),
    /** A payment towards a balance or a change has been made, and is not yet settled. */
    isConfirmingMore: !isHeld && (hasProofToReport || booking.confirmingPayment === true),
    canPay: booking.actions.includes("pay") && !ending?.proof,
    isGatewayDown: useIsGatewayDown(isHeld),
    isPaying: paying.isPending,
    pay: () => paying.mutate(),
    isReleasing: releasing.isPending,
    release: () => releasing.mutate({ params: { id } }),
  };
}
