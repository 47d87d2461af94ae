import { getAvailability, getProperty, previewProperty } from "@amrai/core/contract/property-page";
import { serve } from "../../../platform/http/endpoint";
import { readAvailability } from "./read-availability";
import { readPreview, readProperty } from "./read-property";

export const propertyPageRoutes = [
  serve(getProperty, (deps, { params }) => readProperty(deps, params.id)),
  serve(getAvailability, (deps, { params }) => readAvailability(deps, params.id)),
  serve(previewProperty, (deps, { params }) => readPreview(deps, params.id)),
];
