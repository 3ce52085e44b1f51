import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { chooseFile } from "../support/chooseFile.js";
import { button, expect, field, radio, tab, tap, test, text } from "../support/journey.js";

const listOf = async ({ owner, path }) => (await owner.get(`${path}/clients`)).items;

test("an owner looks for a client, adds her, edits her, finds her by phone and erases her", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  await salon.owner.post(`${salon.path}/clients`, { name: "Hugo Torres" });
  const page = await openPhone(salon.owner);
  await tab(page, "Clients").click();

  await page.getByRole("searchbox").fill("Sofía Molina");
  await tap(page, "Add client");
  await field(page, "Phone").fill("612 34");
  await tap(page, "Save");
  await expect(text(page, "too few or too many digits")).toBeVisible();
  await field(page, "Phone").fill("612 34 56 78");
  await tap(page, "Save");

  await tap(page, "Edit client");
  await field(page, "Notes").fill("Tint 6.1");
  await tap(page, "Save");
  await expect(button(page, /Tint 6\.1/)).toBeVisible();
  await tap(page, /Call/);
  await expect.poll(() => page.evaluate("window.openedLinks")).toEqual(["tel:+34612345678"]);

  await tap(page, "Back");
  await tap(page, "Clear");
  await expect(button(page, /Hugo Torres/)).toBeVisible();
  await page.getByRole("searchbox").fill("+34 612 34");
  await expect(button(page, /Hugo Torres/)).toBeHidden();
  await tap(page, /Sofía Molina/);
  await tap(page, "More options");
  await tap(page, "Erase client");
  await tap(page, "Erase");
  await expect(text(page, "No client found")).toBeVisible();
  expect(await listOf(salon)).toMatchObject([{ name: "Hugo Torres" }]);
});

test("an owner merges a regular with the account that she later opened", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  const { id } = await salon.owner.post(`${salon.path}/clients`, { name: "Marta Lozano", phone: "612345678" });
  const visit = await salon.bookManually("10:00", { clientRecordId: id, date: "2027-05-04" });
  await salon.owner.post(`/appointments/${visit.id}/status`, { status: "completed" });
  const account = await signUp(server, { displayName: "Martita" });
  await salon.book(account, "10:00");

  const page = await openPhone(salon.owner);
  await tab(page, "Clients").click();
  await tap(page, /Marta Lozano.*1 visit · last 4 May.*€25\.00/);
  await tap(page, "More options");
  await tap(page, "Merge with a duplicate");
  await tap(page, /Martita/);
  await tap(page, "Merge");

  await expect(text(page, "Uses Citrine")).toBeVisible();
  await expect(button(page, /15 June 2027/)).toBeVisible();
  expect(await listOf(salon)).toMatchObject([{ id, name: "Marta Lozano", userId: account.id, visitCount: 1 }]);
});

test("an owner imports a list, correcting a column in the preview", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  const page = await openPhone(salon.owner);
  await tab(page, "Clients").click();
  await tap(page, "Import my list");
  const file = "Nombre;Apellidos;Teléfono;Ficha\nAna;Muñoz;612345678;Tinte 6.1\nHugo;Torres;3,46123E+11;\n;;699000111;";
  await chooseFile(page, "Choose a file", "clientes.csv", file);

  await tap(page, /Ficha/);
  await radio(page, "Notes").click();
  await expect(text(page, "Tinte 6.1")).toHaveCount(2);
  expect(await listOf(salon)).toEqual([]);
  await tap(page, "Add 2 clients");

  await expect(text(page, "2 clients added")).toBeVisible();
  await expect(button(page, /the spreadsheet rounded it.*Row 3/)).toBeVisible();
  await expect(button(page, /No name.*Row 4/)).toBeVisible();
  await tap(page, "Done");
  await expect(button(page, /Ana Muñoz/)).toBeVisible();
  expect(await listOf(salon)).toMatchObject([{ phone: "+34612345678", notes: "Tinte 6.1" }, { name: "Hugo Torres" }]);
});
