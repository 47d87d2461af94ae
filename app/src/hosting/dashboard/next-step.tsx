import type { KycStatus } from "@amrai/core/contract/kyc";
import type { ListingRow } from "@amrai/core/contract/listings";
import { photoCount } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import type { ButtonProps } from "../../ui/button";
import { Card } from "../../ui/card";
import { ProgressBar } from "../../ui/progress-bar";
import { QueryView } from "../../ui/query-view";
import { Skeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { tones, useIsWide } from "../../ui/theme";
import { useKyc } from "../kyc/queries";

interface Step {
  number: number;
  title: string;
  message: string;
  /** Something was sent back by a reviewer. */
  isSetback?: boolean;
  action: ButtonProps;
  alternative?: ButtonProps;
}

const steps = 3;

/** Leads a new owner to their first live listing, and then leaves the screen. */
export function NextStep({ listings }: { listings: readonly ListingRow[] }) {
  const nav = useNav();
  const verification = useKyc();
  if (listings.some(({ approvedBefore }) => approvedBefore)) return null;
  return (
    <QueryView query={verification} skeleton={<Skeleton height={220} />}>
      {({ kyc }) => <StepCard step={nextStep(kyc?.status, listings, nav)} />}
    </QueryView>
  );
}

function StepCard({ step }: { step: Step }) {
  const isWide = useIsWide();
  const tone = step.isSetback ? "warning" : "success";
  const Layout = isWide ? Row : Stack;
  return (
    <Card tone={tone} padding={5}>
      <Layout gap={isWide ? 10 : 3}>
        <Stack flex={isWide} gap={3}>
          <Stack gap={1}>
            <Text variant="caption" color={tones[tone].ink}>
              {t("Step {number} of {count}", { number: step.number, count: steps })}
            </Text>
            <Text variant="heading">{step.title}</Text>
            <Text>{step.message}</Text>
          </Stack>
          <ProgressBar label={t("Getting started")} value={(step.number - 0.5) / steps} />
        </Stack>
        <Stack gap={1} style={isWide && { width: 300 }}>
          <Button {...step.action} />
          {step.alternative && <Button small variant="quiet" {...step.alternative} />}
        </Stack>
      </Layout>
    </Card>
  );
}

function nextStep(
  kyc: KycStatus | undefined,
  listings: readonly ListingRow[],
  nav: ReturnType<typeof useNav>,
): Step {
  if (kyc === undefined || kyc === "rejected") {
    return {
      number: 1,
      isSetback: kyc === "rejected",
      title: kyc ? t("Your KYC needs another try") : t("Complete your KYC"),
      message: kyc
        ? t("See what our reviewer said, and submit it again.")
        : t("Have your PAN, an ID and your bank details ready. It takes a few minutes."),
      action: { label: kyc ? t("See why") : t("Start KYC"), onPress: () => nav.go("Kyc") },
      ...(listings.length === 0 && {
        alternative: { label: t("Start the listing first"), onPress: () => nav.go("NewListing") },
      }),
    };
  }
  const submitted = listings.find(({ status }) => status === "in_review");
  if (submitted) {
    return {
      number: 3,
      title: t("We're reviewing your listing"),
      message: t(
        "We'll tell you as soon as it is live. Meanwhile, block the dates that are taken.",
      ),
      action: {
        label: t("Set up its calendar"),
        onPress: () => nav.go("HostCalendar", { id: submitted.id }),
      },
    };
  }
  const rejected = listings.find(({ status }) => status === "rejected");
  if (rejected) {
    return {
      number: 3,
      isSetback: true,
      title: t("Your listing needs changes"),
      message: t("See what our reviewer said, and submit it again."),
      action: { label: t("See why"), onPress: () => nav.go("Listing", { id: rejected.id }) },
    };
  }
  const [unfinished] = listings;
  const meanwhile = kyc === "pending" ? `${t("We're checking your KYC.")} ` : "";
  if (unfinished) {
    return {
      number: 2,
      title: t("Finish your listing"),
      message: meanwhile + t("Your draft is saved. Complete it, then submit it for review."),
      action: { label: t("Continue"), onPress: () => nav.go("Listing", { id: unfinished.id }) },
    };
  }
  return {
    number: 2,
    title: t("Tell guests about your place"),
    message:
      meanwhile +
      t("Have {count} photos ready. Your listing is saved as you go.", { count: photoCount.min }),
    action: { label: t("List your farmhouse"), onPress: () => nav.go("NewListing") },
  };
}
