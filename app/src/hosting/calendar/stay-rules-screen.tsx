import { getHostCalendar, setStayRules } from "@amrai/core/contract/calendar";
import type { HostCalendar } from "@amrai/core/contract/calendar";
import { maxNoticeDays } from "@amrai/core/contract/terms";
import { maxNights } from "@amrai/core/stay";
import { t, translated } from "@amrai/core/translate";
import { api } from "../../api/client";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { Divided } from "../../ui/divider";
import { Field } from "../../ui/forms/field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { ListRow } from "../../ui/list-row";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Stepper } from "../../ui/stepper";
import { useHostCalendar } from "./queries";

const counts = translated(
  () =>
    [
      { name: "minNights", label: t("Minimum nights"), hint: t("For any stay"), max: maxNights },
      {
        name: "weekendMinNights",
        label: t("Weekend minimum"),
        hint: t("With a Friday or Saturday night"),
        max: maxNights,
      },
      {
        name: "noticeDays",
        label: t("Days of notice"),
        hint: t("With 1, guests can book for tomorrow"),
        max: maxNoticeDays,
      },
    ] as const,
);

export function StayRulesScreen({ id }: { id: string }) {
  return (
    <QueryScreen fresh title={t("Stay rules")} width="narrow" query={useHostCalendar(id)}>
      {(calendar) => <StayRulesForm {...{ id, calendar }} />}
    </QueryScreen>
  );
}

function StayRulesForm({ id, calendar }: { id: string; calendar: HostCalendar }) {
  const nav = useNav();
  const save = useApiMutation(setStayRules);
  const form = useForm(setStayRules.body, {
    defaults: countsOf(calendar),
    draft: `stay-rules:${id}`,
    async onSubmit(_, { seasons, ...edits }) {
      const query = { from: calendar.today, to: calendar.today };
      const latest = countsOf(await api(getHostCalendar, { params: { id }, query }));
      await save.mutateAsync({ params: { id }, body: { ...latest, ...edits } });
      toast.success(t("Stay rules saved"));
      nav.back();
    },
  });
  return (
    <Screen
      title={t("Stay rules")}
      subtitle={calendar.name}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Save rules")} />}
    >
      <Divided>
        {counts.map(({ name, ...stepper }) => (
          <Field key={name} form={form} name={name}>
            {(control) => <Stepper min={1} {...stepper} {...control} />}
          </Field>
        ))}
        <ListRow
          title={t("Seasons")}
          subtitle={t("Ask for a longer stay over Diwali or New Year")}
          onPress={() => nav.go("Seasons", { id })}
        />
      </Divided>
    </Screen>
  );
}

const countsOf = ({ stayRules: { seasons, ...others } }: HostCalendar) => others;
