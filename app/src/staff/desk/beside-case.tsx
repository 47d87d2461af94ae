import type { ReactNode } from "react";
import { EmptyState } from "../../ui/empty-state";
import { QueryView } from "../../ui/query-view";
import { ScrollBody } from "../../ui/screen";
import { TwoPane } from "../../ui/two-pane";
import type { TwoPaneProps } from "../../ui/two-pane";
import { ListingDetails } from "../review-queue/listing-details";
import { useListingCase } from "../review-queue/queries";
import type { OpenCase } from "../review-queue/use-cases";
import { ActionButtons } from "./action-buttons";
import { BookingDetails } from "./booking-case";
import { useBookingCase } from "./queries";

interface BesideCaseProps extends OpenCase, Pick<TwoPaneProps, "query"> {
  /** The list has the whole width until a case opens. */
  fullWidth?: boolean;
  children: ReactNode;
}

/** A list that leads to bookings and listings, and the one that is open. */
export function BesideCase({ open, listing, query, fullWidth, children }: BesideCaseProps) {
  const message = "Open one to see its people, timeline and ledger here.";
  return (
    <TwoPane
      query={query}
      list={children}
      detail={
        open ? (
          <BookingPane key={open} id={open} />
        ) : (
          listing && <ListingPane key={listing} id={listing} />
        )
      }
      placeholder={
        !fullWidth && <EmptyState drawing="money" title="No booking open" message={message} />
      }
    />
  );
}

function BookingPane({ id }: { id: string }) {
  return (
    <ScrollBody>
      <QueryView query={useBookingCase(id)}>
        {(booking) => <BookingDetails booking={booking} />}
      </QueryView>
    </ScrollBody>
  );
}

function ListingPane({ id }: { id: string }) {
  return (
    <ScrollBody>
      <QueryView query={useListingCase(id)}>
        {(loaded) => (
          <ListingDetails {...loaded}>
            <ActionButtons actions={loaded.actions} subject={loaded.listing.name} />
          </ListingDetails>
        )}
      </QueryView>
    </ScrollBody>
  );
}
