import { useNavigation } from "@react-navigation/native";
import { ApiError, messageOf } from "../api/api-error";
import { useOnline } from "../api/online";
import { EmptyState } from "./empty-state";

/** Why something could not be loaded, and the way on from there. */
export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const navigation = useNavigation();
  const retry = { label: "Try again", variant: "secondary", onPress: onRetry } as const;
  if (!useOnline()) {
    const message = "This isn't saved on your device. It will load when you're back in signal.";
    return <EmptyState drawing="offline" title="No connection" message={message} action={retry} />;
  }
  const isGone = error instanceof ApiError && [403, 404, 410].includes(error.status);
  return (
    <EmptyState
      drawing="signpost"
      title={isGone ? "Nothing here" : "That didn't load"}
      message={messageOf(error)}
      action={isGone ? { ...retry, label: "Go back", onPress: () => navigation.goBack() } : retry}
    />
  );
}
