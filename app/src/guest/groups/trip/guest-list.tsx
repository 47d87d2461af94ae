import type { TripPage } from "@amrai/core/contract/trip-pages";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { howMany } from "@amrai/core/wording";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { AmountLine } from "../../../ui/amount-lines";
import { Avatar } from "../../../ui/avatar";
import { Divider } from "../../../ui/divider";
import { IconBadge } from "../../../ui/icon";
import { ListRow } from "../../../ui/list-row";
import { ProgressBar } from "../../../ui/progress-bar";
import { Section } from "../../../ui/section";
import { Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { space } from "../../../ui/theme";

interface GuestListProps {
  group: Pick<
    TripPage,
    "organiserName" | "organiserHeads" | "comingHeads" | "bookedHeads" | "cost"
  >;
  /** What to call the organiser. */
  organiser: string;
  /** A row for each friend. */
  children: ReactNode;
}

export function GuestList({ group, organiser, children }: GuestListProps) {
  const { comingHeads, bookedHeads, cost } = group;
  return (
    <Section
      title={t("Who's coming")}
      hint={t("{coming} of {booked} said yes", { coming: comingHeads, booked: bookedHeads })}
    >
      <ProgressBar label={t("Places taken")} value={Math.min(1, comingHeads / bookedHeads)} />
      <Stack>
        <ListRow
          leading={<Avatar name={group.organiserName} />}
          title={organiser}
          subtitle={describeHeads(group.organiserHeads)}
          trailing={<ShareAmount amount={cost?.organiserShare} />}
        />
        {children}
        {cost && cost.unclaimed.heads > 0 && (
          <ListRow
            leading={<IconBadge icon={Hourglass} tone="neutral" size={40} />}
            title={t("Not yet taken")}
            subtitle={howMany.places(cost.unclaimed.heads)}
            trailing={<ShareAmount amount={cost.unclaimed.share} />}
          />
        )}
      </Stack>
      {cost && <Divider />}
      {cost && <AmountLine strong label={t("Total")} amount={cost.total} />}
    </Section>
  );
}

export const describeHeads = (heads: number) =>
  heads > 0 ? howMany.people(heads) : t("Can't come");

export function ShareAmount({ amount }: { amount?: Paise }) {
  return amount ? (
    <Text align="right" style={{ minWidth: space(21) }}>
      {formatRupees(amount)}
    </Text>
  ) : null;
}
