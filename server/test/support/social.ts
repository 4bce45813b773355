import { randomUUID } from "node:crypto";
import { createTestUser } from "./users";

export function requestConnection(user, otherUser) {
  return user.client.put(`/me/connections/${otherUser.userId}`);
}

export function answerRequest(user, otherUser, isAccepted) {
  return user.client.post(`/me/connections/${otherUser.userId}/answer`).send({ isAccepted });
}

export async function connectUsers(user, otherUser) {
  await requestConnection(user, otherUser).expect(200);
  await answerRequest(otherUser, user, true).expect(200);
}

export async function createConnectedUsers() {
  const users = [await createTestUser("Ada"), await createTestUser("Ben")];
  await connectUsers(users[0], users[1]);
  return users;
}

export function blockUser(user, otherUser) {
  return user.client.put(`/me/blocks/${otherUser.userId}`).expect(204);
}

export function buildPostInput(overrides = {}) {
  return { id: randomUUID(), businessId: null, text: "Fresh bread", mediaIds: [], ...overrides };
}

export async function publishPost(user, overrides = {}) {
  const { body } = await user.client.post("/posts").send(buildPostInput(overrides)).expect(200);
  return { ...body, path: `/posts/${body.id}` };
}

export async function publishStory(user, overrides = {}) {
  const input = buildPostInput(overrides);
  await user.client.post("/stories").send(input).expect(204);
  return { ...input, path: `/stories/${input.id}` };
}

export async function addComment(user, post, text = "Lovely") {
  const id = randomUUID();
  await user.client.post(`${post.path}/comments`).send({ id, text }).expect(204);
  return { id, path: `/comments/${id}` };
}

export async function getBody(user, path) {
  return (await user.client.get(path).expect(200)).body;
}

export async function listIds(user, path) {
  return (await getBody(user, path)).items.map(item => item.id);
}

export async function listNotificationKinds(user) {
  return (await getBody(user, "/me/notifications")).items.map(item => item.kind);
}
