import { codeOtherThan, lastCodeSentTo, signIn } from "@citrine/dev/kit/people.js";

import { button, expect, field, radio, tap, text, tour } from "../support/tour.js";

tour("sign-in", async ({ server, openPhone, look, longNames, t }) => {
  const address = longNames ? "elena.de-montmorency-villanueva@correo.example.com" : "elena@example.com";
  const page = await openPhone();
  await expect(radio(page, t("signIn.phone.choice"))).toBeVisible();
  await look(page, "Welcome");

  await radio(page, t("signIn.phone.choice")).click();
  await field(page, t("signIn.phone.label")).fill("612 34");
  await tap(page, t("signIn.send"));
  await look(page, "Welcome-phone");

  await tap(page, new RegExp(`^${t("places.country")}`));
  await look(page, "Welcome-country");
  await tap(page, t("common.close"));

  await radio(page, t("signIn.email.choice")).click();
  await field(page, t("signIn.email.label")).fill(address);
  await tap(page, t("signIn.send"));
  await field(page, t("signIn.code.label")).fill("482");
  await look(page, "EnterCode");

  await field(page, t("signIn.code.label")).fill(codeOtherThan(lastCodeSentTo(server, address)));
  await expect(text(page, t("errors.wrong_code"))).toBeVisible();
  await look(page, "EnterCode-wrong");
});

tour("onboarding", async ({ server, openPhone, look, named, t }) => {
  const page = await openPhone(await signIn(server, "elena@example.com"), { handset: { position: "denied" } });
  await expect(button(page, t("common.continue"))).toBeVisible();
  await look(page, "Onboarding");

  await tap(page, t("common.continue"));
  await field(page, t("profile.name")).fill(named("Elena Ruiz"));
  await tap(page, t("common.continue"));
  await look(page, "Onboarding-profile");

  await page.getByRole("checkbox").click();
  await tap(page, t("common.continue"));
  await look(page, "Onboarding-place");

  await tap(page, t("onboarding.place.locate"));
  await page.getByRole("searchbox").fill("Alcal");
  await expect(button(page, /^Alcalá de Henares/)).toBeVisible();
  await look(page, "Onboarding-search");
});
