import {
  createShareCharge,
  getTripPage,
  reportSharePayment,
  sharePayerFields,
} from "@amrai/core/contract/trip-pages";
import type { TripPage } from "@amrai/core/contract/trip-pages";
import type { Charge } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { inLanguage } from "@amrai/core/language";
import { formatRupees } from "@amrai/core/money";
import { object } from "@amrai/core/schema";
import { t, translated } from "@amrai/core/translate";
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

/** What each of a friend's requests carries: the link's token and their device's key. */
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
    draft: "share-email",
    resumesSilently: true,
    async onSubmit({ email }) {
      const body = { email, expectedAmount: toBooking };
      const charge = await charging.mutateAsync({ ...visit, body });
      await pay({ charge, email });
      setOpen(false);
    },
  });
  const amount = formatRupees(toBooking);
  const name = page.organiserName;
  const isConfirming = isReporting || you.confirmingPayment === true;
  return (
    <>
      <Button
        label={
          isConfirming ? t("Confirming your payment") : t("Pay your share · {amount}", { amount })
        }
        disabled={!online}
        busy={isPaying || isConfirming}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t("Pay your share")}
        footer={<SubmitButton form={form} icon={Lock} label={t("Pay {amount}", { amount })} />}
      >
        <Text color="muted">
          {t("It goes to Amrai, towards {name}'s booking. Pay by UPI, card or net banking.", {
            name,
          })}
        </Text>
        <TextField
          form={form}
          name="email"
          kind="email"
          label={t("Your email")}
          hint={t("Only for your receipt and any refund. {name} doesn't see it.", { name })}
        />
        <Stack gap={2}>
          <Text variant="strong">{t("If {name} cancels", { name })}</Text>
          <Steps steps={[...refundSteps.map(refundStep), afterThat]} />
          <Text variant="small" color="muted">
            {t("If the owner cancels, you get all of it back.")}
          </Text>
        </Stack>
      </Sheet>
    </>
  );
}

const payer = object(sharePayerFields);
const afterThat: Step = translated(() => ({
  title: t("After that"),
  detail: t("No refund"),
  color: "outline",
}));

function refundStep(step: NonNullable<PayShareProps["you"]["refundSteps"]>[number]): Step {
  const amount = formatRupees(step.amount);
  return {
    title: t("By {time}", { time: formatInstant(step.until) }),
    detail:
      step.percent === 100
        ? t("You get all {amount} back", { amount })
        : t("You get at least {amount} back", { amount }),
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
        // Not translated: Razorpay keeps it.
        description: inLanguage(
          "en",
          () => `Your share of ${page.propertyName}, ${describeDates(page)}`,
        ),
        payer: { name: you.name, email, phone: "" },
        path: `/trip-pages/${visit.params.token}`,
      }),
    onSuccess: (proof) => proof && reporting.mutate(proof),
  });
  return { pay: paying.mutateAsync, isPaying: paying.isPending, isReporting: reporting.isPending };
}
