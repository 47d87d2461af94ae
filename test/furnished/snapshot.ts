import { hash } from "node:crypto";
import pg from "pg";
import type { Reply } from "../support/client";

type Table = { name: string; columns: string; copy: string };
/** By the name of their table. */
type Digests = Record<string, string | null>;

/** These count tries, refused ones included. */
const counters = ["one_time_codes", "text_counts"];

/** The first is only ever emptied, and the second follows other tables through a trigger. */
const notCopied = ["rate_limits", "listing_changes"];

/** A thread takes its messages with it, and they let go of their photos. */
const longestCascade = 2;

/** Copies every table, so that a test can see what a request changed, and undo it. */
export async function takeSnapshot(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const tables = (await listTables(client))
    .filter(({ name }) => !notCopied.includes(name))
    .map((table, n) => ({ ...table, copy: `copy_${n}` }));
  const data = tables.filter(({ name }) => !counters.includes(name));
  const onEach = async (some: Table[], statement: (table: Table) => string) =>
    void (await client.query(some.map(statement).join(";")));
  const ask = async (text: string): Promise<string[]> =>
    (await client.query({ name: hash("sha1", text), text, rowMode: "array" })).rows.flat();

  await client.query(`
    set jit = off;
    alter table ledger_entries disable trigger append_only;
    alter table tax_documents disable trigger append_only;
    alter table bill_revisions disable trigger append_only`);
  await onEach(tables, ({ name, copy }) => `create temp table ${copy} as table ${name}`);
  let latest: Digests = {};
  let isNotingWrites = false;
  const originals = await digest();

  /** It also forgets the rate limits, which a test would otherwise run into. */
  async function digest(): Promise<Digests> {
    const written = await ask(isNotingWrites ? takeWrites : "delete from rate_limits");
    const stale = tables.filter(({ name }) => !isNotingWrites || written.includes(name));
    if (stale.length === 0) return latest;
    const sums = await ask(digestsOf(stale));
    const fresh = stale.map(({ name }, index) => [name, sums[index]]);
    return (latest = { ...latest, ...Object.fromEntries(fresh) });
  }

  const changedSince = (earlier: Digests) =>
    tables.filter(({ name }) => latest[name] !== earlier[name]);

  /** Gives the rows that had been changed or removed. Putting one back can cascade to others. */
  async function putBack(cascades = longestCascade): Promise<string[]> {
    const changed = changedSince(originals);
    const lost = changed.length > 0 ? await ask(restorationOf(changed)) : [];
    if (lost.length > 0 && cascades > 0) await restore(cascades - 1);
    return lost.filter((row) => !counters.some((name) => row.startsWith(name)));
  }

  async function restore(cascades?: number) {
    await digest();
    return putBack(cascades);
  }

  async function tryNext(send: () => Promise<Reply>) {
    const before = latest;
    const response = await send();
    const text = await response.text();
    await digest();
    const written = changedSince(before);
    const wasUndone = written.length > 0;
    const changed = written.some((table) => data.includes(table));
    const lost = wasUndone ? await putBack() : [];
    return { status: response.status, text, changed, lost, wasUndone };
  }

  return {
    restore: () => restore(),
    /** Sends a request and notes what it did. If it wrote anything, every table is put back. */
    async tryOut(send: () => Promise<Reply>) {
      if (!isNotingWrites) await client.query(noteWritesTo(tables));
      await digest();
      isNotingWrites = true;
      return tryNext(send);
    },
    /** The same, straight after a request that was tried out and wrote nothing. */
    tryNext,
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

/** Thousands of requests are tried out, so only the tables that one wrote to are read again. */
function noteWritesTo(tables: Table[]) {
  const triggers = tables.map(
    ({ name }) => `
      create trigger note_write after insert or update or delete on ${name}
      execute function snapshot.note_write('${name}')`,
  );
  return `
    create schema snapshot;
    create unlogged table snapshot.writes (name text);
    create function snapshot.note_write() returns trigger language plpgsql
      as 'begin insert into snapshot.writes values (tg_argv[0]); return null; end';
    ${triggers.join(";")}`;
}

const takeWrites = `
  with forgotten as (delete from rate_limits) delete from snapshot.writes returning name`;

function digestsOf(tables: Table[]) {
  const sums = tables.map(
    ({ name }) => `(select sum(hashtextextended(t::text, 0)) from ${name} t)`,
  );
  return `select ${sums.join()}`;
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
