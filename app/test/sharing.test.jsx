import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

const BUSINESS = {
  ...OWNER.workplaces[0],
  id: "business-1",
  category: "hair",
  phone: "+34910000000",
  followerCount: 0,
};

const renderAsOwner = (changes) =>
  renderApp({ user: OWNER, answers: { "GET /businesses/business-1": { ...BUSINESS, ...changes } } });

const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));

test("the Share screen passes the business's link to the share sheet", async () => {
  const { gateways } = await renderAsOwner();
  await pressText("Manage");
  await pressText("Link and QR code");
  await pressText("Share the link");

  expect(gateways.sharing.shareLink).toHaveBeenCalledWith({
    url: "https://api.citrine.test/b/business-1",
    message: expect.stringContaining(BUSINESS.name),
  });
});

test("the suspension banner opens the contact page", async () => {
  const { gateways } = await renderAsOwner({ suspended: true });
  await pressText("This business is suspended");

  expect(gateways.links.open).toHaveBeenCalledWith("https://api.citrine.test/contact?lang=en");
});

test("a legal link shows its URL when no browser opens it", async () => {
  const { gateways } = await renderApp();
  gateways.links.open.mockResolvedValue(false);
  await pressText("Terms of use");

  expect(await screen.findByText("Open https://api.citrine.test/terms in a browser.")).toBeOnTheScreen();
});
