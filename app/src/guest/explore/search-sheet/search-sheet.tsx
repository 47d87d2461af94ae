import type { Search } from "@amrai/core/contract/search";
import { addDays } from "@amrai/core/dates";
import { t, translated } from "@amrai/core/translate";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button } from "../../../ui/button";
import { Card } from "../../../ui/card";
import { useDraft } from "../../../ui/forms/drafts";
import { Sheet } from "../../../ui/sheet";
import { Row } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { shadows } from "../../../ui/theme";
import { describeWhen, describeWhere, describeWho, stepNames } from "../describe-search";
import { KindSwitch } from "../kind-switch";
import { noDates } from "../search-in-link";
import type { SearchProps } from "../search-in-link";
import { WhenStep } from "./when-step";
import { WhereStep } from "./where-step";
import { WhoStep } from "./who-step";

const questions = translated(() => ({
  where: t("Where to?"),
  when: t("When?"),
  who: t("Who's coming?"),
}));
export type Step = keyof typeof questions;

const nothingChosen: Search = {
  ...noDates,
  place: undefined,
  bounds: undefined,
  guests: undefined,
  visitors: undefined,
};

export function SearchSheet(props: SearchProps & { first: Step; onClose: () => void }) {
  const { onClose } = props;
  const [search, setSearch] = useDraft(`search:${JSON.stringify(props.search)}`, props.search);
  const [openStep, openAt] = useState(props.first);
  const draft = { search, onChange: (changes: Search) => setSearch({ ...search, ...changes }) };
  const steps = { openStep, openAt };

  function submit() {
    const { kind, checkIn, checkOut } = search;
    const isOneNight = kind !== "day" && checkIn && !checkOut;
    props.onChange({ ...search, checkOut: isOneNight ? addDays(checkIn, 1) : checkOut });
    setSearch(undefined);
    onClose();
  }
  const footer = (
    <Row gap={4}>
      <Button
        variant="quiet"
        label={t("Clear all")}
        onPress={() => draft.onChange(nothingChosen)}
      />
      <Button flex icon={SearchIcon} label={t("Search")} onPress={submit} />
    </Row>
  );
  return (
    <Sheet open tall title={t("Find a farmhouse")} {...{ onClose, footer }}>
      <KindSwitch {...draft} />
      <StepCard {...steps} step="where" chosen={describeWhere(search) ?? t("Anywhere")}>
        <WhereStep {...draft} onDone={() => openAt("when")} onLeave={onClose} />
      </StepCard>
      <StepCard {...steps} step="when" chosen={describeWhen(search)}>
        <WhenStep {...draft} onDone={() => openAt("who")} />
      </StepCard>
      <StepCard {...steps} step="who" chosen={describeWho(search)}>
        <WhoStep {...draft} />
      </StepCard>
    </Sheet>
  );
}

interface StepCardProps {
  step: Step;
  chosen: string;
  openStep: Step;
  openAt: (step: Step) => void;
  children: ReactNode;
}

function StepCard({ step, chosen, openStep, openAt, children }: StepCardProps) {
  if (step === openStep) {
    return (
      <Card style={{ boxShadow: shadows.raised }}>
        <Text variant="heading">{questions[step]}</Text>
        {children}
      </Card>
    );
  }
  return (
    <Card aria-label={`${stepNames[step]}: ${chosen}`} onPress={() => openAt(step)}>
      <Row gap={4}>
        <Text variant="label" color="muted">
          {stepNames[step]}
        </Text>
        <Text flex variant="label" align="right" numberOfLines={1}>
          {chosen}
        </Text>
      </Row>
    </Card>
  );
}
