import { editOwnBooking, getOwnBooking } from "@amrai/core/contract/own-bookings";
import { formatPhone } from "@amrai/core/phone";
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
  return (
    <QueryScreen
      fresh
      title="Edit booking"
      width="narrow"
      query={useApiQuery(getOwnBooking, { params })}
    >
      {({ propertyId, checkIn, checkOut, guestName, amount, advance, ...booking }) => (
        <OwnBookingForm
          title="Edit booking"
          propertyId={propertyId}
          defaults={{
            ...{ checkIn, checkOut, guestName, amount, advance },
            slotId: booking.slotId ?? "",
            guestPhone: formatPhone(booking.guestPhone ?? ""),
            note: booking.note ?? "",
          }}
          draft={`own-booking:${id}`}
          onSubmit={(body) => edit.mutateAsync({ params, body })}
        />
      )}
    </QueryScreen>
  );
}
