import pg from "pg";

type Table = { name: string; columns: string; copy: string };

/** These count tries, refused ones included, or follow other tables through a trigger. */
const counters = ["rate_limits", "one_time_codes", "text_counts", "listing_changes"];

/** A thread takes its messages with it, and they let go of their photos. */
const longestCascade = 2;

/** Copies every table, so that a test can see what a request changed, and undo it. */
export async function takeSnapshot(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const tables = (await listTables(client)).map((table, n) => ({ ...table, copy: `copy_${n}` }));
  const data = tables.filter(({ name }) => !counters.includes(name));
  const onEach = async (some: Table[], statement: (table: Table) => string) =>
    void (await client.query(some.map(statement).join(";")));
  const prepared = (name: string, text: string) => async (): Promise<string[]> =>
    (await client.query({ name, text, rowMode: "array" })).rows.flat();

  await client.query(`
    set jit = off;
    alter table ledger_entries disable trigger append_only;
    alter table tax_documents disable trigger append_only;
    alter table bill_revisions disable trigger append_only`);
  await client.query("delete from rate_limits");
  await onEach(tables, ({ name, copy }) => `create temp table ${copy} as table ${name}`);
  const digest = prepared("digest", digestOf(data));
  const putBack = prepared(
    "put back",
    restorationOf(tables.filter(({ name }) => name !== "listing_changes")),
  );
  const [original] = await digest();

  /** Gives the rows that had been changed or removed. Putting one back can cascade to others. */
  async function restore() {
    const lost = await putBack();
    for (let round = 0; lost.length > 0 && round < longestCascade; round++) await putBack();
    return lost.filter((row) => !counters.some((name) => row.startsWith(name)));
  }

  return {
    restore,
    /** Sends a request, notes what it did, and undoes it. */
    async tryOut(send: () => Promise<Response>) {
      const [before] = await digest();
      const response = await send();
      const text = await response.text();
      const [after] = await digest();
      const lost = after === original ? [] : await restore();
      return { status: response.status, text, changed: after !== before, lost };
    },
    /** Makes every write fail with an error that quotes its row, until the answer is called. */
    async refuseWrites() {
      await onEach(
        data,
        (t) => `alter table ${t.name} add constraint refused check (false) not valid`,
      );
      return () => onEach(data, (t) => `alter table ${t.name} drop constraint refused`);
    },
    close: () => client.end(),
  };
}

/** Ours and the job queue's, in the order of their making, so each follows those that it refers to. */
export async function listTables(client: pg.Client) {
  const { rows } = await client.query<{ name: string; columns: string }>(`
    select c.oid::regclass::text as name, string_agg(quote_ident(attname), ', ') as columns
    from pg_class c join pg_attribute on attrelid = c.oid
    where relkind = 'r' and (relnamespace = 'public'::regnamespace or relname = '_private_jobs')
      and relname not like 'kysely%' and attnum > 0 and not attisdropped and attgenerated = ''
    group by c.oid order by c.oid
  `);
  return rows;
}

/** It also forgets the rate limits, which a test would otherwise run into. */
function digestOf(tables: Table[]) {
  const rows = tables.map(({ name }) => `select t::text as row from ${name} t`);
  return `
    with forgotten as (delete from rate_limits)
    select sum(hashtextextended(row, 0)) from (${rows.join(" union all ")}) every_row`;
}

/** One statement, since references are checked at its end. Counting what is gone deletes it first. */
function restorationOf(tables: Table[]) {
  const steps = tables.map(
    ({ name, columns, copy }) => `
      ${copy}_gone as (
        delete from ${name} t where t::text not in (select c::text from ${copy} c) returning 1),
      ${copy}_back as (
        insert into ${name} as t (${columns}) overriding system value
        select ${columns} from ${copy} c
        where c::text not in (select t::text from ${name} t)
          and (select count(*) from ${copy}_gone) >= 0
        returning '${name} ' || t::text)`,
  );
  return `with ${steps.join()} ${tables.map(({ copy }) => `table ${copy}_back`).join(" union all ")}`;
}
