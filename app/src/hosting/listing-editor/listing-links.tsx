import type { Listing } from "@amrai/core/contract/listings";
import { proofKindNames, propertyTypeNames } from "@amrai/core/listing";
import { wizardStepNames, wizardSteps } from "@amrai/core/listing-fields";
import type { WizardStep } from "@amrai/core/listing-fields";
import { formatRupees } from "@amrai/core/money";
import { counted, formatTime } from "@amrai/core/wording";
import BadgePercent from "lucide-react-native/icons/badge-percent";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Clock from "lucide-react-native/icons/clock";
import FileCheck from "lucide-react-native/icons/file-check";
import House from "lucide-react-native/icons/house";
import Images from "lucide-react-native/icons/images";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPin from "lucide-react-native/icons/map-pin";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Sun from "lucide-react-native/icons/sun";
import Users from "lucide-react-native/icons/users";
import Utensils from "lucide-react-native/icons/utensils";
import { useNav } from "../../navigation/use-nav";
import { describeDiscounts } from "../../shared/stay/describe-stay";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Pill } from "../../ui/pill";
import { Section } from "../../ui/section";
import { useUploads } from "./photos/upload-queue";
import { useProgress } from "./use-progress";

const stepIcons = {
  basics: House,
  location: MapPin,
  rooms: BedDouble,
  amenities: ListChecks,
  photos: Images,
  pricing: IndianRupee,
};

export function StepLinks({ listing }: { listing: Listing }) {
  const nav = useNav();
  const summaries = summarise(listing, useUploads(listing.id).length);
  const { unsaved } = useProgress(listing);
  return (
    <Section title="Details" gap={1}>
      <Divided>
        {wizardSteps.map((step) => {
          const isUnfinished = listing.unfinishedSteps.includes(step);
          const toDo = unsaved.includes(step) ? "Not saved" : isUnfinished && "To do";
          return (
            <ListRow
              key={step}
              icon={stepIcons[step]}
              title={wizardStepNames[step]}
              subtitle={isUnfinished && step !== "photos" ? undefined : summaries[step]}
              trailing={toDo ? <Pill tone="accent" label={toDo} /> : undefined}
              onPress={() => nav.go("ListingStep", { id: listing.id, step })}
            />
          );
        })}
        <ListRow
          icon={FileCheck}
          title="Proof of possession"
          subtitle={listing.proofKind ? proofKindNames[listing.proofKind] : "A bill, deed or lease"}
          trailing={listing.proofChecked ? <Pill tone="success" label="Checked" /> : undefined}
          onPress={() => nav.go("ListingProof", { id: listing.id })}
        />
      </Divided>
    </Section>
  );
}

export function SellingLinks({ listing }: { listing: Listing }) {
  const nav = useNav();
  const { id, seasons, discounts, checkInTime, checkOutTime } = listing;
  return (
    <Section title="How you sell" hint="These change without a review." gap={1}>
      <Divided>
        <ListRow
          icon={CalendarRange}
          title="Seasons"
          subtitle={namesOf(seasons) || "Diwali, the summer, the monsoon"}
          onPress={() => nav.go("Seasons", { id })}
        />
        <ListRow
          icon={BadgePercent}
          title="Long-stay discounts"
          subtitle={describeDiscounts(discounts) || "Fill the middle of the week"}
          onPress={() => nav.go("ListingDiscounts", { id })}
        />
        <ListRow
          icon={Clock}
          title="Check-in and check-out"
          subtitle={`In from ${formatTime(checkInTime)}, out by ${formatTime(checkOutTime)}`}
          onPress={() => nav.go("ListingTimes", { id })}
        />
      </Divided>
    </Section>
  );
}

export function CelebrationLinks({ listing }: { listing: Listing }) {
  const nav = useNav();
  const { id, slots, maxVisitors, visitorFee, partyRules, addOns } = listing;
  return (
    <Section title="Celebrations" hint="Optional. Only a photo needs a review." gap={1}>
      <Divided>
        <ListRow
          icon={Sun}
          title="Slots"
          subtitle={namesOf(slots) || "Sell a day out or an evening"}
          onPress={() => nav.go("ListingSlots", { id })}
        />
        <ListRow
          icon={Users}
          title="Day visitors"
          subtitle={
            maxVisitors > 0
              ? `Up to ${maxVisitors}, ${formatRupees(visitorFee)} each`
              : "Let guests invite people for the day"
          }
          onPress={() => nav.go("ListingVisitors", { id })}
        />
        <ListRow
          icon={PartyPopper}
          title="Party rules"
          subtitle={
            partyRules
              ? `${counted(partyRules.occasions.length, "occasion")} welcome`
              : "Occasions, music, food and pets"
          }
          onPress={() => nav.go("ListingPartyRules", { id })}
        />
        <ListRow
          icon={Utensils}
          title="Add-ons"
          subtitle={namesOf(addOns) || "Meals, decoration, a bonfire"}
          onPress={() => nav.go("ListingAddOns", { id })}
        />
      </Divided>
    </Section>
  );
}

function summarise(listing: Listing, unsent: number): Record<WizardStep, string> {
  const photos = listing.photos.length > 0 ? counted(listing.photos.length, "photo") : "None yet";
  return {
    basics: `${propertyTypeNames[listing.type]} · name and description`,
    location: `${listing.town}, ${listing.state}`,
    rooms: `${counted(listing.maxGuests, "guest")} · ${counted(listing.bedrooms, "bedroom")}`,
    amenities:
      listing.amenities.length > 0
        ? counted(listing.amenities.length, "amenity", "amenities")
        : "None chosen yet",
    photos: unsent > 0 ? `${photos} · ${unsent} not uploaded yet` : photos,
    pricing: `${formatRupees(listing.weekdayPrice)} · ${formatRupees(listing.weekendPrice)} at weekends`,
  };
}

function namesOf(items: { name: string }[]) {
  return items.map(({ name }) => name).join(", ");
}
