import type { Session, User } from "@amrai/core/contract/accounts";
import { create } from "zustand";

export interface SessionState {
  token: string | null;
  user: User | null;
  /** Which set of tabs was last in use. */
  mode: "guest" | "hosting" | "caretaking";
  /** Signed out because the server refused the token, and not by choice. */
  wasRefused?: boolean;
}

const signedOut: SessionState = { token: null, user: null, mode: "guest" };

export const useSession = create(() => signedOut);

export const useUser = (): User | null => useSession((session) => session.user);

/** A new account is not signed in until its first profile form is saved. */
export const isSignedIn = ({ user }: SessionState): boolean => Boolean(user?.name);

export const useIsSignedIn = (): boolean => useSession(isSignedIn);

export const signIn = ({ token, user }: Session): void => useSession.setState({ token, user });

/** Forgets the session on this device, and with it everything that was saved for the account. */
export const signOut = (): void => useSession.setState(signedOut, true);

export const loseSession = (): void => useSession.setState({ ...signedOut, wasRefused: true });

/** Ignores a reply that arrives after its account has signed out. */
export const updateUser = (user: User): void =>
  useSession.setState((session) => (session.user?.id === user.id ? { user } : session));

/** For a store that holds something of the person's, so that the next one never sees it. */
export const whenSignedOut = (forget: () => void): (() => void) =>
  useSession.subscribe((now, before) => {
    if (before.user && now.user?.id !== before.user.id) forget();
  });
