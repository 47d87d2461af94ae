import type { HostRequest } from "@amrai/core/contract/earnings";
import { requestHours } from "@amrai/core/lifecycle";
import { refresh } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { PlaceSummary } from "../../shared/property/place-summary";
import { describeDates } from "../../shared/stay/describe-stay";
import { AmountLine } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Countdown } from "../../ui/countdown";
import { Divider } from "../../ui/divider";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { AnswerButtons } from "./answer-buttons";
import { ClashNotice } from "./clash-notice";
import { GuestSummary } from "./guest-summary";
import { useRequests } from "./queries";

export function RequestsScreen() {
  const message = `When a guest asks to book, you have up to ${requestHours} hours to answer here. We email you too.`;
  return (
    <Screen title="Requests" scroll={false}>
      <QueryList
        query={useRequests()}
        gap={4}
        empty={<EmptyState drawing="done" title="No requests waiting" message={message} />}
      >
        {(request) => <RequestCard request={request} />}
      </QueryList>
    </Screen>
  );
}

function RequestCard({ request }: { request: HostRequest }) {
  const nav = useNav();
  return (
    <Card gap={4}>
      <PlaceSummary
        photo={request.cover}
        name={request.propertyName}
        detail={describeDates(request)}
      >
        {request.expiresAt && <Countdown until={request.expiresAt} onEnd={() => refresh()} />}
      </PlaceSummary>
      {request.takenElsewhere && <ClashNotice request={request} />}
      <GuestSummary booking={request} />
      <Divider />
      <Stack>
        <AmountLine
          strong
          label="You earn"
          hint="The guest has already paid"
          amount={request.ownerPayout}
        />
        <Button
          variant="link"
          label="See the details"
          onPress={() => nav.go("HostBooking", { id: request.id })}
        />
      </Stack>
      <AnswerButtons key={request.id} request={request} />
    </Card>
  );
}
