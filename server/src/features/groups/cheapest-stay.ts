import type { Candidate } from "@amrai/core/contract/shortlists";
import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { planStay } from "@amrai/core/plan-stay";
import type { StayRequest } from "@amrai/core/plan-stay";
import { perHead, stayTotals } from "@amrai/core/pricing";
import { isClosed } from "@amrai/core/seasons";
import { t } from "@amrai/core/translate";
import { overlapsAny } from "../calendar/occupancy";
import type { TakenPeriods } from "../calendar/occupancy";
import type { LockedProperty } from "../listings/lock-property";
import { withoutContacts } from "../listings/without-contacts";

interface Place extends LockedProperty {
  chosen: boolean;
  taken: TakenPeriods;
  prices: [IsoDate, Paise][] | null;
}

type Verdict = Pick<Candidate, "stay" | "obstacle">;

/** What the wanted dates cost at a place, or why they can't be had. No check-out means a day out. */
export function cheapestStay(place: Place, wanted: StayRequest, today: IsoDate): Verdict {
  if (place.status !== "approved") return refused(t("Not taking bookings just now."));
  if (place.chosen) return refused(t("Already booked for this plan."));

  // If no slot will do, the largest one's reason is the one that counts.
  const slots = place.slots.toSorted((a, b) => b.maxGuests - a.maxGuests);
  const requests = wanted.checkOut ? [wanted] : slots.map(({ id }) => ({ ...wanted, slotId: id }));
  const totalOf = ({ stay }: Verdict) => stay?.total ?? Number.MAX_SAFE_INTEGER;
  const [cheapest] = requests
    .map((request) => judge(place, request, today))
    .sort((a, b) => totalOf(a) - totalOf(b));
  return cheapest ?? refused(t("This place takes overnight stays only."));
}

function judge(place: Place, request: StayRequest, today: IsoDate): Verdict {
  const stay = planStay(withoutContacts(place), request, today);
  if ("field" in stay) return refused(stay.message);
  if (overlapsAny(stay, place.taken) || isClosed(place.seasons, stay)) {
    return refused(t("No longer free on these dates."));
  }
  const { total } = stayTotals(place, stay, new Map(place.prices));
  const slot = { slotId: stay.slot?.id ?? null, slotName: stay.slot?.name ?? null };
  return { stay: { ...slot, total, perHead: perHead(total, stay) }, obstacle: null };
}

function refused(obstacle: string): Verdict {
  return { stay: null, obstacle };
}
