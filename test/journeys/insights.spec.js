import { readFile } from "node:fs/promises";

import { openSalonWithHistory } from "../support/insights.js";
import { button, expect, radio, tab, tap, test, text } from "../support/journey.js";

const getGroup = (page, content) => page.getByRole("group").filter({ hasText: content });

const shareFile = async (page, buttonName) => {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, buttonName)]);
  const content = await readFile(await download.path(), "utf8");
  return { name: download.suggestedFilename(), lines: content.trimEnd().split("\r\n") };
};

test("an owner compares this week with the last, then steps back a week", async ({ server, openPhone }) => {
  const page = await openPhone((await openSalonWithHistory(server)).owner);
  await tab(page, "Cash").click();
  await tap(page, /Insights/);

  await expect(text(page, "€250.00")).toBeVisible();
  await expect(text(page, "Up 25%")).toBeVisible();
  await expect(page.getByRole("img", { name: "Tuesday 8 June, €58.00. Tuesday 1 June, €45.00" })).toBeVisible();
  await expect(getGroup(page, /Balayage.*€230\.50/)).toBeVisible();
  await expect(getGroup(page, /Lucía.*€172\.50/)).toBeVisible();
  await expect(getGroup(page, /40%.*8 h of 20 h/)).toBeVisible();
  await expect(getGroup(page, /25%.*1 of 4 appointments/)).toBeVisible();
  await expect(button(page, /1 booking.*Balayage caramel/)).toBeVisible();
  await expect(button(page, "Next week")).toBeDisabled();

  await tap(page, "Previous week");
  await expect(getGroup(page, /Balayage.*€440\.00/)).toBeVisible();
});

test("an owner shares a chosen range of the cash book from Cash", async ({ server, openPhone }) => {
  const { owner } = await openSalonWithHistory(server);
  await owner.patch("/me", { locale: "es" });
  const page = await openPhone(owner);
  await tab(page, "Caja").click();
  await tap(page, /Exportar/);
  await tap(page, /Desde/);
  await radio(page, /miércoles 9 de junio/i).click();

  expect(await shareFile(page, "Compartir el archivo")).toEqual({
    name: "caja-2027-06-09-2027-06-30.csv",
    lines: [
      expect.stringContaining("\ufeffFecha;Tipo;Ingreso (EUR);"),
      expect.stringContaining("2027-06-09;Ingreso;102,50;;Efectivo;;Noa;Balayage;Lucía;"),
      expect.stringContaining("2027-06-10;Ingreso;19,50;;Efectivo;Olaplex;"),
    ],
  });
});

test("an owner shares the client list from Manage", async ({ server, openPhone }) => {
  const page = await openPhone((await openSalonWithHistory(server)).owner);
  await tab(page, "Manage").click();
  await tap(page, /Export/);

  const { name, lines } = await shareFile(page, "Share the file");
  expect(name).toBe("clients-2027-06-10.csv");
  expect(lines).toContainEqual(expect.stringMatching(/^Elena[,;]/));
});
