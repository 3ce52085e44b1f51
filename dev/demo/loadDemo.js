import { DAY } from "@citrine/core/time";

import { signUp } from "../kit/people.js";
import { DAYS_OF_HISTORY, planFlagship } from "./flagship.js";
import { LOGINS } from "./logins.js";
import { openBusinesses } from "./openBusinesses.js";
import { planReports } from "./reports.js";
import { planSeries } from "./series.js";
import { planShowcases } from "./showcases.js";
import { createTimeline } from "./timeline.js";
import { TOWNS } from "./towns.js";
import { planTrade } from "./trade.js";
import { planWaitlist } from "./waitlist.js";

const loadDemo = async (server) => {
  const timeline = createTimeline(server.clock, Date.now());
  server.clock.set(timeline.now - (DAYS_OF_HISTORY + 5) * DAY);

  const [flagship, ...others] = await openBusinesses(server);
  const demoClients = await Promise.all([LOGINS.client, LOGINS.frenchClient].map((login) => signUp(server, login)));
  const townsfolk = new Map();
  for (const town of TOWNS) {
    townsfolk.set(
      town,
      await Promise.all(town.people.map((displayName) => signUp(server, { displayName, locale: town.locale }))),
    );
  }

  await planFlagship(server, timeline, flagship, { townsfolk: townsfolk.get(flagship.town), demoClients });
  planSeries(timeline, flagship);
  for (const salon of others) {
    planTrade(timeline, salon, { days: [-9, -5, -1, 0, 1, 2], perMember: 2, clients: townsfolk.get(salon.town) });
  }
  planShowcases(timeline, [flagship, ...others], { townsfolk, demoClients });
  planReports(server, timeline, others, { townsfolk });
  planWaitlist(timeline, flagship, demoClients);
  await timeline.play();
  await server.setClock(null);
};

/** Fills the database through the API, as its people would have, unless that has been done. */
export const loadDemoOnce = async (server) => {
  await server.db.query("CREATE TABLE IF NOT EXISTS dev_demo (finished boolean NOT NULL)");
  const [earlier] = (await server.db.query("SELECT finished FROM dev_demo")).rows;
  if (earlier?.finished) return;

  // A load that was interrupted starts again.
  await server.db.query(earlier ? "TRUNCATE users, one_time_codes CASCADE" : "INSERT INTO dev_demo VALUES (false)");
  await loadDemo(server);
  server.outbox.empty();
  await server.db.query("UPDATE dev_demo SET finished = true");
};
