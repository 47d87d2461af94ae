import { addBillingAddress, addressNeeded, billingAddress } from "@amrai/core/contract/invoices";
import { t } from "@amrai/core/translate";
import { useApiMutation } from "../../api/queries";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";

export const addAddressLabel = () => t("Add your address");

/** Comes before a guest agrees to a change that `needsAddress`. */
export function AddressSheet({ bookingId, onClose }: { bookingId: string; onClose: () => void }) {
  const adding = useApiMutation(addBillingAddress);
  const form = useForm(billingAddress, {
    defaults: { address: "" },
    draft: `billing-address:${bookingId}`,
    onSubmit: (body) => adding.mutateAsync({ params: { id: bookingId }, body }).then(onClose),
  });
  return (
    <Sheet
      open
      title={addAddressLabel()}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t("Save")} />}
    >
      <Text color="muted">{addressNeeded()}</Text>
      <TextField
        form={form}
        name="address"
        multiline
        autoComplete="street-address"
        label={t("Address")}
        hint={t("It can't be changed afterwards.")}
      />
    </Sheet>
  );
}
