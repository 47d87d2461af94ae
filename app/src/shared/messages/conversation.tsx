import type { Message, Thread } from "@amrai/core/contract/messages";
import { t } from "@amrai/core/translate";
import { focusManager, noop } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect, useState, useSyncExternalStore } from "react";
import type { ReactNode } from "react";
import { api } from "../../api/client";
import { useOnline } from "../../api/online";
import { refresh } from "../../api/queries";
import { useIsShown } from "../../api/shown";
import { usePageTitle } from "../../navigation/use-nav";
import { BottomUpList } from "../../ui/bottom-up-list";
import { Button } from "../../ui/button";
import { Column } from "../../ui/column";
import { Notice } from "../../ui/notice";
import { QueryView } from "../../ui/query-view";
import { Screen, ScrollBody } from "../../ui/screen";
import { RowsSkeleton } from "../../ui/skeleton";
import { Stack } from "../../ui/stack";
import { space } from "../../ui/theme";
import { Composer } from "./composer";
import { MessageRow, UnsentRow } from "./message-rows";
import { useOutbox } from "./outbox";
import { routesOf, threadLists, useMessages } from "./queries";
import type { ThreadAddress } from "./queries";
import { subjectOf, titleOf, whyGuarded } from "./wording";

interface ConversationProps {
  thread: Thread;
  asStaff?: boolean;
  actions?: ReactNode;
  /** What the thread is about, which stays in view. */
  top?: ReactNode;
  /** Takes the place of the box to write in, when the reader can't write. */
  closed?: ReactNode;
}

/** A thread's screen, for its two sides and for staff. */
export function Conversation({ thread, asStaff, actions, top, closed }: ConversationProps) {
  usePageTitle(titleOf(thread));
  const address = { id: thread.id, asStaff };
  const { query, loadEarlier, isLoadingEarlier } = useMessages(address);
  const [sends, setSends] = useState(0);
  const messages = query.data?.items;
  useMarkedRead(address, messages?.[0]);
  const unsent = useOutbox()
    .filter(({ to }) => "id" in to && to.id === thread.id)
    .filter(({ key }) => !messages?.some((sent) => sent.key === key))
    .reverse();

  const beginning = (
    <Column style={{ paddingTop: space(3) }}>
      {loadEarlier ? (
        <Button
          small
          variant="quiet"
          label={t("Earlier messages")}
          busy={isLoadingEarlier}
          onPress={loadEarlier}
        />
      ) : (
        thread.guarded && <Notice tone="neutral" icon={ShieldCheck} message={whyGuarded()} />
      )}
    </Column>
  );
  const footer = thread.actions.includes("write") ? (
    <Composer to={address} guarded={thread.guarded} onSend={() => setSends(sends + 1)} />
  ) : (
    closed
  );
  return (
    <Screen
      title={titleOf(thread)}
      subtitle={subjectOf(thread)}
      scroll={false}
      {...{ actions, top, footer }}
    >
      {messages ? (
        <BottomUpList
          data={[...unsent, ...messages]}
          keyOf={(row) => ("id" in row ? (row.key ?? row.id) : row.key)}
          top={beginning}
          onNearTop={loadEarlier ?? noop}
          returnKey={sends}
        >
          {(row, index) => (
            <Stack style={index === 0 && { paddingBottom: space(4) }}>
              {"id" in row ? (
                <MessageRow
                  message={row}
                  previous={messages[index - unsent.length + 1]}
                  reader={thread.side}
                />
              ) : (
                <UnsentRow message={row} startsRun={row === unsent.at(-1) && !messages[0]?.mine} />
              )}
            </Stack>
          )}
        </BottomUpList>
      ) : (
        <ScrollBody>
          <QueryView query={query} skeleton={<RowsSkeleton />}>
            {() => null}
          </QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}

const onFocusChange = (listener: () => void) => focusManager.subscribe(listener);

/** A message counts as read only while its thread is really in front of the person. */
function useMarkedRead({ id, asStaff }: ThreadAddress, newest: Message | undefined) {
  const isInFront = useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
  const [isShown, isOnline] = [useIsShown(), useOnline()];
  const upTo = isInFront && isShown && isOnline && !newest?.mine ? newest?.number : undefined;
  useEffect(() => {
    if (upTo === undefined) return;
    const reading = api(routesOf({ id, asStaff }).markRead, { params: { id }, body: { upTo } });
    reading.then(() => refresh(threadLists), noop);
  }, [id, asStaff, upTo]);
}
