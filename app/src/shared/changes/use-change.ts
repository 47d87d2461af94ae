import type { Booking, Trip } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import type { ChangeOptions } from "@amrai/core/contract/changes";
import type { RequestOf } from "@amrai/core/contract/route";
import type { Party } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import { hashKey, useMutation } from "@tanstack/react-query";
import { refresh, useApiQuery } from "../../api/queries";
import { useDraft } from "../../ui/forms/drafts";
import { requestOf } from "../stay/stay-choice";
import { addOnsFor } from "./change-pickers";
import type { WantedStay } from "./change-pickers";

export interface ChangeProps {
  booking: Trip & Pick<Booking, "visitors" | "change">;
  side: Party;
  onPropose: (body: RequestOf<typeof changeRoutes.guest.propose>["body"]) => Promise<unknown>;
}

interface Wanted {
  stay: WantedStay;
  /** An owner's own price for that stay. */
  price?: Paise;
}

export type Change = ReturnType<typeof useChange>;

/** The change that is being put together: what is wanted, its quote, and sending it. */
export function useChange({ booking, side, onPropose }: ChangeProps, options: ChangeOptions) {
  const booked = fingerprint(options.current);
  // Named for the stay as it is booked, so that a draft never undoes a change made since.
  const [wanted, setWanted] = useDraft<Wanted>(`change:${booking.id}:${booked}`, {
    stay: options.current,
  });
  const choice = withWhatSuits(wanted.stay, options);
  const isEdited = fingerprint(choice) !== booked;
  const request = isEdited ? requestOf(choice) : undefined;
  const query = request && { ...request, price: wanted.price };

  const sending = useMutation({
    async mutationFn(proposal: Parameters<typeof onPropose>[0]) {
      await onPropose(proposal);
      setWanted(undefined);
    },
    onError: () => void refresh(),
  });
  // Once it is sent, the booking may have changed, and a fresh quote would find nothing to do.
  const isSent = sending.isPending || sending.isSuccess;
  const asked = useApiQuery(
    changeRoutes[side].quote,
    query ? { params: { id: booking.id }, query } : null,
    { keepPrevious: query !== undefined, enabled: query !== undefined && !isSent, gcTime: 0 },
  );
  const quote = asked.error ? undefined : asked.data;

  return {
    choice,
    isEdited,
    onChange: (edit: Partial<WantedStay>) => {
      if (!sending.isPending) sending.reset();
      const stay = { ...wanted.stay, ...edit };
      // The price's field goes when the stay is put back as booked, so the price must go too.
      const isAsBooked = fingerprint(withWhatSuits(stay, options)) === booked;
      setWanted(isAsBooked ? undefined : { ...wanted, stay });
    },
    startAgain: () => {
      sending.reset();
      setWanted(undefined);
    },
    price: wanted.price,
    setPrice: (price: Paise | undefined) => setWanted({ ...wanted, price }),
    priceError: asked.error?.fields.price,
    quote,
    isLoading: asked.isLoading || asked.isPlaceholderData,
    problem: asked.error?.fields.price ? null : (asked.error ?? sending.error),
    retry: asked.error?.isTemporary ? asked.refetch : undefined,
    send: () => {
      if (!query || !quote) return;
      const { total, payNow, refund, kept } = quote;
      sending.mutate({ ...query, expectedTotal: total, expected: { payNow, refund, kept } });
    },
    isSent,
    /** Its reply was lost, but the booking now is what was asked for. */
    wasMade: sending.isError && fingerprint(sending.variables) === booked,
  };
}

/** A slot has no check-out date, and some add-ons go with only one kind of stay. */
function withWhatSuits(stay: WantedStay, options: ChangeOptions) {
  return {
    ...stay,
    checkOut: stay.slotId ? undefined : stay.checkOut,
    addOnIds: addOnsFor(options, stay)
      .map(({ id }) => id)
      .filter((id) => stay.addOnIds?.includes(id)),
  };
}

const fingerprint = ({ checkIn, checkOut, slotId, guests, visitors, addOnIds = [] }: WantedStay) =>
  hashKey([checkIn, checkOut, slotId, guests, visitors ?? 0, [...addOnIds].sort()]);
