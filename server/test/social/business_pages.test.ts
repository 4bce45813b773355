import { expect, it } from "vitest";
import {
  addMemberWithPermissions,
  addTestMember,
  createTestBusiness,
  removeTestMember
} from "../support/businesses";
import { buildPostInput, connectUsers, getBody, listIds, publishPost } from "../support/social";
import { describeResponse } from "../support/team";
import { createTestUser } from "../support/users";

async function createBusinessPost() {
  const business = await createTestBusiness();
  const author = await addMemberWithPermissions(business, ["business.post"]);
  return { business, author, post: await publishPost(author, { businessId: business.id }) };
}

it("shows a business's posts in the feed only while the user follows it", async () => {
  const { business, post } = await createBusinessPost();
  const user = await createTestUser();
  await user.client.put(`/me/follows/${business.id}`).expect(204);
  expect(await listIds(user, "/feed")).toEqual([post.id]);
  await user.client.delete(`/me/follows/${business.id}`).expect(204);
  expect(await listIds(user, "/feed")).toEqual([]);
});

it("shows a business's post once to a member who also follows it", async () => {
  const { business, post } = await createBusinessPost();
  await business.owner.client.put(`/me/follows/${business.id}`).expect(204);
  expect(await listIds(business.owner, "/feed")).toEqual([post.id]);
});

it("keeps a business's post out of the feed of its author's connections", async () => {
  const { author } = await createBusinessPost();
  const user = await createTestUser();
  await connectUsers(user, author);
  expect(await listIds(user, "/feed")).toEqual([]);
});

it("lets any user read a business's post without naming its author", async () => {
  const { business, author, post } = await createBusinessPost();
  const body = await getBody(await createTestUser(), post.path);
  expect(body.publisher).toMatchObject({ kind: "business", id: business.id });
  expect(JSON.stringify(body)).not.toContain(author.userId);
});

it.each(["/posts", "/stories"])(
  "refuses POST %s as a business without business.post",
  async path => {
    const business = await createTestBusiness();
    const cashier = await addTestMember(business, "cashier");
    const response = await cashier.client
      .post(path)
      .send(buildPostInput({ businessId: business.id }));
    expect(describeResponse(response)).toBe("403 PERMISSION_DENIED");
  }
);

it("refuses a post as a business from a non-member", async () => {
  const business = await createTestBusiness();
  const response = await (
    await createTestUser()
  ).client
    .post("/posts")
    .send(buildPostInput({ businessId: business.id }));
  expect(describeResponse(response)).toBe("403 NOT_A_MEMBER");
});

it("leaves a removed member's business post to the business", async () => {
  const { business, author, post } = await createBusinessPost();
  await removeTestMember(business, author);
  await author.client.delete(post.path).expect(403);
  await business.owner.client.delete(post.path).expect(204);
});

it("shows a stranger the public profile and nothing else of the business", async () => {
  const { business, author } = await createBusinessPost();
  await author.client
    .put(`${business.path}/profile`)
    .send({ description: "Since 1952", logoMediaId: null })
    .expect(204);
  expect(await getBody(await createTestUser(), `/business-profiles/${business.id}`)).toEqual({
    id: business.id,
    name: "Corner Shop",
    industry: "retail",
    description: "Since 1952",
    logoUrl: null,
    isFollowed: false,
    isMember: false,
    followerCount: 0,
    locations: [{ id: business.locationId, name: "Main", address: "" }]
  });
});

it("hides a closed business and its posts", async () => {
  const { business, post } = await createBusinessPost();
  const user = await createTestUser();
  await user.client.put(`/me/follows/${business.id}`).expect(204);
  await business.owner.client
    .post(`${business.path}/closure`)
    .send({ name: business.name })
    .expect(204);
  await user.client.get(`/business-profiles/${business.id}`).expect(404);
  await user.client.get(post.path).expect(404);
  expect(await listIds(user, "/feed")).toEqual([]);
});
