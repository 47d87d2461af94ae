import { previewProperty } from "@amrai/core/contract/property-page";
import { useApiQuery } from "../../api/queries";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { PropertyPreview } from "../property/property-preview";

export function PreviewScreen({ id }: { id: string }) {
  return (
    <Screen title="Preview" subtitle="As guests will see it">
      <QueryView query={useApiQuery(previewProperty, { params: { id } })}>
        {(property) => <PropertyPreview property={property} />}
      </QueryView>
    </Screen>
  );
}
