import { useState } from "react";
import { Button } from "../../ui/button";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

const shortText = { characters: 420, lines: 7 };

export function LongText({ text }: { text: string }) {
  const [isOpen, setOpen] = useState(false);
  const isLong = text.length > shortText.characters || text.split("\n").length > shortText.lines;
  const isCut = isLong && !isOpen;
  return (
    <Stack>
      <Text selectable numberOfLines={isCut ? shortText.lines : undefined}>
        {/* A cut at a blank line would leave its ellipsis there alone. */}
        {isCut ? text.replace(/\n{2,}/g, "\n") : text}
      </Text>
      {isLong && (
        <Button
          small
          variant="link"
          aria-expanded={isOpen}
          label={isOpen ? "Show less" : "Show more"}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </Stack>
  );
}
