import { describe, expect, it } from "vitest";
import { deleteExpiredStories } from "../../src/modules/feed/post_service";
import { deleteUnusedMedia } from "../../src/modules/uploads/media_service";
import { uploadPhoto } from "../support/media";
import {
  buildPostInput,
  connectUsers,
  createConnectedUsers,
  getBody,
  listIds,
  publishStory
} from "../support/social";
import { describeResponse } from "../support/team";
import { clock, context } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

async function createSharedStory() {
  const [author, reader] = await createConnectedUsers();
  const photo = await uploadPhoto(author);
  return { author, reader, photo, story: await publishStory(author, { mediaIds: [photo.id] }) };
}

it("keeps a story out of the feed", async () => {
  const { reader } = await createSharedStory();
  expect(await listIds(reader, "/feed")).toEqual([]);
});

it("lists the user's own stories, then unseen ones, then seen ones", async () => {
  const { author, reader } = await createSharedStory();
  const seenAuthor = await createTestUser();
  await connectUsers(reader, seenAuthor);
  await publishStory(reader);
  clock.advanceMinutes(1);
  await reader.client.put(`${(await publishStory(seenAuthor)).path}/view`).expect(204);
  const groups = await getBody(reader, "/stories");
  expect(groups.map(group => group.publisher.id)).toEqual([
    reader.userId,
    author.userId,
    seenAuthor.userId
  ]);
});

it("lists each viewer once, without the author", async () => {
  const { author, reader, story } = await createSharedStory();
  for (const user of [reader, reader, author])
    await user.client.put(`${story.path}/view`).expect(204);
  expect(await listIds(author, `${story.path}/viewers`)).toEqual([reader.userId]);
});

it("keeps the viewers and their count from everyone but the author", async () => {
  const { reader, story } = await createSharedStory();
  await reader.client.get(`${story.path}/viewers`).expect(403);
  expect((await getBody(reader, story.path)).stories[0].viewCount).toBeNull();
});

it.each([
  ["get", ""],
  ["put", "/view"],
  ["get", "/viewers"]
])("returns 404 to a stranger's %s /stories/{storyId}%s", async (method, suffix) => {
  const { story } = await createSharedStory();
  await (await createTestUser()).client[method](story.path + suffix).expect(404);
});

it("refuses a 31st current story", async () => {
  const author = await createTestUser();
  for (let index = 0; index < 30; index++) await publishStory(author);
  expect(describeResponse(await author.client.post("/stories").send(buildPostInput()))).toBe(
    "409 TOO_MANY_STORIES"
  );
});

describe("expiry", () => {
  async function createAgedStory(ageMinutes) {
    const { reader, ...rest } = await createSharedStory();
    clock.advanceMinutes(ageMinutes);
    return { ...rest, reader: await signInUser(reader.email) };
  }

  it.each([
    [24 * 60 - 1, 1],
    [24 * 60, 0],
    [25 * 60, 0]
  ])("after %i minutes the strip has %i stories", async (ageMinutes, expectedCount) => {
    const { reader } = await createAgedStory(ageMinutes);
    expect(await getBody(reader, "/stories")).toHaveLength(expectedCount);
  });

  it("ends the direct links to a story and its photo", async () => {
    const { reader, story, photo } = await createAgedStory(24 * 60);
    for (const path of [story.path, `/posts/${story.id}`, `/media/${photo.id}`])
      await reader.client.get(path).expect(404);
  });

  it("lets the jobs delete the story and its photo", async () => {
    const { story, photo } = await createAgedStory(25 * 60);
    await deleteExpiredStories(context);
    await deleteUnusedMedia(context);
    const { rows } = await context.pool.query(
      "SELECT id FROM posts WHERE id = $1 UNION SELECT id FROM media WHERE id = $2",
      [story.id, photo.id]
    );
    expect(rows).toEqual([]);
  });
});
