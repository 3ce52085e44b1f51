import { codeAnswer, codeRequest, profileChange } from "@citrine/core/schemas/accounts";

import { get, patch, post } from "../http/route.js";
import { changeContact, requestContactCode } from "./changeContact.js";
import { exportAccount } from "./exportAccount.js";
import { exportPictures } from "./exportPictures.js";
import { changeProfile, readProfile } from "./profile.js";
import { revokeSessions, signOut } from "./sessions.js";
import { requestSignInCode, signIn } from "./signIn.js";

// Sign-in has its own limits, counted in the database.
const signingIn = { access: "public", transaction: false, counted: false };

export const accountRoutes = [
  get("/auth/methods", { access: "public" }, ({ sms }) => ({ email: true, sms: Boolean(sms) })),
  post("/auth/request-code", { ...signingIn, body: codeRequest }, (context, { body, ip }) =>
    requestSignInCode(context, { ...body, ip }),
  ),
  post("/auth/verify", { ...signingIn, body: codeAnswer }, (context, { body }) => signIn(context, body)),
  post("/auth/sign-out", {}, signOut),
  post("/auth/sign-out-others", {}, (context) =>
    revokeSessions(context, { userId: context.user.id, exceptSessionId: context.user.sessionId }),
  ),

  get("/me", {}, (context) => readProfile(context, context.user.id)),
  patch("/me", { body: profileChange }, (context, { body }) => changeProfile(context, body)),
  get("/me/export", {}, exportAccount),
  get("/me/pictures.zip", {}, exportPictures),
  post("/me/contact/request-code", { body: codeRequest, transaction: false }, (context, { body, ip }) =>
    requestContactCode(context, { ...body, ip }),
  ),
  post("/me/contact/verify", { body: codeAnswer, transaction: false }, (context, { body }) =>
    changeContact(context, body),
  ),
];
