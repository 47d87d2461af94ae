import type { TripPage } from "@amrai/core/contract/trip-pages";
import { formatRupees } from "@amrai/core/money";
import { Button } from "../../../ui/button";
import { Notice } from "../../../ui/notice";

interface YourAnswerProps {
  you: NonNullable<TripPage["you"]>;
  organiserName: string;
  onChange: () => void;
}

export function YourAnswer(props: YourAnswerProps) {
  const { heads } = props.you;
  const title = ["You can't come", "You're coming"][heads] ?? `${heads} of you are coming`;
  return (
    <Notice tone={heads > 0 ? "success" : "neutral"} title={title} message={describeShare(props)}>
      <Button small variant="link" label="Change your answer" onPress={props.onChange} />
    </Notice>
  );
}

function describeShare({ you, organiserName }: YourAnswerProps) {
  const { share, paid = 0, repaid, due, toBooking = 0, toOrganiser = due } = you;
  if (due < 0) {
    return `You have paid ${formatRupees(-due)} more than your share, which ${organiserName} owes you.`;
  }
  if (share === 0) return `${organiserName} can see your answer.`;
  const yours = `Your share is ${formatRupees(share)}`;
  if (due === 0) {
    return repaid > 0
      ? `${yours}, and ${organiserName} has marked it as paid.`
      : `You have paid your share of ${formatRupees(share)}. We've emailed your receipt.`;
  }
  if (toOrganiser > 0 && (toBooking > 0 || paid > 0)) {
    return `${yours}, of which you owe ${organiserName} ${formatRupees(toOrganiser)} directly.`;
  }
  return due < share ? `${yours}, with ${formatRupees(due)} still to pay.` : `${yours}.`;
}
