import { getPhoto } from "@amrai/core/contract/media";
import { notFound } from "../../platform/errors";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { photoKey } from "./present-photo";
import { removeFiles } from "./remove-files";

export const media: Feature = {
  routes: [
    serve(getPhoto, async ({ files }, { params }) => {
      const body = await files.get(photoKey(params.id, params.size));
      if (!body) throw notFound("photo");
      // A photo never changes: a new upload has a new id.
      return { body, cacheControl: "public, max-age=31536000, immutable" };
    }),
  ],
  jobs: [removeFiles],
};
