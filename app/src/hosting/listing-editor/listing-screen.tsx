import type { Listing } from "@amrai/core/contract/listings";
import { awaitsSubmission } from "@amrai/core/listing";
import type { ListingStatus } from "@amrai/core/listing";
import { wizardStepNames } from "@amrai/core/listing-fields";
import { orElse } from "@amrai/core/or-else";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Eye from "lucide-react-native/icons/eye";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Share from "lucide-react-native/icons/share-2";
import Tag from "lucide-react-native/icons/tag";
import { useNav } from "../../navigation/use-nav";
import { ListingStatusPill, statusTones } from "../../shared/property/status-pill";
import { useIsCoHost } from "../../shared/use-is-co-host";
import { Button } from "../../ui/button";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Photo } from "../../ui/photo";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";
import { DeleteDraft, PauseListing, ResumeListing } from "./listing-actions";
import { CelebrationLinks, SellingLinks, StepLinks } from "./listing-links";
import { useListing } from "./queries";
import { shareListing } from "./share-listing";
import { SubmitListing } from "./submit-listing";
import { TeamLink } from "./team-link";
import { titleOf } from "./title";
import { useProgress } from "./use-progress";

export function ListingScreen({ id }: { id: string }) {
  const query = useListing(id);
  const isOwner = !useIsCoHost(id);
  return (
    <QueryScreen query={query} title="Your listing">
      {(listing) => (
        <Screen title="Your listing" onRefresh={query.refetch} footer={mainAction(listing)}>
          <Summary listing={listing} />
          <StepLinks listing={listing} />
          <SellingLinks listing={listing} />
          <CelebrationLinks listing={listing} />
          {isOwner && <TeamLink id={id} />}
          {listing.status === "approved" && <PauseListing id={id} />}
          {isOwner && listing.status === "draft" && <DeleteDraft id={id} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

function mainAction(listing: Listing) {
  if (awaitsSubmission(listing.status)) return <SubmitListing listing={listing} />;
  return listing.status === "paused" && <ResumeListing id={listing.id} />;
}

function Summary({ listing }: { listing: Listing }) {
  const nav = useNav();
  const { id, status, cover } = listing;
  const hasPage = !listing.unfinishedSteps.some((step) => step === "basics" || step === "rooms");
  return (
    <Stack gap={4}>
      {cover && (
        <Photo photo={cover} size="card" style={{ aspectRatio: 2, borderRadius: radius.large }} />
      )}
      <Stack gap={1.5}>
        <Text variant="title" aria-level={2}>
          {titleOf(listing)}
        </Text>
        <ListingStatusPill status={status} />
      </Stack>
      <StatusNotice listing={listing} />
      {awaitsSubmission(status) && listing.unfinishedSteps.length === 0 && !listing.proofKind && (
        <Notice
          title="Show that the place is yours"
          message="Add an electricity bill, a deed or a lease, and your page can say that we checked it."
        >
          <Button
            small
            variant="link"
            label="Add a proof"
            onPress={() => nav.go("ListingProof", { id })}
          />
        </Notice>
      )}
      {status === "suspended" && (
        <ListRow icon={LifeBuoy} title="Get help from Amrai" onPress={() => nav.go("Complaint")} />
      )}
      {hasPage && (
        <Row gap={3}>
          <Button
            flex
            small
            variant="secondary"
            icon={Eye}
            label="Preview"
            onPress={() => nav.go("ListingPreview", { id })}
          />
          {status !== "draft" && (
            <Button
              flex
              small
              variant="secondary"
              icon={CalendarDays}
              label="Calendar"
              onPress={() => nav.go("HostCalendar", { id })}
            />
          )}
        </Row>
      )}
      {status === "approved" && (
        <Divided>
          <ListRow
            icon={Tag}
            title="Offers"
            subtitle="Send a guest your own price"
            onPress={() => nav.go("Offers", { id })}
          />
          <ListRow
            icon={Share}
            title="Share my listing"
            onPress={() => shareListing(id, listing)}
          />
          <ListRow
            icon={ChartColumn}
            title="Why am I not booked?"
            subtitle="Views, saves, and what to fix"
            onPress={() => nav.go("ListingInsights", { id })}
          />
        </Divided>
      )}
    </Stack>
  );
}

function StatusNotice({ listing }: { listing: Listing }) {
  const [unsaved] = useProgress(listing).unsaved;
  const { status } = listing;
  if (status === "draft" && unsaved) {
    const message = `Part of ${wizardStepNames[unsaved]} isn't saved yet. Correct it or discard it before you submit.`;
    return <Notice tone="warning" message={message} />;
  }
  if (listing.submitsAfterKyc) {
    return <Notice message="We'll submit this for review as soon as your KYC is verified." />;
  }
  return <Notice tone={statusTones[status]} {...standing[status](listing)} />;
}

const standing: Record<ListingStatus, (listing: Listing) => { title?: string; message: string }> =
  orElse(() => ({ message: "Update the app to see where this listing stands." }), {
    draft: ({ unfinishedSteps }) => ({
      message:
        unfinishedSteps.length > 0
          ? "Your draft is saved. Finish the steps below, then submit it for review."
          : "Everything is filled in. Check the preview, then submit it for review.",
    }),
    in_review: () => ({
      message: "We're checking your listing and will let you know. Guests can't see it until then.",
    }),
    approved: () => ({ message: "Guests can find and book your place." }),
    rejected: ({ rejectReason }) => ({
      title: "Fix this, then submit again",
      message: rejectReason ?? "",
    }),
    paused: () => ({ message: "Guests can't find or book your place. Existing bookings stand." }),
    suspended: ({ suspensionReason }) => ({
      title: "We have taken this off sale. Existing bookings stand.",
      message: suspensionReason ?? "",
    }),
  });
