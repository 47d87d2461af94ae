import { recordRepayment, removeRsvp } from "@amrai/core/contract/trip-pages";
import type { TripGroup } from "@amrai/core/contract/trip-pages";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check-big";
import Share from "lucide-react-native/icons/share-2";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useState } from "react";
import { useApiMutation } from "../../../api/queries";
import { addressOfScreen } from "../../../navigation/linking";
import { Avatar } from "../../../ui/avatar";
import { IconButton } from "../../../ui/button";
import { ConfirmSheet } from "../../../ui/confirm-sheet";
import { Divided } from "../../../ui/divider";
import { Icon } from "../../../ui/icon";
import { ListRow } from "../../../ui/list-row";
import { shareLink } from "../../../ui/share";
import { Sheet } from "../../../ui/sheet";
import { Row, Stack } from "../../../ui/stack";
import { touchSize } from "../../../ui/theme";
import { showsNewGroup } from "../queries";
import { describeHeads, ShareAmount } from "./guest-list";

type Friend = TripGroup["friends"][number];

interface FriendRowProps {
  bookingId: string;
  /** Of the trip page. */
  token: string | null;
  friend: Friend;
}

/** A friend as the organiser sees them: to tick off, to send their own link to, or to remove. */
export function FriendRow({ bookingId, token, friend }: FriendRowProps) {
  const { name, heads, share, paid = 0, shareLeft = share, repaid, due, spareKey } = friend;
  const [shown, show] = useState<"menu" | "remove">();
  const close = () => show(undefined);
  const askToRemove = paid > 0 ? undefined : () => show("remove");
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
          onPress={spareKey ? () => show("menu") : askToRemove}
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
      <Sheet open={shown === "menu"} onClose={close} title={name}>
        <Divided>
          <ListRow
            icon={Share}
            title={t("Send their own link")}
            subtitle={t("It opens their answer on another device, so send it to them alone.")}
            onPress={() =>
              shareLink({
                message: t("{name}, this link to our trip is for you alone.", { name }),
                path: addressOfScreen("TripPage", { token, spareKey }),
              })
            }
          />
          {askToRemove && (
            <ListRow icon={UserRoundX} color="danger" title={t("Remove")} onPress={askToRemove} />
          )}
        </Divided>
      </Sheet>
      <ConfirmSheet
        open={shown === "remove"}
        onClose={close}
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
