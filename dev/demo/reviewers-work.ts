import { sendReport } from "@amrai/core/contract/reports";
import { newcomers } from "./farms/newcomers";
import { applyToHost, submitFarm } from "./open-listings";
import type { Story } from "./story";

/** Gives reviewer@example.com a KYC, two listings and a report to decide. */
export async function giveReviewerWork({ applicant, hosts, place }: Story) {
  await applyToHost(applicant);
  await Promise.all(
    newcomers.map((farm, index) => submitFarm(hosts[index * 2] ?? applicant, farm)),
  );
  const reason = "It says five minutes on foot to the beach, but that path has been closed.";
  await applicant.call(sendReport, { body: { propertyId: place("Naral Wadi").id, reason } });
}
