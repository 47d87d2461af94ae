import * as api from "@amrai/core/contract/accounts";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { registerDevice } from "./devices";
import { sendFreshCode, sendSignInCode } from "./email-codes";
import { forgetOldCallers } from "./familiar-callers";
import { clearExpiredCodes } from "./one-time-codes";
import { confirmPhone, sendPhoneCode } from "./phone-confirmation";
import { readProfile, saveProfile } from "./profile";
import { clearExpiredSignIns, signInWithCode, signOut } from "./sessions";
import { signInWithGoogle } from "./sign-in-with-google";

export const accounts: Feature = {
  routes: [
    serve(api.sendEmailCode, (deps, { body: { email, deviceKey }, client }) =>
      sendSignInCode(deps, email, { client, deviceKey }),
    ),
    serve(api.createSession, signInWithCode),
    serve(api.createGoogleSession, signInWithGoogle),
    serve(api.endSession, ({ db }, { viewer }) => signOut(db, viewer.signInId)),
    serve(api.getMe, ({ db }, { viewer }) => readProfile(db, viewer.id)),
    serve(api.updateMe, ({ db }, { viewer, body }) => saveProfile(db, viewer.id, body)),
    serve(api.registerDevice, ({ db }, { viewer, body }) =>
      registerDevice(db, viewer.signInId, body.pushToken),
    ),
    serve(api.sendFreshCode, (deps, { viewer, client }) => sendFreshCode(deps, viewer.id, client)),
    serve(api.sendPhoneCode, (deps, { viewer, client }) => sendPhoneCode(deps, viewer.id, client)),
    serve(api.confirmPhone, (deps, { viewer, body }) => confirmPhone(deps, viewer.id, body.code)),
  ],
  sweeps: { clearExpiredCodes, clearExpiredSignIns, forgetOldCallers },
};
