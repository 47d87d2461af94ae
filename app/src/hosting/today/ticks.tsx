import { getToday, setTick, ticks } from "@amrai/core/contract/diary";
import type { DiaryStay, Tick } from "@amrai/core/contract/diary";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useApiMutation } from "../../api/queries";
import { tickNames } from "../../shared/booking/tick-names";
import { formatInstant } from "../../ui/dates";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, space, useColors } from "../../ui/theme";
import { TickBox } from "../../ui/toggles";
import { Touchable } from "../../ui/touchable";

export function Ticks({ stay }: { stay: DiaryStay }) {
  return (
    <Stack gap={2}>
      {ticks.map((tick) => (
        <TickRow key={tick} stay={stay} tick={tick} />
      ))}
    </Stack>
  );
}

/** It shows as ticked only once the server has it, so that no signal can't pass for done. */
function TickRow({ stay, tick }: { stay: DiaryStay; tick: Tick }) {
  const colors = useColors();
  const save = useApiMutation(setTick, { refreshes: [getToday] });
  const made = stay.ticks?.find((each) => each.tick === tick);
  const isDone = made !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-label={tickNames[tick]}
      aria-checked={isDone}
      disabled={save.isPending}
      onPress={() => save.mutate({ params: { id: stay.id, tick }, body: { done: !isDone } })}
      style={[styles.row, { backgroundColor: isDone ? colors.primarySoft : colors.sunken }]}
    >
      {save.isPending ? (
        <ActivityIndicator aria-hidden size={24} color={colors.primary} />
      ) : (
        <TickBox ticked={isDone} />
      )}
      <Stack flex>
        <Text variant="large">{tickNames[tick]}</Text>
        {made && <Text variant="small">{`${made.by} · ${formatInstant(made.at)}`}</Text>}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space(4),
    minHeight: 64,
    paddingHorizontal: space(4),
    paddingVertical: space(1.5),
    borderRadius: radius.medium,
  },
});
