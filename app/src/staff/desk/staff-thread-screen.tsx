import type { Thread } from "@amrai/core/contract/messages";
import type { Problem } from "@amrai/core/contract/problems";
import { useState } from "react";
import { useNav } from "../../navigation/use-nav";
import { Conversation } from "../../shared/messages/conversation";
import { useThread } from "../../shared/messages/queries";
import { ProblemProgress } from "../../shared/problems/problem-card";
import { Button } from "../../ui/button";
import { Chip, Rail } from "../../ui/chips";
import { QueryScreen } from "../../ui/query-screen";
import { RowsSkeleton } from "../../ui/skeleton";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { ClosureSheet } from "./closure-sheet";

export function StaffThreadScreen({ id }: { id: string }) {
  return (
    <QueryScreen
      title="Messages"
      query={useThread({ id, asStaff: true })}
      skeleton={<RowsSkeleton />}
    >
      {(thread) =>
        thread.problem ? (
          <ProblemThread thread={thread} problem={thread.problem} />
        ) : (
          <Conversation
            asStaff
            thread={thread}
            closed={
              <Text variant="small" color="muted" align="center">
                This is a private conversation. Each time that you read it is logged.
              </Text>
            }
          />
        )
      }
    </QueryScreen>
  );
}

function ProblemThread({ thread, problem }: { thread: Thread; problem: Problem }) {
  const nav = useNav();
  const [isClosing, setClosing] = useState(false);
  const [{ stayThreadId }, { bookingId, closedAt }] = [thread, problem];
  return (
    <>
      <Conversation
        asStaff
        thread={thread}
        actions={
          !closedAt && (
            <Button
              small
              label="Decide"
              style={{ marginRight: space(2) }}
              onPress={() => setClosing(true)}
            />
          )
        }
        top={
          bookingId && (
            <Rail>
              <Chip
                label="Open the booking"
                onPress={() => nav.go("StaffDesk", { open: bookingId })}
              />
              {stayThreadId && !closedAt ? (
                <Chip
                  label="Read guest and host"
                  onPress={() => nav.go("StaffReading", { id: stayThreadId })}
                />
              ) : null}
            </Rail>
          )
        }
        closed={<ProblemProgress problem={problem} />}
      />
      {isClosing && <ClosureSheet problem={problem} onClose={() => setClosing(false)} />}
    </>
  );
}
