import { getMe, saveLanguage } from "@amrai/core/contract/accounts";
import type { Language } from "@amrai/core/language";
import { noop, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { api } from "./client";
import { chooseLanguage, isKnownLanguage, useLanguageChoice } from "./language";
import { keyOf, refresh, useApiQuery } from "./queries";
import { queryClient } from "./query-client";

/**
 * Sends the account a choice that was made here, and otherwise follows the account's. What fails
 * is tried again when the profile is next read.
 */
export function useAccountLanguage(): void {
  const { data: user, dataUpdatedAt } = useApiQuery(getMe);
  const { language, isUnsent } = useLanguageChoice();
  const { mutate } = useMutation({ mutationFn: send, scope: { id: "language" } });
  useEffect(() => {
    if (!user) return;
    if (isUnsent || (!user.language && language !== "en")) mutate(language);
    else if (isKnownLanguage(user.language) && user.language !== language) {
      chooseLanguage({ language: user.language, isUnsent: false }).catch(noop);
    }
  }, [user, dataUpdatedAt, language, isUnsent, mutate]);
}

async function send(language: Language) {
  const user = await api(saveLanguage, { body: { language } });
  // A read that set out earlier would bring the old language back.
  await queryClient.cancelQueries({ queryKey: keyOf(getMe) });
  if (language !== useLanguageChoice.getState().language) return;
  queryClient.setQueryData(keyOf(getMe), (shown?: { id: string }) =>
    shown?.id === user.id ? user : shown,
  );
  useLanguageChoice.setState({ isUnsent: false });
  await chooseLanguage({ language, isUnsent: false });
}

/** Has the server word its replies again. A saved one stands until then, so a trip opens offline. */
export const keepRepliesInLanguage = (): (() => void) =>
  useLanguageChoice.subscribe((now, before) => {
    if (now.language === before.language) return;
    void queryClient.cancelQueries({ type: "active" }).then(() => refresh());
  });
