import { useEffect } from "react";
import { stayLive } from "../../api/live";
import { useOnline } from "../../api/online";
import { useSession } from "../../api/session";
import { sendOutbox, useOutbox } from "./outbox";
import { refreshThreads } from "./queries";

const retryEveryMs = 5000;

/** While someone is signed in, new messages come in and those in the outbox go out. */
export function useLiveMessages(): void {
  const token = useSession((session) => session.token);
  useEffect(() => (token ? stayLive(token, () => void refreshThreads()) : undefined), [token]);

  const isOnline = useOnline();
  const isWaiting = useOutbox().some(({ refusal }) => !refusal);
  useEffect(() => {
    if (!isOnline || !isWaiting) return;
    sendOutbox();
    const timer = setInterval(sendOutbox, retryEveryMs);
    return () => clearInterval(timer);
  }, [isOnline, isWaiting]);
}
