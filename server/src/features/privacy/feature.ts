import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { resealing } from "../../platform/reseal";
import { deleteAccount } from "./delete-account";
import { downloadData } from "./download-data";
import { eraseKeptBankDetails } from "./kept-bank-details";
import { eraseKeptEmails } from "./kept-emails";
import { repeatLostDeletions } from "./lost-deletions";

export const privacy: Feature = {
  routes: [
    serve(downloadMyData, (deps, { viewer }) => downloadData(deps, viewer.id)),
    serve(deleteMe, (deps, { viewer }) => deleteAccount(deps, viewer.id)),
  ],
  sweeps: { repeatLostDeletions, eraseKeptEmails, eraseKeptBankDetails },
  reseal: resealing({ table: "keptEmails", column: "sealedEmail", key: "userId" }),
};
