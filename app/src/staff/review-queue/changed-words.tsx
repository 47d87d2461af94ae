import { diffArrays } from "diff/lib/diff/array.js";
import { Text } from "../../ui/text";
import { useColors } from "../../ui/theme";

/** The old words and the new, each with what differs marked, so that one changed digit stands out. */
export function ChangedWords({ before, after }: Record<"before" | "after", string>) {
  const colors = useColors();
  // The library's own `diffWords` knows only Latin letters, and would cut Hindi words apart.
  const runs = diffArrays(before.split(/(\s+)/), after.split(/(\s+)/));
  const marks = {
    removed: { backgroundColor: colors.dangerSoft, textDecorationLine: "line-through" },
    added: { backgroundColor: colors.primarySoft, textDecorationLine: "underline" },
  } as const;
  const marking = (side: keyof typeof marks) =>
    runs.map((run, index) => {
      const words = run.value.join("");
      if (!run[side]) return run.added || run.removed ? null : words;
      return (
        <Text
          key={index}
          weight="medium"
          color={side === "added" ? "primary" : "danger"}
          style={marks[side]}
        >
          {words}
        </Text>
      );
    });
  return (
    <>
      <Text color="muted">Was: {before === "" ? "nothing" : marking("removed")}</Text>
      <Text selectable>Now: {after === "" ? "nothing" : marking("added")}</Text>
    </>
  );
}
