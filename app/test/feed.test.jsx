import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AppState } from "react-native";

import { pressControl } from "./support/pressControl";
import { renderApp } from "./support/renderApp";
import { CLIENT } from "./support/users";

const NOW = Date.parse("2027-06-15T08:00Z");

const buildPost = (id, authorName, overrides) => ({
  id,
  kind: "post",
  authorBusinessId: authorName,
  author: { name: authorName, pictureUrl: null },
  mediaUrls: [`https://api.example/media/${id}.jpg`],
  aspectRatio: 1,
  caption: id,
  createdAt: "2027-06-15T06:00:00.000Z",
  look: { serviceId: "cut", serviceName: "Cut", durationMin: 45, price: "32.00", currency: "EUR" },
  ...overrides,
});

const buildStory = (id, authorName, overrides) =>
  buildPost(id, authorName, { kind: "story", expiresAt: "2027-06-16T06:00:00.000Z", ...overrides });

const POST = buildPost("layers", "Alba");
const STORIES = [buildStory("second", "Alba"), buildStory("first", "Alba")];
const ACCOUNTS = { items: [{ businessId: "Alba", name: "Alba", category: "hair", status: "active" }] };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const emitAppState = (appState) => act(async () => AppState.addEventListener.mock.calls.at(-1)[1](appState));

const emitPhotoEvent = (handlerName) =>
  act(async () =>
    screen
      .UNSAFE_getAllByType(Image)
      .find(({ props }) => props.onLoad)
      .props[handlerName](),
  );

const openTab = async (tabName, stories = STORIES) => {
  const answers = {
    "GET /feed": { items: [POST] },
    "GET /stories": { items: stories },
    "GET /me/follows": ACCOUNTS,
    "GET /me/mutes": ACCOUNTS,
  };
  const { gateways } = await renderApp({ user: CLIENT, now: NOW, answers });
  await pressControl(tabName, "tab");
  return gateways;
};

const openStories = async (stories) => {
  await openTab(/Feed/, stories);
  await pressControl("New stories from Alba");
};

test("the feed renders a post with its look", async () => {
  await openTab(/Feed/);

  expect(await screen.findByText("Cut · €32.00")).toBeOnTheScreen();
});

test.each([
  ["Accounts you follow", "Following"],
  ["Muted accounts", "Unmute"],
])("%s renders an account with its action", async (listName, expectedAction) => {
  await openTab(/Profile/);
  await pressControl(listName);

  expect(await screen.findByRole("button", { name: expectedAction })).toBeOnTheScreen();
});

test("accounts with unseen stories come first in the ring", async () => {
  await openTab(/Feed/, [buildStory("newest", "Norte", { seen: true }), ...STORIES]);

  const [firstRing] = await screen.findAllByRole("button", { name: /stories from/i });

  expect(firstRing).toHaveAccessibleName("New stories from Alba");
});

test("an avatar shows initials when its picture fails to load", async () => {
  const author = { name: "Rizo y Luz", pictureUrl: "https://api.example/media/avatar.jpg" };
  await openTab(/Feed/, [buildStory("first", author.name, { author })]);
  const ring = await screen.findByRole("button", { name: "New stories from Rizo y Luz" });

  await act(async () => within(ring).UNSAFE_getByType(Image).props.onError());

  expect(within(ring).getByText("RL", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("sending a report without a reason asks for one", async () => {
  await openTab(/Feed/);
  // pressControl would await each handler, which resolves only when the report form closes.
  fireEvent.press(await screen.findByRole("button", { name: "More options" }));
  fireEvent.press(await screen.findByRole("button", { name: "Report" }));

  await pressControl("Send report");

  expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen();
});

test("a cached story leaves the ring when the app's clock passes expiresAt", async () => {
  await openTab(/Feed/, [buildStory("first", "Alba", { expiresAt: "2027-06-15T08:00:10.000Z" })]);
  await screen.findByRole("button", { name: /stories from/i });

  await advanceTime(15_000);

  expect(screen.queryByRole("button", { name: /stories from/i })).toBeNull();
});

test("playback starts at the first unseen story", async () => {
  await openStories([buildStory("second", "Alba"), buildStory("first", "Alba", { seen: true })]);

  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("a story advances 5 seconds after its photo loads", async () => {
  await openStories();
  await advanceTime(6000);
  await emitPhotoEvent("onLoad");

  await advanceTime(4999);
  expect(screen.getByText("first")).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("time in the background does not count towards a story's 5 seconds", async () => {
  await openStories();
  await emitPhotoEvent("onLoad");
  await advanceTime(3000);

  await emitAppState("background");
  await advanceTime(6000);
  await emitAppState("active");

  await advanceTime(1999);
  expect(screen.getByText("first")).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("a story is paused while its long-press menu is open", async () => {
  await openStories();
  await emitPhotoEvent("onLoad");

  await act(async () => {
    fireEvent(screen.getByRole("button", { name: "Next story" }), "longPress");
  });
  await advanceTime(6000);

  expect(screen.getByText("Mute account")).toBeOnTheScreen();
  expect(screen.getByText("first", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a story does not advance by itself while a screen reader is enabled", async () => {
  const { screenReader } = await openTab(/Feed/);
  screenReader.isEnabled.mockResolvedValue(true);
  await pressControl("New stories from Alba");
  await emitPhotoEvent("onLoad");

  await advanceTime(6000);

  expect(screen.getByText("first")).toBeOnTheScreen();
});

test("enabling a screen reader pauses the story that is playing", async () => {
  const { screenReader } = await openTab(/Feed/);
  await pressControl("New stories from Alba");
  await emitPhotoEvent("onLoad");
  const [handleChange] = screenReader.onChange.mock.lastCall;

  await act(async () => handleChange(true));
  await advanceTime(6000);

  expect(screen.getByText("first")).toBeOnTheScreen();
});

test("a story whose photo fails to load offers a retry", async () => {
  await openStories();

  await emitPhotoEvent("onError");

  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
