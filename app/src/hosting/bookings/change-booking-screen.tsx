import { changeRoutes } from "@amrai/core/contract/changes";
import { t } from "@amrai/core/translate";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { ChangeForm, changeTitle } from "../../shared/changes/change-form";
import { QueryScreen } from "../../ui/query-screen";
import { useHostBooking } from "./queries";

export function ChangeBookingScreen({ id }: { id: string }) {
  const nav = useNav();
  const proposing = useApiMutation(changeRoutes.owner.propose, {
    onSuccess() {
      toast.success(t("Sent to the guest"));
      nav.backTo("HostBooking", { id });
    },
  });
  return (
    <QueryScreen title={changeTitle()} width="wide" query={useHostBooking(id)}>
      {(booking) => (
        <ChangeForm
          side="owner"
          booking={booking}
          onPropose={(body) => proposing.mutateAsync({ params: { id }, body })}
        />
      )}
    </QueryScreen>
  );
}
