import { Button } from "../../ui/button";
import { SubmitButton } from "../../ui/forms/submit-button";
import type { PriceForm } from "./use-price-form";

export function PriceActions({
  form,
  clear,
  busy,
  skipBooked,
  canClear,
}: PriceForm & { canClear: boolean }) {
  return (
    <>
      <SubmitButton
        {...{ form, busy }}
        label={skipBooked ? "Change only the other nights" : "Save price"}
        onPress={skipBooked ?? form.submit}
      />
      {canClear && (
        <Button small variant="quietDanger" label="Remove custom prices" onPress={clear} />
      )}
    </>
  );
}
