import { recordRepayment, removeRsvp } from "@amrai/core/contract/trip-pages";
import type { TripGroup } from "@amrai/core/contract/trip-pages";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check-big";
import { useState } from "react";
import { useApiMutation } from "../../../api/queries";
import { Avatar } from "../../../ui/avatar";
import { IconButton } from "../../../ui/button";
import { ConfirmSheet } from "../../../ui/confirm-sheet";
import { Icon } from "../../../ui/icon";
import { ListRow } from "../../../ui/list-row";
import { Row, Stack } from "../../../ui/stack";
import { touchSize } from "../../../ui/theme";
import { showsNewGroup } from "../queries";
import { describeHeads, ShareAmount } from "./guest-list";

type Friend = TripGroup["friends"][number];

/** A friend as the organiser sees them: to tick off, or to remove. */
export function FriendRow({ bookingId, friend }: { bookingId: string; friend: Friend }) {
  const { name, heads, share, paid = 0, shareLeft = share, repaid, due } = friend;
  const [isRemoving, setRemoving] = useState(false);
  const record = useApiMutation(recordRepayment, showsNewGroup(bookingId));
  const remove = useApiMutation(removeRsvp, showsNewGroup(bookingId));
  const params = { id: bookingId, rsvpId: friend.id };
  const isSettled = due === 0;
  return (
    <Row>
      <Stack flex>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={[describeHeads(heads), describeRepayment(friend)].filter(Boolean).join(" · ")}
          trailing={null}
          onPress={paid > 0 ? undefined : () => setRemoving(true)}
        />
      </Stack>
      {shareLeft <= 0 && paid > 0 && (
        <Stack align="center" style={{ width: touchSize }}>
          <Icon icon={CircleCheck} size={22} color="primary" />
        </Stack>
      )}
      {(shareLeft > 0 || (repaid > 0 && paid === 0)) && (
        <IconButton
          role="checkbox"
          aria-checked={isSettled}
          label={t("{name} has settled up", { name })}
          icon={isSettled ? CircleCheck : Circle}
          color={isSettled ? "primary" : "outline"}
          onPress={() => record.mutate({ params, body: { repaid: isSettled ? 0 : shareLeft } })}
        />
      )}
      <ShareAmount amount={share} />
      <ConfirmSheet
        open={isRemoving}
        onClose={() => setRemoving(false)}
        title={t("Remove {name}?", { name })}
        message={t(
          "Their answer goes, with your note of what they paid. They can answer again while the link works.",
        )}
        confirmLabel={t("Remove")}
        danger
        onConfirm={() => remove.mutateAsync({ params })}
      />
    </Row>
  );
}

function describeRepayment({ paid = 0, repaid, due }: Friend) {
  if (repaid === 0 && paid === 0) return due > 0 ? t("Not paid|of a share") : "";
  if (due === 0) return repaid > 0 ? t("Paid|of a share") : t("Paid online");
  const amount = formatRupees(Math.abs(due));
  return due > 0 ? t("{amount} more to pay", { amount }) : t("Give back {amount}", { amount });
}
