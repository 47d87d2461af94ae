import type { Db } from "../../../platform/database";
import type { Deps } from "../../../platform/deps";
import { Gazetteer } from "../places/gazetteer";
import type { Listing } from "./listing";
import { loadListings } from "./load-listings";
import { askIfOutdated, noVersion, readChanges } from "./version";
import type { Version } from "./version";

/** What a question is answered from. It must check `version` in a statement before it answers. */
export interface CatalogueView {
  gazetteer: Gazetteer;
  version: Version;
}

/** Thrown by a question whose statement finds that a listing has changed. */
export class Outdated extends Error {}

const catalogues = new WeakMap<Db, Catalogue>();

/** Asks the process's catalogue, and asks once more, after a refresh, if it proves outdated. */
export async function consultCatalogue<T>(deps: Deps, ask: (view: CatalogueView) => Promise<T>) {
  const { view } = catalogueOf(deps);
  try {
    if (view) return await ask(view);
  } catch (error) {
    if (!(error instanceof Outdated)) throw error;
  }
  const { gazetteer } = await refreshCatalogue(deps);
  return ask({ gazetteer, version: noVersion });
}

/** For a question that sends no statement in which to check the version. */
export function currentGazetteer(deps: Deps) {
  return consultCatalogue(deps, async ({ gazetteer, version }) => {
    const [answer] = await askIfOutdated(deps.db, version);
    if (answer?.outdated) throw new Outdated();
    return gazetteer;
  });
}

/** Takes in every edit committed before the call. */
export const refreshCatalogue = (deps: Deps) => catalogueOf(deps).refresh();

function catalogueOf(deps: Deps) {
  const catalogue = catalogues.get(deps.db) ?? new Catalogue(deps);
  catalogues.set(deps.db, catalogue);
  return catalogue;
}

class Catalogue {
  view?: CatalogueView;
  private running: Promise<unknown> = Promise.resolve();
  private waiting?: Promise<CatalogueView>;

  constructor(private readonly deps: Deps) {}

  /** A load that is under way may have missed the caller's edit, so callers share the next one. */
  refresh() {
    if (!this.waiting) {
      this.waiting = this.running.then(() => {
        this.waiting = undefined;
        return this.load();
      });
      this.running = Promise.allSettled([this.waiting]);
    }
    return this.waiting;
  }

  private async load() {
    const { db, clock } = this.deps;
    const { version, ids } = await readChanges(db, this.view?.version ?? noVersion);
    const batches = loadListings(db, ids, clock.now());
    if (!ids || !this.view) return this.rebuild(batches, version);

    const { gazetteer } = this.view;
    const changed: Listing[] = [];
    for await (const batch of batches) changed.push(...batch);
    // All in one step, so that no search sees half of it.
    for (const id of ids) gazetteer.remove(id);
    for (const listing of changed) gazetteer.add(listing);
    return (this.view = { gazetteer, version });
  }

  private async rebuild(batches: AsyncIterable<Listing[]>, version: Version) {
    // Dropping the old one first keeps two whole catalogues from being held at once.
    this.view = undefined;
    const gazetteer = new Gazetteer();
    for await (const batch of batches) for (const listing of batch) gazetteer.add(listing);
    return (this.view = { gazetteer, version });
  }
}
