import { describe, expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { uploadPhoto } from "../support/media";
import {
  addComment,
  blockUser,
  connectUsers,
  createConnectedUsers,
  getBody,
  listIds,
  listNotificationKinds,
  publishPost,
  publishStory,
  requestConnection
} from "../support/social";
import { inviteUser } from "../support/team";
import { createTestUser } from "../support/users";

describe.each([
  ["the blocker", (viewer, other) => blockUser(viewer, other)],
  ["the blocked user", (viewer, other) => blockUser(other, viewer)]
])("%s", (_name, applyBlock) => {
  it("cannot find or open the other's profile", async () => {
    const [viewer, other] = await createConnectedUsers();
    await applyBlock(viewer, other);
    for (const path of [
      "/me/connections",
      `/me/people?search=${other.email}`,
      `/users?search=${other.email}`
    ])
      expect(await listIds(viewer, path)).toEqual([]);
    await viewer.client.get(`/people/${other.userId}`).expect(404);
  });

  it("cannot read the other's posts, stories or files", async () => {
    const [viewer, other] = await createConnectedUsers();
    const photo = await uploadPhoto(other);
    const post = await publishPost(other, { mediaIds: [photo.id] });
    const story = await publishStory(other);
    await applyBlock(viewer, other);
    for (const path of [post.path, story.path, `/media/${photo.id}`])
      await viewer.client.get(path).expect(404);
    expect([await listIds(viewer, "/feed"), await getBody(viewer, "/stories")]).toEqual([[], []]);
  });

  it("does not see what the other posted as a followed business", async () => {
    const business = await createTestBusiness();
    const viewer = await createTestUser();
    await viewer.client.put(`/me/follows/${business.id}`).expect(204);
    await publishPost(business.owner, { businessId: business.id });
    await publishStory(business.owner, { businessId: business.id });
    await applyBlock(viewer, business.owner);
    expect([await listIds(viewer, "/feed"), await getBody(viewer, "/stories")]).toEqual([[], []]);
  });

  it("does not see the other's like or comment on a third user's post", async () => {
    const [author, other] = await createConnectedUsers();
    const viewer = await createTestUser();
    await connectUsers(viewer, author);
    const post = await publishPost(author);
    await other.client.put(`${post.path}/like`).expect(200);
    await addComment(other, post);
    await applyBlock(viewer, other);
    expect(await getBody(viewer, post.path)).toMatchObject({ likeCount: 0, commentCount: 0 });
    for (const list of ["likes", "comments"])
      expect(await listIds(viewer, `${post.path}/${list}`)).toEqual([]);
  });

  it("is not suggested the other", async () => {
    const [mutual, other] = await createConnectedUsers();
    const viewer = await createTestUser();
    await connectUsers(viewer, mutual);
    await applyBlock(viewer, other);
    expect(await listIds(viewer, "/me/suggestions")).toEqual([]);
  });

  it("does not see the other among a story's viewers", async () => {
    const [viewer, other] = await createConnectedUsers();
    const story = await publishStory(viewer);
    await other.client.put(`${story.path}/view`).expect(204);
    await applyBlock(viewer, other);
    expect(await listIds(viewer, `${story.path}/viewers`)).toEqual([]);
  });

  it("loses the other's notifications", async () => {
    const [viewer, other] = await createConnectedUsers();
    await addComment(other, await publishPost(viewer));
    await applyBlock(viewer, other);
    expect(await listNotificationKinds(viewer)).toEqual([]);
    expect(await getBody(viewer, "/me/notifications/unread-count")).toEqual({ unreadCount: 0 });
  });

  it("cannot ask the other to connect or to join a team", async () => {
    const business = await createTestBusiness();
    const other = await createTestUser();
    await applyBlock(business.owner, other);
    await requestConnection(business.owner, other).expect(404);
    expect((await inviteUser(business, other)).status).toBe(404);
  });
});

it("lists a block for the blocker only", async () => {
  const [ada, ben] = await createConnectedUsers();
  await blockUser(ada, ben);
  expect([await listIds(ada, "/me/blocks"), await listIds(ben, "/me/blocks")]).toEqual([
    [ben.userId],
    []
  ]);
});

it("does not let the blocked user lift the block", async () => {
  const [ada, ben] = await createConnectedUsers();
  await blockUser(ada, ben);
  await ben.client.delete(`/me/blocks/${ada.userId}`).expect(204);
  await ben.client.get(`/people/${ada.userId}`).expect(404);
});

it("shows the profile again after unblocking, without the connection", async () => {
  const [ada, ben] = await createConnectedUsers();
  await blockUser(ada, ben);
  await ada.client.delete(`/me/blocks/${ben.userId}`).expect(204);
  expect((await getBody(ada, `/people/${ben.userId}`)).connectionStatus).toBe("none");
});
