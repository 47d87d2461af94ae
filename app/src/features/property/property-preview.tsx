import type { Property } from "@amrai/core/contract/property-page";
import { Stack } from "../../ui/stack";
import { radius } from "../../ui/theme";
import { Gallery } from "./photos/gallery";
import { PropertyDetails } from "./property-details";

/** A listing as guests will see it, without the means to book it. */
export function PropertyPreview({ property }: { property: Property }) {
  return (
    <Stack gap={5}>
      <Stack style={{ overflow: "hidden", borderRadius: radius.large }}>
        <Gallery photos={property.photos} />
      </Stack>
      <PropertyDetails property={property} />
    </Stack>
  );
}
