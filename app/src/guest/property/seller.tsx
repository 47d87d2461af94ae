import { getSeller } from "@amrai/core/contract/owner-tax";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { Text } from "../../ui/text";

export function Seller({ id }: { id: string }) {
  const seller = useApiQuery(getSeller, { params: { id } }).data?.seller;
  return (
    seller && (
      <Text selectable variant="small" color="muted">
        {t("Sold by {name}, GSTIN {gstin}", { name: seller.name, gstin: seller.gstin })}
      </Text>
    )
  );
}
