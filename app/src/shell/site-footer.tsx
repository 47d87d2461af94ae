import { footerLinks } from "@amrai/core/pages/site";
import { t } from "@amrai/core/translate";
import { StyleSheet } from "react-native";
import { useCityLinks } from "../guest/explore/queries";
import { useNav } from "../navigation/use-nav";
import { Divider } from "../ui/divider";
import { Row, Stack } from "../ui/stack";
import { Text } from "../ui/text";
import { touchSize } from "../ui/theme";
import { Touchable } from "../ui/touchable";

export function SiteFooter() {
  const nav = useNav();
  return (
    <Stack role="navigation" aria-label={t("More from Amrai")} gap={8}>
      <Divider />
      <Row gap={6} align="flex-start">
        {footerLinks(useCityLinks()).map(({ heading, links }) => (
          <Stack key={heading} flex align="flex-start">
            <Text variant="strong">{heading}</Text>
            {links.map(({ name, path }) => (
              <Touchable key={path} {...nav.linkTo(path)} style={styles.link}>
                <Text variant="small" color="muted">
                  {name}
                </Text>
              </Touchable>
            ))}
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: touchSize, minHeight: touchSize, justifyContent: "center" },
});
