import type { Search } from "@amrai/core/contract/search";
import { changeShortlist, createShortlist, listShortlists } from "@amrai/core/contract/shortlists";
import type { Shortlist, ShortlistPlan } from "@amrai/core/contract/shortlists";
import { maxPartySize } from "@amrai/core/contract/terms";
import { addDays } from "@amrai/core/dates";
import { maxDaysAhead, maxNights } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import { useWatch } from "react-hook-form";
import { api } from "../../../api/client";
import { useApiMutation } from "../../../api/queries";
import { useToday } from "../../../api/server-clock";
import { useNav } from "../../../navigation/use-nav";
import { DateField } from "../../../ui/forms/date-field";
import { Field } from "../../../ui/forms/field";
import { SubmitButton } from "../../../ui/forms/submit-button";
import { TextField } from "../../../ui/forms/text-field";
import { useForm } from "../../../ui/forms/use-form";
import type { Form } from "../../../ui/forms/use-form";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { Segments } from "../../../ui/segments";
import { Row, Stack } from "../../../ui/stack";
import { Stepper } from "../../../ui/stepper";
import { useLatestSearch } from "../../explore/latest-search";
import { useShortlists } from "../queries";
import { PlaceChoices } from "./place-choices";

/** Makes a shortlist, or changes the one with this id. */
export function PlanScreen({ id }: { id?: string }) {
  return (
    <QueryScreen fresh title={titleOf(id)} width="narrow" query={useShortlists()}>
      {({ items }) => <PlanForm existing={items.find((shortlist) => shortlist.id === id)} />}
    </QueryScreen>
  );
}

function PlanForm({ existing }: { existing?: Shortlist }) {
  const nav = useNav();
  const create = useApiMutation(createShortlist);
  const change = useApiMutation(changeShortlist);
  const form = useForm(createShortlist.body, {
    defaults: startingPlan(existing, useLatestSearch()),
    draft: `shortlist:${existing?.id ?? "new"}`,
    together: ["checkIn", "checkOut"],
    async onSubmit(body, edits) {
      const { token } = await (existing
        ? change.mutateAsync({
            params: { id: existing.id },
            body: { ...body, ...(await latestPlan(existing)), ...edits },
          })
        : create.mutateAsync({ body }));
      nav.backTo("Shortlist", { token });
    },
  });
  return (
    <Screen
      title={titleOf(existing?.id)}
      width="narrow"
      footer={<SubmitButton form={form} label={existing ? t("Save") : t("Make the shortlist")} />}
    >
      <TextField
        form={form}
        name="title"
        label={t("What's the plan?")}
        placeholder={t("Riya's birthday")}
      />
      <PlanDates form={form} />
      <Field form={form} name="guests">
        {(field) => <Stepper label={t("Guests")} min={1} max={maxPartySize} {...field} />}
      </Field>
      <Field form={form} name="propertyIds">
        {(field) => <PlaceChoices token={existing?.token} {...field} />}
      </Field>
    </Screen>
  );
}

const kinds = translated(
  () =>
    [
      { value: "overnight", label: t("Overnight") },
      { value: "day", label: t("Day out") },
    ] as const,
);

function PlanDates({ form }: { form: Form<ShortlistPlan> }) {
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const { checkIn = tomorrow, checkOut } = useWatch({ control: form.control });
  const isDayOut = checkOut === null;
  const nextMorning = addDays(checkIn, 1);
  return (
    <Stack gap={3}>
      <Segments
        label={t("Kind of stay")}
        options={kinds}
        value={isDayOut ? "day" : "overnight"}
        onChange={(kind) =>
          form.setValue("checkOut", kind === "day" ? null : (checkOut ?? nextMorning))
        }
      />
      <Row gap={3}>
        <DateField
          flex
          form={form}
          name="checkIn"
          label={isDayOut ? t("Date") : t("Check-in")}
          min={tomorrow}
          max={addDays(today, maxDaysAhead)}
        />
        {!isDayOut && (
          <DateField
            flex
            form={form}
            name="checkOut"
            label={t("Check-out")}
            min={nextMorning}
            max={addDays(checkIn, maxNights)}
          />
        )}
      </Row>
    </Stack>
  );
}

async function latestPlan(opened: Shortlist) {
  const { items } = await api(listShortlists);
  return startingPlan(items.find(({ id }) => id === opened.id) ?? opened);
}

function titleOf(id?: string) {
  return id ? t("Edit shortlist") : t("New shortlist");
}

function startingPlan(existing?: Shortlist, search: Search = {}): Partial<ShortlistPlan> {
  const { title = "", propertyIds = [] } = existing ?? {};
  const { checkIn, checkOut, guests = 8 } = existing ?? search;
  const isDayOut = !existing && search.kind === "day";
  return { title, propertyIds, guests, checkIn, checkOut: isDayOut ? null : checkOut };
}
