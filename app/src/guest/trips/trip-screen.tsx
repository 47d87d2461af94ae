import type { Booking } from "@amrai/core/contract/bookings";
import { getOwnReview } from "@amrai/core/contract/reviews";
import { t } from "@amrai/core/translate";
import Pencil from "lucide-react-native/icons/pencil";
import Users from "lucide-react-native/icons/users";
import { useApiQuery } from "../../api/queries";
import { useNav, usePageTitle } from "../../navigation/use-nav";
import { BalanceCard } from "../../shared/booking/balance-card";
import { OpenChangeCard } from "../../shared/changes/open-change";
import { MessageButton } from "../../shared/messages/message-button";
import { HelpAtTop } from "../../shared/problems/booking-help";
import { PlaceCard } from "../../shared/property/place-summary";
import { ReviewCard } from "../../shared/reviews/review-card";
import { describeParty } from "../../shared/stay/describe-stay";
import { StayTimes } from "../../shared/stay/stay-times";
import { Aside } from "../../ui/aside";
import { BelowFold } from "../../ui/below-fold";
import { Card } from "../../ui/card";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { space, useIsWide } from "../../ui/theme";
import { useHoldPayment } from "../checkout/use-hold-payment";
import { useGroup } from "../groups/queries";
import { RefundCard } from "./money-cards";
import { useNextStep } from "./next-step";
import { useBooking, useTrips } from "./queries";
import { TripDetails } from "./trip-details";
import { TripHeadline } from "./trip-headline";

export function TripScreen({ id }: { id: string }) {
  const query = useBooking(id);
  usePageTitle(query.data?.propertyName);
  return (
    <QueryScreen title={t("Your trip")} width="wide" query={query}>
      {(booking) => <Trip booking={booking} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function Trip({ booking, onRefresh }: { booking: Booking; onRefresh: () => Promise<unknown> }) {
  const isWide = useIsWide();
  const payment = useHoldPayment(booking);
  const nextStep = useNextStep(booking, payment);
  // Saves the list too, since a guest with no signal finds this trip again through Trips.
  useTrips("upcoming", booking.status === "confirmed");
  return (
    <Screen
      // A new status or change is told at the top of the page, so the key scrolls back there.
      key={`${booking.status} ${booking.change?.id ?? ""}`}
      title={t("Your trip")}
      width={isWide ? "wide" : "readable"}
      footer={!isWide && nextStep}
      onRefresh={onRefresh}
    >
      <Row gap={16} align="flex-start">
        <Stack flex gap={6}>
          <Stack gap={4}>
            <TripHeadline booking={booking} isConfirming={payment.isConfirming} />
            <HelpAtTop booking={booking} reader="guest" />
            {booking.change && <OpenChangeCard change={booking.change} reader="guest" />}
            <BalanceCard
              {...booking}
              dueAt={booking.balanceDueAt}
              note={t(
                "If it isn't paid by then, the booking is cancelled. Friends can pay their shares from your trip page.",
              )}
            />
            {booking.refunds.map((refund) => (
              <RefundCard key={refund.id} refund={refund} />
            ))}
            {!isWide && <Stay booking={booking} />}
            <Plans booking={booking} />
          </Stack>
          <BelowFold>
            {booking.status === "completed" && <OwnReview bookingId={booking.id} />}
            <TripDetails booking={booking} />
          </BelowFold>
        </Stack>
        {isWide && (
          <Aside>
            <Stay booking={booking} />
            {nextStep}
          </Aside>
        )}
      </Row>
    </Screen>
  );
}

function Stay({ booking }: { booking: Booking }) {
  const facts = [booking.slotName, describeParty(booking)].filter(Boolean);
  return (
    <>
      <PlaceCard
        id={booking.propertyId}
        photo={booking.cover}
        name={booking.propertyName}
        detail={`${booking.town}\n${facts.join(" · ")}`}
      />
      <StayTimes {...booking} />
      {Boolean(booking.paid) && <MessageButton bookingId={booking.id} reader="guest" />}
    </>
  );
}

/** What a guest arranges before a stay: their group, and any change. */
function Plans({ booking }: { booking: Booking }) {
  const { id, status, changeable } = booking;
  const nav = useNav();
  const group = useGroup(id).data?.group;
  // An ended trip keeps its group, if it had one, to settle up with.
  if (status !== "confirmed" && !group) return null;

  const invitation = booking.balance
    ? t("One link, where friends pay their shares of the balance")
    : t("One link with directions, RSVPs and everyone's share");
  const answers =
    group &&
    t("{coming} of {booked} said yes", { coming: group.comingHeads, booked: group.bookedHeads });
  return (
    <Card style={{ paddingVertical: space(1) }}>
      <Divided>
        <ListRow
          icon={Users}
          title={group ? t("Your group") : t("Invite your group")}
          subtitle={answers ?? invitation}
          onPress={() => nav.go("TripGroup", { id })}
        />
        {changeable && (
          <ListRow
            icon={Pencil}
            title={t("Change booking")}
            onPress={() => nav.go("ChangeTrip", { id })}
          />
        )}
      </Divided>
    </Card>
  );
}

/** What the guest wrote, if anything, and the owner's reply. */
function OwnReview({ bookingId }: { bookingId: string }) {
  const { review, hidden } = useApiQuery(getOwnReview, { params: { id: bookingId } }).data ?? {};
  if (hidden) {
    return (
      <Notice
        title={t("We have hidden your review")}
        message={t(
          "It no longer shows on the farmhouse's page. Write to us if you think that is a mistake.",
        )}
      />
    );
  }
  if (!review) return null;
  return (
    <Section title={t("Your review")}>
      <ReviewCard review={review} />
    </Section>
  );
}
