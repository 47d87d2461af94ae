import type { World } from "../world";
import type { Action } from "./action";
import * as balances from "./balances";
import * as calendars from "./calendars";
import * as changes from "./changes";
import * as faults from "./faults";
import * as guests from "./guests";
import { deleteAccount } from "./leaving";
import * as offers from "./offers";
import * as outsiders from "./outsiders";
import * as owners from "./owners";
import * as problems from "./problems";
import { restoreDump, takeDump } from "./restore";
import * as staff from "./staff";
import * as time from "./time";

const weights: [Action, number][] = [
  [guests.hold, 26],
  [guests.pay, 60],
  [guests.closeSheet, 5],
  [guests.cancelAsGuest, 4],
  [balances.payBalance, 8],
  [balances.payShares, 12],
  [balances.payOldOrder, 5],
  [changes.proposeChange, 16],
  [changes.answerChange, 16],
  [offers.makeOffer, 6],
  [offers.holdOffer, 9],
  [offers.withdrawOffer, 1],
  [problems.reportProblem, 7],
  [problems.closeProblem, 4],
  [deleteAccount, 2],
  [owners.accept, 14],
  [owners.reject, 2],
  [owners.cancelAsOwner, 1],
  [owners.changeTerms, 2],
  [owners.pauseOrResume, 2],
  [calendars.block, 2],
  [calendars.unblock, 2],
  [calendars.priceNights, 2],
  [calendars.importCalendar, 4],
  [calendars.recordOwnBooking, 3],
  [calendars.cancelOwnBooking, 2],
  [staff.refundAsStaff, 4],
  [staff.attendToList, 14],
  [staff.holdPayout, 2],
  [staff.suspendOrLift, 2],
  [faults.breakSomething, 10],
  [faults.mendSomething, 11],
  [faults.loseNextReply, 6],
  [faults.hangNextRequest, 3],
  [faults.landHungRequests, 6],
  [faults.captureLate, 6],
  [faults.reversePayout, 3],
  [faults.returnRefund, 2],
  [faults.stopPayout, 3],
  [faults.payStray, 1],
  [outsiders.refundInDashboard, 3],
  [outsiders.openDispute, 3],
  [outsiders.decideDispute, 4],
  [takeDump, 2],
  [restoreDump, 1],
  [time.waitMinutes, 7],
  [time.waitHours, 2],
  [time.waitDays, 3],
  [time.waitForDeadline, 3],
];

const urn = weights.flatMap(([action, weight]) => Array<Action>(weight).fill(action));

/** Draws until an action finds something to do, so that no step is empty. */
export async function actAtRandom(world: World) {
  for (;;) {
    const action = world.any(urn)!;
    const said = await action(world);
    if (said === undefined) continue;
    world.tally.add(`action: ${action.name}`);
    return `${action.name} ${said}`;
  }
}
