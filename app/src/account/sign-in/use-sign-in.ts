import { forEveryone } from "@amrai/core/agreements";
import { createGoogleSession, createSession, sendEmailCode } from "@amrai/core/contract/accounts";
import type { Session } from "@amrai/core/contract/accounts";
import { useState } from "react";
import { api } from "../../api/client";
import { signIn, useUser } from "../../api/session";
import { accept } from "../../shared/agreements/use-agreements";
import { useDeviceKey } from "../../shared/use-device-key";
import { useSentCode } from "../../shared/codes/use-sent-code";

export type SignInFlow = ReturnType<typeof useSignIn>;

export function useSignIn() {
  const user = useUser();
  const deviceKey = useDeviceKey();
  const [codeSentTo, setSentTo] = useSentCode("sign-in");
  const [lastEmail, setLastEmail] = useState("");
  const [google, setGoogle] = useState<{ idToken: string; name: string | null }>();

  function finish(session: Session) {
    signIn(session);
    // If this is lost the terms stay due, and Profile and checkout ask for them.
    accept(forEveryone).catch(() => undefined);
    setSentTo(undefined);
  }

  async function sendCode(email: string) {
    await api(sendEmailCode, { body: { email, deviceKey } });
    setSentTo(email);
  }

  async function withGoogle(idToken: string, code?: string) {
    const { email, name, session } = await api(createGoogleSession, {
      body: { idToken, code, deviceKey },
    });
    setGoogle({ idToken, name });
    if (session) finish(session);
    else setSentTo(email);
  }

  return {
    /** Signed in, but yet to give a name. */
    newcomer: user && { ...user, name: google?.name ?? "" },
    codeSentTo,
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
      else finish(await api(createSession, { body: { email, code, deviceKey } }));
    },
    startOver: () => {
      setLastEmail(codeSentTo ?? "");
      setSentTo(undefined);
    },
  };
}
