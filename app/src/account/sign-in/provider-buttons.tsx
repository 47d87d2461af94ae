import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import { messageOf } from "../../api/api-error";
import { useConfig } from "../../api/config";
import { useDevice } from "../../device/services";
import type { AppleGrant } from "../../device/services";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { Skeleton } from "../../ui/skeleton";

interface ProviderButtonsProps {
  /** Shown only if there is a button to follow it. */
  above: ReactNode;
  busyLabel: string;
  onGoogle?: (idToken: string) => Promise<unknown>;
  onApple?: (grant: AppleGrant) => Promise<unknown>;
}

/** Apple's and Google's own buttons, each where both the device and the server offer it. */
export function ProviderButtons({ above, busyLabel, onGoogle, onApple }: ProviderButtonsProps) {
  const { AppleButton, GoogleButton } = useDevice();
  const config = useConfig();
  const [problem, setProblem] = useState<string>();
  const asking = useMutation({
    mutationFn: (ask: () => Promise<unknown>) => ask(),
    onMutate: () => setProblem(undefined),
    onError: (error) => setProblem(messageOf(error)),
  });
  const { appleSignIn, googleClientId } = config.data ?? {};
  const apple = appleSignIn && AppleButton && onApple && (
    <AppleButton onCode={(grant) => asking.mutate(() => onApple(grant))} onError={setProblem} />
  );
  const google = googleClientId && onGoogle && (
    <GoogleButton
      clientId={googleClientId}
      onToken={(idToken) => asking.mutate(() => onGoogle(idToken))}
      onError={setProblem}
    />
  );
  if (!apple && !google && !config.isPending) return null;

  return (
    <>
      {above}
      {problem !== undefined && <Notice tone="danger" message={problem} />}
      {config.isPending && <Skeleton height={52} corner="medium" />}
      {asking.isPending ? (
        <Button busy variant="secondary" label={busyLabel} />
      ) : (
        <>
          {apple}
          {google}
        </>
      )}
    </>
  );
}
