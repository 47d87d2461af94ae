import { useNav } from "../../navigation/use-nav";
import { choicesOf } from "../../ui/choice";
import { EmptyState } from "../../ui/empty-state";
import { Screen } from "../../ui/screen";
import { Segments } from "../../ui/segments";
import { useIsWide } from "../../ui/theme";
import { TwoPane } from "../../ui/two-pane";
import { KycCase } from "./kyc-case";
import { ListingCase } from "./listing-case";
import { KycQueue, ListingQueue } from "./queues";

const tabs = choicesOf({ listings: "Listings", kyc: "KYC" });
const panes = {
  listings: { Queue: ListingQueue, Case: ListingCase },
  kyc: { Queue: KycQueue, Case: KycCase },
};

export function ReviewQueueScreen({ tab, open }: { tab?: string; open?: string }) {
  const nav = useNav();
  const shown = tab === "kyc" ? "kyc" : "listings";
  const { Queue, Case } = panes[shown];
  const close = () => nav.setParams({ open: undefined });
  const isQueueCovered = !useIsWide() && open !== undefined;
  const header = (
    <Segments
      label="Queue"
      options={tabs}
      value={shown}
      onChange={(chosen) => nav.setParams({ tab: chosen, open: undefined })}
    />
  );
  return (
    <Screen
      title="Review queue"
      width="wide"
      scroll={false}
      onBack={isQueueCovered ? close : undefined}
    >
      <TwoPane
        list={<Queue header={header} openId={open} onOpen={(id) => nav.setParams({ open: id })} />}
        detail={open && <Case key={open} id={open} onDecided={close} />}
        placeholder={
          <EmptyState
            drawing="search"
            title="Choose one to review"
            message="The oldest is at the top."
          />
        }
      />
    </Screen>
  );
}
