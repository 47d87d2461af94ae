import { live } from "@amrai/core/messages";
import type { LiveNews } from "@amrai/core/messages";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { onApi } from "./address";

const longestWaitMs = 30_000;

/**
 * Keeps a live connection while the app is in front and online. `onChange` is called when a thread
 * has changed, and whenever one may have: on connecting, and after each try that fails.
 */
export function stayLive(token: string, onChange: () => void): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function wait(ms: number, then: () => void) {
    clearTimeout(timer);
    timer = setTimeout(then, ms);
  }

  function hangUp() {
    const last = socket;
    socket = undefined;
    clearTimeout(timer);
    last?.close();
  }

  function tryLater() {
    hangUp();
    if (failures > 0) onChange();
    // Spread out, so that the apps of a server that restarts don't all return at once.
    wait(Math.min(longestWaitMs, 2000 * 2 ** failures++) * (0.5 + Math.random()), connect);
  }

  function connect() {
    hangUp();
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    const own = (socket = new WebSocket(onApi(live.path).replace(/^http/, "ws")));
    let isAdmitted = false;
    // A phone has no timeout for reading, so only the server's beat shows that the line is alive.
    const expectBeat = () => wait(2 * live.beatMs, tryLater);
    expectBeat();
    // Android ignores `close` while it is still connecting, and opens the socket all the same.
    own.onopen = () => (socket === own ? own.send(token) : own.close());
    own.onclose = () => socket === own && tryLater();
    own.onmessage = ({ data }) => {
      if (socket !== own) return;
      const { threadId } = JSON.parse(String(data)) as LiveNews;
      if (threadId !== undefined || !isAdmitted) onChange();
      isAdmitted = true;
      failures = 0;
      expectBeat();
    };
  }

  const stops = [focusManager.subscribe(connect), onlineManager.subscribe(connect), hangUp];
  connect();
  return () => stops.forEach((stop) => stop());
}
