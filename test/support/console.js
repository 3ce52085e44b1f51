import { addModerator } from "@citrine/dev/kit/moderation.js";
import { lastCodeSentTo } from "@citrine/dev/kit/people.js";

import { field, heading, tap } from "./locators.js";

const EMAIL = "moderator@example.com";

/** Signs a new moderator in on `page`. `t` translates the server's web strings into the page's language. */
export const signInToConsole = async (server, page, t) => {
  await addModerator(server, EMAIL);
  await page.goto(`${server.url}/admin`);
  await field(page, t("admin.signIn.email")).fill(EMAIL);
  await tap(page, t("admin.signIn.sendCode"));
  const codeField = field(page, t("admin.signIn.code"));
  await codeField.waitFor();
  await codeField.fill(lastCodeSentTo(server, EMAIL));
  await tap(page, t("admin.signIn.submit"));
  await heading(page, t("admin.title")).waitFor();
};
