import { agreements } from "@amrai/core/agreements";
import { getCompany } from "@amrai/core/contract/agreements";
import { hourMs } from "@amrai/core/dates";
import { contactFacts } from "@amrai/core/pages/contact";
import type { Block, Contact } from "@amrai/core/pages/page";
import { publicPages } from "@amrai/core/pages/public-pages";
import { t, translated } from "@amrai/core/translate";
import { formatDate } from "@amrai/core/wording";
import { useRoute } from "@react-navigation/native";
import { useApiQuery } from "../../api/queries";
import type { ScreenName } from "../../navigation/params";
import { screens } from "../../navigation/screens";
import { useNav } from "../../navigation/use-nav";
import { PageLinks } from "../../shared/agreements/agreement-line";
import { AgreementPrompt } from "../../shared/agreements/agreement-prompt";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Divided } from "../../ui/divider";
import { DetailRow, ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { openOutside } from "../../ui/share";
import { Skeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";

const everyPage = translated(() =>
  Object.entries(publicPages).map(([path, { title }]) => ({ path, name: title })),
);

/** Draws the page that has this screen's address. */
export function PublicPageScreen() {
  const { path } = screens[useRoute().name as ScreenName];
  const page = publicPages[`/${path}` as keyof typeof publicPages];
  const edition = page.agreement && agreements[page.agreement];
  return (
    <Screen title={page.title}>
      <Stack gap={2}>
        <Text weight="medium">{page.summary}</Text>
        {edition && (
          <Text variant="small" color="muted">
            {t("Version {version} · {date}", {
              version: edition.version,
              date: formatDate(edition.since),
            })}
          </Text>
        )}
      </Stack>
      {page.sections.map(({ heading, blocks }) => (
        <Section key={heading} title={heading} gap={2}>
          {blocks.map((block, index) => (
            <PageBlock key={index} block={block} />
          ))}
        </Section>
      ))}
      {page.agreement && edition?.path === `/${path}` && (
        <AgreementPrompt about={[page.agreement]} />
      )}
      <Section title={t("More about Amrai")} gap={0}>
        <PageLinks pages={everyPage.filter(({ name }) => name !== page.title)} />
      </Section>
    </Screen>
  );
}

function PageBlock({ block }: { block: Block }) {
  const nav = useNav();
  if (typeof block === "string") return <Text selectable>{block}</Text>;
  switch (block.kind) {
    case "list":
      return (
        <Stack role="list" gap={2}>
          {block.items.map((item, index) => (
            <Row key={item} role="listitem" gap={2} align="flex-start">
              <Text aria-hidden color="primary" weight="bold" style={{ minWidth: space(3) }}>
                {block.numbered ? `${index + 1}.` : "•"}
              </Text>
              <Text flex selectable>
                {item}
              </Text>
            </Row>
          ))}
        </Stack>
      );
    case "card":
      return (
        <Card gap={2}>
          <Text variant="strong" color="primary">
            {block.title}
          </Text>
          {block.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      );
    case "figures":
      return (
        <Card gap={2}>
          {block.rows.map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
        </Card>
      );
    case "link":
      return <Button small variant="link" label={block.label} {...nav.linkTo(block.path)} />;
    case "contact":
      return <ContactCard of={block.of} />;
  }
}

function ContactCard({ of }: { of: Contact }) {
  const { data, error, refetch } = useApiQuery(
    getCompany,
    {},
    { keepOffline: true, staleTime: hourMs },
  );
  if (!data && !error) return <Skeleton height={120} corner="large" />;
  if (!data) {
    return (
      <Notice tone="neutral" title={t("These details didn't load")} message={error.message}>
        <Button small variant="link" label={t("Try again")} onPress={refetch} />
      </Notice>
    );
  }
  return (
    <Card gap={0} style={{ paddingVertical: space(1) }}>
      <Divided>
        {contactFacts(data, of).map(({ label, value, href }) => (
          <ListRow
            key={label}
            title={value}
            subtitle={label}
            onPress={href ? () => openOutside(href) : undefined}
          />
        ))}
      </Divided>
    </Card>
  );
}
