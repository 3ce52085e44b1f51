import { openSalonWithHistory } from "../support/insights.js";
import { expect, heading, tab, tap, text, tour } from "../support/tour.js";

tour("insights and export", async ({ server, openPhone, look, named, t }) => {
  const salon = await openSalonWithHistory(server, named);
  const page = await openPhone(salon.owner);
  await tab(page, t("tabs.Cash")).click();
  await tap(page, new RegExp(t("insights.title")));
  await expect(heading(page, t("insights.income.byService"))).toBeVisible();
  await look(page, "Insights");

  await tab(page, t("insights.month.title")).click();
  await look(page, "Insights-month");
  await text(page, t("insights.posts.bookings", { count: 1 })).scrollIntoViewIfNeeded();
  await look(page, "Insights-scrolled");
  await tap(page, t("insights.month.previous"));
  await tap(page, t("insights.month.previous"));
  await expect(text(page, t("insights.empty.title"))).toBeVisible();
  await look(page, "Insights-empty");

  await tap(page, t("common.back"));
  await tap(page, new RegExp(t("dataExport.title")));
  await look(page, "Export");
});
