import { getHostCalendar, setStayRules } from "@amrai/core/contract/calendar";
import type { HostCalendar } from "@amrai/core/contract/calendar";
import { maxNoticeDays } from "@amrai/core/contract/terms";
import { maxNights } from "@amrai/core/stay";
import type { StayRules } from "@amrai/core/stay-rules";
import { hashKey } from "@tanstack/react-query";
import { useState } from "react";
import { api } from "../../api/client";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { Divided } from "../../ui/divider";
import { Field } from "../../ui/forms/field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Stepper } from "../../ui/stepper";
import { useHostCalendar } from "./queries";
import { SeasonMinimums } from "./season-minimums";

const counts = [
  { name: "minNights", label: "Minimum nights", hint: "For any stay", max: maxNights },
  {
    name: "weekendMinNights",
    label: "Weekend minimum",
    hint: "With a Friday or Saturday night",
    max: maxNights,
  },
  {
    name: "noticeDays",
    label: "Days of notice",
    hint: "With 1, guests can book for tomorrow",
    max: maxNoticeDays,
  },
] as const;

export function StayRulesScreen({ id }: { id: string }) {
  return (
    <QueryScreen fresh title="Stay rules" width="narrow" query={useHostCalendar(id)}>
      {(calendar) => <StayRulesForm {...{ id, calendar }} />}
    </QueryScreen>
  );
}

function StayRulesForm({ id, calendar }: { id: string; calendar: HostCalendar }) {
  const nav = useNav();
  const save = useApiMutation(setStayRules);
  const [opened] = useState(() => rulesAhead(calendar));
  const form = useForm(setStayRules.body, {
    defaults: opened,
    draft: `stay-rules:${id}`,
    async onSubmit(rules, edits) {
      const query = { from: calendar.today, to: calendar.today };
      const latest = rulesAhead(await api(getHostCalendar, { params: { id }, query }));
      // Busy dates that another device has added or removed meanwhile stay that way.
      const kept = without(latest.seasons, without(opened.seasons, rules.seasons));
      const seasons = [...kept, ...without(rules.seasons, [...opened.seasons, ...kept])];
      seasons.sort((a, b) => a.from.localeCompare(b.from));
      await save.mutateAsync({ params: { id }, body: { ...latest, ...edits, seasons } });
      toast.success("Stay rules saved");
      nav.back();
    },
  });
  return (
    <Screen
      title="Stay rules"
      subtitle={calendar.name}
      width="narrow"
      footer={<SubmitButton form={form} label="Save rules" />}
    >
      <Divided>
        {counts.map(({ name, ...stepper }) => (
          <Field key={name} form={form} name={name}>
            {(control) => <Stepper min={1} {...stepper} {...control} />}
          </Field>
        ))}
      </Divided>
      <Field form={form} name="seasons">
        {(control) => <SeasonMinimums propertyId={id} {...control} />}
      </Field>
    </Screen>
  );
}

function rulesAhead({ stayRules, today }: HostCalendar) {
  return { ...stayRules, seasons: stayRules.seasons.filter(({ to }) => to >= today) };
}

function without(seasons: StayRules["seasons"], others: StayRules["seasons"]) {
  const unwanted = new Set(others.map((season) => hashKey([season])));
  return seasons.filter((season) => !unwanted.has(hashKey([season])));
}
