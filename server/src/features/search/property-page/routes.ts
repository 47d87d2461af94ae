import { changeRoutes } from "@amrai/core/contract/changes";
import { getAvailability, getProperty, previewProperty } from "@amrai/core/contract/property-page";
import { serve } from "../../../platform/http/endpoint";
import { keyFor } from "../../bookings/booking-rows";
import { readAvailability } from "./read-availability";
import { readChangeOptions } from "./read-change-options";
import { readPreview, readProperty } from "./read-property";

export const propertyPageRoutes = [
  serve(getProperty, (deps, { params }) => readProperty(deps, params.id)),
  serve(getAvailability, (deps, { params }) => readAvailability(deps, params.id)),
  serve(previewProperty, (deps, { params }) => readPreview(deps, params.id)),
  ...(["guest", "owner"] as const).map((party) =>
    serve(changeRoutes[party].options, (deps, call) =>
      readChangeOptions(deps, keyFor(party, call)),
    ),
  ),
];
