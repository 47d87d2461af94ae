import { forEveryone } from "@amrai/core/agreements";
import * as accounts from "@amrai/core/contract/accounts";
import type { Holder, Session } from "@amrai/core/contract/accounts";
import { kindOf } from "@amrai/core/contract/sign-in-ways";
import { useNavigation, useRoute } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { ApiError } from "../../api/api-error";
import { api } from "../../api/client";
import { signIn, useUser } from "../../api/session";
import type { AppleGrant } from "../../device/services";
import { toast } from "../../device/toast";
import type { ScreenParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";
import { accept } from "../../shared/agreements/use-agreements";
import { useSentCode } from "../../shared/codes/use-sent-code";
import { useDeviceKey } from "../../shared/use-device-key";

export type SignInFlow = ReturnType<typeof useSignIn>;

/** A Google or Apple account that joins one of ours once our emailed code is entered. */
interface Linking {
  provider: "google" | "apple";
  enterCode: (code: string) => Promise<void>;
}

export function useSignIn() {
  const nav = useNav();
  const navigation = useNavigation();
  const route = useRoute();
  const isEntrance = route.name === "SignIn";
  const user = useUser();
  const ownKey = useDeviceKey();
  const linkKey = (route.params as ScreenParams["SignIn"] | undefined)?.deviceKey;
  const deviceKey = linkKey ? accounts.linkKeyMark + linkKey : ownKey;
  const [retryKey, setRetryKey] = useState(() => randomUUID());
  const keys = { deviceKey, retryKey };
  const [codeSentTo, setSentTo] = useSentCode("sign-in");
  const [lastAddress, setLastAddress] = useState("");
  const [givenName, setGivenName] = useState("");
  const [linking, setLinking] = useState<Linking>();
  const [doubt, setDoubt] = useState<{ answer: (holder: Holder) => Promise<void> }>();

  function finish(session: Session) {
    const { roles, teamRoles } = session.user;
    const isOnlyCaretaker = teamRoles?.join() === "caretaker" && !roles.includes("owner");
    // With no screen to return to, a caretaker has come for their work, and not to travel.
    if (isOnlyCaretaker && isEntrance && !navigation.canGoBack()) nav.go("Gate");
    signIn(session);
    // If this is lost the terms stay due, and Profile and checkout ask for them.
    accept(forEveryone).catch(() => undefined);
    setRetryKey(randomUUID());
    setSentTo(undefined);
    setDoubt(undefined);
  }

  async function sendCode(to: string) {
    if (kindOf(to) === "email")
      await api(accounts.sendEmailCode, { body: { email: to, deviceKey } });
    else await api(accounts.sendMobileCode, { body: { mobile: to, deviceKey } });
    setSentTo(to);
  }

  async function withTextedCode(mobile: string, code: string, holder?: Holder) {
    try {
      finish(await api(accounts.createMobileSession, { body: { mobile, code, holder, ...keys } }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === "number_in_doubt") {
        setDoubt({ answer: (given) => withTextedCode(mobile, code, given) });
      } else if (holder && error.fields.code) {
        // The code ran out while they were answering, and only its own step offers another.
        toast.error(error.fields.code);
        setDoubt(undefined);
      } else throw error;
    }
  }

  async function withGoogle(idToken: string, code?: string) {
    const { email, name, session } = await api(accounts.createGoogleSession, {
      body: { idToken, code, deviceKey },
    });
    setGivenName(name ?? "");
    if (session) return finish(session);
    setLinking({ provider: "google", enterCode: (entered) => withGoogle(idToken, entered) });
    setSentTo(email);
  }

  async function withApple({ authorizationCode, name }: AppleGrant) {
    // Kept before anything can fail, since Apple won't give it a second time.
    if (name) setGivenName(name);
    const { session, link } = await api(accounts.createAppleSession, {
      body: { authorizationCode, deviceKey },
    });
    if (session) finish(session);
    if (!link) return;
    const { email, ticket } = link;
    const enterCode = async (code: string) =>
      finish(await api(accounts.linkAppleSession, { body: { ticket, code, ...keys } }));
    setLinking({ provider: "apple", enterCode });
    setSentTo(email);
  }

  return {
    /** Signed in, but yet to give a name. */
    newcomer: user && { ...user, name: givenName },
    codeSentTo,
    lastAddress,
    linking: linking?.provider,
    /** Present while the server asks whose the number's account is. */
    sayWhose: doubt?.answer,
    sendCode,
    withGoogle,
    withApple,
    withAddress: (address: string) => {
      setLinking(undefined);
      setGivenName("");
      return sendCode(address);
    },
    enterCode: async (address: string, code: string) => {
      if (linking) await linking.enterCode(code);
      else if (kindOf(address) === "mobile") await withTextedCode(address, code);
      else finish(await api(accounts.createSession, { body: { email: address, code, ...keys } }));
    },
    startOver: () => {
      setLastAddress(codeSentTo ?? "");
      setSentTo(undefined);
      setDoubt(undefined);
    },
  };
}
