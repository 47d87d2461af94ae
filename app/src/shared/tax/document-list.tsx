import type {
  getCaseInvoice,
  getHostInvoice,
  getInvoice,
  ListedDocument,
} from "@amrai/core/contract/invoices";
import { dateInIndia } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { documentNames, supplyNames } from "@amrai/core/tax/documents";
import { t } from "@amrai/core/translate";
import Download from "lucide-react-native/icons/download";
import { useDownload } from "../../api/download";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { formatDay } from "../../ui/dates";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { space } from "../../ui/theme";

interface Source {
  route: typeof getInvoice | typeof getHostInvoice | typeof getCaseInvoice;
  bookingId: string;
}

export function DocumentList({ documents, ...source }: Source & { documents: ListedDocument[] }) {
  return (
    <Card padding={1} style={{ paddingHorizontal: space(4) }}>
      <Divided>
        {documents.map((document) => (
          <DocumentRow key={document.id} {...source} document={document} />
        ))}
      </Divided>
    </Card>
  );
}

function DocumentRow({ route, bookingId, document }: Source & { document: ListedDocument }) {
  const { id, kind, supply, number, total, issuedAt } = document;
  const { download, isPending } = useDownload(route);
  const save = () =>
    download({
      params: { id: bookingId, documentId: id },
      fileName: `amrai-${number.replace(/\//g, "-")}.pdf`,
    });
  return (
    <ListRow
      title={supply ? `${documentNames[kind]} · ${supplyNames[supply]}` : documentNames[kind]}
      subtitle={`${formatRupees(total)} · ${formatDay(dateInIndia(new Date(issuedAt)))}\n${number}`}
      trailing={
        <Button
          small
          variant="soft"
          icon={Download}
          label={t("PDF")}
          aria-label={t("Save {number} as PDF", { number })}
          busy={isPending}
          onPress={save}
        />
      }
    />
  );
}
