import type { Listing } from "@amrai/core/contract/listings";
import { awaitsSubmission } from "@amrai/core/listing";
import type { ListingStatus } from "@amrai/core/listing";
import { wizardStepNames } from "@amrai/core/listing-fields";
import { orElse } from "@amrai/core/or-else";
import { t } from "@amrai/core/translate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Eye from "lucide-react-native/icons/eye";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useNav } from "../../navigation/use-nav";
import { ListingStatusPill, statusTones } from "../../shared/property/status-pill";
import { useIsCoHost } from "../../shared/use-is-co-host";
import { Button } from "../../ui/button";
import { ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Photo } from "../../ui/photo";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, useIsWide } from "../../ui/theme";
import {
  DeleteDraft,
  PauseListing,
  ResumeListing,
  ShareListing,
  SubmitListing,
} from "./listing-actions";
import { CelebrationLinks, RunningLinks, SellingLinks, StepLinks } from "./listing-links";
import { useListing } from "./queries";
import { titleOf } from "./title";
import { useProgress } from "./use-progress";

export function ListingScreen({ id }: { id: string }) {
  const query = useListing(id);
  const isOwner = !useIsCoHost(id);
  return (
    <QueryScreen query={query} title={t("Your listing")}>
      {(listing) => (
        <Screen title={t("Your listing")} onRefresh={query.refetch} footer={mainAction(listing)}>
          <Summary listing={listing} />
          {listing.status !== "draft" && <RunningLinks listing={listing} />}
          <StepLinks listing={listing} />
          <SellingLinks listing={listing} />
          <CelebrationLinks listing={listing} />
          {listing.status === "draft" && <RunningLinks listing={listing} />}
          {listing.status === "approved" && <PauseListing id={id} />}
          {isOwner && listing.status === "draft" && <DeleteDraft id={id} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

function mainAction(listing: Listing) {
  if (awaitsSubmission(listing.status)) return <SubmitListing listing={listing} />;
  if (listing.status === "approved") return <ShareListing {...listing} />;
  return listing.status === "paused" && <ResumeListing id={listing.id} />;
}

function Summary({ listing }: { listing: Listing }) {
  const nav = useNav();
  const isWide = useIsWide();
  const { id, status, cover } = listing;
  const hasPage = !listing.unfinishedSteps.some((step) => step === "basics" || step === "rooms");
  return (
    <Stack gap={4}>
      {cover && (
        <Photo
          photo={cover}
          size="card"
          style={{ aspectRatio: isWide ? 3 : 2, borderRadius: radius.large }}
        />
      )}
      <Stack gap={1.5}>
        <Text variant="title" aria-level={2}>
          {titleOf(listing)}
        </Text>
        <Row gap={2} wrap>
          <ListingStatusPill status={status} />
          {status === "approved" && (
            <Text variant="small" color="muted">
              {statusWords.approved(listing).message}
            </Text>
          )}
        </Row>
      </Stack>
      {status !== "approved" && <StatusNotice listing={listing} />}
      {awaitsSubmission(status) && listing.unfinishedSteps.length === 0 && !listing.proofKind && (
        <Notice
          title={t("Show that the place is yours")}
          message={t(
            "Add an electricity bill, a deed or a lease, and your page can say that we checked it.",
          )}
        >
          <Button
            small
            variant="link"
            label={t("Add a proof")}
            onPress={() => nav.go("ListingProof", { id })}
          />
        </Notice>
      )}
      {status === "suspended" && (
        <ListRow
          icon={LifeBuoy}
          title={t("Get help from Amrai")}
          onPress={() => nav.go("Complaint")}
        />
      )}
      {hasPage && (
        <Row gap={3}>
          <Button
            flex
            small
            variant="secondary"
            icon={Eye}
            label={t("Preview")}
            onPress={() => nav.go("ListingPreview", { id })}
          />
          {status !== "draft" && (
            <Button
              flex
              small
              variant="secondary"
              icon={CalendarDays}
              label={t("Calendar")}
              onPress={() => nav.go("HostCalendar", { id })}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}

function StatusNotice({ listing }: { listing: Listing }) {
  const [unsaved] = useProgress(listing).unsaved;
  const { status } = listing;
  if (status === "draft" && unsaved) {
    const message = t(
      "Part of {step} isn't saved yet. Correct it or discard it before you submit.",
      { step: wizardStepNames[unsaved] },
    );
    return <Notice tone="warning" message={message} />;
  }
  if (listing.submitsAfterKyc) {
    return <Notice message={t("We'll submit this for review as soon as your KYC is verified.")} />;
  }
  return <Notice tone={statusTones[status]} {...statusWords[status](listing)} />;
}

const statusWords: Record<
  ListingStatus,
  (listing: Listing) => { title?: string; message: string }
> = orElse(() => ({ message: t("Update the app to see where this listing stands.") }), {
  draft: ({ unfinishedSteps }) => ({
    message:
      unfinishedSteps.length > 0
        ? t("Your draft is saved. Finish the steps below, then submit it for review.")
        : t("Everything is filled in. Check the preview, then submit it for review."),
  }),
  in_review: () => ({
    message: t(
      "We're checking your listing and will let you know. Guests can't see it until then.",
    ),
  }),
  approved: () => ({ message: t("Guests can find and book your place.") }),
  rejected: ({ rejectReason }) => ({
    title: t("Fix this, then submit again"),
    message: rejectReason ?? "",
  }),
  paused: () => ({
    message: t("Guests can't find or book your place. Existing bookings stand."),
  }),
  suspended: ({ suspensionReason }) => ({
    title: t("We have taken this off sale. Existing bookings stand."),
    message: suspensionReason ?? "",
  }),
});
