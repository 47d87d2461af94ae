import { wizardStepNames, wizardSteps } from "@amrai/core/listing-fields";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { Button } from "../../../ui/button";
import type { ButtonProps } from "../../../ui/button";
import { ProgressBar } from "../../../ui/progress-bar";
import { Screen } from "../../../ui/screen";
import { Stack } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import type { Wizard } from "./use-wizard";

export interface StepWords {
  question: string;
  advice: string;
}

interface StepScreenProps extends StepWords {
  wizard: Wizard;
  footer: ReactNode;
  exit: Pick<ButtonProps, "onPress" | "busy">;
  children?: ReactNode;
}

export function StepScreen({ wizard, question, advice, footer, exit, children }: StepScreenProps) {
  const progress = t("Step {number} of {count}", {
    number: wizard.number,
    count: wizardSteps.length,
  });
  const header = wizard.isGuided
    ? {
        title: progress,
        actions: <Button small variant="quiet" label={t("Save and exit")} {...exit} />,
        top: <ProgressBar label={progress} value={wizard.number / wizardSteps.length} />,
      }
    : { title: wizardStepNames[wizard.step] };
  return (
    <Screen {...header} onBack={wizard.back} footer={footer}>
      <Stack gap={1}>
        {wizard.isGuided && (
          <Text variant="title" aria-level={2}>
            {question}
          </Text>
        )}
        <Text color="muted">{advice}</Text>
      </Stack>
      <Stack gap={5}>{children}</Stack>
    </Screen>
  );
}
