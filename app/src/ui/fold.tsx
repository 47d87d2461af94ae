import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import type { ReactNode } from "react";
import { Icon } from "./icon";
import { Section } from "./section";
import { Stack } from "./stack";
import { touchSize } from "./theme";
import { Touchable } from "./touchable";

interface FoldProps {
  title: string;
  gist?: string;
  /** For one that already holds a choice, which must not be hidden. */
  startsOpen?: boolean;
  children: ReactNode;
}

/** A section that shows only its gist, and draws nothing more, until it is opened. */
export function Fold(props: FoldProps) {
  const [isOpen, setOpen] = useState(props.startsOpen ?? false);
  const chevron = <Icon icon={isOpen ? ChevronUp : ChevronDown} color="muted" />;
  return (
    <Stack gap={4}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={{ minHeight: touchSize, justifyContent: "center" }}
      >
        <Section title={props.title} hint={props.gist} action={chevron} />
      </Touchable>
      {isOpen && props.children}
    </Stack>
  );
}
