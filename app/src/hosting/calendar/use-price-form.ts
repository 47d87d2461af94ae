import { setNightPrices } from "@amrai/core/contract/calendar";
import type { RequestOf } from "@amrai/core/contract/route";
import { useEffect } from "react";
import { useApiMutation } from "../../api/queries";
import { writeDraft } from "../../ui/forms/drafts";
import { useForm } from "../../ui/forms/use-form";

type Prices = RequestOf<typeof setNightPrices>["body"];

/** Sets or clears the price of some nights. Once booked ones have been named, it can go round them. */
export function usePriceForm(
  id: string,
  options: { defaults: Partial<Prices>; draft: string; onDone: () => void },
) {
  const save = useApiMutation(setNightPrices, {
    onSuccess() {
      writeDraft(options.draft, undefined);
      options.onDone();
    },
  });
  const params = { id };
  const form = useForm(setNightPrices.body, {
    ...options,
    onSubmit: (body) => save.mutateAsync({ params, body }),
  });

  const { subscribe, clearErrors } = form;
  const { reset } = save;
  useEffect(() => {
    function forgetRefusal() {
      reset();
      clearErrors("root");
    }
    return subscribe({ formState: { values: true }, callback: forgetRefusal });
  }, [subscribe, clearErrors, reset]);

  /** The server checks these nights too, and what was typed stays as it is. */
  function send(changes: Partial<Prices>) {
    form.clearErrors();
    const body = { ...form.getValues(), ...changes };
    save.mutate({ params, body }, { onError: ({ message }) => form.setError("root", { message }) });
  }

  async function clear() {
    if (await form.trigger(["from", "to"])) send({ price: null });
  }

  const refused = save.error?.code === "nights_booked" ? save.variables?.body : undefined;
  const skipBooked = () =>
    send({ skipBooked: true, ...(refused?.price === null && { price: null }) });
  return { form, clear, busy: save.isPending, skipBooked: refused && skipBooked };
}
