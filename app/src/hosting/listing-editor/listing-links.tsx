import type { Listing } from "@amrai/core/contract/listings";
import { proofKindNames, propertyTypeNames } from "@amrai/core/listing";
import { wizardStepNames, wizardSteps } from "@amrai/core/listing-fields";
import type { WizardStep } from "@amrai/core/listing-fields";
import { formatRupees } from "@amrai/core/money";
import { stateName } from "@amrai/core/states";
import { t } from "@amrai/core/translate";
import { formatTime, howMany } from "@amrai/core/wording";
import BadgePercent from "lucide-react-native/icons/badge-percent";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Clock from "lucide-react-native/icons/clock";
import FileCheck from "lucide-react-native/icons/file-check";
import House from "lucide-react-native/icons/house";
import Images from "lucide-react-native/icons/images";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPin from "lucide-react-native/icons/map-pin";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Sun from "lucide-react-native/icons/sun";
import Tag from "lucide-react-native/icons/tag";
import Users from "lucide-react-native/icons/users";
import UsersRound from "lucide-react-native/icons/users-round";
import Utensils from "lucide-react-native/icons/utensils";
import { useNav } from "../../navigation/use-nav";
import { describeDiscounts } from "../../shared/stay/describe-stay";
import { useIsCoHost } from "../../shared/use-is-co-host";
import { Divided } from "../../ui/divider";
import { Fold } from "../../ui/fold";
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

/** What an owner comes back for once the listing is set up. */
export function RunningLinks({ listing: { id, status } }: { listing: Listing }) {
  const nav = useNav();
  const isOwner = !useIsCoHost(id);
  const isOnSale = status === "approved";
  if (!isOwner && !isOnSale) return null;
  return (
    <Divided>
      {isOnSale && (
        <ListRow
          icon={Tag}
          title={t("Offers")}
          subtitle={t("Send a guest your own price")}
          onPress={() => nav.go("Offers", { id })}
        />
      )}
      {isOnSale && (
        <ListRow
          icon={ChartColumn}
          title={t("Why am I not booked?")}
          subtitle={t("Views, saves, and what to fix")}
          onPress={() => nav.go("ListingInsights", { id })}
        />
      )}
      {isOwner && (
        <ListRow
          icon={UsersRound}
          title={t("Team")}
          subtitle={t("Co-hosts and caretakers")}
          onPress={() => nav.go("Team", { id })}
        />
      )}
    </Divided>
  );
}

export function StepLinks({ listing }: { listing: Listing }) {
  const nav = useNav();
  const summaries = summarise(listing, useUploads(listing.id).length);
  const { unsaved } = useProgress(listing);
  return (
    <Section title={t("Details")} gap={1}>
      <Divided>
        {wizardSteps.map((step) => {
          const isUnfinished = listing.unfinishedSteps.includes(step);
          const toDo = unsaved.includes(step) ? t("Not saved") : isUnfinished && t("To do");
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
          title={t("Proof of possession")}
          subtitle={
            listing.proofKind ? proofKindNames[listing.proofKind] : t("A bill, deed or lease")
          }
          trailing={listing.proofChecked ? <Pill tone="success" label={t("Checked")} /> : undefined}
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
    <Fold title={t("How you sell")} gist={t("Seasons, discounts and check-in times")}>
      <Divided>
        <ListRow
          icon={CalendarRange}
          title={t("Seasons")}
          subtitle={namesOf(seasons) || t("Diwali, the summer, the monsoon")}
          onPress={() => nav.go("Seasons", { id })}
        />
        <ListRow
          icon={BadgePercent}
          title={t("Long-stay discounts")}
          subtitle={describeDiscounts(discounts) || t("Fill the middle of the week")}
          onPress={() => nav.go("ListingDiscounts", { id })}
        />
        <ListRow
          icon={Clock}
          title={t("Check-in and check-out")}
          subtitle={t("In from {checkInTime}, out by {checkOutTime}", {
            checkInTime: formatTime(checkInTime),
            checkOutTime: formatTime(checkOutTime),
          })}
          onPress={() => nav.go("ListingTimes", { id })}
        />
      </Divided>
    </Fold>
  );
}

export function CelebrationLinks({ listing }: { listing: Listing }) {
  const nav = useNav();
  const { id, slots, maxVisitors, visitorFee, partyRules, addOns } = listing;
  return (
    <Fold title={t("Celebrations")} gist={t("Slots, day visitors, party rules and add-ons")}>
      <Divided>
        <ListRow
          icon={Sun}
          title={t("Slots")}
          subtitle={namesOf(slots) || t("Sell a day out or an evening")}
          onPress={() => nav.go("ListingSlots", { id })}
        />
        <ListRow
          icon={Users}
          title={t("Day visitors")}
          subtitle={
            maxVisitors > 0
              ? t("Up to {count}, {amount} each", {
                  count: maxVisitors,
                  amount: formatRupees(visitorFee),
                })
              : t("Let guests invite people for the day")
          }
          onPress={() => nav.go("ListingVisitors", { id })}
        />
        <ListRow
          icon={PartyPopper}
          title={t("Party rules")}
          subtitle={
            partyRules
              ? t("{count, plural, one {# occasion} other {# occasions}} welcome", {
                  count: partyRules.occasions.length,
                })
              : t("Occasions, music, food and pets")
          }
          onPress={() => nav.go("ListingPartyRules", { id })}
        />
        <ListRow
          icon={Utensils}
          title={t("Add-ons")}
          subtitle={namesOf(addOns) || t("Meals, decoration, a bonfire")}
          onPress={() => nav.go("ListingAddOns", { id })}
        />
      </Divided>
    </Fold>
  );
}

function summarise(listing: Listing, unsent: number): Record<WizardStep, string> {
  const photos = listing.photos.length > 0 ? howMany.photos(listing.photos.length) : t("None yet");
  return {
    basics: t("{type} · name and description", { type: propertyTypeNames[listing.type] }),
    location: `${listing.town}, ${stateName(listing.state)}`,
    rooms: `${howMany.guests(listing.maxGuests)} · ${howMany.bedrooms(listing.bedrooms)}`,
    amenities:
      listing.amenities.length > 0
        ? t("{count, plural, one {# amenity} other {# amenities}}", {
            count: listing.amenities.length,
          })
        : t("None chosen yet"),
    photos: unsent > 0 ? `${photos} · ${t("{count} not uploaded yet", { count: unsent })}` : photos,
    pricing: `${formatRupees(listing.weekdayPrice)} · ${t("{amount} at weekends", { amount: formatRupees(listing.weekendPrice) })}`,
  };
}

function namesOf(items: { name: string }[]) {
  return items.map(({ name }) => name).join(", ");
}
