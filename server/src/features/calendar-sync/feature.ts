import {
  addCalendarFeed,
  getCalendarExport,
  getCalendarSync,
  importCalendarFile,
  refreshCalendars,
  removeCalendarSource,
  renewCalendarExport,
  syncCalendarFeed,
} from "@amrai/core/contract/calendar-sync";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { resealing } from "../../platform/reseal";
import { addFeed, importFile } from "./add-source";
import { exportCalendar, renewExport } from "./export-calendar";
import { readSync, removeSource } from "./sources";
import { refreshFeedsJob, refreshStaleFeeds, syncDueFeeds, syncNow } from "./sync-feeds";

export const calendarSync: Feature = {
  routes: [
    serve(getCalendarSync, ({ db }, { params }) => readSync(db, params.id)),
    serve(addCalendarFeed, addFeed),
    serve(importCalendarFile, importFile),
    serve(syncCalendarFeed, syncNow),
    serve(removeCalendarSource, (deps, { params }) => removeSource(deps, params.id)),
    serve(refreshCalendars, (deps, { params }) => refreshStaleFeeds(deps, params.id)),
    serve(renewCalendarExport, (deps, { params }) => renewExport(deps, params.id)),
    serve(getCalendarExport, (deps, { params }) => exportCalendar(deps, params.token)),
  ],
  jobs: [refreshFeedsJob],
  sweeps: { syncDueFeeds },
  reseal: resealing({ table: "calendarSources", column: "sealedAddress", key: "id" }),
};
