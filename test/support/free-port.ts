import { once } from "node:events";
import { createServer } from "node:net";

// Whoever asks the system for any port gets one above 32767, so such a port could be gone by the
// time that the caller listens on it. Each process counts up from a place of its own below them.
let next = 12_000 + (process.pid % 2000) * 10;

export async function freePort(): Promise<number> {
  const port = next++;
  const server = createServer().listen(port, "localhost");
  try {
    await once(server, "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "EADDRINUSE") return freePort();
    throw error;
  }
  await once(server.close(), "close");
  return port;
}
