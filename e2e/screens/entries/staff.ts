import type { World } from "../data/owners";
import { loaded } from "../view";
import type { Entries } from "../view";

export function staffEntries({ reviewer }: World): Entries {
  return {
    StaffDesk: loaded({ path: "/staff", as: reviewer }),
    ReviewQueue: loaded({ path: "/staff/reviews", as: reviewer }),
  };
}
