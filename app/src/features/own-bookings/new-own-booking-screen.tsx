import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { isIsoDate } from "@amrai/core/dates";
import House from "lucide-react-native/icons/house";
import { useApiMutation } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { EmptyState } from "../../ui/empty-state";
import { ListRow } from "../../ui/list-row";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { useTimeline } from "../calendar/queries";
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
      title="Add a booking"
      propertyId={propertyId}
      defaults={[checkIn, checkOut].every(isIsoDate) ? { checkIn, checkOut } : {}}
      draft={`own-booking:${propertyId}:${checkIn}:${checkOut}`}
      onSubmit={(body) => record.mutateAsync({ params: { id: propertyId }, body })}
    />
  );
}

function ChooseProperty() {
  const nav = useNav();
  const properties = useTimeline(useToday());
  const [first, second] = properties.data?.items ?? [];
  if (first && !second) return <NewBooking propertyId={first.id} />;
  const empty = (
    <EmptyState
      drawing="farmhouse"
      title="List your farmhouse first"
      message="Then you can write down the bookings that you take yourself."
      action={{ label: "Go to the dashboard", onPress: () => nav.go("Dashboard") }}
    />
  );
  return (
    <Screen title="Add a booking" subtitle="At which property?" width="narrow" scroll={false}>
      <QueryList query={properties} empty={empty} gap={0}>
        {({ id, name }) => (
          <ListRow icon={House} title={name} onPress={() => nav.setParams({ propertyId: id })} />
        )}
      </QueryList>
    </Screen>
  );
}
