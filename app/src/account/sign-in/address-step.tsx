import { forEveryone } from "@amrai/core/agreements";
import { address } from "@amrai/core/contract/sign-in-ways";
import { email } from "@amrai/core/fields";
import { welcome } from "@amrai/core/pages/site";
import { object } from "@amrai/core/schema";
import { t, translated } from "@amrai/core/translate";
import { useRoute } from "@react-navigation/native";
import Mail from "lucide-react-native/icons/mail";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useWatch } from "react-hook-form";
import { useConfig } from "../../api/config";
import { AgreementLine } from "../../shared/agreements/agreement-line";
import { Divider } from "../../ui/divider";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { ProviderButtons } from "./provider-buttons";
import type { SignInFlow } from "./use-sign-in";
import { StepHeading } from "./welcome-frame";

const fields = translated(() => ({
  either: { schema: object({ address }), label: t("Email or mobile number"), hint: undefined },
  emailOnly: {
    schema: object({ address: email }),
    label: t("Email"),
    // Not translated: an address.
    hint: "you@example.com",
  },
}));

export function AddressStep({ flow }: { flow: SignInFlow }) {
  const isInTheWay = useRoute().name !== "SignIn";
  const canText = useConfig().data?.phoneConfirmation;
  const { schema, label, hint } = canText ? fields.either : fields.emailOnly;
  const form = useForm(schema, {
    defaults: { address: flow.lastAddress },
    draft: "sign-in-address",
    resumesSilently: true,
    onSubmit: (values) => flow.withAddress(values.address),
  });
  const typed = useWatch({ control: form.control, name: "address" }).trim();
  const isEmail = !canText || /[@a-z]/i.test(typed);
  const otherAction = typed ? t("Text me a code") : t("Send me a code");
  const action = isEmail ? t("Email me a code") : otherAction;
  return (
    <>
      {isInTheWay ? (
        <StepHeading title={t("Sign in to continue")}>
          {t("We'll bring you straight back here. New to Amrai? This opens your account too.")}
        </StepHeading>
      ) : (
        <StepHeading title={welcome.title}>{welcome.text}</StepHeading>
      )}
      <Stack gap={3}>
        <TextField
          form={form}
          name="address"
          kind="email"
          label={label}
          icon={isEmail || !typed ? Mail : Smartphone}
          placeholder={hint}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={form.formState.errors.root ? t("Try again") : action} />
        <ProviderButtons
          above={<Or />}
          busyLabel={t("Signing you in")}
          onGoogle={flow.withGoogle}
          onApple={flow.withApple}
        />
        <AgreementLine doing="signIn" to={forEveryone} />
      </Stack>
    </>
  );
}

function Or() {
  return (
    <Row gap={3}>
      <Stack flex>
        <Divider />
      </Stack>
      <Text variant="small" color="muted">
        {t("or")}
      </Text>
      <Stack flex>
        <Divider />
      </Stack>
    </Row>
  );
}
