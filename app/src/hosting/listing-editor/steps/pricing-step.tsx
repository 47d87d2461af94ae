import { newBill, reckon } from "@amrai/core/bill";
import type { Listing } from "@amrai/core/contract/listings";
import { requestHours } from "@amrai/core/lifecycle";
import { stepFields } from "@amrai/core/listing-fields";
import { ownerSharePercent, priceStay } from "@amrai/core/pricing";
import type { Rates } from "@amrai/core/pricing";
import { policies, policyNames, policyText } from "@amrai/core/refunds";
import { object } from "@amrai/core/schema";
import type { Infer } from "@amrai/core/schema";
import { showBill } from "@amrai/core/show-bill";
import { t, translated } from "@amrai/core/translate";
import { validate } from "@amrai/core/validate";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Zap from "lucide-react-native/icons/zap";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useNav } from "../../../navigation/use-nav";
import { AmountLines } from "../../../ui/amount-lines";
import { Button } from "../../../ui/button";
import { Card } from "../../../ui/card";
import { choicesOf } from "../../../ui/choice";
import { Divider } from "../../../ui/divider";
import { Field } from "../../../ui/forms/field";
import { RupeeField } from "../../../ui/forms/rupee-field";
import type { Form } from "../../../ui/forms/use-form";
import { Notice } from "../../../ui/notice";
import { Section } from "../../../ui/section";
import { Segments } from "../../../ui/segments";
import { Row } from "../../../ui/stack";
import { RadioChoices, Switch } from "../../../ui/toggles";
import { RateStepWarning, YouGet } from "../../tax/you-get";
import { CountField } from "../count-field";
import { FormStep } from "./form-step";
import { StepScreen } from "./step-screen";
import { useWizard } from "./use-wizard";

const question = () => t("Set your prices");
const schema = object(stepFields.pricing);
/** Every policy ends in the same sentence, which shows once, under the choices. */
const policyChoices = translated(() =>
  policies.map((value) => ({
    value,
    label: policyNames[value],
    hint: policyText(value).slice(0, -1).join("\n"),
  })),
);

interface Props {
  form: Form<Infer<typeof schema>>;
}

export function PricingStep({ listing }: { listing: Listing }) {
  if (!listing.maxGuests) return <CapacityFirst listing={listing} />;
  const { cleaningFee, extraGuestFee, instantBook, takesAdvance, policy } = listing;
  const unlessUnset = {
    weekdayPrice: listing.weekdayPrice || undefined,
    weekendPrice: listing.weekendPrice || undefined,
    baseGuests: listing.baseGuests || listing.maxGuests,
  };
  return (
    <FormStep
      step="pricing"
      {...{ listing, schema }}
      defaults={{ ...unlessUnset, cleaningFee, extraGuestFee, instantBook, takesAdvance, policy }}
      question={question()}
      advice={t("Prices are for the whole place. You can price single dates on your calendar.")}
    >
      {(form) => (
        <>
          <Row gap={3}>
            <RupeeField
              flex
              form={form}
              name="weekdayPrice"
              label={t("Weekday night")}
              hint={t("Sunday to Thursday")}
            />
            <RupeeField
              flex
              form={form}
              name="weekendPrice"
              label={t("Weekend night")}
              hint={t("Friday and Saturday")}
            />
          </Row>
          <CountField
            form={form}
            name="baseGuests"
            label={t("Guests included")}
            hint={t("Covered by the price")}
            min={1}
            max={listing.maxGuests}
          />
          <Row gap={3}>
            <RupeeField
              flex
              form={form}
              name="extraGuestFee"
              whenEmpty={0}
              label={t("Extra-guest fee")}
              hint={t("Per guest, per night")}
            />
            <RupeeField
              flex
              form={form}
              name="cleaningFee"
              whenEmpty={0}
              label={t("Cleaning fee")}
              hint={t("Once a stay")}
            />
          </Row>
          <Example id={listing.id} form={form} />
          <BookingTerms form={form} />
        </>
      )}
    </FormStep>
  );
}

function CapacityFirst({ listing }: { listing: Listing }) {
  const nav = useNav();
  const wizard = useWizard("pricing", listing);
  return (
    <StepScreen
      wizard={wizard}
      question={question()}
      advice={t("A price covers a number of guests, so first say how many you have room for.")}
      exit={{ onPress: () => wizard.exit(listing) }}
      footer={
        <Button label={t("Set your capacity")} onPress={() => nav.setParams({ step: "rooms" })} />
      }
    />
  );
}

function Example({ id, form }: Props & { id: string }) {
  const typed = validate(schema, useWatch({ control: form.control }));
  if (typed.fields)
    return (
      <Notice
        tone="neutral"
        message={t("Enter your prices to see what a guest pays and what you get.")}
      />
    );
  return <ExampleNight id={id} rates={{ ...typed.value, visitorFee: 0 }} />;
}

function BookingTerms({ form }: Props) {
  return (
    <>
      <Field form={form} name="instantBook">
        {(control) => (
          <Switch
            icon={Zap}
            label={t("Instant booking")}
            hint={
              control.value
                ? t("Guests are confirmed as soon as they pay.")
                : t("Off: you have {hours} hours to answer each request.", { hours: requestHours })
            }
            {...control}
          />
        )}
      </Field>
      <Field form={form} name="takesAdvance">
        {({ value = true, onChange }) => (
          <Switch
            icon={HandCoins}
            label={t("Take advances")}
            hint={
              value
                ? t(
                    "Guests who book early can pay part now, and the rest by your policy's first deadline.",
                  )
                : t("Off: guests pay in full when they book.")
            }
            {...{ value, onChange }}
          />
        )}
      </Field>
      <Section
        title={t("Cancellation policy")}
        hint={t(
          "As guests will read it. You earn {percent}% of any part of the stay that isn't refunded.",
          { percent: ownerSharePercent },
        )}
      >
        <Field form={form} name="policy" hint={policyText("flexible").at(-1)}>
          {(control) => (
            <RadioChoices label={t("Cancellation policy")} options={policyChoices} {...control} />
          )}
        </Field>
      </Section>
    </>
  );
}

const nights = translated(() => ({ weekday: t("Weekday"), weekend: t("Weekend") }));

/** One night, priced by the same function as a real booking. */
function ExampleNight({ id, rates }: { id: string; rates: Rates }) {
  const [night, setNight] = useState<keyof typeof nights>("weekday");
  const stayOf = (kind: string) => ({
    days: [{ date: "", weekend: kind === "weekend" }],
    slot: null,
    guests: rates.baseGuests,
    visitors: 0,
    addOns: [],
  });
  // Neither the policy nor the time affects the figures that are shown here.
  const anyTime = new Date(0);
  const billFor = (kind: string) => newBill(priceStay(rates, stayOf(kind)), "flexible", anyTime);
  const price = showBill(billFor(night), stayOf(night), anyTime);
  return (
    <Card>
      <Segments
        label={t("Example night")}
        options={choicesOf(nights)}
        value={night}
        onChange={setNight}
      />
      <AmountLines
        lines={price.lines}
        total={{
          label: t("A guest pays"),
          hint: t("For {count, plural, one {# guest} other {# guests}}", {
            count: rates.baseGuests,
          }),
          amount: price.total,
        }}
      />
      <Divider />
      <YouGet id={id} stay={reckon(billFor(night), anyTime).stay} hint={t("In your bank")} />
      <RateStepWarning
        stays={[night, "weekday", "weekend"].map((each) => reckon(billFor(each), anyTime).stay)}
      />
    </Card>
  );
}
