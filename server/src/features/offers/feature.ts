import * as api from "@amrai/core/contract/offers";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { makeOffer, quoteOffer, withdrawOffer } from "./make-offer";
import { openOffers, readOffer } from "./read-offers";

export const offers: Feature = {
  routes: [
    serve(api.getOfferQuote, (deps, { member, query }) => quoteOffer(deps, member, query)),
    serve(api.makeOffer, (deps, { member, body }) => makeOffer(deps, member, body)),
    serve(api.listOpenOffers, async ({ db, clock }, { params }) => ({
      items: await openOffers(db, params.id, clock.now()),
    })),
    serve(api.withdrawOffer, (deps, { member, params }) => withdrawOffer(deps, member, params.id)),
    serve(api.getOffer, (deps, { params }) => readOffer(deps, params.token)),
  ],
};
