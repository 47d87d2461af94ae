import type { Booking } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import type { RequestOf } from "@amrai/core/contract/route";
import { t } from "@amrai/core/translate";
import { ApiError } from "../../api/api-error";
import { api } from "../../api/client";
import { refresh } from "../../api/queries";
import { useDevice } from "../../device/services";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { ChangeForm, changeTitle } from "../../shared/changes/change-form";
import { QueryScreen } from "../../ui/query-screen";
import { payForChange } from "../checkout/pay-charge";
import { useBooking } from "./queries";

const { propose } = changeRoutes.guest;

export function ChangeTripScreen({ id }: { id: string }) {
  const nav = useNav();
  const { paymentSheet } = useDevice();

  async function proposeAndPay(booking: Booking, body: RequestOf<typeof propose>["body"]) {
    const proposal = await api(propose, { params: { id }, body });
    const status = await payForChange(paymentSheet, booking, proposal);
    if (status === "withdrawn") {
      const message = t("The payment wasn't completed, so nothing has changed. You can try again.");
      throw new ApiError(402, { code: "not_paid", message });
    }
    if (status === "made") toast.success(t("Booking changed"));
    nav.backTo("Trip", { id });
    void refresh();
  }

  return (
    <QueryScreen title={changeTitle()} width="wide" query={useBooking(id)}>
      {(booking) => (
        <ChangeForm
          side="guest"
          booking={booking}
          onPropose={(body) => proposeAndPay(booking, body)}
        />
      )}
    </QueryScreen>
  );
}
