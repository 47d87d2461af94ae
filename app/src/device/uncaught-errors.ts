/** How long a dying app waits for the listener. */
const graceMs = 2000;

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
}

/** Hears of each error that nothing caught, before React Native closes the app over it. */
export function onUncaughtError(listener: (error: unknown) => Promise<void>): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const grace = new Promise((resolve) => setTimeout(resolve, graceMs));
    void Promise.race([listener(error), grace]).then(() => usual(error, isFatal));
  });
  // React Native tracks rejections only in development. This takes that tracker's place, so it logs too.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(_id, reason) {
      console.error(reason);
      void listener(reason);
    },
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
