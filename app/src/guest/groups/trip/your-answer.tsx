import type { TripPage } from "@amrai/core/contract/trip-pages";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { Button } from "../../../ui/button";
import { Notice } from "../../../ui/notice";

interface YourAnswerProps {
  you: NonNullable<TripPage["you"]>;
  organiserName: string;
  onChange: () => void;
}

export function YourAnswer(props: YourAnswerProps) {
  const { heads } = props.you;
  const title =
    [t("You can't come"), t("You're coming")][heads] ??
    t("{count} of you are coming", { count: heads });
  return (
    <Notice tone={heads > 0 ? "success" : "neutral"} title={title} message={describeShare(props)}>
      <Button small variant="link" label={t("Change your answer")} onPress={props.onChange} />
    </Notice>
  );
}

function describeShare({ you, organiserName: name }: YourAnswerProps) {
  const { share, paid = 0, repaid, due, toBooking = 0, toOrganiser = due } = you;
  if (due < 0) {
    return t("You have paid {amount} more than your share, which {name} owes you.", {
      amount: formatRupees(-due),
      name,
    });
  }
  if (share === 0) return t("{name} can see your answer.", { name });
  const yours = { share: formatRupees(share) };
  if (due === 0) {
    return repaid > 0
      ? t("Your share is {share}, and {name} has marked it as paid.", { ...yours, name })
      : t("You have paid your share of {share}. We've emailed your receipt.", yours);
  }
  if (toOrganiser > 0 && (toBooking > 0 || paid > 0)) {
    return t("Your share is {share}, of which you owe {name} {amount} directly.", {
      ...yours,
      name,
      amount: formatRupees(toOrganiser),
    });
  }
  return due < share
    ? t("Your share is {share}, with {amount} still to pay.", {
        ...yours,
        amount: formatRupees(due),
      })
    : t("Your share is {share}.", yours);
}
