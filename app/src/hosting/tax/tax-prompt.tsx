import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { useTaxStatus } from "./queries";

export const mustRegister = {
  tone: "warning",
  title: "You now need to register for GST",
  message:
    "Your sales on Amrai this financial year have passed the limit. Apply within 30 days, and add your GSTIN.",
} as const;

const question = {
  title: "Are you registered for GST?",
  message: "Your answer decides which tax comes out of your payouts.",
};

export function TaxPrompt() {
  const nav = useNav();
  const status = useTaxStatus().data;
  if (!status?.needsAnswer && !status?.mustRegister) return null;
  return (
    <Notice {...(status.mustRegister ? mustRegister : question)}>
      <Button variant="link" label="Open GST and tax" onPress={() => nav.go("Tax")} />
    </Notice>
  );
}
