import { t } from "@amrai/core/translate";
import { useNavigation } from "@react-navigation/native";
import { ApiError, messageOf } from "../api/api-error";
import { useOnline } from "../api/online";
import { EmptyState } from "./empty-state";

/** Why something could not be loaded, and the way on from there. */
export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const navigation = useNavigation();
  const retry = { label: t("Try again"), variant: "secondary", onPress: onRetry } as const;
  if (!useOnline()) {
    const message = t("This isn't saved on your device. It will load when you're back in signal.");
    return (
      <EmptyState drawing="offline" title={t("No connection")} message={message} action={retry} />
    );
  }
  const isGone = error instanceof ApiError && [403, 404, 410].includes(error.status);
  return (
    <EmptyState
      drawing="signpost"
      title={isGone ? t("Nothing here") : t("That didn't load")}
      message={messageOf(error)}
      action={
        isGone ? { ...retry, label: t("Go back"), onPress: () => navigation.goBack() } : retry
      }
    />
  );
}
