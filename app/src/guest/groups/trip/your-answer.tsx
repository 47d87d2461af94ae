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

function describeShare({ you: { share, repaid, due }, organiserName }: YourAnswerProps) {
  if (due < 0) return `You have paid ${organiserName} ${formatRupees(-due)} more than your share.`;
  if (share === 0) return `${organiserName} can see your answer.`;
  const yours = `Your share is ${formatRupees(share)}`;
  if (due === 0) return `${yours}, and ${organiserName} has marked it as paid.`;
  return repaid > 0 ? `${yours}, with ${formatRupees(due)} still to pay.` : `${yours}.`;
}
