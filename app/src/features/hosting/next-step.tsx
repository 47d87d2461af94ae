import type { KycStatus } from "@amrai/core/contract/kyc";
import type { ListingRow } from "@amrai/core/contract/listings";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ProgressBar } from "../../ui/progress-bar";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useKycStatus } from "./queries";

interface Step {
  number: number;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

const steps = 3;

/** Leads a new owner to their first live listing, and then leaves the screen. */
export function NextStep({ listings }: { listings: readonly ListingRow[] }) {
  const nav = useNav();
  const verification = useKycStatus();
  const step = verification && nextStep(verification.kyc?.status, listings, nav);
  if (!step) return null;
  return (
    <Card tone="success" padding={5}>
      <Stack gap={1}>
        <Text variant="caption" color="primary">{`Step ${step.number} of ${steps}`}</Text>
        <Text variant="heading">{step.title}</Text>
        <Text>{step.message}</Text>
      </Stack>
      <ProgressBar label="Getting started" value={(step.number - 0.5) / steps} />
      {step.action && <Button {...step.action} />}
      {step.number === 1 && listings.length === 0 && (
        <Button
          small
          variant="quiet"
          label="Start the listing first"
          onPress={() => nav.go("NewListing")}
        />
      )}
    </Card>
  );
}

function nextStep(
  kyc: KycStatus | undefined,
  listings: readonly ListingRow[],
  nav: ReturnType<typeof useNav>,
): Step | undefined {
  if (kyc === undefined || kyc === "rejected") {
    return {
      number: 1,
      title: kyc ? "Your verification needs another try" : "Verify your identity",
      message: kyc
        ? "See what our reviewer said, and send it again."
        : "Have your PAN, an ID and your bank details ready. It takes a few minutes.",
      action: { label: kyc ? "See why" : "Start verification", onPress: () => nav.go("Kyc") },
    };
  }
  if (listings.some(({ status }) => ["approved", "paused", "suspended"].includes(status)))
    return undefined;
  if (listings.some(({ status }) => status === "in_review")) {
    return {
      number: 3,
      title: "We are reviewing your listing",
      message: "We will tell you as soon as it is live. Meanwhile, you can set up its calendar.",
    };
  }
  const [unfinished] = listings;
  return {
    number: 2,
    title: unfinished ? "Finish your listing" : "Tell guests about your place",
    message:
      kyc === "pending"
        ? "We are checking your identity. You can prepare the listing meanwhile."
        : "Six short steps, each saved as you go. You will need five photos.",
    action: unfinished
      ? { label: "Continue", onPress: () => nav.go("Listing", { id: unfinished.id }) }
      : { label: "List your farmhouse", onPress: () => nav.go("NewListing") },
  };
}
