import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { isIsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { useApiMutation } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { PlaceSummary } from "../../shared/property/place-summary";
import { Card } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { useOwnListings } from "../listing-editor/queries";
import { OwnBookingForm } from "./own-booking-form";

interface Dates {
  checkIn?: string;
  checkOut?: string;
}

export function NewOwnBookingScreen({ propertyId, ...dates }: Dates & { propertyId?: string }) {
  return propertyId ? <NewBooking propertyId={propertyId} {...dates} /> : <ChooseProperty />;
}

function NewBooking({ propertyId, checkIn = "", checkOut = "" }: Dates & { propertyId: string }) {
  const nav = useNav();
  const record = useApiMutation(recordOwnBooking, {
    onSuccess: ({ id }) => nav.replace("OwnBooking", { id }),
  });
  return (
    <OwnBookingForm
      title={t("Add a booking")}
      propertyId={propertyId}
      defaults={[checkIn, checkOut].every(isIsoDate) ? { checkIn, checkOut } : {}}
      draft={`own-booking:${propertyId}:${checkIn}:${checkOut}`}
      onSubmit={(body) => record.mutateAsync({ params: { id: propertyId }, body })}
    />
  );
}

function ChooseProperty() {
  const nav = useNav();
  const listings = useOwnListings();
  const items = listings.data?.items.filter(({ status }) => status !== "draft");
  const [first, second] = items ?? [];
  if (first && !second && !listings.hasNextPage) return <NewBooking propertyId={first.id} />;
  const empty = (
    <EmptyState
      drawing="farmhouse"
      title={t("List your farmhouse first")}
      message={t("Then you can write down the bookings that you take yourself.")}
      action={{ label: t("Go to the dashboard"), onPress: () => nav.go("Dashboard") }}
    />
  );
  return (
    <Screen
      title={t("Add a booking")}
      subtitle={first && t("At which property?")}
      width="narrow"
      scroll={false}
    >
      <QueryList query={{ ...listings, data: items && { items } }} empty={empty}>
        {({ id, cover, name, town }) => (
          <Card padding={3} onPress={() => nav.setParams({ propertyId: id })}>
            <PlaceSummary photo={cover} name={name} detail={town} />
          </Card>
        )}
      </QueryList>
    </Screen>
  );
}
