export function onUncaughtError(listener: (error: unknown) => Promise<void>): () => void {
  const listening = new AbortController();
  function onError({ error }: ErrorEvent) {
    // Another site's script, and the browser's own notices, come with no error.
    if (error) void listener(error);
  }
  addEventListener("error", onError, listening);
  addEventListener("unhandledrejection", ({ reason }) => void listener(reason), listening);
  return () => listening.abort();
}
