import type { Instant } from "@amrai/core/dates";
import IdCard from "lucide-react-native/icons/id-card";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactNode } from "react";
import { Card } from "../../ui/card";
import { ChipChoice } from "../../ui/chips";
import { formatInstant } from "../../ui/dates";
import { EmptyState } from "../../ui/empty-state";
import { IconBadge } from "../../ui/icon";
import { Photo } from "../../ui/photo";
import { QueryList } from "../../ui/query-list";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";
import { TwoPane } from "../../ui/two-pane";
import { KycCase } from "./kyc-case";
import { ListingCase } from "./listing-case";
import { useKycQueue, useListingQueue } from "./queries";
import { useCases } from "./use-cases";

const panes = {
  listings: { Queue: ListingQueue, Case: ListingCase },
  kyc: { Queue: KycQueue, Case: KycCase },
};

export function ReviewQueue({ tab, open }: { tab?: string; open?: string }) {
  const cases = useCases();
  const shown = tab === "kyc" ? "kyc" : "listings";
  const { Queue, Case } = panes[shown];
  const queues = { listings: useListingQueue(), kyc: useKycQueue() };
  const header = (
    <ChipChoice
      label="Queue"
      options={[
        { value: "listings", label: withLength("Listings", queues.listings) },
        { value: "kyc", label: withLength("KYC", queues.kyc) },
      ]}
      value={shown}
      onChange={(chosen) => cases.showList({ tab: chosen })}
    />
  );
  return (
    <TwoPane
      query={queues[shown]}
      list={<Queue header={header} openId={open} onOpen={(id) => cases.open({ open: id })} />}
      detail={open && <Case key={open} id={open} onDecided={cases.close} />}
      placeholder={
        <EmptyState
          drawing="search"
          title="Choose one to review"
          message="The oldest is at the top."
        />
      }
    />
  );
}

function withLength(name: string, queue: { data?: { items: unknown[] }; hasNextPage: boolean }) {
  const length = queue.data?.items.length;
  return length ? `${name} · ${length}${queue.hasNextPage ? "+" : ""}` : name;
}

interface QueueProps {
  header: ReactNode;
  openId: string | undefined;
  onOpen: (id: string) => void;
}

function ListingQueue({ header, ...choosing }: QueueProps) {
  const empty = (
    <EmptyState
      drawing="done"
      title="No listings are waiting"
      message="New and edited listings appear here."
    />
  );
  return (
    <QueryList query={useListingQueue()} {...{ header, empty }}>
      {(item) => (
        <QueueRow
          {...{ item, ...choosing }}
          title={item.name}
          about={`${item.approvedBefore ? "Edited" : "New"} · ${item.town} · ${item.ownerName}`}
        >
          <Photo
            photo={item.cover}
            size="thumb"
            style={{ width: 72, height: 72, borderRadius: radius.medium }}
          />
        </QueueRow>
      )}
    </QueryList>
  );
}

function KycQueue({ header, ...choosing }: QueueProps) {
  const empty = (
    <EmptyState
      drawing="done"
      title="No KYC is waiting"
      message="New owners and changed bank accounts appear here."
    />
  );
  return (
    <QueryList query={useKycQueue()} {...{ header, empty }}>
      {(item) => (
        <QueueRow
          {...{ item, ...choosing }}
          title={item.legalName}
          about={item.identityVerified ? "Changed bank account" : "New owner"}
        >
          <IconBadge icon={item.identityVerified ? Landmark : IdCard} size={52} />
        </QueueRow>
      )}
    </QueryList>
  );
}

interface QueueRowProps extends Omit<QueueProps, "header"> {
  item: { id: string; submittedAt: Instant };
  title: string;
  about: string;
  children: ReactNode;
}

function QueueRow({ item, title, about, openId, onOpen, children }: QueueRowProps) {
  return (
    <Card padding={3} selected={item.id === openId} onPress={() => onOpen(item.id)}>
      <Row gap={3}>
        {children}
        <Stack flex>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {about}
          </Text>
          <Text variant="small" color="muted">
            Since {formatInstant(item.submittedAt)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
