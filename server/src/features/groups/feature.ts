import * as shortlists from "@amrai/core/contract/shortlists";
import * as trips from "@amrai/core/contract/trip-pages";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import type { Viewer } from "../../platform/http/endpoint";
import { castVote } from "./cast-vote";
import {
  readOwnGroup,
  recordRepayment,
  removeRsvp,
  renewLink,
  saveTripPage,
  withdrawLink,
} from "./organise-trip";
import {
  changeShortlist,
  createShortlist,
  removeVote,
  shortlistsOf,
  withdrawShortlist,
} from "./own-shortlists";
import { chargeShare, confirmShare } from "./pay-share";
import { eraseEndedGroups } from "./personal-data";
import { readShortlist } from "./read-shortlist";
import { readTripPage } from "./read-trip-page";
import { sendRsvp } from "./send-rsvp";

export const groups: Feature = {
  routes: [
    serve(shortlists.listShortlists, async (deps, { viewer }) => ({
      items: await shortlistsOf(deps, viewer.id),
      nextCursor: null,
    })),
    serve(shortlists.createShortlist, (deps, { viewer, body }) =>
      createShortlist(deps, viewer.id, body),
    ),
    serve(shortlists.changeShortlist, (deps, call) => changeShortlist(deps, own(call), call.body)),
    serve(shortlists.withdrawShortlist, (deps, call) => withdrawShortlist(deps, own(call))),
    serve(shortlists.removeVote, (deps, call) => removeVote(deps, own(call), call.params.voteId)),
    serve(shortlists.getSharedShortlist, (deps, { params, headers }) =>
      readShortlist(deps, { ...params, key: headers["friend-key"] }),
    ),
    serve(shortlists.castVote, (deps, { params, headers, client, body }) =>
      castVote(deps, { ...params, key: headers["friend-key"], client }, body),
    ),

    serve(trips.getTripGroup, (deps, call) => readOwnGroup(deps, own(call))),
    serve(trips.saveTripPage, (deps, call) => saveTripPage(deps, own(call), call.body)),
    serve(trips.renewTripLink, (deps, call) => renewLink(deps, own(call))),
    serve(trips.withdrawTripLink, (deps, call) => withdrawLink(deps, own(call))),
    serve(trips.recordRepayment, (deps, call) =>
      recordRepayment(deps, own(call), call.params.rsvpId, call.body.repaid),
    ),
    serve(trips.removeRsvp, (deps, call) => removeRsvp(deps, own(call), call.params.rsvpId)),
    serve(trips.getTripPage, (deps, { params, headers }) =>
      readTripPage(deps, { ...params, key: headers["friend-key"] }),
    ),
    serve(trips.sendRsvp, (deps, { params, headers, client, body }) =>
      sendRsvp(deps, { ...params, key: headers["friend-key"], client }, body),
    ),
    serve(trips.createShareCharge, (deps, { params, headers, client, body }) =>
      chargeShare(deps, { ...params, key: headers["friend-key"], client }, body),
    ),
    serve(trips.reportSharePayment, (deps, { params, headers, client, body }) =>
      confirmShare(deps, { ...params, key: headers["friend-key"], client }, body),
    ),
  ],
  sweeps: { eraseEndedGroups },
};

function own({ params, viewer }: { params: { id: string }; viewer: Viewer }) {
  return { id: params.id, organiserId: viewer.id };
}
