import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { callApi, createTestBusiness, createTestUser } from "../support/api";
import {
  findButton,
  findField,
  findText,
  openAppAs,
  openSecondDevice,
  openTab
} from "../support/device";
import { recordVideo } from "../support/social";

const EMPTY_FEED_TITLE = "Connect with people to see updates";

async function createConnectedUsers() {
  const [ada, ben] = await Promise.all([
    createTestUser("Ada Lovelace"),
    createTestUser("Ben Okri")
  ]);
  await ada.request("PUT", `/me/connections/${ben.id}`);
  await ben.request("PUT", `/me/connections/${ada.id}`);
  return { ada, ben };
}

function publishPost(user, text) {
  return user.request("POST", "/posts", { id: randomUUID(), businessId: null, text, mediaIds: [] });
}

function publishPastStory(user, text, ageHours) {
  return callApi("POST", "/dev/stories", { userId: user.id, text, ageHours });
}

async function attachFiles(page, sourceName, files) {
  await findButton(page, /^Add (photos|a photo)/).click();
  const chooser = page.waitForEvent("filechooser");
  await findButton(page, sourceName).click();
  await (await chooser).setFiles(files);
}

test(
  "an accepted request connects both users and fills the feed",
  { tag: "@acceptance" },
  async ({ page, browser }) => {
    const [ada, ben] = await Promise.all([
      createTestUser("Ada Lovelace"),
      createTestUser("Ben Okri")
    ]);
    await publishPost(ada, "Sourdough is back");
    await openAppAs(page, ada);
    await openTab(page, "Discover");
    await page.getByRole("radio", { name: "People" }).click();
    await page.getByRole("searchbox").fill(ben.email);
    await findButton(page, "Connect with Ben Okri").click();
    await expect(findButton(page, /^Pending/)).toBeVisible();

    const benPage = await openSecondDevice(browser);
    await openAppAs(benPage, ben);
    await expect(findText(benPage, EMPTY_FEED_TITLE)).toBeVisible();
    await openTab(benPage, "Profile");
    await findButton(benPage, /^Connections.*1 request/).click();
    await findButton(benPage, "Accept Ada Lovelace").click();
    await expect(findText(benPage, "No requests")).toBeVisible();
    await benPage.getByRole("radio", { name: "Connected" }).click();
    await expect(findButton(benPage, "Ada Lovelace")).toBeVisible();
    await findButton(benPage, "Back").click();
    await openTab(benPage, "Feed");
    await expect(findText(benPage, "Sourdough is back")).toBeVisible();

    await openTab(page, "Profile");
    await findButton(page, /^Connections.*1 connection/).click();
    await expect(findButton(page, "Ben Okri")).toBeVisible();
  }
);

test(
  "a story posted 25 hours ago is absent, from its link too",
  { tag: "@acceptance" },
  async ({ page }) => {
    const { ada, ben } = await createConnectedUsers();
    const expiredStory = await publishPastStory(ada, "Yesterday's special", 25);
    await publishPastStory(ben, "Today's special", 23);
    await openAppAs(page, ben);
    await expect(findButton(page, "Ben Okri, new story")).toBeVisible();
    await expect(findButton(page, /^Ada Lovelace/)).toHaveCount(0);

    await page.goto(`/stories/${expiredStory.id}`);
    await expect(findText(page, "This story has gone")).toBeVisible();
  }
);

test("a watched story is marked as seen, and its author sees the viewer", async ({
  page,
  browser
}) => {
  const { ada, ben } = await createConnectedUsers();
  await openAppAs(page, ada);
  await findButton(page, "Add to your story").click();
  await findField(page, "Text").fill("Open late tonight");
  await findButton(page, "Share story").click();
  await expect(findButton(page, "Ada Lovelace, new story")).toBeVisible();

  const benPage = await openSecondDevice(browser);
  await openAppAs(benPage, ben);
  await findButton(benPage, "Ada Lovelace, new story").click();
  await expect(findText(benPage, "Open late tonight")).toBeVisible();
  // The viewer closes by itself after the last story.
  await expect(findButton(benPage, "Ada Lovelace, story seen")).toBeVisible();

  await findButton(page, "Ada Lovelace, new story").click();
  await findButton(page, "Seen by 1 person").click();
  await expect(findButton(page, "Ben Okri")).toBeVisible();
});

