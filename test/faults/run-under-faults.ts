import { setTimeout } from "node:timers/promises";
import { getBooking } from "@amrai/core/contract/bookings";
import { pursueRefund } from "@amrai/server/features/payments/pursue-refund";
import { enqueue } from "@amrai/server/platform/jobs";
import { sampleCompany } from "../../dev/demo/company";
import { ensure } from "../simulation/model/violation";
import { World } from "../simulation/world";
import { startMarketplace } from "../support/start-marketplace";
import { Crowd } from "./crowd";
import { startFleet } from "./fleet";
import type { Fleet } from "./fleet";
import { reckon } from "./reckoning";

const visitors = 8;
/** The gateway's clock runs fast, so that its refunds end while the processes are being killed. */
const gatewayPace = 60;

/** Mixed load on two real processes, with at least one kill and one cut. Throws at a broken promise. */
export async function runUnderFaults(seconds: number) {
  const market = await startMarketplace({ settings: sampleCompany });
  const world = new World(market, Date.now());
  let fleet: Fleet | undefined;
  try {
    await world.populate({ guests: 24, owners: 3 });
    fleet = await startFleet(market);
    const crowd = new Crowd(world, fleet);
    await storm(world, fleet, crowd, seconds);
    for (const member of fleet.members) await member.kill();
    await reckon(world, crowd);
    return world.tally;
  } finally {
    await fleet?.close();
    await market.close();
  }
}

async function storm(world: World, fleet: Fleet, crowd: Crowd, seconds: number) {
  const { razorpay } = world.market;
  const began = Date.now();
  async function playGateway() {
    world.now = began + (Date.now() - began) * gatewayPace;
    razorpay.webhooks.apiUrl = world.any([...fleet.urls]);
    await razorpay.catchUp();
  }
  const visits = Array.from({ length: visitors }, () => () => crowd.visit());

  await whileRepeating([playGateway], async () => {
    await whileRepeating(visits, async () => {
      do await strike(world, fleet, crowd);
      while (Date.now() < began + seconds * 1000);
    });
    await bookPastFailingJobs(world, crowd);
  });
}

/** Each blow waits for a new booking, so that it lands on work under way however slow the machine. */
async function strike({ dice, tally }: World, { members }: Fleet, crowd: Crowd) {
  const cutMs = () => dice.pick([0, 20, 200, 800]);
  const blows = {
    "one process cut off from PostgreSQL": () => dice.pick(members).cutOff(cutMs()),
    "one process killed": () => dice.pick(members).killAndRestart(),
    "both cut off from PostgreSQL": () => Promise.all(members.map((it) => it.cutOff(cutMs()))),
  };
  for (const [name, blow] of Object.entries(blows)) {
    const paid = crowd.paid.size + dice.whole(1, 4);
    await until(() => crowd.paid.size >= paid, "Nobody could book any more.");
    await blow();
    tally.add(`fault: ${name}`);
  }
}

/** More jobs that always throw than the workers have places, and then a payment that needs a job. */
async function bookPastFailingJobs({ market }: World, crowd: Crowd) {
  for (let count = 0; count < 30; count++) await enqueue(market.db, pursueRefund, { id: "no id" });
  let stay = await crowd.hold();
  while (!stay) stay = await crowd.hold();
  const { guest, id } = stay;
  await crowd.pay(stay);
  await until(async () => {
    const trip = await crowd.send(guest, (call) => call(getBooking, { params: { id } }));
    return trip?.status !== "pending_payment";
  }, "A payment's webhook was not processed behind jobs that throw.");
}

async function until(isSo: () => boolean | Promise<boolean>, complaint: string) {
  for (const limit = Date.now() + 50_000; !(await isSo()); await setTimeout(10)) {
    ensure("survives", Date.now() < limit, complaint);
  }
}

async function whileRepeating(chores: (() => Promise<unknown>)[], main: () => Promise<void>) {
  let isOver = false;
  const repeat = async (chore: () => Promise<unknown>) => {
    while (!isOver) await Promise.all([chore(), setTimeout(100)]);
  };
  const ends = await Promise.allSettled([
    ...chores.map(repeat),
    main().finally(() => (isOver = true)),
  ]);
  for (const end of ends) if (end.status === "rejected") throw end.reason;
}
