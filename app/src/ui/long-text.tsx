import { t } from "@amrai/core/translate";
import { useState } from "react";
import { Button } from "./button";
import { Stack } from "./stack";
import { Text } from "./text";
import { useIsWide } from "./theme";

export function LongText({ text, linesShown = 7 }: { text: string; linesShown?: number }) {
  const [isOpen, setOpen] = useState(false);
  const charactersShown = linesShown * (useIsWide() ? 100 : 60);
  const isLong = text.length > charactersShown || text.split("\n").length > linesShown;
  const isCut = isLong && !isOpen;
  return (
    <Stack>
      <Text selectable numberOfLines={isCut ? linesShown : undefined}>
        {/* A cut at a blank line would leave its ellipsis there alone. */}
        {isCut ? text.replace(/\n{2,}/g, "\n") : text}
      </Text>
      {isLong && (
        <Button
          small
          variant="link"
          aria-expanded={isOpen}
          label={isOpen ? t("Show less") : t("Show more")}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </Stack>
  );
}
