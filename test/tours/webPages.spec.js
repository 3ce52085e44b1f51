import { reportBusiness, reportPost, signInModerator } from "@citrine/dev/kit/moderation.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { getTranslator } from "@citrine/dev/kit/webStrings.js";

import { signInToConsole } from "../support/console.js";
import { publishDrawings } from "../support/feed.js";
import { button, expect, tab, tap, text, tour } from "../support/tour.js";

const publishSpam = (salon, seed) => publishDrawings(salon, [seed], { caption: "10 000 followers = 20 € 🔥" });

tour("sharing and suspension", async ({ server, openPhone, look, named, t }) => {
  const { owner, business } = await openSalon(server, { business: { name: named("Estudio Alba") } });
  const page = await openPhone(owner);
  await tab(page, t("tabs.Manage")).click();
  await tap(page, new RegExp(t("share.title")));
  await look(page, "ShareBusiness");

  await tap(page, t("common.back"));
  await reportBusiness(await signUp(server), business);
  await (await signInModerator(server)).decide(business, "actioned");
  await text(page, t("legal.suspended")).waitFor();
  await look(page, "Manage-suspended");
});

tour("public web pages", async ({ server, page, look, named, language }) => {
  const salon = await openSalon(server, {
    business: { name: named("Estudio Alba") },
    service: { name: named("Balayage") },
  });
  await Promise.all([0.1, 0.4, 0.7].map((seed) => publishSpam(salon, seed)));
  const openPath = async (path, expectedStatus = 200) => {
    const response = await page.goto(`${server.url}${path}?lang=${language}`);
    expect(response.status()).toBe(expectedStatus);
  };

  await openPath(`/b/${salon.business.id}`);
  await look(page, "Web-b");
  await openPath(`/poster/${salon.business.id}`);
  await look(page, "Web-poster");
  await openPath("/b/unknown", 404);
  await look(page, "Web-b-notFound");

  await openPath("/terms");
  await look(page, "Web-terms");
  await openPath("/privacy");
  await look(page, "Web-privacy");
  await openPath("/contact");
  await look(page, "Web-contact");
  await openPath("/delete-account");
  await look(page, "Web-delete-account");
});

tour("moderation console", async ({ server, page, look, named, language }) => {
  const t = getTranslator(language);
  const salon = await openSalon(server, { business: { name: named("Estudio Alba") } });
  const [post, firstReporter, secondReporter] = await Promise.all([
    publishSpam(salon, 0.4),
    signUp(server),
    signUp(server),
  ]);
  await reportPost(firstReporter, post, { text: "No tiene nada que ver con su trabajo." });
  await reportPost(secondReporter, post, { reason: "fake" });
  await reportBusiness(secondReporter, salon.business);

  await page.goto(`${server.url}/admin/sign-in?lang=${language}`);
  await look(page, "Web-admin-sign-in");
  await signInToConsole(server, page, t);
  await look(page, "Web-admin");
  await page.getByRole("link", { name: post.caption }).click();
  const hideButton = button(page, t("admin.decision.action.post"));
  await hideButton.waitFor();
  await look(page, "Web-admin-reports");
  await hideButton.click();
  await button(page, t("admin.decision.undo")).waitFor();
  await look(page, "Web-admin-reports-actioned");
  await page.goto(`${server.url}/admin/log`);
  await look(page, "Web-admin-log");
});
