import { forEveryone } from "@amrai/core/agreements";
import { checkoutFields, getQuote } from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import { getPaymentAvailability } from "@amrai/core/contract/payments";
import { getProperty } from "@amrai/core/contract/property-page";
import type { Property } from "@amrai/core/contract/property-page";
import { formatPhone } from "@amrai/core/phone";
import { object } from "@amrai/core/schema";
import type { Infer } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { use, useEffect, useState } from "react";
import { Platform } from "react-native";
import { ApiError } from "../../api/api-error";
import { refresh } from "../../api/queries";
import { useUser } from "../../api/session";
import { useDevice } from "../../device/services";
import type { StayParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";
import { accept, useDueAgreements } from "../../shared/agreements/use-agreements";
import type { QuoteRequest } from "../../shared/stay/stay-choice";
import { useDraft } from "../../ui/forms/drafts";
import { useForm } from "../../ui/forms/use-form";
import type { Form } from "../../ui/forms/use-form";
import { useOwnTrip } from "../property/own-trip";
import { useQuote } from "../property/queries";
import { findEarlierHold, forgetAttempt, holdStay } from "./hold-stay";
import { payForHold } from "./pay-charge";
import { rememberBooking, useIsGatewayDown } from "./queries";
import { useBilling } from "./use-billing";

const details = object(checkoutFields);
export type CheckoutForm = Form<Infer<typeof details>>;

/** From the form to the trip's page: hold the dates at the price shown, then pay for them. */
export function useCheckout(
  property: Property,
  request: QuoteRequest | undefined,
  { occasion, payNow }: StayParams,
) {
  const openTrip = useOpenTrip();
  const { paymentSheet } = useDevice();
  const [lastPhone, setLastPhone] = useDraft("contactPhone", "");
  const [hold, setHold] = useState<Booking>();
  // The guest's own hold would make a fresh quote say that the dates are taken.
  const quote = useQuote(property.id, request, !hold);
  const ownTrip = useOwnTrip(property.id, request, quote);
  const dueAgreements = useDueAgreements(forEveryone);
  const billing = useBilling(property, quote.data?.invoice);
  const advance = (payNow === "advance" && quote.data?.advance) || undefined;
  const stay = request && { ...request, propertyId: property.id, payNow: advance && payNow };

  const form: CheckoutForm = useForm(details, {
    defaults: {
      contactPhone: formatPhone(useUser()?.phone ?? lastPhone),
      occasion: property.partyRules?.occasions.find((welcome) => welcome === occasion),
    },
    draft: `checkout:${property.id}`,
    resumesSilently: true,
    async onSubmit(values) {
      if (!stay || !quote.data) return;
      if (billing?.lacksAddress) {
        billing.setEditing(true);
        return;
      }
      setLastPhone(values.contactPhone);
      const { total, policy, instantBook } = quote.data;
      const { rules, partyRules } = property;
      const expectedTerms = { policy, instantBook, rules, partyRules };
      try {
        await accept(dueAgreements);
        const held = await holdStay({
          ...stay,
          ...values,
          billing: billing?.details,
          expectedTotal: total,
          expectedTerms,
        });
        // An earlier try made this hold at another price, which the guest must see before paying.
        if (held.total !== total) return openTrip(held);
        setHold(held);
        const booking = await payForHold(paymentSheet, held);
        if (booking.status !== "pending_payment") forgetAttempt(stay);
        const isUnpaid = booking.payments.length === 0 && !booking.awaitedUntil;
        if (booking.status === "expired" && isUnpaid) throw notPaid();
        billing?.choose(undefined);
        openTrip(booking);
      } catch (error) {
        setHold(undefined);
        if (error instanceof ApiError && error.code === "terms_changed") {
          form.setValue("acceptsRules", false);
        }
        void refresh([getQuote, getProperty, getPaymentAvailability]);
        throw error;
      }
    },
  });

  // After a reload or a lost reply, the dates or the offer may be taken by this very guest.
  const { mutate: resume, isPending: isResuming } = useMutation({
    mutationFn: async () => stay && (await findEarlierHold(stay)),
    onSuccess: (booking) => booking && openTrip(booking),
  });
  const isTaken = quote.error?.code === "taken" || quote.error?.code === "offer_used";
  useEffect(() => {
    if (isTaken) resume();
  }, [isTaken, resume]);

  // Taken dates and a gateway that is down each have their own notice, which goes away by itself.
  // The form's error would say the same, and would stay.
  const isGatewayDown = useIsGatewayDown();
  const { clearErrors } = form;
  useEffect(() => {
    if (isTaken || isGatewayDown) clearErrors("root");
  }, [isTaken, isGatewayDown, clearErrors]);

  return { form, quote, billing, advance, hold, ownTrip, dueAgreements, isResuming, isGatewayDown };
}

function notPaid() {
  const message = t("The payment wasn't completed, so the dates were released. You can try again.");
  return new ApiError(402, { code: "not_paid", message });
}

/**
 * Ends checkout on the trip's page. Back then leads to Trips, and never to the pages that would
 * now say that these dates are taken.
 */
function useOpenTrip() {
  const nav = useNav();
  const root = use(NavigationContainerRefContext);
  return (booking: Booking) => {
    rememberBooking(booking);
    const tab = booking.status === "requested" ? "requests" : undefined;
    if (Platform.OS !== "web" || !root) {
      nav.go("Trips", { tab });
      return nav.go("Trip", { id: booking.id });
    }

    // In a browser's history, Trips replaces the farmhouse's page, so Back from Trips reaches Explore.
    if (root.getRootState()?.routes.at(-2)?.name === "Property") root.dispatch(StackActions.pop());
    root.dispatch(StackActions.replace("guest", { screen: "Trips", params: { tab } }));
    // The browser's history gets an entry for Trips only once that has been drawn.
    const stopWaiting = root.addListener("state", () => {
      stopWaiting();
      // Not translated: a screen's name.
      setTimeout(() => root.dispatch(StackActions.push("Trip", { id: booking.id })));
    });
  };
}
