import {
  holdMinutes,
  requestCutOffHours,
  requestHours,
  revivalMinutes,
} from "@amrai/core/lifecycle";
import { serviceFeePercent } from "@amrai/core/pricing";
import { policies, policyNames, policyText } from "@amrai/core/refunds";
import { checkInTime } from "@amrai/core/stay";
import { formatTime } from "@amrai/core/wording";
import { HelpRow } from "../../shared/help-row";
import { Card } from "../../ui/card";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";

const otherCases = {
  "If your request isn't accepted": [
    `An owner has ${requestHours} hours to answer, or until ${requestCutOffHours} hours before check-in if that is sooner.`,
    "If they decline or don't answer, or you withdraw first, you get everything back under any policy.",
  ],
  "If the owner cancels": ["You get everything back, service fee included."],
  "After check-in": ["Only Amrai's staff can cancel or refund a stay that has begun. Write to us."],
  "If a payment goes wrong": [
    `We hold your dates for ${holdMinutes} minutes while you pay. A payment that reaches us up to ${revivalMinutes} minutes after that still books them if it can. Otherwise it is refunded in full.`,
    "If you pay twice, the second payment is refunded in full.",
  ],
  "How refunds reach you": [
    "A refund goes back the way that you paid, and banks take 5 to 10 working days to show it. Your trip's page follows it, and gives the bank's reference.",
  ],
};

export function PolicyScreen() {
  return (
    <Screen title="Cancellations and refunds">
      <Section title="If you cancel">
        <Text>
          Each place has one of three policies. You see its real deadlines and amounts before you
          pay, and your booking keeps the policy that it was made with.
        </Text>
        {policies.map((policy) => (
          <Card key={policy} gap={2}>
            <Text variant="strong" color="primary">
              {policyNames[policy]}
            </Text>
            <Paragraphs of={policyText(policy)} />
          </Card>
        ))}
        <Text variant="small" color="muted">
          {`Deadlines count back from check-in at ${formatTime(checkInTime)} India time, or from the start of a slot. The stay is everything that you pay except the ${serviceFeePercent}% service fee.`}
        </Text>
      </Section>
      {Object.entries(otherCases).map(([title, paragraphs]) => (
        <Section key={title} title={title} gap={2}>
          <Paragraphs of={paragraphs} />
        </Section>
      ))}
      <HelpRow subject="Cancellations and refunds" />
    </Screen>
  );
}

function Paragraphs({ of }: { of: string[] }) {
  return of.map((paragraph) => <Text key={paragraph}>{paragraph}</Text>);
}
