import { createTestUser } from "../../support/api";
import { findButton, findField } from "../../support/device";
import { openAppAsNewUser } from "../../support/social";

const inFeed = { login: "Owner", path: "/feed" };

async function openNewestPostMenu(page) {
  await findButton(page, "More about this post").first().click();
}

async function openStory(page, name) {
  await findButton(page, new RegExp(`^${name}, `)).click();
  await findButton(page, "Pause").click();
}

export const captures = [
  { name: "feed", route: "Feed", ...inFeed },
  {
    name: "feed-empty",
    route: "Feed",
    prepare: async page => openAppAsNewUser(page, await createTestUser())
  },
  { name: "feed-post-menu", route: "Feed", ...inFeed, prepare: openNewestPostMenu },
  {
    name: "feed-photo-viewer",
    route: "Feed",
    ...inFeed,
    prepare: page => findButton(page, "View photo 2").first().click()
  },
  {
    name: "feed-post",
    route: "Post",
    ...inFeed,
    prepare: page => findButton(page, "2 comments").click()
  },
  {
    name: "feed-likes",
    route: "PostLikes",
    ...inFeed,
    prepare: page => findButton(page, "5 likes").click()
  },
  {
    name: "feed-new-post",
    route: "NewPost",
    login: "Owner",
    path: "/posts/new",
    prepare: page => findField(page, "Text").fill("We're open on the bank holiday.")
  },
  {
    name: "feed-edit-post",
    route: "EditPost",
    ...inFeed,
    async prepare(page) {
      await openNewestPostMenu(page);
      await findButton(page, "Edit post").click();
    }
  },
  { name: "feed-new-story", route: "NewStory", login: "Cashier", path: "/stories/new" },
  {
    name: "feed-story",
    route: "Story",
    ...inFeed,
    prepare: page => openStory(page, "Maya Okafor")
  },
  {
    name: "feed-story-text",
    route: "Story",
    login: "Supplier",
    path: "/feed",
    async prepare(page, user) {
      const groups = await user.request("GET", "/stories");
      const story = groups.flatMap(group => group.stories).find(({ media }) => media.length === 0);
      await page.goto(`/stories/${story.id}`);
      await findButton(page, "Pause").click();
    }
  },
  {
    name: "feed-story-viewers",
    route: "StoryViewers",
    ...inFeed,
    async prepare(page) {
      await openStory(page, "Maya Okafor");
      await findButton(page, /^Seen by/).click();
    }
  }
];