test("a connection can open each of a post's ten photos", async ({ page, browser }) => {
  const { ada, ben } = await createConnectedUsers();
  await openAppAs(page, ada);
  await findButton(page, "New post").click();
  await findField(page, "Text").fill("The new shop");
  const buffer = await page.screenshot();
  const photos = Array.from({ length: 10 }, (_item, index) => ({
    name: `shop-${index}.png`,
    mimeType: "image/png",
    buffer
  }));
  await attachFiles(page, "Photos and videos", photos);
  await expect(findText(page, "10 of 10 files")).toBeVisible();
  await findButton(page, "Post").click();
  await expect(findText(page, "+5")).toBeVisible();

  const benPage = await openSecondDevice(browser);
  await openAppAs(benPage, ben);
  await findButton(benPage, "View photo 1").click();
  for (let number = 1; number <= 10; number++) {
    await expect(benPage.getByText(`${number} of 10`, { exact: true })).toBeVisible();
    await expect(
      benPage.getByRole("img", { name: `Photo ${number}`, exact: true }).first()
    ).toBeInViewport();
    await findButton(benPage, "Next").click();
  }
});

test("a video gets a poster frame and a duration, and plays", async ({ page }) => {
  await openAppAs(page, await createTestUser(), "/posts/new");
  await attachFiles(page, "Photos and videos", await recordVideo(page));
  await findButton(page, "Post").click();

  const tile = findButton(page.getByRole("article"), "Play video 1");
  await expect(tile).toContainText(/0:0\d/);
  await expect(tile.locator("img")).toHaveJSProperty("naturalWidth", 160);
  await tile.click();
  await expect
    .poll(() => page.locator("video").evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test("a video story closes when the video ends", async ({ page }) => {
  await openAppAs(page, await createTestUser("Ada Lovelace"), "/stories/new");
  await attachFiles(page, "Photos and videos", await recordVideo(page));
  await findButton(page, "Share story").click();
  await findButton(page, "Ada Lovelace, new story").click();

  await expect(findButton(page, "Ada Lovelace, story seen")).toBeVisible();
});

test("an oversize file is refused with the limit, and the draft is kept", async ({ page }) => {
  await openAppAs(page, await createTestUser(), "/posts/new");
  await findField(page, "Text").fill("Our spring price list");
  await attachFiles(page, "Document", {
    name: "prices.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.alloc(25 * 1024 * 1024 + 1)
  });
  await expect(findText(page, "That file is too large. The limit is 25 MB.")).toBeVisible();

  await findButton(page, "Cancel prices.pdf").click();
  await findButton(page, "Post").click();
  await expect(page.getByRole("article")).toContainText("Our spring price list");
});

test("a follower likes and comments on a business's post", async ({ page, browser }) => {
  const [business, ben] = await Promise.all([createTestBusiness(), createTestUser("Ben Okri")]);
  await openAppAs(page, business.owner, "/posts/new");
  await page.getByRole("radio", { name: "Corner Shop" }).click();
  await findField(page, "Text").fill("Half price on Friday");
  await findButton(page, "Post").click();
  await expect(page.getByRole("article")).toContainText("Corner Shop");

  const benPage = await openSecondDevice(browser);
  await openAppAs(benPage, ben, `/pages/${business.id}`);
  await findButton(benPage, "Follow Corner Shop").click();
  await expect(findButton(benPage, /^Following/)).toBeVisible();
  await findButton(benPage, "Back").click();
  await findButton(benPage, "Like").click();
  await findButton(benPage, "Comment").click();
  await findField(benPage, "Add a comment").fill("See you there");
  await findButton(benPage, "Send comment").click();
  await expect(findButton(benPage, "1 comment")).toBeVisible();

  await openTab(page, "Feed");
  await expect(findButton(page, "1 like")).toBeVisible();
  await findButton(page, "1 comment").click();
  await expect(findText(page, "See you there")).toBeVisible();
});

test("a block hides both users from each other", async ({ page, browser }) => {
  const { ada, ben } = await createConnectedUsers();
  await publishPost(ben, "Cheap followers");
  await openAppAs(page, ada);
  await findButton(page, "More about this post").click();
  await findButton(page, "Block Ben Okri").click();
  await findButton(page, "Block").click();
  await expect(findText(page, EMPTY_FEED_TITLE)).toBeVisible();

  const benPage = await openSecondDevice(browser);
  await openAppAs(benPage, ben, `/people/${ada.id}`);
  await expect(findText(benPage, "Not found")).toBeVisible();
  await findButton(benPage, "Back").click();
  await openTab(benPage, "Discover");
  await benPage.getByRole("radio", { name: "People" }).click();
  await benPage.getByRole("searchbox").fill(ada.email);
  await expect(findText(benPage, `Nothing matches “${ada.email}”`)).toBeVisible();
});
