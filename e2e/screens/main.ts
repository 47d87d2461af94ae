import { parseArgs } from "node:util";
import { agreementKinds, presentEdition } from "@amrai/core/agreements";
import { acceptAgreements } from "@amrai/core/contract/agreements";
import { screenNames } from "../../app/src/navigation/screens";
import { startBrowserMarketplace } from "../support/browser-marketplace";
import exportApp from "../support/export-app";
import { startCamera } from "./camera";
import type { Picture } from "./camera";
import { writeContactSheets } from "./contact-sheets";
import { furnishGuests } from "./data/guests";
import { furnishOwners } from "./data/owners";
import { openPlaces } from "./data/places";
import { guestEntries } from "./entries/guest";
import { messageEntries } from "./entries/messages";
import { ownerEntries } from "./entries/owner";
import { staffEntries } from "./entries/staff";
import { teamEntries } from "./entries/team";
import type { Entries } from "./view";

const { values: flags, positionals: chosen } = parseArgs({
  allowPositionals: true,
  options: { out: { type: "string", default: "contact-sheets" } },
});

const tally = { screens: 0, views: 0, pictures: 0, sheets: 0, findings: 0 };

exportApp();
const market = await startBrowserMarketplace();
try {
  const places = await openPlaces(market);
  const world = await furnishOwners(market, await furnishGuests(market, places));
  // Everyone else is still asked to accept the terms.
  for (const person of [world.guest, world.owner]) {
    await person.call(acceptAgreements, { body: { shown: agreementKinds.map(presentEdition) } });
  }
  const sides = {
    guest: guestEntries(market, world),
    owner: ownerEntries(world),
    team: await teamEntries(market, world),
    messages: await messageEntries(market, world),
    staff: staffEntries(world),
  };
  for (const name of screenNames) {
    if (!Object.values(sides).some((entries) => name in entries)) report(name, ["Has no entry."]);
  }
  for (const name of chosen) {
    if (screensNamed([name], sides).length === 0) report(name, ["Names no side, screen or view."]);
  }
  await captureChosen(sides);
} finally {
  await market.close();
}
console.table([tally]);
process.exitCode = tally.findings > 0 ? 1 : 0;

async function captureChosen(sides: Record<string, Entries>) {
  const camera = await startCamera(market);
  const now = market.clock.now();
  try {
    for (const { screen, views } of screensNamed(chosen, sides)) {
      const taken: Picture[] = [];
      for (const [name, view] of views) {
        // A hold would otherwise lapse during a long run.
        market.clock.set(now);
        const { pictures, findings } = await camera.capture(name, view);
        taken.push(...pictures);
        report(`${screen}:${name}`, findings);
      }
      tally.screens += 1;
      tally.views += views.length;
      tally.pictures += taken.length;
      tally.sheets += await writeContactSheets(flags.out, screen, taken);
    }
  } finally {
    await camera.close();
  }
}

function screensNamed(wanted: string[], sides: Record<string, Entries>) {
  const isChosen = (...names: string[]) =>
    wanted.length === 0 || names.some((name) => wanted.includes(name));
  return Object.entries(sides)
    .flatMap(([side, entries]) =>
      Object.entries(entries).map(([screen, views]) => ({
        screen,
        views: Object.entries(views).filter(([name]) =>
          isChosen(side, screen, `${screen}:${name}`),
        ),
      })),
    )
    .filter(({ views }) => views.length > 0);
}

function report(subject: string, findings: string[]) {
  console.log(`${findings.length === 0 ? "✓" : "✗"} ${subject}`);
  for (const finding of findings) console.log(`    ${finding}`);
  tally.findings += findings.length;
}
