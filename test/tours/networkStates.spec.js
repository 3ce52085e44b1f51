import { openSalon } from "@citrine/dev/kit/salon.js";

import { visitNetworkStates } from "../support/networkStates.js";
import { button, expect, tab, text, tour } from "../support/tour.js";

tour("a screen while loading, after a server error and offline", async ({ server, openPhone, look, t }) => {
  const page = await openPhone((await openSalon(server)).owner);
  await tab(page, t("tabs.Clients")).click();

  await visitNetworkStates(page, t, async (clonedPage, state) => {
    const indicators = {
      loading: clonedPage.getByRole("progressbar", { name: t("common.loading") }),
      error: button(clonedPage, t("common.retry")),
      offline: text(clonedPage, t("common.offline")),
    };
    await expect(indicators[state]).toBeVisible();
    await look(clonedPage, `Clients-empty-${state}`);
  });
});
