import { DAY } from "@citrine/core/time";
import { fold } from "@citrine/server/db/fold";

import { signUp } from "../kit/people.js";
import { planFlagship } from "./flagship.js";
import { LOGINS } from "./logins.js";
import { openBusinesses } from "./openBusinesses.js";
import { planReports } from "./reports.js";
import { planSeries } from "./series.js";
import { planShowcases } from "./showcases.js";
import { createTimeline } from "./timeline.js";
import { TOWNS } from "./towns.js";
import { planTrade } from "./trade.js";
import { planWaitlist } from "./waitlist.js";

const BUSINESS_AGE_DAYS = 50;

const signUpResidents = (server, { people, locale }) =>
  Promise.all(
    people.map((displayName) => {
      const identifier = `${fold(displayName).replaceAll(" ", ".")}@example.com`;
      return signUp(server, { identifier, displayName, locale, notifPrefs: { messages: false } });
    }),
  );

const loadDemo = async (server, { towns, historyDays }) => {
  const timeline = createTimeline(server.clock, server.clock.now().getTime());
  const initialInstant = server.clock.isStopped() ? timeline.now : null;
  server.clock.set(timeline.now - BUSINESS_AGE_DAYS * DAY);

  const [flagship, ...others] = await openBusinesses(server, towns);
  const demoClients = await Promise.all([LOGINS.client, LOGINS.frenchClient].map((login) => signUp(server, login)));
  const townsfolk = new Map();
  for (const town of towns) townsfolk.set(town, await signUpResidents(server, town));

  await planFlagship(server, timeline, flagship, { townsfolk: townsfolk.get(flagship.town), demoClients, historyDays });
  planSeries(timeline, flagship);
  for (const salon of others) {
    // Without a demo login, only a business's ratings and free times are visible, and a few bookings give those.
    const volume =
      salon.owner.identifier === LOGINS.privateOwner.identifier
        ? { days: [-9, -5, -1, 0, 1, 2], perMember: 3 }
        : { days: [-9, -5, -1, 0], perMember: 1 };
    const days = volume.days.filter((offset) => offset > -historyDays);
    planTrade(timeline, salon, { ...volume, days, clients: townsfolk.get(salon.town) });
  }
  planShowcases(timeline, [flagship, ...others], { townsfolk, demoClients });
  planReports(server, timeline, others, { townsfolk });
  planWaitlist(timeline, flagship, demoClients);
  await timeline.play();
  await server.setClock(initialInstant);
};

/** Fills the database through the API, unless that has been done. `historyDays` counts today. */
export const loadDemoOnce = async (server, { towns = TOWNS, historyDays = 35 } = {}) => {
  await server.db.query("CREATE TABLE IF NOT EXISTS dev_demo (finished boolean NOT NULL)");
  const [earlier] = (await server.db.query("SELECT finished FROM dev_demo")).rows;
  if (earlier?.finished) return;

  // A load that was interrupted starts again.
  await server.db.query(earlier ? "TRUNCATE users, one_time_codes CASCADE" : "INSERT INTO dev_demo VALUES (false)");
  await loadDemo(server, { towns, historyDays });
  server.outbox.empty();
  await server.db.query("UPDATE dev_demo SET finished = true");
};
