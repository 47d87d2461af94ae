import { getSeller } from "@amrai/core/contract/owner-tax";
import { useApiQuery } from "../../api/queries";
import { Text } from "../../ui/text";

export function Seller({ id }: { id: string }) {
  const seller = useApiQuery(getSeller, { params: { id } }).data?.seller;
  return (
    seller && (
      <Text
        selectable
        variant="small"
        color="muted"
      >{`Sold by ${seller.name}, GSTIN ${seller.gstin}`}</Text>
    )
  );
}
