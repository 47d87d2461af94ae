import { t } from "@amrai/core/translate";
import { Image } from "expo-image";
import Languages from "lucide-react-native/icons/languages";
import { createContext, use } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import golden from "../../../assets/welcome-golden.jpg";
import night from "../../../assets/welcome-night.jpg";
import { LanguagePicker } from "../../shared/language-picker";
import { Icon } from "../../ui/icon";
import { Screen } from "../../ui/screen";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import {
  gutter,
  radius,
  shadows,
  space,
  touchSize,
  useColors,
  useIsDark,
  useIsWide,
  widths,
} from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { Wordmark } from "../../ui/wordmark";

interface WelcomeFrameProps {
  /** The way out of this step, which floats on the picture. */
  exit?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** What a desktop shows on the picture and under it. The shell hands it in from the guest's side. */
export const BesideSignIn = createContext<{ search: ReactNode; places: ReactNode } | undefined>(
  undefined,
);

/** The picture takes whatever room the step leaves: above it on a phone, beside it on a desktop. */
export function WelcomeFrame({ exit, children }: WelcomeFrameProps) {
  const colors = useColors();
  const isWide = useIsWide();
  const offered = use(BesideSignIn);
  const beside = isWide ? offered : undefined;
  const paddingTop = useSafeAreaInsets().top + space(4);
  const floating = [styles.floating, { backgroundColor: colors.surface }];
  return (
    <Screen bleed width="full">
      <Stack style={[styles.grow, isWide && styles.sideBySide]}>
        <Stack gap={4} flex={isWide} style={styles.grow}>
          <Stack
            style={[
              styles.picture,
              isWide && styles.widePicture,
              { backgroundColor: colors.sunken },
            ]}
          >
            <Image
              source={useIsDark() ? night : golden}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
            <Row wrap gap={2} padding={4} style={{ paddingTop }}>
              <Stack style={[floating, styles.wordmark]}>
                <Wordmark size={20} />
              </Stack>
              <LanguagePicker>
                {(open) => (
                  <Touchable
                    aria-label={t("Language")}
                    onPress={open}
                    style={[floating, styles.round]}
                  >
                    <Icon icon={Languages} size={20} />
                  </Touchable>
                )}
              </LanguagePicker>
              {exit && (
                <Touchable onPress={exit.onPress} style={floating}>
                  <Text variant="label">{exit.label}</Text>
                </Touchable>
              )}
            </Row>
            {beside && <Stack padding={4}>{beside.search}</Stack>}
          </Stack>
          {beside?.places}
        </Stack>
        <Stack
          style={[
            isWide ? styles.widePanel : styles.panel,
            beside && styles.besidePlaces,
            { backgroundColor: colors.background },
          ]}
        >
          <Stack gap={5} style={styles.step}>
            {children}
          </Stack>
        </Stack>
      </Stack>
    </Screen>
  );
}

export function StepHeading({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap={1.5}>
      <Text variant="display">{title}</Text>
      <Text color="muted">{children}</Text>
    </Stack>
  );
}

const corner = space(7);

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  sideBySide: {
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: 1440,
    paddingTop: space(8),
    paddingLeft: space(8),
  },
  picture: { flexGrow: 1, minHeight: 160 },
  widePicture: {
    minHeight: 260,
    justifyContent: "space-between",
    overflow: "hidden",
    borderRadius: corner,
  },
  panel: {
    marginTop: -corner,
    paddingTop: corner,
    paddingHorizontal: gutter,
    borderTopLeftRadius: corner,
    borderTopRightRadius: corner,
  },
  widePanel: { width: widths.narrow, justifyContent: "center", paddingHorizontal: space(14) },
  besidePlaces: { justifyContent: "flex-start", paddingTop: space(16) },
  step: { width: "100%", maxWidth: widths.narrow, alignSelf: "center" },
  wordmark: { marginRight: "auto" },
  round: { paddingHorizontal: space(3) },
  floating: {
    minHeight: touchSize,
    justifyContent: "center",
    paddingHorizontal: space(4),
    borderRadius: radius.round,
    boxShadow: shadows.raised,
  },
});
