import { withdrawOffer } from "@amrai/core/contract/offers";
import type { Offer } from "@amrai/core/contract/offers";
import type { Side } from "@amrai/core/messages";
import { formatRupees } from "@amrai/core/money";
import { orElse } from "@amrai/core/or-else";
import { t, translated } from "@amrai/core/translate";
import Tag from "lucide-react-native/icons/tag";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { refresh, useApiMutation } from "../../api/queries";
import type { StayParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmButton } from "../../ui/confirm-sheet";
import { Countdown } from "../../ui/countdown";
import { Icon } from "../../ui/icon";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { describeDates, describeParty } from "../stay/describe-stay";

const endings = translated(() =>
  orElse(t("Closed"), {
    used: t("Booked|of an offer"),
    expired: t("Expired"),
    withdrawn: t("Withdrawn"),
  }),
);

interface OfferCardProps {
  offer: Offer;
  /** Gives an open offer that side's button. */
  reader?: Side;
  title?: string;
  style?: ViewStyle;
  children?: ReactNode;
}

export function OfferCard({ offer, reader, title = t("Offer"), style, children }: OfferCardProps) {
  const nav = useNav();
  const { status, addOns } = offer;
  return (
    <Card selected={status === "open"} style={style}>
      <Row gap={2} wrap justify="space-between">
        <Row gap={1.5}>
          <Icon icon={Tag} size={16} color="primary" />
          <Text variant="label" weight="bold" color="primary">
            {title}
          </Text>
        </Row>
        {status === "open" ? (
          <Countdown until={offer.expiresAt} onEnd={() => refresh()} />
        ) : (
          <Pill label={endings[status]} tone={status === "used" ? "success" : "neutral"} />
        )}
      </Row>
      <Stack>
        <Text variant="strong">{describeDates(offer)}</Text>
        <Text variant="small" color="muted">
          {[describeParty(offer), ...addOns].join(" · ")}
        </Text>
      </Stack>
      <Stack>
        <Text variant="figure">{formatRupees(offer.total)}</Text>
        <Text variant="small" color="muted">
          {t("In all, with fees and taxes")}
        </Text>
      </Stack>
      {children}
      {status === "open" && reader === "guest" && (
        <Button
          label={t("Book this offer")}
          onPress={() => nav.go("Checkout", checkoutOf(offer))}
        />
      )}
      {status === "open" && reader === "owner" && <Withdrawal id={offer.id} />}
    </Card>
  );
}

export function checkoutOf({ propertyId, token, request }: Offer): StayParams {
  const { addOnIds = [], ...choice } = request;
  return { id: propertyId, ...choice, addOns: addOnIds.join() || undefined, offer: token };
}

function Withdrawal({ id }: { id: string }) {
  const withdraw = useApiMutation(withdrawOffer);
  return (
    <ConfirmButton
      button={{ small: true, variant: "quietDanger", label: t("Withdraw") }}
      danger
      title={t("Withdraw this offer?")}
      message={t("Nobody will be able to book at this price.")}
      confirmLabel={t("Withdraw the offer")}
      onConfirm={() => withdraw.mutateAsync({ params: { id } })}
    />
  );
}
