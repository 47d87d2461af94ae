// Brings the catalogues in step with the source, and lists what is left to do in both.
// Given catalogues' names, it looks at those alone. With --check, it writes nothing.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { languages } from "@amrai/core/language";
import type { Catalogue } from "@amrai/core/translate";
import { catalogueNames, catalogueOf, sourceRoots, staysEnglish } from "./catalogues";
import { checkTranslation } from "./check-translation";
import { readSource } from "./read-source";

const { values: options, positionals } = parseArgs({
  options: { check: { type: "boolean" } },
  allowPositionals: true,
});

const files = sourceRoots
  .flatMap((root) =>
    readdirSync(root, { recursive: true, encoding: "utf8" }).map(
      (name) => `${root}/${name.replaceAll(path.sep, "/")}`,
    ),
  )
  .filter((file) => /(?<!\.test|\.d)\.tsx?$/.test(file));

for (const name of positionals.length > 0 ? positionals : catalogueNames) {
  if (!catalogueNames.includes(name)) throw new Error(`Choose from ${catalogueNames.join(", ")}.`);
  const used = files.filter((file) => catalogueOf(file) === name).flatMap(messagesIn);
  for (const language of languages.slice(1)) update(language, name, [...new Set(used)].sort());
}

function messagesIn(file: string) {
  const { messages, faults } = readSource(file, readFileSync(file, "utf8"));
  if (!staysEnglish.test(file)) {
    for (const { line, advice } of faults) report(`${file}:${line}`, advice);
  }
  return messages;
}

function update(language: string, name: string, messages: string[]) {
  const file = fileOf(language, name);
  // The catalogues are loaded as one, so the first translation of an English holds in them all.
  const all = catalogueNames.map((other) => read(fileOf(language, other)));
  const agreed = Object.fromEntries(
    messages.map((english) => [english, all.find((other) => other[english])?.[english] ?? ""]),
  );
  const before = read(file);
  if (!options.check) writeFileSync(file, `${JSON.stringify(agreed, null, 2)}\n`);

  for (const [english, translation] of Object.entries(before)) {
    if (!(english in agreed)) {
      if (options.check) report(file, `No longer used: ${english}`);
    } else if (translation && translation !== agreed[english]) {
      report(file, `An earlier catalogue has "${agreed[english] ?? ""}" for: ${english}`);
    }
  }
  for (const english of messages) {
    const problem = checkTranslation(english, (options.check ? before : agreed)[english]);
    if (problem) report(file, `${problem}: ${english}`);
  }
}

function fileOf(language: string, name: string) {
  return `core/src/translations/${language}/${name}.json`;
}

function read(file: string) {
  return (existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : {}) as Catalogue;
}

function report(where: string, problem: string) {
  console.error(`${where}  ${problem}`);
  process.exitCode = 1;
}
