import { getPhoto } from "@amrai/core/contract/media";
import { notFound, unavailable } from "../../platform/errors";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { readPhoto } from "./photo-cache";
import { photoKey } from "./present-photo";
import { removeFiles } from "./remove-files";

export const media: Feature = {
  routes: [
    serve(getPhoto, async ({ files, log }, { params }) => {
      const body = await readPhoto(files, photoKey(params.id, params.size)).catch(
        (err: unknown) => {
          log.error({ err }, "A photo could not be read");
          throw unavailable();
        },
      );
      if (!body) throw notFound("photo");
      // A photo never changes: a new upload has a new id.
      return { body, cacheControl: "public, max-age=31536000, immutable" };
    }),
  ],
  jobs: [removeFiles],
};
