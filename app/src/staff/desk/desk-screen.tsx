import BookOpen from "lucide-react-native/icons/book-open";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Screen } from "../../ui/screen";
import { Segments } from "../../ui/segments";
import { space, useIsWide } from "../../ui/theme";
import { useKycQueue, useListingQueue } from "../review-queue/queries";
import { ReviewQueue } from "../review-queue/review-queue";
import { useCases } from "../review-queue/use-cases";
import type { DeskParams } from "../review-queue/use-cases";
import { Attention } from "./attention";
import { Business } from "./business";
import { DeskSearch } from "./desk-search";
import { useAttention } from "./queries";
import { StaffLog } from "./staff-log";

export function DeskScreen({ part, tab, open, listing }: DeskParams) {
  const cases = useCases();
  const parts = useParts();
  const { value, Part } = parts.find((known) => known.value === part) ?? parts[0];
  const caseFillsScreen = !useIsWide() && (open ?? listing) !== undefined;
  const top = (
    <Segments
      label="Parts of the desk"
      options={parts}
      value={value}
      onChange={(chosen) => cases.showList({ part: chosen, tab: undefined })}
    />
  );
  const frame = caseFillsScreen
    ? {
        title: value === "reviews" ? "Review" : open ? "Booking" : "Listing",
        onBack: cases.close,
      }
    : { title: "Staff desk", top, actions: <LedgerButton /> };
  return (
    <Screen width="wide" scroll={false} {...frame}>
      <Part {...{ tab, open, listing }} />
    </Screen>
  );
}

export function DeskAtReviews({ part = "reviews", ...rest }: DeskParams) {
  return <DeskScreen part={part} {...rest} />;
}

function useParts() {
  const [attention, listings, owners] = [useAttention(), useListingQueue(), useKycQueue()];
  const lengthOf = (list: { data?: { items: unknown[] } }) => list.data?.items.length ?? 0;
  const waiting = lengthOf(listings) + lengthOf(owners);
  return [
    { value: "attention", label: "Attention", Part: Attention, count: lengthOf(attention) },
    { value: "reviews", label: "Queue", Part: ReviewQueue, count: waiting },
    { value: "search", label: "Search", Part: DeskSearch },
    { value: "business", label: "Business", Part: Business },
    { value: "log", label: "Log", Part: StaffLog },
  ] as const;
}

function LedgerButton() {
  const nav = useNav();
  return (
    <Button
      small
      variant="secondary"
      icon={BookOpen}
      label="Ledger"
      style={{ marginRight: space(2) }}
      onPress={() => nav.go("Ledger")}
    />
  );
}
