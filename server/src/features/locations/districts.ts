// An extract of GeoNames' postal codes (geonames.org, CC BY 4.0), made by scripts/extract-pin-codes.ts.
import pinCodes from "./pin-codes.json" with { type: "json" };

/** A PIN code can span districts, and new districts are made often, so these are only suggestions. */
export const districtsOf = (pin: string) => pinCodes.filter(({ pins }) => pins.includes(pin));
