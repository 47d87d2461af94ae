import {
  createShareCharge,
  getTripPage,
  reportSharePayment,
  sharePayerFields,
} from "@amrai/core/contract/trip-pages";
import type { TripPage } from "@amrai/core/contract/trip-pages";
import type { Charge } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { formatRupees } from "@amrai/core/money";
import { object } from "@amrai/core/schema";
import { useMutation } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { ApiError } from "../../../api/api-error";
import { api } from "../../../api/client";
import { useOnline } from "../../../api/online";
import { refresh, useApiMutation } from "../../../api/queries";
import { useDevice } from "../../../device/services";
import { openPaymentSheet } from "../../../shared/open-payment-sheet";
import { describeDates } from "../../../shared/stay/describe-stay";
import { Button } from "../../../ui/button";
import { formatInstant } from "../../../ui/dates";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { TextField } from "../../../ui/forms/text-field";
import { useForm } from "../../../ui/forms/use-form";
import { Sheet } from "../../../ui/sheet";
import { Stack } from "../../../ui/stack";
import { Steps } from "../../../ui/steps";
import type { Step } from "../../../ui/steps";
import { Text } from "../../../ui/text";

export type Visit = Omit<RequestOf<typeof createShareCharge>, "body">;

interface PayShareProps {
  page: TripPage;
  you: NonNullable<TripPage["you"]>;
  visit: Visit;
}

/** A friend pays their share towards the booking, after seeing what a cancellation would return. */
export function PayShare(props: PayShareProps) {
  const { page, you, visit } = props;
  const { toBooking = 0, refundSteps = [] } = you;
  const online = useOnline();
  const [isOpen, setOpen] = useState(false);
  const { pay, isPaying, isReporting } = useSharePayment(props);
  const charging = useApiMutation(createShareCharge, { refreshes: [getTripPage] });
  const form = useForm(payer, {
    defaults: { email: "" },
    async onSubmit({ email }) {
      const body = { email, expectedAmount: toBooking };
      const charge = await charging.mutateAsync({ ...visit, body });
      await pay({ charge, email });
      setOpen(false);
    },
  });
  const amount = formatRupees(toBooking);
  const isConfirming = isReporting || you.confirmingPayment === true;
  return (
    <>
      <Button
        label={isConfirming ? "Confirming your payment" : `Pay your share · ${amount}`}
        disabled={!online}
        busy={isPaying || isConfirming}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title="Pay your share"
        footer={<SubmitButton form={form} icon={Lock} label={`Pay ${amount}`} />}
      >
        <Text color="muted">
          {`It goes to Amrai, towards ${page.organiserName}'s booking. Pay by UPI, card or net banking.`}
        </Text>
        <TextField
          form={form}
          name="email"
          kind="email"
          label="Your email"
          hint={`Only for your receipt and any refund. ${page.organiserName} doesn't see it.`}
        />
        <Stack gap={2}>
          <Text variant="strong">{`If ${page.organiserName} cancels`}</Text>
          <Steps steps={[...refundSteps.map(refundStep), afterThat]} />
          <Text variant="small" color="muted">
            If the owner cancels, you get all of it back.
          </Text>
        </Stack>
      </Sheet>
    </>
  );
}

const payer = object(sharePayerFields);
const afterThat: Step = { title: "After that", detail: "No refund", color: "outline" };

function refundStep(step: NonNullable<PayShareProps["you"]["refundSteps"]>[number]): Step {
  const amount = formatRupees(step.amount);
  return {
    title: `By ${formatInstant(step.until)}`,
    detail: step.percent === 100 ? `You get all ${amount} back` : `You get at least ${amount} back`,
    color: step.percent === 100 ? "primary" : "warning",
  };
}

/** A report that never arrives loses nothing: the server also hears from Razorpay, and asks it. */
function useSharePayment({ page, you, visit }: PayShareProps) {
  const { paymentSheet } = useDevice();
  const reporting = useMutation({
    mutationFn: (body: RequestOf<typeof reportSharePayment>["body"]) =>
      api(reportSharePayment, { ...visit, body }),
    retry: (_, error) => error instanceof ApiError && error.isTemporary,
    onSettled: () => refresh([getTripPage]),
  });
  const paying = useMutation({
    mutationFn: ({ charge, email }: { charge: Charge; email: string }) =>
      openPaymentSheet(paymentSheet, charge, {
        description: `Your share of ${page.propertyName}, ${describeDates(page)}`,
        payer: { name: you.name, email, phone: "" },
        path: `/trip-pages/${visit.params.token}`,
      }),
    onSuccess: (proof) => proof && reporting.mutate(proof),
  });
  return { pay: paying.mutateAsync, isPaying: paying.isPending, isReporting: reporting.isPending };
}
