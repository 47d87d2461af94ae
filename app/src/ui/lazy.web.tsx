import { useEffect, useState } from "react";
import type { ComponentType, ReactNode } from "react";
import { create } from "zustand";
import { useOnline } from "../api/online";
import { Failure } from "./failure";

/**
 * A component whose code is fetched when it is first drawn. `React.lazy` would hold its fallback
 * for 300 ms however fast the code came, and could not try again after a lost connection.
 */
export function lazy<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  /** What shows until then. It is given the failure to show, if there was one. */
  meanwhile: (failure?: ReactNode) => ReactNode = (failure) => failure,
) {
  const { useCode, preload } = onDemand(load);
  function Lazy(props: Props) {
    const { code: Loaded, failure } = useCode();
    return Loaded ? <Loaded {...props} /> : meanwhile(failure);
  }
  return Object.assign(Lazy, { preload });
}

export type OnDemand<Code> = ReturnType<typeof onDemand<Code>>;

/** Code that is fetched when a component first needs it. */
export function onDemand<Code>(load: () => Promise<Code>) {
  const useLoaded = create<{ code?: Code }>(() => ({}));
  const preload = async () => useLoaded.setState({ code: await load() });

  function useCode(isNeeded = true) {
    const code = useLoaded((loaded) => (isNeeded ? loaded.code : undefined));
    const online = useOnline();
    const [error, setError] = useState<unknown>();
    const [attempt, setAttempt] = useState(0);
    useEffect(() => {
      if (isNeeded && !code) preload().catch(setError);
    }, [isNeeded, code, attempt, online]);

    const retry = () => setAttempt(attempt + 1);
    return { code, failure: error ? <Failure error={error} onRetry={retry} /> : undefined };
  }
  return { useCode, preload };
}
