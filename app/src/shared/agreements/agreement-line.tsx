import { agreements } from "@amrai/core/agreements";
import type { Agreement } from "@amrai/core/agreements";
import { t, translated } from "@amrai/core/translate";
import { useNav } from "../../navigation/use-nav";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space, touchSize } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

const leadIns = translated(() => ({
  signIn: t("By signing in, you agree to our"),
  pay: t("By paying, you agree to our"),
}));

/** Stands beside the button that accepts these agreements, and links to each. */
export function AgreementLine({ doing, to }: { doing: keyof typeof leadIns; to: Agreement[] }) {
  if (to.length === 0) return null;
  return (
    <Stack align="center">
      <Text variant="small" color="muted" align="center" style={{ marginBottom: -space(2.5) }}>
        {leadIns[doing]}
      </Text>
      <PageLinks centred pages={to.map((kind) => agreements[kind])} />
    </Stack>
  );
}

export function PageLinks(props: { pages: { name: string; path: string }[]; centred?: boolean }) {
  const nav = useNav();
  return (
    <Row wrap justify={props.centred ? "center" : undefined} style={{ columnGap: space(4) }}>
      {props.pages.map(({ name, path }) => (
        <Touchable
          key={path}
          {...nav.linkTo(path)}
          style={{ minHeight: touchSize, minWidth: touchSize, justifyContent: "center" }}
        >
          <Text
            variant="small"
            weight="medium"
            color="primary"
            style={{ textDecorationLine: "underline" }}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
