import type { TripPage } from "@amrai/core/contract/trip-pages";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { Button } from "../../../ui/button";
import { copyText, openOutside } from "../../../ui/share";
import { Sheet } from "../../../ui/sheet";
import { Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { UpiCode } from "./upi-code";

interface RepayButtonProps {
  payee: Pick<TripPage, "organiserName" | "upiId">;
  due: Paise;
  link: string;
}

export function RepayButton({ payee: { organiserName, upiId }, due, link }: RepayButtonProps) {
  const [isOpen, setOpen] = useState(false);
  const footer = (
    <>
      <Button
        icon={Copy}
        label={t("Copy the UPI ID")}
        onPress={() => copyText(upiId ?? "", t("UPI ID copied"))}
      />
      {/* UPI apps often refuse a link to a personal ID, so this comes second. */}
      <Button small variant="quiet" label={t("Open a UPI app")} onPress={() => openOutside(link)} />
    </>
  );
  return (
    <>
      <Button
        label={t("Pay {name} {amount}", { name: organiserName, amount: formatRupees(due) })}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t("Pay {name}", { name: organiserName })}
        footer={footer}
      >
        <Stack align="center" gap={2}>
          <Text variant="figure">{formatRupees(due)}</Text>
          <UpiCode link={link} />
          <Text selectable variant="small" weight="medium" align="center">
            {upiId}
          </Text>
        </Stack>
        <Text variant="small" color="muted" align="center">
          {t(
            "Paste the ID into any UPI app, or scan the code, and check the name that it shows. The money goes straight to {name}, who marks you as paid.",
            { name: organiserName },
          )}
        </Text>
      </Sheet>
    </>
  );
}
