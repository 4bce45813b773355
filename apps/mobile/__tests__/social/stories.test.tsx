import { act, fireEvent, screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "../support/renderApp";
import { BEN, buildStoryGroup } from "./socialFixtures";

const CARA = { ...BEN, id: "00000000-0000-4000-8000-000000000053", name: "Cara Diaz" };
const VIDEO = {
  id: "video",
  kind: "video",
  url: "/media/video/original",
  thumbnailUrl: null,
  durationMs: 9000
};

async function openFirstStory(groups) {
  const storyHandlers = groups.flatMap(group =>
    group.stories.map(story => [`GET /stories/${story.id}`, group])
  );
  const app = await renderApp({
    handlers: { "GET /stories": groups, ...Object.fromEntries(storyHandlers) }
  });
  await pressButton("Ben Okri, new story");
  return app;
}

it("steps through a publisher's stories and on to the next publisher's", async () => {
  await openFirstStory([buildStoryGroup(BEN, ["Bread", "Buns"]), buildStoryGroup(CARA, ["Cake"])]);
  await pressButton("Next story");
  await screen.findByText("Buns");
  await pressButton("Next story");
  expect(await screen.findByText("Cake")).toBeOnTheScreen();
});

it("pauses a video only while it is held", async () => {
  const group = buildStoryGroup(BEN, ["Bread"]);
  group.stories[0].media = [VIDEO];
  const { services } = await openFirstStory([group]);
  const isPaused = () => services.player.PlayerView.mock.lastCall[0].isPaused;
  const tapArea = await screen.findByRole("button", { name: "Next story" });
  await act(async () => fireEvent(tapArea, "pressIn"));
  expect(isPaused()).toBe(true);
  await act(async () => fireEvent(tapArea, "pressOut"));
  expect(isPaused()).toBe(false);
});

it("leaves a story that has expired since it was loaded out of the strip", async () => {
  const groups = [
    buildStoryGroup(BEN, ["Bread"], "2020-01-01T00:00:00.000Z"),
    buildStoryGroup(CARA, ["Cake"])
  ];
  await renderApp({ handlers: { "GET /stories": groups } });
  await screen.findByRole("button", { name: "Cara Diaz, new story" });
  expect(screen.queryByRole("button", { name: /^Ben Okri/ })).toBeNull();
});
