import { registerDevice } from "@amrai/core/contract/accounts";
import { useMutation, useQuery } from "@tanstack/react-query";
import { api } from "../../api/client";
import { queryClient } from "../../api/query-client";
import { useDevice } from "../../device/services";

const queryKey = ["push-registration"];

/** Keeps this device registered for pushes, as far as its permission allows. */
export function usePush() {
  const { push } = useDevice();

  async function register(ask: boolean) {
    const pushToken = await push?.register({ ask });
    if (pushToken) await api(registerDevice, { body: { pushToken } });
    return Boolean(pushToken);
  }

  const registration = useQuery({
    queryKey,
    queryFn: () => register(false),
    enabled: push !== undefined,
    // Until it succeeds it runs at each return to the app, perhaps from the phone's settings.
    staleTime: ({ state }) => (state.data ? "static" : 0),
  });
  const asking = useMutation({
    mutationFn: () => register(true),
    onSuccess: (isOn) => void queryClient.setQueryData(queryKey, isOn),
  });
  return { isOff: registration.data === false, asking };
}
