import { previewProperty } from "@amrai/core/contract/property-page";
import type { Property } from "@amrai/core/contract/property-page";
import { formatRupees } from "@amrai/core/money";
import { fromPrice } from "@amrai/core/search";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { Gallery } from "../../shared/photos/gallery";
import { PropertyDetails } from "../../shared/property/property-details";
import { Button } from "../../ui/button";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";
import { titleOf } from "./title";

/** A listing as guests will see it, without the means to book it. */
export function PreviewScreen({ id }: { id: string }) {
  const query = useApiQuery(previewProperty, { params: { id } });
  const footer = query.data && <PriceBar property={query.data} />;
  return (
    <Screen title={t("Preview")} subtitle={t("As guests will see it")} footer={footer}>
      <QueryView query={query}>
        {(property) => (
          <Stack gap={5}>
            <Stack style={{ overflow: "hidden", borderRadius: radius.large }}>
              <Gallery photos={property.photos} />
            </Stack>
            <PropertyDetails property={{ ...property, name: titleOf(property) }} />
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}

function PriceBar({ property }: { property: Property }) {
  const nav = useNav();
  const price = fromPrice(property);
  return (
    <Row gap={3}>
      <Text flex variant="strong">
        {price > 0
          ? t("From {amount} a night", { amount: formatRupees(price) })
          : t("No price yet")}
      </Text>
      <Button label={t("Done")} onPress={nav.back} />
    </Row>
  );
}
