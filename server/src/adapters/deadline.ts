/**
 * Ends an outside call at its deadline, whatever its library does, and signals it to hang up.
 * Libraries' own timeouts count only silence, so a reply that trickles never ends. And Node may
 * collect an `AbortSignal.timeout` that is only passed along, after which it never fires.
 */
export function withDeadline<T>(
  service: string,
  ms: number,
  call: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const hangUp = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`${service} did not answer within ${ms} ms`));
      hangUp.abort();
    }, ms);
    call(hangUp.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
