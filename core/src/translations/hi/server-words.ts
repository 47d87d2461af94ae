import core from "./core.json" with { type: "json" };
import serverBookings from "./server-bookings.json" with { type: "json" };
import serverMoney from "./server-money.json" with { type: "json" };
import server from "./server.json" with { type: "json" };

export const catalogues = [core, serverBookings, serverMoney, server];
