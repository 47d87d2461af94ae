import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { useDevice } from "../device/services";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";

/** Takes the whole app's place once the server has said that this version is too old. */
export function UpdateScreen() {
  const { updater } = useDevice();
  const { mutate, isPending, isError } = useMutation({ mutationFn: updater.update });
  // The refusal may have come before any screen could take the splash away.
  useEffect(() => hideSplash(), []);
  const footer = (
    <>
      {isError && (
        <Notice
          tone="danger"
          message={t("The update didn't start. Check your connection and try again.")}
        />
      )}
      <Button label={t("Update Amrai")} busy={isPending} onPress={() => mutate()} />
    </>
  );
  return (
    <Screen width="narrow" footer={footer}>
      <EmptyState
        drawing="signpost"
        title={t("It's time to update")}
        message={t(
          "This version of Amrai no longer works. Your bookings are safe, and you'll stay signed in.",
        )}
      />
    </Screen>
  );
}
