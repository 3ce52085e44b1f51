import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

import { pressControl } from "./support/pressControl";
import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

const NOW = Date.parse("2027-06-10T08:00:00Z");
const BUSINESS = { id: "business-1", name: "Estudio Alba", isPrivate: true, followerCount: 1, followRequestCount: 1 };
const FOLLOW = {
  businessId: "business-1",
  followerId: "user-2",
  name: "Hugo Torres",
  createdAt: "2027-06-08T08:00:00Z",
};

const openShowcase = async () => {
  const app = await renderApp({
    user: OWNER,
    now: NOW,
    answers: {
      "GET /businesses/business-1": BUSINESS,
      "GET /businesses/business-1/posts": { items: [] },
      "GET /businesses/business-1/followers": { items: [FOLLOW] },
      "GET /businesses/business-1/blocks": { items: [{ userId: "user-3", name: "Teo Vidal" }] },
    },
  });
  await pressControl("Showcase", "tab");
  return app;
};

const composePost = async () => {
  const { gateways } = await openShowcase();
  gateways.images.pick.mockResolvedValueOnce([{ uri: "file:///cache/1.jpg" }, { uri: "file:///cache/2.jpg" }]);
  await pressControl("Create your first post");
  await pressControl("Choose photos");
  return gateways;
};

test("a post without a photo is refused", async () => {
  await openShowcase();
  await pressControl("Create your first post");
  await pressControl("Publish");

  expect(await screen.findByText("Add at least one photo.")).toBeOnTheScreen();
});

test("the picker is limited to the photos that still fit", async () => {
  const { images } = await composePost();
  // Not awaited: the handler resolves only once its menu is answered.
  fireEvent.press(screen.getByRole("button", { name: "Add photos" }));
  await pressControl("Choose photos");

  expect(images.pick).toHaveBeenLastCalledWith({ most: 8, camera: false });
});

test("a denied camera permission is explained", async () => {
  const { gateways } = await openShowcase();
  gateways.images.pick.mockRejectedValueOnce({ code: "denied" });
  await pressControl("Add a story");
  await pressControl("Take a photo");

  expect(await screen.findByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
});

test("an edited draft is published with its changes, and shows its progress", async () => {
  const { crashReports } = await composePost();
  await pressControl("Save as draft");
  await pressControl("Edit");
  await pressControl("Remove photo");
  await fireEventAsync.changeText(screen.getByLabelText("Caption"), "Soft ✨");
  expect(screen.getByText("6 / 2,200")).toBeOnTheScreen();
  await pressControl("Publish");

  expect(await screen.findByRole("progressbar", { name: "Uploading… 0%" })).toBeOnTheScreen();
  expect(screen.getByText("Post · 1 photo")).toBeOnTheScreen();
  expect(screen.getByText("Soft ✨")).toBeOnTheScreen();
  expect(crashReports.record).not.toHaveBeenCalled();
});

test("requests, followers and blocked users render with native components", async () => {
  await openShowcase();
  await pressControl("1 follow request");
  expect(await screen.findByText("Asked 2 days ago")).toBeOnTheScreen();
  await pressControl("Followers", "tab");
  expect(await screen.findByText("Followed you 2 days ago")).toBeOnTheScreen();
  await pressControl("Blocked", "tab");
  expect(await screen.findByRole("button", { name: "Unblock Teo Vidal" })).toBeOnTheScreen();
});
