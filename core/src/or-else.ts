/**
 * A table that answers any other key with `fallback`. An installed app outlives the server that it
 * was built with, so a reply can hold a status or a kind that its tables have never heard of.
 */
export const orElse = <Table extends object>(
  fallback: NoInfer<Widened<Table[keyof Table]>>,
  table: Table,
): Table => new Proxy(table, { get: (known, key) => known[key as keyof Table] ?? fallback });

type Widened<Value> = Value extends string ? string : Value;
