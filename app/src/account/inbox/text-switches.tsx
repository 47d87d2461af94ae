import type { TextChoices } from "@amrai/core/contract/notifications";
import { listSignInWays } from "@amrai/core/contract/sign-in-ways";
import { formatPhone } from "@amrai/core/phone";
import { useConfig } from "../../api/config";
import { useApiQuery } from "../../api/queries";
import { useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { choicesOf } from "../../ui/choice";
import { Divided } from "../../ui/divider";
import { Section } from "../../ui/section";
import { Switch } from "../../ui/toggles";

const switches = choicesOf({
  requests: "A new request to answer",
  expiringRequests: "A request is about to expire",
  cancellations: "A booking is cancelled",
  balances: "A balance is due",
  confirmations: "Confirmations and arrivals",
});

export function TextSwitches(props: {
  texts: TextChoices;
  onChange: (edit: Partial<TextChoices>) => void;
}) {
  const { texts, onChange } = props;
  const nav = useNav();
  const { email, phone, phoneConfirmed } = useUser() ?? {};
  const ways = useApiQuery(listSignInWays).data?.items;
  if (!useConfig().data?.phoneConfirmation) return null;

  const mobile = ways?.find(({ kind }) => kind === "mobile")?.address ?? (phoneConfirmed && phone);
  if (!mobile) {
    return (
      <Section
        title="Texts"
        hint="For what can't wait. We text only a number that you have confirmed."
      >
        <Button
          variant="secondary"
          label="Confirm your phone"
          onPress={() => nav.go("ConfirmPhone")}
        />
      </Section>
    );
  }
  // Someone who has an email gets confirmations there.
  const offered = switches.filter(({ value }) => value !== "confirmations" || !email);
  return (
    <Section title="Texts" hint={`For what can't wait, to ${formatPhone(mobile)}`} gap={1}>
      <Divided role="group" aria-label="Texts">
        {offered.map(({ value: kind, label }) => (
          <Switch
            key={kind}
            label={label}
            value={texts[kind]}
            onChange={(isOn) => onChange({ [kind]: isOn })}
          />
        ))}
      </Divided>
    </Section>
  );
}
