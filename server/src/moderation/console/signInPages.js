import { normaliseEmail } from "@citrine/core/contact";
import { line } from "@citrine/core/schemas/fields";
import * as z from "zod";

import { networkOf } from "../../http/network.js";
import { invalid, parseInput } from "../../http/problem.js";
import { getPage, postForm } from "../../web/page.js";
import { sendModeratorCode, signInModerator, signOutModerator } from "../moderators/sessions.js";
import { setTokenCookie, SIGN_IN_PATH, withCsrfProtection, withModerator } from "./guards.js";

const view = "admin/signIn";
const signInForm = z.object({ email: line(254), code: line(100).optional() });

// The errors that are shown in the form, next to the field.
const FORM_ERROR_CODES = [
  "invalid_input",
  "wrong_code",
  "forbidden",
  "code_just_sent",
  "too_many_codes",
  "code_not_sent",
];

/** Handles both steps: without `code` it sends one, and with `code` it opens the session. */
const submitSignIn = async (context, request, response) => {
  const form = parseInput(signInForm, request.body);
  const hasCode = form.code !== undefined;
  try {
    const email = normaliseEmail(form.email);
    if (!email) throw invalid({ email: "invalid_email" });
    if (!hasCode) {
      await sendModeratorCode(context, { email, ip: networkOf(request.ip) });
      return { view, email, isCodeSent: true };
    }
    setTokenCookie(context, response, await signInModerator(context, { email, code: form.code.replace(/\D/g, "") }));
    response.redirect(303, "/admin");
  } catch (error) {
    if (!FORM_ERROR_CODES.includes(error.code)) throw error;
    if (error.status >= 500) context.log.error({ err: error }, "moderator code not sent");
    return { view, status: error.status, email: form.email, isCodeSent: hasCode, errorCode: error.code };
  }
};

const submitSignOut = async (context, _request, response) => {
  await signOutModerator(context, context.token);
  response.redirect(303, SIGN_IN_PATH);
};

const showSignIn = () => ({ view });

export const signInPages = [
  getPage(SIGN_IN_PATH, withCsrfProtection(showSignIn)),
  postForm(SIGN_IN_PATH, withCsrfProtection(submitSignIn)),
  postForm("/admin/sign-out", withModerator(submitSignOut)),
];
