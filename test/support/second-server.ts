import { createServer } from "@amrai/server/create-server";
import { readSettings } from "@amrai/server/platform/settings";
import { startStandIns } from "../../dev/stand-ins/start-stand-ins";

// Forked with a marketplace's settings and the time: another process on the same database.
const standIns = await startStandIns({ now: process.argv[2], frozen: true });
const server = await createServer(readSettings(process.env), standIns.services);
process.on("disconnect", () => Promise.all([server.close(), standIns.close()]));
process.send!(await server.http.listen({ host: "127.0.0.1", port: 0 }));
