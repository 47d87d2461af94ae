import { holdMinutes, requestHours } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import Lock from "lucide-react-native/icons/lock";
import { useOnline } from "../../api/online";
import { AgreementLine } from "../../shared/agreements/agreement-line";
import { Button } from "../../ui/button";
import { SubmitButton } from "../../ui/forms/submit-button";
import { Notice } from "../../ui/notice";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { QuoteProblem } from "../property/bill";
import { OwnTripButton, OwnTripNotice } from "../property/own-trip";
import { isRefused } from "../property/queries";
import { gatewayDownMessage } from "./queries";
import { useSheetEnding } from "./sheet-ending";
import type { useCheckout } from "./use-checkout";

interface PayButtonProps {
  checkout: ReturnType<typeof useCheckout>;
  onChangeStay: () => void;
}

export function PayButton({ checkout, onChangeStay }: PayButtonProps) {
  const { form, quote, advance, hold, ownTrip, isResuming, isGatewayDown } = checkout;
  const online = useOnline();
  const isConfirming = useSheetEnding(hold?.id ?? "")?.proof !== undefined;
  if (ownTrip) {
    return (
      <Stack gap={2}>
        <OwnTripNotice trip={ownTrip} />
        <OwnTripButton trip={ownTrip} />
      </Stack>
    );
  }
  const price = quote.data;
  const pay = price
    ? t("Pay {amount}", { amount: formatRupees(advance?.amount ?? price.total) })
    : t("Pay");
  return (
    <Stack gap={2}>
      {!isResuming && <QuoteProblem quote={quote} />}
      {isGatewayDown && <Notice tone="warning" message={gatewayDownMessage()} />}
      {isRefused(quote) && !isResuming ? (
        <Button label={t("Change stay")} onPress={onChangeStay} />
      ) : (
        <SubmitButton
          form={form}
          icon={Lock}
          label={isConfirming ? t("Confirming your payment") : pay}
          disabled={!online || isGatewayDown || price?.obstacle !== null}
          busy={quote.isPlaceholderData || isResuming}
        />
      )}
      {!quote.error && (
        <Text variant="caption" weight="regular" color="muted" align="center">
          {price?.instantBook === false
            ? t("A yes within {hours} hours, or all your money back", { hours: requestHours })
            : t("UPI, card or net banking · dates held for {minutes} minutes", {
                minutes: holdMinutes,
              })}
        </Text>
      )}
      {!quote.error && <AgreementLine doing="pay" to={checkout.dueAgreements} />}
    </Stack>
  );
}
