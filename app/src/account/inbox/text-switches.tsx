import type { TextChoices } from "@amrai/core/contract/notifications";
import { listSignInWays } from "@amrai/core/contract/sign-in-ways";
import { formatPhone } from "@amrai/core/phone";
import { t, translated } from "@amrai/core/translate";
import { useConfig } from "../../api/config";
import { useApiQuery } from "../../api/queries";
import { useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { choicesOf } from "../../ui/choice";
import { Divided } from "../../ui/divider";
import { Section } from "../../ui/section";
import { Switch } from "../../ui/toggles";

const switches = translated(() =>
  choicesOf({
    requests: t("A new request to answer"),
    expiringRequests: t("A request is about to expire"),
    cancellations: t("A booking is cancelled"),
    balances: t("A balance is due"),
    confirmations: t("Confirmations and arrivals"),
  }),
);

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
        title={t("Texts")}
        hint={t("For what can't wait. We text only a number that you have confirmed.")}
      >
        <Button
          variant="secondary"
          label={t("Confirm your phone")}
          onPress={() => nav.go("ConfirmPhone")}
        />
      </Section>
    );
  }
  // Someone who has an email gets confirmations there.
  const offered = switches.filter(({ value }) => value !== "confirmations" || !email);
  return (
    <Section
      title={t("Texts")}
      hint={t("For what can't wait, to {mobile}", { mobile: formatPhone(mobile) })}
      gap={1}
    >
      <Divided role="group" aria-label={t("Texts")}>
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
