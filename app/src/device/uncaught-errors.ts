/** How long a dying app waits for the listener. */
const graceMs = 2000;

/** Hears of each error that nothing caught, before React Native closes the app over it. */
export function onUncaughtError(listener: (error: unknown) => Promise<void>): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const grace = new Promise((resolve) => setTimeout(resolve, graceMs));
    void Promise.race([listener(error), grace]).then(() => usual(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
