import { photoCount } from "@amrai/core/listing";
import { stepFields, wizardSteps } from "@amrai/core/listing-fields";
import type { Schema } from "@amrai/core/schema";
import { validate } from "@amrai/core/validate";

/** The steps that stand between a listing and its review. */
export const unfinishedSteps = (listing: Record<string, unknown> & { photos: unknown[] }) =>
  wizardSteps.filter((step) =>
    step === "photos"
      ? listing.photos.length < photoCount.min
      : Object.entries<Schema>(stepFields[step]).some(
          ([name, rule]) => validate(rule, listing[name]).fields,
        ),
  );
