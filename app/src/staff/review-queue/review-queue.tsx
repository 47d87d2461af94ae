import { ChipChoice } from "../../ui/chips";
import { EmptyState } from "../../ui/empty-state";
import { TwoPane } from "../../ui/two-pane";
import { KycCase } from "./kyc-case";
import { ListingCase } from "./listing-case";
import { useKycQueue, useListingQueue } from "./queries";
import { KycQueue, ListingQueue } from "./queues";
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
