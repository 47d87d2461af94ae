import type { ListingRow } from "@amrai/core/contract/listings";
import { t } from "@amrai/core/translate";
import { firstName } from "@amrai/core/wording";
import MessageSquare from "lucide-react-native/icons/message-square";
import Plus from "lucide-react-native/icons/plus";
import { useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { AgreementPrompt } from "../../shared/agreements/agreement-prompt";
import { PlaceSummary } from "../../shared/property/place-summary";
import { ListingStatusPill } from "../../shared/property/status-pill";
import { useUnreadCount } from "../../shared/use-unread-count";
import { Button, IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { Drawing } from "../../ui/drawings/drawing";
import { Pill } from "../../ui/pill";
import { QueryList } from "../../ui/query-list";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { PageSkeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Rating } from "../../ui/stars";
import { Text } from "../../ui/text";
import { useDashboard } from "../bookings/queries";
import { useUploads } from "../listing-editor/photos/upload-queue";
import { useOwnListings } from "../listing-editor/queries";
import { titleOf } from "../listing-editor/title";
import { BusinessSummary } from "./business-summary";
import { NextStep } from "./next-step";

export function DashboardScreen() {
  const nav = useNav();
  const name = firstName(useUser()?.name ?? "");
  const listings = useOwnListings();
  const inbox = (
    <IconButton
      icon={MessageSquare}
      label={t("Inbox")}
      badge={useUnreadCount()}
      onPress={() => nav.go("Inbox")}
    />
  );
  const items = listings.data?.items ?? [];
  return (
    <Screen
      title={t("Hosting")}
      subtitle={t("Namaste, {name}", { name })}
      actions={inbox}
      width="wide"
      scroll={false}
    >
      <QueryList
        query={listings}
        columnWidth={340}
        skeleton={<PageSkeleton />}
        empty={<Welcome />}
        header={items.length > 0 && <Overview listings={items} />}
      >
        {(listing) => <ListingCard listing={listing} />}
      </QueryList>
    </Screen>
  );
}

function Welcome() {
  return (
    <Stack gap={5}>
      <Stack gap={1}>
        <Text variant="title" aria-level={2}>
          {t("Earn from your farmhouse")}
        </Text>
        <Text color="muted">
          {t(
            "Listing is free. You set the prices and the rules, and we pay your bank after each stay.",
          )}
        </Text>
      </Stack>
      <NextStep listings={[]} />
      <Stack align="center">
        <Drawing name="farmhouse" />
      </Stack>
    </Stack>
  );
}

function Overview({ listings }: { listings: readonly ListingRow[] }) {
  const nav = useNav();
  const dashboard = useDashboard();
  const owned = listings.filter(({ role = "owner" }) => role === "owner");
  const hasSubmitted = listings.some(({ status }) => status !== "draft");
  return (
    <Stack gap={5}>
      <AgreementPrompt about={["hostTerms"]} />
      {owned.length > 0 && <NextStep listings={owned} />}
      {hasSubmitted && (
        <QueryView query={dashboard}>
          {(loaded) => <BusinessSummary dashboard={loaded} isOwner={owned.length > 0} />}
        </QueryView>
      )}
      <Row justify="space-between">
        <Text variant="heading">{t("Your properties")}</Text>
        <Button
          small
          variant="soft"
          icon={Plus}
          label={t("Add")}
          aria-label={t("Add a property")}
          onPress={() => nav.go("NewListing")}
        />
      </Row>
    </Stack>
  );
}

function ListingCard({ listing }: { listing: ListingRow }) {
  const nav = useNav();
  const unsent = useUploads(listing.id).length;
  return (
    <Card padding={3} style={{ flexGrow: 1 }} onPress={() => nav.go("Listing", { id: listing.id })}>
      <PlaceSummary
        photo={listing.cover}
        name={titleOf(listing)}
        detail={listing.town || t("No location yet")}
      >
        <Row gap={2} wrap>
          <ListingStatusPill status={listing.status} />
          {listing.role === "co_host" && <Pill label={t("You co-host")} />}
          {unsent > 0 && (
            <Pill
              tone="warning"
              label={t("{count, plural, one {# photo} other {# photos}} not uploaded", {
                count: unsent,
              })}
            />
          )}
          {listing.ratingCount > 0 && (
            <Rating average={listing.ratingAvg} count={listing.ratingCount} />
          )}
        </Row>
      </PlaceSummary>
    </Card>
  );
}
