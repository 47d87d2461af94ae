import { editOwnBooking, getOwnBooking } from "@amrai/core/contract/own-bookings";
import type { OwnBooking, OwnBookingDetails } from "@amrai/core/contract/own-bookings";
import { formatPhone } from "@amrai/core/phone";
import { t } from "@amrai/core/translate";
import { api } from "../../api/client";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { QueryScreen } from "../../ui/query-screen";
import { OwnBookingForm } from "./own-booking-form";

export function EditOwnBookingScreen({ id }: { id: string }) {
  const nav = useNav();
  const params = { id };
  const edit = useApiMutation(editOwnBooking, {
    onSuccess: () => nav.backTo("OwnBooking", params),
  });
  async function save(edits: Partial<OwnBookingDetails>) {
    const latest = detailsOf(await api(getOwnBooking, { params }));
    const { deposit = 0, ...details } = { ...latest, ...edits };
    await edit.mutateAsync({ params, body: { ...details, deposit } });
  }
  return (
    <QueryScreen
      fresh
      title={t("Edit booking")}
      width="narrow"
      query={useApiQuery(getOwnBooking, { params })}
    >
      {(booking) => (
        <OwnBookingForm
          title={t("Edit booking")}
          propertyId={booking.propertyId}
          defaults={detailsOf(booking)}
          draft={`own-booking:${id}`}
          onSubmit={(_, edits) => save(edits)}
        />
      )}
    </QueryScreen>
  );
}

function detailsOf(booking: OwnBooking): OwnBookingDetails {
  const { checkIn, checkOut, guestName, amount, advance, deposit } = booking;
  return {
    ...{ checkIn, checkOut, guestName, amount, advance, deposit },
    slotId: booking.slotId ?? "",
    guestPhone: formatPhone(booking.guestPhone ?? ""),
    note: booking.note ?? "",
  };
}
