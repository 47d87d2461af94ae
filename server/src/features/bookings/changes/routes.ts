import { changeRoutes } from "@amrai/core/contract/changes";
import type { Party } from "@amrai/core/lifecycle";
import type { Deps } from "../../../platform/deps";
import { serve } from "../../../platform/http/endpoint";
import type { Member } from "../../../platform/http/endpoint";
import { keyFor } from "../booking-rows";
import type { BookingCall } from "../booking-rows";
import { acceptChange, bookingOfChange, rejectChange, withdrawChange } from "./answer-change";
import { proposeChange } from "./propose-change";
import { quoteChange } from "./quote-change";
import { asSeenBy } from "./show-changes";

export function changeEndpoints(by: Party) {
  const routes = changeRoutes[by];
  const hostIn = ({ viewer }: Pick<BookingCall, "viewer">) =>
    by === "owner" ? viewer.id : undefined;
  async function decisionIn(deps: Deps, { params: { id }, viewer }: BookingCall) {
    const params = { id: await bookingOfChange(deps, id) };
    return { id, by, hostId: hostIn({ viewer }), key: keyFor(by, { params, viewer }) };
  }
  return [
    serve(routes.quote, async (deps, call) => {
      const quote = await quoteChange(deps, keyFor(by, call), { ...call.query, by });
      return "member" in call
        ? asSeenBy((call.member as Member).role, quote)
        : { ...quote, afterGst: undefined };
    }),
    serve(routes.propose, (deps, call) =>
      proposeChange(deps, keyFor(by, call), { ...call.body, by, hostId: hostIn(call) }),
    ),
    serve(routes.accept, async (deps, call) =>
      acceptChange(deps, await decisionIn(deps, call), call.body.expected),
    ),
    serve(routes.reject, async (deps, call) =>
      rejectChange(deps, await decisionIn(deps, call), call.body.reason),
    ),
    serve(routes.withdraw, async (deps, call) =>
      withdrawChange(deps, await decisionIn(deps, call)),
    ),
  ];
}
