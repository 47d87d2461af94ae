import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Db } from "@amrai/server/platform/database";
import { sql } from "kysely";

const root = path.join(import.meta.dirname, "../..");

/** What the driver gives for each of PostgreSQL's types, with `openDatabase`'s parsers. */
// prettier-ignore
const readAs: Record<string, string> = {
  text: "string", uuid: "string", date: "string", time: "string", xid8: "string", tstzrange: "string",
  int2: "number", int4: "number", int8: "number", float8: "number", numeric: "number",
  bool: "boolean", timestamptz: "Date", bytea: "Buffer", jsonb: "object",
};

/** A type that must be `true`, and what is wrong if it is not. */
type Claim = [type: string, otherwise: string];

const definitions = `
  import type { InsertType, SelectType } from "kysely";
  import type { Tables } from "@amrai/server/platform/database";
  type Fits<A, B> = [A] extends [B] ? true : false;
  type Matches<Column, Read, Nullable, Generated> = Fits<
    [NonNullable<SelectType<Column>>, Fits<null, SelectType<Column>>, Fits<undefined, InsertType<Column>>],
    [Read, Nullable, Generated | false]
  >;`;

/** Where the `Tables` interface and the database disagree, as the compiler judges it. */
export async function typeDifferences(db: Db): Promise<string[]> {
  const { rows } = await sql<any>`
    select table_name as table, json_agg(json_build_object(
      'name', column_name, 'type', udt_name, 'nullable', is_nullable = 'YES',
      'generated', column_default is not null or is_identity = 'YES' or is_generated = 'ALWAYS'
    ) order by column_name) as columns
    from information_schema.columns
    where table_schema = 'public' and table_name not like 'kysely%' group by 1 order by 1`.execute(
    db,
  );

  const tables = rows.map(({ table }) => key(table)).join(" | ");
  return failing([
    [`Fits<keyof Tables, ${tables}>`, "a typed table is not in the database"],
    ...rows.flatMap(claimsAbout),
  ]);
}

function claimsAbout({ table, columns }): Claim[] {
  const row = `Tables[${key(table)}]`;
  const names = columns.map(({ name }) => key(name)).join(" | ");
  return [
    [`Fits<keyof ${row}, ${names}>`, `${table} has a typed column that is not in the database`],
    ...columns.map(({ name, type, nullable, generated }) => {
      const read = type.startsWith("_") ? `${readAs[type.slice(1)]}[]` : readAs[type];
      const facts = [type, nullable ? "null" : "not null", generated ? "a default" : "no default"];
      return [
        `Matches<${row}[${key(name)}], ${read}, ${nullable}, ${generated}>`,
        `${table}.${name} is not typed as (${facts.join(", ")})`,
      ];
    }),
  ];
}

const key = (name: string) => `"${name.replace(/_(.)/g, (_, letter) => letter.toUpperCase())}"`;

/** Compiles one claim on each line, so that an error's line names its claim. */
async function failing(claims: Claim[]) {
  // Inside the project, so that its packages resolve, and in a folder that git and lint ignore.
  await mkdir(path.join(root, ".data"), { recursive: true });
  const folder = await mkdtemp(path.join(root, ".data/schema-"));
  const source = [...claims.map(([type]) => `true satisfies ${type};`), definitions];
  const project = {
    extends: "../../tsconfig.json",
    include: ["claims.ts", ...filesDeclaringTables()],
  };
  await writeFile(path.join(folder, "claims.ts"), source.join("\n"));
  await writeFile(path.join(folder, "tsconfig.json"), JSON.stringify(project));
  const compiler = spawnSync("npx", ["tsc", "-p", folder], { cwd: root, encoding: "utf8" });
  await rm(folder, { recursive: true });

  const errors = compiler.stdout.split("\n").filter((line) => /^\S/.test(line));
  if (compiler.status !== 0 && errors.length === 0) throw new Error(compiler.stderr);
  const inWords = (error: string) =>
    claims[Number(/claims\.ts\((\d+)/.exec(error)?.[1]) - 1]?.[1] ?? error;
  return [...new Set(errors.map(inWords))];
}

/** Compiling these alone is several times quicker than compiling the whole server. */
function filesDeclaringTables() {
  const source = path.join(root, "server/src");
  return readdirSync(source, { recursive: true, encoding: "utf8" })
    .map((file) => path.join(source, file))
    .filter(
      (file) => file.endsWith(".ts") && readFileSync(file, "utf8").includes("interface Tables"),
    );
}
