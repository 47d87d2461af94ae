import { useEffect, useState } from "react";
import type { ComponentType, ReactNode } from "react";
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
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => (loaded ??= await load());

  function Lazy(props: Props) {
    const online = useOnline();
    const [state, setState] = useState<{ Loaded?: typeof loaded; error?: unknown }>({
      Loaded: loaded,
    });
    const [attempt, setAttempt] = useState(0);
    const { Loaded, error } = state;
    useEffect(() => {
      if (Loaded) return;
      preload().then(
        (component) => setState({ Loaded: component }),
        (cause: unknown) => setState({ error: cause }),
      );
    }, [Loaded, attempt, online]);

    if (Loaded) return <Loaded {...props} />;
    if (!error) return meanwhile();
    return meanwhile(<Failure error={error} onRetry={() => setAttempt(attempt + 1)} />);
  }
  return Object.assign(Lazy, { preload });
}
