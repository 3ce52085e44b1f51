import { signUp } from "@citrine/dev/kit/people.js";

import { field, tab, tap, tour } from "../support/tour.js";

tour("profile", async ({ server, openPhone, look, named, t }) => {
  const page = await openPhone(
    await signUp(server, { identifier: "elena@example.com", displayName: named("Elena Ruiz") }),
  );
  await tab(page, t("tabs.Profile")).click();
  await look(page, "Profile");

  await tap(page, new RegExp(t("profile.language")));
  await look(page, "Profile-language");
  await tap(page, t("common.close"));

  await tap(page, t("profile.edit"));
  await look(page, "EditProfile");
  await field(page, t("profile.name")).fill("");
  await tap(page, t("common.save"));
  await look(page, "EditProfile-invalid");

  await tap(page, t("common.back"));
  await look(page, "EditProfile-discard");
});
