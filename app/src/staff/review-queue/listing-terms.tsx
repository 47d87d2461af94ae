import type { Listing } from "@amrai/core/contract/listings";
import { Card } from "../../ui/card";
import { DetailRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { describeTerms } from "./describe-terms";

export function ListingTerms({ listing }: { listing: Listing }) {
  const { facts, passages } = describeTerms(listing);
  return (
    <>
      <Section title="Rooms and prices">
        <Card>
          {Object.entries(facts).map(([label, value]) => (
            <DetailRow key={label} {...{ label, value }} />
          ))}
        </Card>
      </Section>
      {Object.entries(passages)
        .filter(([, text]) => text !== "")
        .map(([title, text]) => (
          <Section key={title} title={title} gap={1.5}>
            {text.split(/\n+/).map((line, index) => (
              <Text key={index} selectable>
                {line}
              </Text>
            ))}
          </Section>
        ))}
    </>
  );
}
