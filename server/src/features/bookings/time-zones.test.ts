import { afterEach, expect, it, vi } from "vitest";
import { book, hold } from "../../../../test/support/bookings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { useScene } from "../../../../test/support/scene";

// Already Wednesday in India, and still Tuesday in the other two zones.
const market = useMarketplace({ now: "2027-02-09T19:00:00Z", frozen: true });
const scene = useScene(market);
afterEach(() => vi.unstubAllEnvs());

it.each(["UTC", "Asia/Kolkata", "America/Los_Angeles"])(
  "gives the same dates and totals with the server in %s",
  async (zone) => {
    vi.stubEnv("TZ", zone);
    const { guest, property } = scene;
    const stay = { checkIn: "2027-02-11", checkOut: "2027-02-14", guests: 10 };

    await expect(hold(guest, property, { ...stay, checkIn: "2027-02-10" })).rejects.toThrow(
      "from tomorrow",
    );
    expect(await book(market, guest, property, stay)).toMatchObject({
      ...stay,
      startsAt: "2027-02-11T06:30:00.000Z",
      endsAt: "2027-02-14T04:30:00.000Z",
      total: 34_650_00,
    });
  },
);
