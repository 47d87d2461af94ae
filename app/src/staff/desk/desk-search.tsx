import Search from "lucide-react-native/icons/search";
import { StatusPill } from "../../shared/booking/status-pill";
import { PlaceSummary } from "../../shared/property/place-summary";
import { ListingStatusPill } from "../../shared/property/status-pill";
import { describeDates } from "../../shared/stay/describe-stay";
import { IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { ChipChoice } from "../../ui/chips";
import { choicesOf } from "../../ui/choice";
import { EmptyState } from "../../ui/empty-state";
import { useDraft } from "../../ui/forms/drafts";
import { Input } from "../../ui/forms/input";
import { QueryList } from "../../ui/query-list";
import { RowsSkeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { gutter, useIsWide } from "../../ui/theme";
import { listPaneWidth } from "../../ui/two-pane";
import { useCases } from "../review-queue/use-cases";
import type { DeskParams, OpenCase } from "../review-queue/use-cases";
import { ActionButtons } from "./action-buttons";
import { BesideCase } from "./beside-case";
import { CaseLink } from "./case-link";
import { useFoundBookings, useFoundListings } from "./queries";

const kinds = choicesOf({ bookings: "Bookings", listings: "Listings" });

export function DeskSearch({ tab, ...opened }: DeskParams) {
  return tab === "listings" ? <Listings {...opened} /> : <Bookings {...opened} />;
}

function Bookings({ open, listing }: OpenCase) {
  const cases = useCases();
  const [asked, ask] = useDraft("staff-booking-search", "");
  const title = asked ? "No booking matches" : "Find a booking";
  const query = useFoundBookings(asked);
  return (
    <BesideCase {...{ open, listing, query }}>
      <QueryList
        query={query}
        header={
          <SearchBox
            kind="bookings"
            label="Reference, email, phone or Razorpay id"
            {...{ asked, query }}
            onAsk={ask}
          />
        }
        empty={
          <EmptyState
            drawing="search"
            title={title}
            message="Enter the whole reference, email address, phone number or Razorpay id."
          />
        }
      >
        {(booking) => (
          <Card
            padding={3}
            selected={booking.id === open}
            onPress={() => cases.open({ open: booking.id })}
          >
            <PlaceSummary
              photo={booking.cover}
              name={booking.propertyName}
              detail={describeDates(booking)}
            >
              <Text
                variant="small"
                numberOfLines={1}
              >{`${booking.reference} · ${booking.guestName}`}</Text>
              <StatusPill status={booking.status} />
            </PlaceSummary>
          </Card>
        )}
      </QueryList>
    </BesideCase>
  );
}

function Listings(opened: OpenCase) {
  const [asked, ask] = useDraft("staff-listing-search", "");
  const title = asked ? "No listing matches" : "No listing is suspended";
  const query = useFoundListings(asked);
  return (
    <BesideCase fullWidth {...opened} query={query}>
      <QueryList
        query={query}
        columnWidth={340}
        skeleton={<RowsSkeleton />}
        header={
          <SearchBox
            kind="listings"
            label="Listing's name or owner's email"
            {...{ asked, query }}
            onAsk={ask}
          />
        }
        empty={
          <EmptyState
            drawing="farmhouse"
            title={title}
            message="Search by part of a name to find one to suspend."
          />
        }
      >
        {(listing) => (
          <Card
            key={listing.id}
            selected={listing.id === opened.listing}
            padding={3}
            style={{ flexGrow: 1 }}
          >
            <PlaceSummary photo={listing.cover} name={listing.name} detail={listing.town}>
              <Text variant="small" numberOfLines={1}>
                {listing.ownerName}
              </Text>
              <ListingStatusPill status={listing.status} />
            </PlaceSummary>
            {listing.suspensionReason !== null && (
              <Text variant="small">{listing.suspensionReason}</Text>
            )}
            <Row wrap gap={2} justify="space-between" style={{ marginTop: "auto" }}>
              {listing.status !== "draft" && (
                <CaseLink label="Open the listing" listing={listing.id} />
              )}
              <ActionButtons actions={listing.actions} subject={listing.name} />
            </Row>
          </Card>
        )}
      </QueryList>
    </BesideCase>
  );
}

interface SearchBoxProps {
  kind: "bookings" | "listings";
  label: string;
  asked: string;
  query: { refetch: () => Promise<unknown> };
  onAsk: (text: string) => void;
}

function SearchBox({ kind, label, asked, query, onAsk }: SearchBoxProps) {
  const cases = useCases();
  const [typed, setTyped] = useDraft(`staff-search-box:${kind}`, asked);
  const isWide = useIsWide();
  const ask = () => (typed.trim() === asked ? void query.refetch() : onAsk(typed.trim()));
  return (
    <Stack gap={2} style={isWide && { maxWidth: listPaneWidth - 2 * gutter }}>
      <ChipChoice
        label="Search for"
        options={kinds}
        value={kind}
        onChange={(tab) => cases.showList({ tab })}
      />
      <Input
        label={label}
        value={typed}
        maxLength={254}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setTyped}
        onSubmitEditing={ask}
        trailing={<IconButton icon={Search} label="Search" onPress={ask} />}
      />
    </Stack>
  );
}
