import { useState } from "react";
import type { ReactNode } from "react";
import { QueryView } from "./query-view";
import type { Loadable } from "./query-view";
import { Screen } from "./screen";
import type { widths } from "./theme";

interface QueryScreenProps<T> {
  query: Loadable<T> & { isFetchedAfterMount: boolean };
  /** For a form, which takes its values once and would save old ones back. */
  fresh?: boolean;
  /** Heads the screen until the data arrives. */
  title: string;
  /** That of the loaded screen, so that its header stays in place. */
  width?: keyof typeof widths;
  skeleton?: ReactNode;
  /** Draws its own `Screen`. */
  children: (data: T) => ReactNode;
}

/** For a screen whose header, footer or form needs the data first. */
export function QueryScreen<T>({ query, fresh, title, width, ...view }: QueryScreenProps<T>) {
  // Once open, a form stays open, even if a later refresh fails.
  const [isWaiting, setWaiting] = useState(fresh);
  if (isWaiting && query.isFetchedAfterMount && !query.error) setWaiting(false);
  const data = isWaiting ? undefined : query.data;
  if (data !== undefined) return view.children(data);

  // A query redraws its screen whenever a field that was ever read changes, so a spread would
  // redraw it at the start and the end of every refresh.
  const { error, refetch } = query;
  const fetchStatus = error ? query.fetchStatus : "fetching";
  return (
    <Screen {...{ title, width }}>
      <QueryView {...view} query={{ data, error, refetch, fetchStatus }} />
    </Screen>
  );
}
