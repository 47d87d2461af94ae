import * as api from "@amrai/core/contract/bookings";
import { blockNights, setNightPrices } from "@amrai/core/contract/calendar";
import { deleteMe } from "@amrai/core/contract/privacy";
import { rupees } from "@amrai/core/money";
import { sql } from "kysely";
import { afterEach, expect, it, vi } from "vitest";
import { hold, holdRequest, nightsFrom, reread } from "../../../../test/support/bookings";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import { useScene } from "../../../../test/support/scene";
import { lockAccount } from "../accounts/lock-account";

const market = useMarketplace();
const scene = useScene(market);
afterEach(() => vi.restoreAllMocks());

const several = (length: number, make) => Promise.all<any>(Array.from({ length }, make));

it("a hold goes to exactly one of 200 simultaneous attempts on overlapping nights", async () => {
  const guests = await several(20, () => signUp(market));
  const stays = [nightsFrom(market, 10, 3), nightsFrom(market, 12, 1), nightsFrom(market, 12, 4)];
  const bodies = await Promise.all(
    stays.map((stay) => holdRequest(scene.guest, scene.property, stay)),
  );

  const replies = await Promise.all(
    Array.from({ length: 200 }, (_, n) =>
      guests[n % 20].send(api.createBooking, { body: bodies[n % 3] }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(199).fill(409)]);
});

it.each([
  ["taken", blockNights, {}],
  ["price_changed", setNightPrices, { price: rupees(20_000) }],
])(
  "a hold is refused as %s if the owner gets in while its order is being opened",
  async (code, route, change) => {
    const stay = nightsFrom(market, 10);
    const { payments } = market.deps;
    const { createOrder } = payments;
    vi.spyOn(payments, "createOrder").mockImplementationOnce(async (order) => {
      await scene.owner.call(route, {
        params: { id: scene.property.id },
        body: { from: stay.checkIn, to: stay.checkIn, ...change },
      });
      return createOrder(order);
    });
    await expect(hold(scene.guest, scene.property, stay)).rejects.toMatchObject({ code });
  },
);

it("a hold goes to each of many guests who ask for different nights at once", async () => {
  const guests = await several(12, () => signUp(market));
  const holds = await Promise.all(
    guests.map((guest, n) => hold(guest, scene.property, nightsFrom(market, 5 + n, 1))),
  );
  expect(holds).toEqual(await Promise.all(holds.map((held, n) => reread(guests[n], held))));
});

it("a hold stays each guest's own when several orders open together, two for each place", async () => {
  const names = ["Neem Creek", "Palm Court", "Jamun Ridge"];
  const places = await Promise.all(
    names.map((name) => publishListing(market, scene.owner, { name })),
  );
  const guests = await several(6, () => signUp(market));
  const { payments } = market.deps;
  const { createOrder } = payments;
  const opened: (() => void)[] = [];
  const together = vi.spyOn(payments, "createOrder").mockImplementation(async (asked) => {
    const order = await createOrder(asked);
    return new Promise((resolve) => {
      if (opened.push(() => resolve(order)) === guests.length) opened.forEach((go) => go());
    });
  });

  const results = await Promise.allSettled(
    guests.map((guest, n) =>
      hold(guest, places[n % 3], { ...nightsFrom(market, 10), note: `"मेहमान" ${n}` }),
    ),
  ).finally(() => together.mockRestore());

  expect(results.flatMap((result: any) => result.reason?.code ?? [])).toEqual(
    Array(3).fill("taken"),
  );
  for (const [n, result] of results.entries()) {
    if (result.status === "rejected") continue;
    expect(result.value).toMatchObject({ propertyName: names[n % 3], note: `"मेहमान" ${n}` });
    expect(await reread(guests[n], result.value)).toEqual(result.value);
  }
});

it("a guest who asks for six holds at once gets three", async () => {
  const places = await several(6, () => publishListing(market, scene.owner));
  const results = await Promise.allSettled(
    places.map((place) => hold(scene.guest, place, nightsFrom(market, 10))),
  );
  expect(results.flatMap((result: any) => result.reason?.code ?? [])).toEqual(
    Array(3).fill("too_many_holds"),
  );
});

async function untilWaitingForLocks(requests: number) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const look = async () => (await waiting.execute(market.db)).rows;
  await expect.poll(look, { timeout: 5000 }).toHaveLength(requests);
}

it("a hold waits while another process has the guest, and is then made", async () => {
  const [held] = await market.db.transaction().execute(async (tx) => {
    await lockAccount(tx, scene.guest.id);
    const holds = [hold(scene.guest, scene.property, nightsFrom(market, 10))];
    await untilWaitingForLocks(1);
    return holds;
  });
  expect((await held).actions).toEqual(["pay"]);
});

it("an account is deleted between two of its own holds at one place, with no deadlock", async () => {
  const { guest, property } = scene;
  const [first, second] = await several(2, (_, n) =>
    holdRequest(guest, property, nightsFrom(market, 10 + 5 * n)),
  );
  // The first hold takes the property and waits for the account. The deletion, which has found no
  // booking, queues behind it. The second hold gets the property just as the deletion gets the account.
  const requests = [
    () => guest.send(api.createBooking, { body: first }),
    () => guest.send(deleteMe),
    () => guest.send(api.createBooking, { body: second }),
  ];
  const replies = await market.db.transaction().execute(async (tx) => {
    await lockAccount(tx, guest.id);
    const sent = [];
    for (const send of requests) await untilWaitingForLocks(sent.push(send()));
    return sent;
  });

  const statuses = (await Promise.all(replies)).map(({ status }) => status);
  expect(statuses).toEqual([201, 204, expect.toBeOneOf([201, 401])]);
  const held = market.db.selectFrom("occupancy").select("id").where("propertyId", "=", property.id);
  expect(await held.execute()).toEqual([]);
});
