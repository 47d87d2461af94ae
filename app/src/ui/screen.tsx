import { t } from "@amrai/core/translate";
import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { createContext, use } from "react";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnline } from "../api/online";
import { useBack } from "./back";
import { IconButton } from "./button";
import { Column, ColumnWidth } from "./column";
import { Icon } from "./icon";
import { usePullToRefresh } from "./pull-to-refresh";
import { Scroller } from "./scroller";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { space, useColors, widths } from "./theme";

interface HeaderProps {
  /** Without one there is no header, and the screen draws its own top. */
  title?: string;
  subtitle?: string;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** Takes the place of leaving, for the header's arrow, Android's Back and the iOS swipe. */
  onBack?: () => void;
}

interface ScreenProps extends HeaderProps {
  /** Stays under the header while the body scrolls: segments, a search bar. */
  top?: ReactNode;
  /** The screen's main action, in a bar at the bottom. */
  footer?: ReactNode;
  width?: keyof typeof widths;
  /** False hands the whole body, unpadded, to a list, a map or two panes. */
  scroll?: boolean;
  /** The body reaches the screen's edges and runs under the status bar, for a photo on top. */
  bleed?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** What follows the last of a screen's content: the site's footer, where the shell gives one. */
export const PageEnd = createContext<ReactNode>(null);

const barPadding = space(3);

export function Screen(props: ScreenProps) {
  const { top, footer, width = "readable", scroll = true, bleed, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTab = use(TabBarLayoutContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const frame = {
    backgroundColor: colors.background,
    paddingTop: bleed ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ColumnWidth value={width}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        // The keyboard covers the home bar, so the room that is kept for that goes under it too.
        keyboardVerticalOffset={-Math.max(0, bottomInset - barPadding)}
        style={[styles.fill, frame]}
      >
        <OfflineBanner topInset={bleed ? insets.top : 0} />
        {props.title !== undefined && <Header {...props} isTab={isTab} />}
        {top ? <Column style={styles.top}>{top}</Column> : null}
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
          {scroll ? <ScrollBody {...props} /> : children}
        </View>
        {footer ? <ActionBar bottomInset={bottomInset}>{footer}</ActionBar> : null}
      </KeyboardAvoidingView>
    </ColumnWidth>
  );
}

/** A padded column that scrolls: the body of a screen, or of one pane. */
export function ScrollBody(props: Pick<ScreenProps, "bleed" | "onRefresh" | "children">) {
  const end = use(PageEnd);
  return (
    <Scroller
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(props.onRefresh)}
      style={styles.scroller}
      contentContainerStyle={styles.grow}
    >
      <Column style={[styles.body, props.bleed && styles.bleed]}>{props.children}</Column>
      {end ? <Column style={styles.end}>{end}</Column> : null}
    </Scroller>
  );
}

export function ActionBar(props: { bottomInset?: number; children: ReactNode }) {
  const colors = useColors();
  const look = {
    paddingBottom: Math.max(barPadding, props.bottomInset ?? 0),
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <View style={[styles.bar, look]}>
      <Column gap={2}>{props.children}</Column>
    </View>
  );
}

function Header({ title, subtitle, actions, onBack, isTab }: HeaderProps & { isTab: boolean }) {
  const navigation = useNavigation();
  useBack(onBack);
  const isLarge = isTab && !onBack;
  return (
    <Column>
      <Row gap={1} style={isLarge ? styles.largeHeader : styles.header}>
        {!isLarge && (
          <IconButton
            icon={ArrowLeft}
            label={t("Back")}
            onPress={onBack ?? (() => navigation.goBack())}
            style={styles.back}
          />
        )}
        <Stack flex>
          <Text variant={isLarge ? "display" : "heading"} aria-level={1} numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions ? <Row style={styles.actions}>{actions}</Row> : null}
      </Row>
    </Column>
  );
}

function OfflineBanner({ topInset }: { topInset: number }) {
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <Row
      role="status"
      gap={2}
      padding={2}
      justify="center"
      style={{ paddingTop: topInset + space(2), backgroundColor: colors.warningSoft }}
    >
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="small" weight="medium" color="warning">
        {t("You're offline. Saved pages still open.")}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  scroller: { outlineOffset: -2 },
  header: { minHeight: 60, paddingVertical: space(2) },
  largeHeader: { minHeight: 72, paddingTop: space(4), paddingBottom: space(2) },
  back: { marginLeft: -space(3) },
  actions: { marginRight: -space(2) },
  top: { gap: space(2), paddingBottom: space(2) },
  body: { flexGrow: 1, gap: space(6), paddingTop: space(2), paddingBottom: space(8) },
  end: { maxWidth: widths.wide, paddingBottom: space(8) },
  bleed: { paddingTop: 0, paddingHorizontal: 0 },
  bar: { paddingTop: barPadding, borderTopWidth: 1 },
});
