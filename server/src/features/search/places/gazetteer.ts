import SearchableMap from "minisearch/SearchableMap";
import type { Listing, Locality } from "../catalogue/listing";
import { Rows } from "../catalogue/rows";
import { Table } from "../catalogue/table";
import { cities, reaches } from "./cities";
import { otherNames } from "./other-names";
import { Place } from "./place";
import { keyOf, wordsOf } from "./spelling";

/** The listings on sale, filed under their places and under the words of their names. */
export class Gazetteer {
  readonly table = new Table();
  // Not translated: places are filed under their English names.
  readonly everywhere = new Place("India", this.table);
  readonly places = new SearchableMap<Place>();
  readonly nameWords = new SearchableMap<Rows>();
  private readonly listings = new Map<string, Listing>();
  private readonly filings = new WeakMap<Locality, [state: Place, ...others: Place[]]>();
  readonly cities: Place[];
  /** Any other place is known only while a listing is filed under it. */
  private readonly alwaysKnown: Set<Place>;

  constructor() {
    for (const [name, others] of Object.entries(otherNames)) {
      for (const other of others) this.places.set(keyOf(wordsOf(other)), this.placeNamed(name));
    }
    this.cities = cities.map((city) => Object.assign(this.placeNamed(city.name), { city }));
    this.alwaysKnown = new Set(this.places.values());
  }

  add(listing: Listing) {
    this.listings.set(listing.id, listing);
    this.table.put(listing);
    this.file(listing, true);
  }

  remove(id: string) {
    const listing = this.listings.get(id);
    this.listings.delete(id);
    if (!listing) return;
    this.file(listing, false);
    for (const place of this.filingOf(listing.locality)) {
      const isForgotten = place.count === 0 && !this.alwaysKnown.has(place);
      if (isForgotten) this.places.delete(keyOf(wordsOf(place.name)));
    }
    this.filings.delete(listing.locality);
  }

  private file(listing: Listing, present: boolean) {
    const filing = this.filingOf(listing.locality);
    const near = this.cities.filter(({ city }) => city && reaches(city, listing));
    for (const place of new Set([this.everywhere, ...filing, ...near])) {
      place.note(listing, filing[0], present);
    }
    for (const key of wordsOf(listing.name).map((word) => keyOf([word]))) {
      const named = this.nameWords.fetch(key, () => new Rows());
      named.note(listing.row, present);
      if (named.all.length === 0) this.nameWords.delete(key);
    }
  }

  private filingOf(locality: Locality) {
    let filing = this.filings.get(locality);
    if (!filing) {
      const under = (kind: keyof Locality) => {
        const place = this.placeNamed(locality[kind]);
        place.filedAs.add(kind);
        return place;
      };
      filing = [under("state"), under("district"), under("town"), under("pin")];
      this.filings.set(locality, filing);
    }
    return filing;
  }

  private placeNamed(name: string) {
    return this.places.fetch(keyOf(wordsOf(name)), () => new Place(name, this.table));
  }
}
