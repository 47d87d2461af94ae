import { ApiError } from "../../api/api-error";
import type { Loadable } from "../../ui/query-view";

/** A query keeps its last answer after an error, but a link that has ended must stop showing it. */
export function unlessEnded<T>({ data, error, fetchStatus, refetch }: Loadable<T>): Loadable<T> {
  const hasEnded = error instanceof ApiError && error.status === 404;
  return { data: hasEnded ? undefined : data, error, fetchStatus, refetch };
}
