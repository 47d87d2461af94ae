import { wizardSteps } from "@amrai/core/listing-fields";
import { t } from "@amrai/core/translate";
import { QueryScreen } from "../../ui/query-screen";
import { useListing } from "./queries";
import { AmenitiesStep } from "./steps/amenities-step";
import { BasicsStep } from "./steps/basics-step";
import { LocationStep } from "./steps/location-step";
import { PhotosStep } from "./steps/photos-step";
import { PricingStep } from "./steps/pricing-step";
import { RoomsStep } from "./steps/rooms-step";

const steps = {
  basics: BasicsStep,
  location: LocationStep,
  rooms: RoomsStep,
  amenities: AmenitiesStep,
  photos: PhotosStep,
  pricing: PricingStep,
};

export function NewListingScreen() {
  return <BasicsStep />;
}

export function ListingStepScreen({ id, step }: { id: string; step: string }) {
  const Step = steps[wizardSteps.find((known) => known === step) ?? "basics"];
  return (
    <QueryScreen fresh query={useListing(id)} title={t("Your listing")}>
      {(listing) => <Step listing={listing} />}
    </QueryScreen>
  );
}
