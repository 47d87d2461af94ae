import { t, translated } from "@amrai/core/translate";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { useTaxStatus } from "./queries";

export const mustRegister = translated(
  () =>
    ({
      tone: "warning",
      title: t("You now need to register for GST"),
      message: t(
        "Your sales on Amrai this financial year have passed the limit. Apply within 30 days, and add your GSTIN.",
      ),
    }) as const,
);

const question = translated(() => ({
  title: t("Are you registered for GST?"),
  message: t("Your answer decides which tax comes out of your payouts."),
}));

export function TaxPrompt() {
  const nav = useNav();
  const status = useTaxStatus().data;
  if (!status?.needsAnswer && !status?.mustRegister) return null;
  return (
    <Notice {...(status.mustRegister ? mustRegister : question)}>
      <Button variant="link" label={t("Open GST and tax")} onPress={() => nav.go("Tax")} />
    </Notice>
  );
}
