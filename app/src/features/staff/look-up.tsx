import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useNav } from "../../navigation/use-nav";
import { IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { ChipChoice } from "../../ui/chips";
import { choicesOf } from "../../ui/choice";
import { EmptyState } from "../../ui/empty-state";
import { useDraft } from "../../ui/forms/drafts";
import { Input } from "../../ui/forms/input";
import { QueryList } from "../../ui/query-list";
import { RowsSkeleton } from "../../ui/skeleton";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { ListingStatusPill } from "../listing-editor/status-pill";
import { describeDates } from "../property/describe-stay";
import { PlaceSummary } from "../property/place-summary";
import { StatusPill } from "../trips/status-pill";
import { ActionButtons } from "./action-buttons";
import { BesideBookingCase } from "./booking-case";
import { useFoundBookings, useFoundListings } from "./queries";

const kinds = choicesOf({ bookings: "Bookings", listings: "Listings" });

export function LookUp({ tab, open }: { tab?: string; open?: string }) {
  if (tab === "listings") return <Listings />;
  return (
    <BesideBookingCase open={open}>
      <Bookings openId={open} />
    </BesideBookingCase>
  );
}

function Bookings({ openId }: { openId?: string }) {
  const nav = useNav();
  const [asked, ask] = useDraft("staff-booking-search", "");
  const title = asked ? "No booking matches" : "Find a booking";
  return (
    <QueryList
      query={useFoundBookings(asked)}
      header={
        <SearchBox
          kind="bookings"
          label="Reference, email, phone or Razorpay id"
          asked={asked}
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
          selected={booking.id === openId}
          onPress={() => nav.setParams({ open: booking.id })}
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
  );
}

function Listings() {
  const [asked, ask] = useDraft("staff-listing-search", "");
  const title = asked ? "No listing matches" : "No listing is suspended";
  return (
    <QueryList
      query={useFoundListings(asked)}
      columnWidth={340}
      skeleton={<RowsSkeleton />}
      header={
        <SearchBox
          kind="listings"
          label="Listing's name or owner's email"
          asked={asked}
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
        <Card key={listing.id} padding={3} style={{ flexGrow: 1 }}>
          <PlaceSummary photo={listing.cover} name={listing.name} detail={listing.town}>
            <Text variant="small" numberOfLines={1}>
              {listing.ownerName}
            </Text>
            <ListingStatusPill status={listing.status} />
          </PlaceSummary>
          {listing.suspensionReason !== null && (
            <Text variant="small">{listing.suspensionReason}</Text>
          )}
          <ActionButtons actions={listing.actions} />
        </Card>
      )}
    </QueryList>
  );
}

interface SearchBoxProps {
  kind: "bookings" | "listings";
  label: string;
  asked: string;
  onAsk: (text: string) => void;
}

function SearchBox({ kind, label, asked, onAsk }: SearchBoxProps) {
  const nav = useNav();
  const [typed, setTyped] = useState(asked);
  const ask = () => onAsk(typed.trim());
  return (
    <Stack gap={2} style={{ maxWidth: 420 }}>
      <ChipChoice
        label="Search for"
        options={kinds}
        value={kind}
        onChange={(tab) => nav.setParams({ tab, open: undefined })}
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
