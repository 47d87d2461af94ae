import type { FetchStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Failure } from "./failure";
import { PageSkeleton } from "./skeleton";

export interface Loadable<T> {
  data: T | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<T> {
  query: Loadable<T>;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Draws a query's data, or else why there is none yet: loading, failed or offline. */
export function QueryView<T>({ query, skeleton = <PageSkeleton />, children }: QueryViewProps<T>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && query.fetchStatus === "idle") {
    return <Failure error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}
