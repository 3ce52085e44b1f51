import { addDays } from "@citrine/core/time";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { chooseFile } from "../support/chooseFile.js";
import { button, expect, field, radio, tab, tap, text, tour } from "../support/tour.js";

const HISTORIES = {
  "Hugo Torres": ["completed", "completed"],
  "Iván Prieto": ["completed", "no_show"],
  "Marta Lozano": ["completed", "completed", "completed"],
  "Noa García": [],
};

const fillList = async (server, salon, named) => {
  const { owner, path } = salon;
  let daysAgo = 0;
  const writeUp = async (clientRecordId, statuses) => {
    for (const status of statuses) {
      const { id } = await salon.bookManually("09:00", { clientRecordId, date: addDays("2027-06-10", -9 * daysAgo++) });
      await owner.post(`/appointments/${id}/status`, { status });
    }
  };

  const elena = await signUp(server, { identifier: "elena.ruiz@example.com", displayName: named("Elena Ruiz") });
  const { clientRecordId } = await salon.book(elena, "10:00");
  await owner.patch(`/clients/${clientRecordId}`, { phone: "612345678", notes: "Tinte 6.1 + 20 vol, 35 min." });
  await writeUp(clientRecordId, ["completed", "no_show", "completed"]);
  for (const [name, statuses] of Object.entries(HISTORIES)) {
    const { id } = await owner.post(`${path}/clients`, { name: named(name), phone: String(655_201_840 + daysAgo) });
    await writeUp(id, statuses);
  }
};

tour("clients", async ({ server, openPhone, look, named, t }) => {
  const salon = await openSalon(server, { service: { name: named("Corte y peinado"), price: "32" } });
  await fillList(server, salon, named);
  const page = await openPhone(salon.owner);
  await tab(page, t("tabs.Clients")).click();
  await look(page, "Clients");

  await page.getByRole("searchbox").fill("Teo Ruiz");
  await expect(button(page, t("clients.add"))).toBeVisible();
  await look(page, "Clients-noMatch");
  await tap(page, t("clients.add"));
  await field(page, t("clients.fields.phone")).fill("612 34 56 78");
  await expect(text(page, "Elena Ruiz")).toBeVisible();
  await look(page, "ClientForm");
  await tap(page, t("common.save"));
  await expect(text(page, t("clients.noHistory"))).toBeVisible();
  await look(page, "ClientDetail-new");

  await tap(page, t("common.back"));
  await tap(page, t("common.clear"));
  await tap(page, /Elena Ruiz/);
  await look(page, "ClientDetail");
  await tap(page, t("clients.options"));
  await look(page, "ClientDetail-menu");
  await tap(page, t("clients.merge.action"));
  await look(page, "ClientDetail-duplicate");
  await tap(page, /Marta Lozano/);
  await look(page, "ClientDetail-merge");
  await tap(page, t("clients.merge.no"));
  await tap(page, t("clients.options"));
  await tap(page, t("clients.erase.action"));
  await look(page, "ClientDetail-erase");
});

tour("importing clients", async ({ server, openPhone, look, t }) => {
  const page = await openPhone((await openSalon(server)).owner);
  await tab(page, t("tabs.Clients")).click();
  await look(page, "Clients-empty");
  await tap(page, t("clientImport.title"));
  await look(page, "ImportClients");

  const savedOnMac = `Nombre;Tel.;Correo;Alta
Jos\x8e Mu\x96oz;612345678;jose@example.com;04/05/2024
Marta Lozano;3,46123E+11;marta@example.com;
Hugo Torres;655201840;;
Hugo Torres;655 20 18 40;;`;
  await chooseFile(page, t("clientImport.choose"), "clientes.csv", Buffer.from(savedOnMac, "latin1"));
  await expect(radio(page, "Mac")).toBeVisible();
  await look(page, "ImportClients-refused");
  await radio(page, "Mac").click();
  await expect(text(page, "Marta Lozano")).toBeVisible();
  await look(page, "ImportClients-preview");
  await tap(page, /Alta/);
  await look(page, "ImportClients-column");
  await tap(page, t("common.close"));

  await tap(page, t("clientImport.add", { count: 3, number: 3 }));
  await expect(button(page, t("clientImport.finish"))).toBeVisible();
  await look(page, "ImportClients-done");
  await tap(page, new RegExp(t("clientImport.reasons.repeated")));
  await look(page, "ImportClients-rows");
});
