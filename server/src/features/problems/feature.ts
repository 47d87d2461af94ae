import { problemRoutes, recordComplaint, sendComplaint } from "@amrai/core/contract/problems";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { keyFor } from "../bookings/booking-rows";
import { endProblemHolds } from "./decide-problem";
import { listProblems } from "./read-problems";
import { complain, complainFor, reportProblem } from "./report-problem";

export const problems: Feature = {
  routes: [
    ...(["guest", "owner"] as const).flatMap((reportedBy) => [
      serve(problemRoutes[reportedBy].report, (deps, call) =>
        reportProblem(deps, keyFor(reportedBy, call), {
          ...call.body,
          reportedBy,
          reporterId: call.viewer.id,
        }),
      ),
      serve(problemRoutes[reportedBy].list, ({ db }, call) =>
        listProblems(db, call.viewer.id, keyFor(reportedBy, call)),
      ),
    ]),
    serve(sendComplaint, (deps, { viewer, body }) =>
      complain(deps, { ...body, reportedBy: "guest", reporterId: viewer.id }),
    ),
    serve(recordComplaint, (deps, { viewer, body }) => complainFor(deps, viewer.id, body)),
  ],
  sweeps: { endProblemHolds },
};
