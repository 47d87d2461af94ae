import { t } from "@amrai/core/translate";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../api/language";
import { startFirstRead } from "../navigation/first-reads";
import { addressOfScreen } from "../navigation/linking";
import type { ScreenName } from "../navigation/params";
import { tabs } from "../navigation/tabs";
import type { Mode, Tab } from "../navigation/tabs";
import { useUnreadCount, useUnreadThreads } from "../shared/use-unread-count";
import { Icon } from "../ui/icon";
import { CountBadge } from "../ui/pill";
import { Row } from "../ui/stack";
import { Text } from "../ui/text";
import { gutter, radius, space, touchSize, useColors, useIsWide, widths } from "../ui/theme";
import { Touchable } from "../ui/touchable";
import { Wordmark } from "../ui/wordmark";

export function TabBar({ mode, state, navigation, insets }: BottomTabBarProps & { mode: Mode }) {
  const open = useCallback(
    (tab: ScreenName) => {
      startFirstRead(tab);
      navigation.navigate<string>(tab, undefined, { merge: true });
    },
    [navigation],
  );
  return (
    <NavigationBar {...{ mode, insets }} selected={state.routes[state.index]?.name} onOpen={open} />
  );
}

interface NavigationBarProps extends Pick<BottomTabBarProps, "insets"> {
  mode: Mode;
  /** Over any other screen than a tab none is selected, and they are plain links. */
  selected?: string;
  onOpen: (tab: ScreenName) => void;
}

/** Along the bottom on a phone, and along the top beside the name on a desktop. */
export function NavigationBar({ mode, insets, selected, onOpen }: NavigationBarProps) {
  const [home] = tabs[mode];
  const colors = useColors();
  const isWide = useIsWide();
  // A host's tabs have no inbox, so the dashboard, which leads to it, shows who waits for an answer.
  const unread: Partial<Record<Tab["name"], number>> = {
    Inbox: useUnreadCount(),
    Dashboard: useUnreadThreads(),
  };
  const edge = isWide
    ? { borderBottomWidth: 1, paddingTop: insets.top }
    : { borderTopWidth: 1, paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      style={[edge, { borderColor: colors.border, backgroundColor: colors.surface }]}
    >
      <Row justify="space-between" style={isWide && styles.wideBar}>
        {isWide && (
          <Touchable href="/" onPress={() => onOpen(home.name)} style={styles.logo}>
            <Wordmark />
          </Touchable>
        )}
        <Row
          {...(selected && { role: "tablist", "aria-label": t("Main") })}
          flex={!isWide}
          gap={isWide ? 1 : 0}
        >
          {tabs[mode].map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              unread={unread[tab.name] ?? 0}
              selected={selected ? selected === tab.name : undefined}
              onOpen={onOpen}
            />
          ))}
        </Row>
      </Row>
    </View>
  );
}

const TabButton = memo(function TabButton(props: {
  tab: Tab;
  unread: number;
  selected?: boolean;
  onOpen: (tab: ScreenName) => void;
}) {
  const { tab, unread, selected, onOpen } = props;
  useLanguage();
  const colors = useColors();
  const isWide = useIsWide();
  const ink = selected ? "primary" : "muted";
  const glow = selected && { backgroundColor: colors.primarySoft };
  return (
    <Touchable
      role={selected === undefined ? "link" : "tab"}
      href={addressOfScreen(tab.name)}
      onPressIn={() => startFirstRead(tab.name)}
      aria-label={
        unread > 0 ? `${tab.label}, ${t("{count} unread", { count: unread })}` : tab.label
      }
      aria-selected={selected}
      onPress={() => onOpen(tab.name)}
      style={isWide ? [styles.wideTab, glow] : styles.tab}
    >
      <View style={!isWide && [styles.icon, glow]}>
        <Icon icon={tab.icon} size={isWide ? 20 : 22} color={ink} />
      </View>
      <Text
        variant={isWide ? "label" : "caption"}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {tab.label}
      </Text>
      <CountBadge count={unread} style={!isWide && styles.badge} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: space(2), paddingBottom: space(1.5) },
  icon: { paddingHorizontal: space(4), paddingVertical: space(1), borderRadius: radius.round },
  badge: { position: "absolute", top: space(1), left: "54%" },
  logo: { minHeight: touchSize, justifyContent: "center" },
  wideBar: {
    width: "100%",
    maxWidth: widths.wide,
    alignSelf: "center",
    paddingHorizontal: gutter,
    paddingVertical: space(2.5),
  },
  wideTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: space(2),
    minHeight: touchSize,
    paddingHorizontal: space(4),
    borderRadius: radius.round,
  },
});
