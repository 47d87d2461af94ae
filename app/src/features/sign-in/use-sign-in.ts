import {
  codeMinutes,
  createGoogleSession,
  createSession,
  sendEmailCode,
} from "@amrai/core/contract/accounts";
import type { Session } from "@amrai/core/contract/accounts";
import { minuteMs } from "@amrai/core/dates";
import { useState } from "react";
import { api } from "../../api/client";
import { signIn, useUser } from "../../api/session";
import { useDraft } from "../../ui/forms/drafts";

interface SentCode {
  email: string;
  /** By the device's clock. */
  atMs: number;
}

export type SignInFlow = ReturnType<typeof useSignIn>;

export function useSignIn() {
  const user = useUser();
  // A phone's browser may reload the page while its owner is away fetching the code.
  const [sent, setSent] = useDraft<SentCode | undefined>("sign-in", undefined);
  const [openedAtMs] = useState(Date.now);
  const [lastEmail, setLastEmail] = useState("");
  const [google, setGoogle] = useState<{ idToken: string; name: string | null }>();

  function finish(session: Session) {
    signIn(session);
    setSent(undefined);
  }

  async function sendCode(email: string) {
    await api(sendEmailCode, { body: { email } });
    setSent({ email, atMs: Date.now() });
  }

  async function withGoogle(idToken: string, code?: string) {
    const { email, name, session } = await api(createGoogleSession, { body: { idToken, code } });
    setGoogle({ idToken, name });
    if (session) finish(session);
    else setSent({ email, atMs: Date.now() });
  }

  return {
    /** Signed in, but yet to give a name. */
    newcomer: user && { ...user, name: google?.name ?? "" },
    codeSentTo: sent && openedAtMs - sent.atMs < codeMinutes * minuteMs ? sent.email : undefined,
    lastEmail,
    isLinkingGoogle: google !== undefined,
    sendCode,
    withGoogle,
    withEmail: (email: string) => {
      setGoogle(undefined);
      return sendCode(email);
    },
    enterCode: async (email: string, code: string) => {
      if (google) await withGoogle(google.idToken, code);
      else finish(await api(createSession, { body: { email, code } }));
    },
    startOver: () => {
      setLastEmail(sent?.email ?? "");
      setSent(undefined);
    },
  };
}
