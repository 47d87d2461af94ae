import type { Property } from "@amrai/core/contract/property-page";
import { t } from "@amrai/core/translate";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useState } from "react";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnline } from "../../api/online";
import { useNav } from "../../navigation/use-nav";
import { Gallery } from "../../shared/photos/gallery";
import { AsideCard } from "../../ui/aside";
import { IconButton } from "../../ui/button";
import { Column } from "../../ui/column";
import { Screen } from "../../ui/screen";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space, useColors } from "../../ui/theme";

interface LayoutProps {
  property: Property;
  /** Share and the heart. */
  actions: ReactNode;
  /** The price and the way to book. */
  booking: ReactNode;
  children: ReactNode;
}

const overlap = space(6);
const headerHeight = 60;

/** Photos run under the status bar, and the header turns solid once they have scrolled away. */
export function PhoneLayout({ property, actions, booking, children }: LayoutProps) {
  const nav = useNav();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The offline banner takes the status bar's place while it shows.
  const top = useOnline() ? insets.top : 0;
  const [pageTop, setPageTop] = useState(Infinity);
  const [isPastPhotos, setPastPhotos] = useState(false);
  const paper = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <Screen bleed scroll={false} footer={booking}>
      <Row style={[styles.header, { paddingTop: top }, isPastPhotos && [styles.solid, paper]]}>
        <IconButton variant="floating" icon={ArrowLeft} label={t("Back")} onPress={nav.back} />
        <Stack flex justify="center" style={styles.title}>
          {isPastPhotos && (
            <Text variant="strong" numberOfLines={1}>
              {property.name}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastPhotos(nativeEvent.contentOffset.y > pageTop - top - headerHeight)
        }
      >
        <Gallery photos={property.photos} />
        <Stack
          onLayout={({ nativeEvent }) => setPageTop(nativeEvent.layout.y || pageTop)}
          style={[styles.page, paper]}
        >
          <Column>{children}</Column>
        </Stack>
      </ScrollView>
    </Screen>
  );
}

export function WideLayout({ property, actions, booking, children }: LayoutProps) {
  return (
    <Screen width="wide" title={property.town} actions={actions}>
      <Gallery mosaic photos={property.photos} />
      <Row gap={16} align="flex-start">
        <Stack flex>{children}</Stack>
        <AsideCard>{booking}</AsideCard>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space(3),
    pointerEvents: "box-none",
  },
  solid: { borderBottomWidth: 1, pointerEvents: "auto" },
  title: { minHeight: headerHeight, paddingHorizontal: space(2), pointerEvents: "none" },
  page: {
    marginTop: -overlap,
    paddingTop: space(6),
    paddingBottom: space(8),
    borderTopLeftRadius: overlap,
    borderTopRightRadius: overlap,
  },
});
