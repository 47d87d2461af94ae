import { useState } from "react";

/**
 * A list in which nothing moves while its screen is open: an item that has gone keeps its place,
 * and a new one joins the end. Otherwise the next item's button could slide under a finger.
 */
export function useSteadyItems<T extends { id: string }>(items: readonly T[]) {
  const [seen, setSeen] = useState(items);
  const seenIds = new Set(seen.map(({ id }) => id));
  const all = [...seen, ...items.filter(({ id }) => !seenIds.has(id))];
  if (all.length > seen.length) setSeen(all);

  const present = new Map(items.map((item) => [item.id, item]));
  return all.map((item) => ({ ...(present.get(item.id) ?? item), isGone: !present.has(item.id) }));
}
