import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { messageOf } from "../../api/api-error";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";

/** Sending a new code cancels the last one, which may only be slow to arrive. */
const waitSeconds = 30;

export function ResendCode({ onResend }: { onResend: () => Promise<unknown> }) {
  const [secondsLeft, setSecondsLeft] = useState(waitSeconds);
  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft((left) => Math.max(0, left - 1)), 1000);
    return () => clearInterval(timer);
  }, []);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      setSecondsLeft(waitSeconds);
      toast.success(t("A new code is on its way"));
    },
    onError: (error) => toast.error(messageOf(error)),
  });
  return (
    <Button
      small
      variant="quiet"
      label={
        secondsLeft > 0
          ? t("Send a new code in {seconds} s", { seconds: secondsLeft })
          : t("Send a new code")
      }
      disabled={secondsLeft > 0}
      busy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
