import { getConfig } from "@amrai/core/contract/config";
import { reportCrash } from "@amrai/core/contract/crashes";
import { checkLiveness, checkReadiness } from "@amrai/core/contract/health";
import { t, translated } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Deps } from "./deps";
import type { Feature } from "./feature";
import { dropSealedReplies, forgetOldReplies } from "./http/act-once";
import { serve } from "./http/endpoint";
import { releaseAbandonedJobs } from "./jobs";
import { clearSpentLimits, countAgainstLimit } from "./rate-limits";
import type { RateLimit } from "./rate-limits";

const crashReports: RateLimit = translated(() => ({
  name: "crash-reports",
  most: 60,
  minutes: 60,
  perClient: true,
  message: t("Too many crash reports from this network."),
}));

export const readConfig = ({ settings, google, apple, sms }: Deps) => ({
  tileUrl: settings.TILE_URL,
  tileAttribution: settings.TILE_ATTRIBUTION,
  photoCdnUrl: settings.PHOTO_CDN_URL || undefined,
  supportEmail: settings.SUPPORT_EMAIL,
  googleClientId: google?.webClientId ?? null,
  appleSignIn: apple !== undefined,
  phoneConfirmation: sms !== undefined,
  minAppVersion: settings.MIN_APP_VERSION,
});

/** The routes and the sweeps that belong to no feature. */
export const basics: Feature = {
  routes: [
    serve(checkLiveness, () => ({ status: "ok" as const })),
    serve(checkReadiness, async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: "ok" as const };
    }),
    serve(getConfig, readConfig),
    serve(reportCrash, async (deps, { body: crash, client }) => {
      await countAgainstLimit(deps, crashReports, client);
      deps.log.error({ crash }, "The app crashed");
    }),
  ],
  sweeps: { clearSpentLimits, forgetOldReplies, releaseAbandonedJobs },
  reseal: dropSealedReplies,
};
