import { ApiError, messageOf } from "../api/api-error";
import { useOnline } from "../api/online";
import { EmptyState } from "./empty-state";

/** Why something could not be loaded, and the way to try again. */
export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const action = { label: "Try again", variant: "secondary", onPress: onRetry } as const;
  if (!useOnline()) {
    const message = "This isn’t saved on your device. It will load when you’re back in signal.";
    return <EmptyState drawing="offline" title="No connection" {...{ message, action }} />;
  }
  const isGone = error instanceof ApiError && [403, 404, 410].includes(error.status);
  return (
    <EmptyState
      drawing="signpost"
      title={isGone ? "We couldn’t find that" : "That didn’t load"}
      message={messageOf(error)}
      action={isGone ? undefined : action}
    />
  );
}
