import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { listFeed } from "../../src/modules/feed/feed_service";
import { uploadPhoto } from "../support/media";
import {
  addComment,
  buildPostInput,
  connectUsers,
  createConnectedUsers,
  getBody,
  listIds,
  listNotificationKinds,
  publishPost,
  requestConnection
} from "../support/social";
import { describeResponse } from "../support/team";
import { clock, context } from "../support/test_server";
import { createTestUser } from "../support/users";

async function createSharedPost() {
  const [author, reader] = await createConnectedUsers();
  return { author, reader, post: await publishPost(author) };
}

describe("the feed", () => {
  it("has the user's and their connections' posts, newest first", async () => {
    const { reader, post } = await createSharedPost();
    await publishPost(await createTestUser());
    clock.advanceMinutes(1);
    const ownPost = await publishPost(reader);
    expect(await listIds(reader, "/feed")).toEqual([ownPost.id, post.id]);
  });

  it("leaves out the posts of someone whose request is pending", async () => {
    const [sender, recipient] = [await createTestUser(), await createTestUser()];
    await requestConnection(sender, recipient);
    await publishPost(recipient);
    expect(await listIds(sender, "/feed")).toEqual([]);
  });

  it("pages through more publishers than fit a page, with equal times, without a gap or repeat", async () => {
    const reader = await createTestUser();
    const authors = await Promise.all(Array.from({ length: 5 }, () => createTestUser()));
    for (const author of authors) await connectUsers(reader, author);
    const posts = [];
    for (const [index, authorIndex] of [0, 1, 2, 3, 4, 0, 0, 0, 0, 3, 1].entries()) {
      clock.advanceMinutes(index % 2);
      posts.push(await publishPost(authors[authorIndex]));
    }
    const pagedIds = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await getBody(reader, `/feed?limit=2&cursor=${cursor}`);
      pagedIds.push(...page.items.map(post => post.id));
      cursor = page.nextCursor;
    }
    const expectedIds = posts
      .map(post => `${post.createdAt} ${post.id}`)
      .sort()
      .reverse()
      .map(key => key.split(" ")[1]);
    expect(pagedIds).toEqual(expectedIds);
  });

  it.each([1, 8])("takes three queries for %i posts with photos", async postCount => {
    const [author, reader] = await createConnectedUsers();
    for (let index = 0; index < postCount; index++)
      await publishPost(author, { mediaIds: [(await uploadPhoto(author)).id] });
    const query = vi.fn(statement => context.pool.query(statement));
    await listFeed({ ...context, pool: { query } }, reader.userId, { limit: 30 });
    expect(query).toHaveBeenCalledTimes(3);
  });
});

describe("a post", () => {
  it("keeps ten files in their order", async () => {
    const author = await createTestUser();
    const photos = await Promise.all(Array.from({ length: 10 }, () => uploadPhoto(author)));
    const mediaIds = photos.map(photo => photo.id);
    const post = await publishPost(author, { text: "x".repeat(3000), mediaIds });
    expect(post.media.map(media => media.id)).toEqual(mediaIds);
  });

  it.each([
    ["3,001 characters", { text: "x".repeat(3001) }, "422 VALIDATION_FAILED"],
    [
      "11 files",
      { mediaIds: Array.from({ length: 11 }, () => randomUUID()) },
      "422 VALIDATION_FAILED"
    ],
    ["only spaces", { text: "  " }, "422 POST_EMPTY"]
  ])("is refused with %s", async (_name, overrides, expectedResponse) => {
    const { client } = await createTestUser();
    expect(describeResponse(await client.post("/posts").send(buildPostInput(overrides)))).toBe(
      expectedResponse
    );
  });

  it("is refused with another user's file", async () => {
    const [ada, ben] = await createConnectedUsers();
    const response = await ben.client
      .post("/posts")
      .send(buildPostInput({ mediaIds: [(await uploadPhoto(ada)).id] }));
    expect(response.body.code).toBe("MEDIA_UNAVAILABLE");
  });

  it("is stored once when its request is repeated", async () => {
    const author = await createTestUser();
    const id = randomUUID();
    await Promise.all([publishPost(author, { id }), publishPost(author, { id })]);
    expect(await listIds(author, "/feed")).toEqual([id]);
  });

  it("cannot take another user's post id", async () => {
    const { reader, post } = await createSharedPost();
    expect(
      describeResponse(await reader.client.post("/posts").send(buildPostInput({ id: post.id })))
    ).toBe("409 ID_CONFLICT");
  });

  it("is marked as edited after a change", async () => {
    const { author, reader, post } = await createSharedPost();
    await author.client.put(post.path).send({ text: "Sold out", mediaIds: [] }).expect(200);
    expect(await getBody(reader, post.path)).toMatchObject({
      text: "Sold out",
      editedAt: clock.getNow().toISOString()
    });
  });

  it.each(["put", "delete"])("refuses a connection's %s", async method => {
    const { reader, post } = await createSharedPost();
    expect(
      describeResponse(await reader.client[method](post.path).send({ text: "Mine", mediaIds: [] }))
    ).toBe("403 NOT_THE_AUTHOR");
  });

  it("shares its files with a connection until it is deleted", async () => {
    const [author, reader] = await createConnectedUsers();
    const photo = await uploadPhoto(author);
    const post = await publishPost(author, { mediaIds: [photo.id] });
    await reader.client.get(`/media/${photo.id}`).expect(200);
    await author.client.delete(post.path).expect(204);
    await reader.client.get(`/media/${photo.id}`).expect(404);
  });
});

