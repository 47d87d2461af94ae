import {
  approveKyc,
  getIdDocument,
  getKycCase,
  idKindNames,
  rejectKyc,
} from "@amrai/core/contract/kyc";
import type * as api from "@amrai/core/contract/kyc";
import { ownCaseMessage } from "@amrai/core/contract/staff";
import { formatPhone } from "@amrai/core/phone";
import { useApiQuery } from "../../api/queries";
import { useUser } from "../../api/session";
import { BankRows } from "../../shared/kyc/bank-rows";
import { Card } from "../../ui/card";
import { DetailRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { QueryView } from "../../ui/query-view";
import { ScrollBody } from "../../ui/screen";
import { Section } from "../../ui/section";
import { DecisionBar } from "./decision-bar";
import type { CaseProps } from "./decision-bar";
import { EmailRow } from "./email-row";
import { PrivateDocument } from "./private-document";
import { watching } from "./queries";

const routes = { approve: approveKyc, reject: rejectKyc };
const commonReasons = [
  "The ID photo is not readable.",
  "The names don't match.",
  "Use a masked Aadhaar.",
];

export function KycCase(props: CaseProps) {
  const query = useApiQuery(getKycCase, { params: { id: props.id } }, { ...watching, gcTime: 0 });
  const kyc = query.data;
  if (useUser()?.id === props.id) {
    return (
      <ScrollBody>
        <Notice message={ownCaseMessage} />
      </ScrollBody>
    );
  }
  return (
    <>
      <ScrollBody>
        <QueryView query={query}>{(loaded) => <Details kyc={loaded} />}</QueryView>
      </ScrollBody>
      {kyc && (
        <DecisionBar
          {...props}
          {...{ routes, commonReasons }}
          version={kyc.version}
          isWaiting={kyc.status === "pending"}
        />
      )}
    </>
  );
}

function Details({ kyc }: { kyc: api.KycCase }) {
  return (
    <>
      {kyc.reason !== null && (
        <Notice
          tone="warning"
          title={kyc.status === "rejected" ? "Rejected" : "Rejected last time"}
          message={kyc.reason}
        />
      )}
      <Section
        title="Identity"
        hint={
          kyc.identityVerified
            ? "Verified before. The new account's holder should match the legal name."
            : "The names on the ID and the bank account should match."
        }
      >
        <Card>
          <DetailRow label="Legal name" value={kyc.legalName} />
          <DetailRow label="PAN" value={kyc.pan} />
          <DetailRow label="Profile name" value={kyc.name} />
          <EmailRow email={kyc.email} />
          <DetailRow label="Phone" value={kyc.phone ? formatPhone(kyc.phone) : "None"} />
        </Card>
      </Section>
      <Section title={idKindNames[kyc.idKind]} hint="Each opening is logged.">
        <PrivateDocument
          route={getIdDocument}
          label="Show ID photo"
          key={kyc.version}
          id={kyc.id}
        />
      </Section>
      <Section title={kyc.formerBank ? "New bank account" : "Bank account"}>
        <Card>
          <BankRows bank={kyc} />
        </Card>
      </Section>
      {kyc.formerBank && (
        <Section title="Account verified before">
          <Card tone="neutral">
            <BankRows bank={kyc.formerBank} />
          </Card>
        </Section>
      )}
    </>
  );
}
