import * as api from "@amrai/core/contract/accounts";
import * as ways from "@amrai/core/contract/sign-in-ways";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { resealing } from "../../platform/reseal";
import { addAddress, addWay, listWays, removeWay, sendAddressCode } from "./change-ways";
import { registerDevice } from "./devices";
import { sendFreshCode } from "./email-codes";
import { forgetOldCallers } from "./familiar-callers";
import { clearExpiredCodes } from "./one-time-codes";
import { confirmPhone, sendPhoneCode } from "./phone-confirmation";
import { readProfile, saveLanguage, saveProfile } from "./profile";
import { revokeAppleToken } from "./revoke-apple-token";
import { clearExpiredSignIns, signOut, signOutOthers } from "./sessions";
import { signInByText } from "./sign-in-by-text";
import { sendSignInCode, signInWithCode } from "./sign-in-codes";
import { linkApple, proveApple, signInWithApple, takeInAppleEvent } from "./sign-in-with-apple";
import { askGoogle, signInWithGoogle } from "./sign-in-with-google";

export const accounts: Feature = {
  routes: [
    serve(api.sendEmailCode, (deps, { body: { email, deviceKey }, client }) =>
      sendSignInCode(deps, email, { client, deviceKey }),
    ),
    serve(api.sendMobileCode, (deps, { body: { mobile, deviceKey }, client }) =>
      sendSignInCode(deps, mobile, { client, deviceKey }),
    ),
    serve(api.createSession, (deps, { body: { email, code, deviceKey, retryKey }, client }) =>
      signInWithCode(deps, email, code, { client, deviceKey, retryKey }),
    ),
    serve(api.createMobileSession, (deps, { body, client }) =>
      signInByText(deps, body, { client, deviceKey: body.deviceKey, retryKey: body.retryKey }),
    ),
    serve(api.createAppleSession, signInWithApple),
    serve(api.linkAppleSession, linkApple),
    serve(api.createGoogleSession, signInWithGoogle),
    serve(api.endSession, ({ db }, { viewer }) => signOut(db, viewer.signInId)),
    serve(api.getMe, ({ db }, { viewer }) => readProfile(db, viewer.id)),
    serve(api.updateMe, ({ db }, { viewer, body }) => saveProfile(db, viewer.id, body)),
    serve(api.saveLanguage, ({ db }, { viewer, body }) =>
      saveLanguage(db, viewer.id, body.language),
    ),
    serve(api.registerDevice, ({ db }, { viewer, body }) =>
      registerDevice(db, viewer.signInId, body.pushToken),
    ),
    serve(api.sendFreshCode, (deps, { viewer, client }) => sendFreshCode(deps, viewer.id, client)),
    serve(api.sendPhoneCode, (deps, { viewer, client }) => sendPhoneCode(deps, viewer.id, client)),
    serve(api.confirmPhone, (deps, { viewer, body }) => confirmPhone(deps, viewer.id, body.code)),

    serve(ways.listSignInWays, ({ db }, { viewer }) => listWays(db, viewer.id)),
    serve(ways.sendAddressCode, sendAddressCode),
    serve(ways.addAddress, addAddress),
    serve(ways.addGoogle, async (deps, { viewer, body }) =>
      addWay(deps, viewer, (await askGoogle(deps, body.idToken)).way),
    ),
    serve(ways.addApple, async (deps, { viewer, body }) =>
      addWay(deps, viewer, await proveApple(deps, body.authorizationCode)),
    ),
    serve(ways.receiveAppleEvent, (deps, { body }) => takeInAppleEvent(deps, body.payload)),
    serve(ways.removeSignInWay, removeWay),
    serve(ways.endOtherSessions, ({ db }, { viewer }) =>
      signOutOthers(db, viewer.id, viewer.signInId),
    ),
  ],
  jobs: [revokeAppleToken],
  reseal: resealing(
    { table: "signInWays", column: "sealedToken", key: "userId" },
    { table: "appleRevocations", column: "sealedToken", key: "id" },
  ),
  sweeps: { clearExpiredCodes, clearExpiredSignIns, forgetOldCallers },
};