describe("a stranger", () => {
  it.each([
    ["get", "/posts/POST"],
    ["put", "/posts/POST"],
    ["delete", "/posts/POST"],
    ["put", "/posts/POST/like"],
    ["delete", "/posts/POST/like"],
    ["get", "/posts/POST/likes"],
    ["get", "/posts/POST/comments"],
    ["post", "/posts/POST/comments"],
    ["put", "/comments/COMMENT"],
    ["delete", "/comments/COMMENT"],
    ["get", "/media/PHOTO"],
    ["get", "/files/PHOTO"]
  ])("gets 404 from %s %s", async (method, template) => {
    const [author, stranger] = [await createTestUser(), await createTestUser()];
    const photo = await uploadPhoto(author);
    const post = await publishPost(author, { mediaIds: [photo.id] });
    const comment = await addComment(author, post);
    const path = template
      .replace("POST", post.id)
      .replace("COMMENT", comment.id)
      .replace("PHOTO", photo.id);
    const response = await stranger.client[method](path).send(
      method === "get" ? undefined : buildPostInput()
    );
    expect(describeResponse(response)).toBe("404 NOT_FOUND");
  });

  it("sees no posts on a person's profile", async () => {
    const { author, reader, post } = await createSharedPost();
    const path = `/posts?publisherId=${author.userId}`;
    expect(await listIds(reader, path)).toEqual([post.id]);
    expect(await listIds(await createTestUser(), path)).toEqual([]);
  });
});

describe("likes", () => {
  it("count once when sent twice at once", async () => {
    const { author, reader, post } = await createSharedPost();
    await Promise.all([1, 2].map(() => reader.client.put(`${post.path}/like`).expect(200)));
    expect((await getBody(author, post.path)).likeCount).toBe(1);
  });

  it("do not go below zero when taken back twice", async () => {
    const { reader, post } = await createSharedPost();
    await reader.client.put(`${post.path}/like`);
    await reader.client.delete(`${post.path}/like`);
    await reader.client.delete(`${post.path}/like`).expect(200, { likeCount: 0, isLiked: false });
  });

  it("leave one notification however often they are toggled", async () => {
    const { author, reader, post } = await createSharedPost();
    for (const method of ["put", "delete", "put"]) await reader.client[method](`${post.path}/like`);
    expect((await listNotificationKinds(author)).filter(kind => kind === "postLiked")).toHaveLength(
      1
    );
  });
});

describe("a comment", () => {
  it("is stored once when its request is repeated", async () => {
    const { reader, post } = await createSharedPost();
    const input = { id: randomUUID(), text: "x".repeat(1000) };
    await Promise.all(
      [1, 2].map(() => reader.client.post(`${post.path}/comments`).send(input).expect(204))
    );
    expect(await listIds(reader, `${post.path}/comments`)).toEqual([input.id]);
  });

  it("is refused past 1,000 characters", async () => {
    const { reader, post } = await createSharedPost();
    await reader.client
      .post(`${post.path}/comments`)
      .send({ id: randomUUID(), text: "x".repeat(1001) })
      .expect(422);
  });

  it("notifies the post's author", async () => {
    const { author, reader, post } = await createSharedPost();
    await addComment(reader, post);
    expect(await listNotificationKinds(author)).toContain("postCommented");
  });

  it("can be edited by its author only", async () => {
    const { author, reader, post } = await createSharedPost();
    const comment = await addComment(reader, post);
    await reader.client.put(comment.path).send({ text: "Superb" }).expect(204);
    await author.client.put(comment.path).send({ text: "Mine" }).expect(403);
    expect((await getBody(author, `${post.path}/comments`)).items[0].text).toBe("Superb");
  });

  it("can be deleted by the post's author", async () => {
    const { author, reader, post } = await createSharedPost();
    await author.client.delete((await addComment(reader, post)).path).expect(204);
    expect((await getBody(author, post.path)).commentCount).toBe(0);
  });

  it("cannot be deleted by another reader", async () => {
    const { author, reader, post } = await createSharedPost();
    await reader.client.delete((await addComment(author, post)).path).expect(403);
  });
});
