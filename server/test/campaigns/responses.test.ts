import { describe, expect, it } from "vitest";
import { deliverNextBatch } from "../../src/modules/campaigns/delivery_service";
import { markMessages } from "../../src/modules/chat/conversation_service";
import { createTestBusiness } from "../support/businesses";
import { listConversations, openConversation, sendText } from "../support/chat";
import {
  addFollower,
  createBusinessWithFollower,
  createDraftCampaign,
  deliverTestCampaign,
  getTestCampaign,
  listLeads,
  postSend,
  setOptedOut
} from "../support/crm";
import {
  addComment,
  connectUsers,
  getBody,
  listIds,
  listNotificationKinds,
  publishPost
} from "../support/social";
import { clock, context, runPendingJobs } from "../support/test_server";
import { createTestUser } from "../support/users";

async function deliverToFollower(overrides = {}) {
  const { business, follower } = await createBusinessWithFollower();
  const campaign = await deliverTestCampaign(business, overrides);
  const conversationId = await openConversation(follower, { businessId: business.id });
  async function sendReply(user = follower) {
    await sendText(user, conversationId);
    await runPendingJobs();
  }
  return { business, follower, campaign, conversationId, sendReply };
}

describe("in-app message", () => {
  it("counts a recipient as opened when the message is read, not when it is delivered", async () => {
    const { business, follower, campaign, conversationId } = await deliverToFollower();
    const openCounts = [];
    for (const status of ["delivered", "read", "read"] as const) {
      await markMessages(context, follower.userId, { conversationId, status, number: 1 });
      openCounts.push((await getTestCampaign(business, campaign)).openCount);
    }
    expect(openCounts).toEqual([0, 1, 1]);
  });

  it("opens one lead with source campaign for several replies", async () => {
    const { business, sendReply } = await deliverToFollower();
    await sendReply();
    await sendReply();
    expect(await listLeads(business)).toMatchObject([
      { source: "campaign", stage: "new", contactName: "Ada" }
    ]);
  });

  it("notifies the business of the lead", async () => {
    const { business, sendReply } = await deliverToFollower();
    await sendReply();
    expect(await listNotificationKinds(business.owner)).toEqual(["leadReceived"]);
  });

  it("moves an answered conversation into the business's inbox", async () => {
    const { business, sendReply } = await deliverToFollower();
    await sendReply();
    expect(await listConversations(business.owner)).toMatchObject([{ unreadCount: 1 }]);
  });

  it("opens no lead for the business's own message", async () => {
    const { business, sendReply } = await deliverToFollower();
    await sendReply(business.owner);
    expect(await listLeads(business)).toEqual([]);
  });

  it("opens no lead for a message that preceded the campaign", async () => {
    const { business, follower } = await createBusinessWithFollower();
    await sendText(follower, await openConversation(follower, { businessId: business.id }));
    const { id } = await createDraftCampaign(business);
    await postSend(business, { id }).expect(200);
    await deliverNextBatch(context, { campaignId: id });
    await runPendingJobs();
    expect(await listLeads(business)).toEqual([]);
  });

  it("opens no lead for a message after the reply period", async () => {
    const { business, sendReply } = await deliverToFollower();
    clock.advanceMinutes(15 * 24 * 60);
    await sendReply();
    clock.resetTime();
    expect(await listLeads(business)).toEqual([]);
  });
});

describe("promoted post", () => {
  const POST = { channel: "post" };

  it("reaches a tagged follower once, labelled as promoted", async () => {
    const { follower, campaign } = await deliverToFollower(POST);
    expect(campaign.sentCount).toBe(1);
    expect((await getBody(follower, "/feed")).items).toMatchObject([
      { id: campaign.postId, isPromoted: true }
    ]);
  });

  it("reaches a tagged contact who does not follow", async () => {
    const [business, user] = [await createTestBusiness(), await createTestUser()];
    await connectUsers(business.owner, user);
    const { client } = business.owner;
    const { body: contact } = await client
      .post(`${business.path}/contact-links`)
      .send({ userId: user.userId });
    await client
      .put(`${business.path}/contacts/${contact.id}`)
      .send({ ...contact, tags: ["Trade"] })
      .expect(200);
    const { postId } = await deliverTestCampaign(business, { ...POST, tag: "Trade" });
    expect(await listIds(user, "/feed")).toEqual([postId]);
  });

  it("pages in time order among other posts", async () => {
    const { business, follower } = await createBusinessWithFollower();
    const earlier = await publishPost(follower);
    clock.advanceMinutes(1);
    const { postId } = await deliverTestCampaign(business, POST);
    clock.advanceMinutes(1);
    const later = await publishPost(follower);
    const firstPage = await getBody(follower, "/feed?limit=1");
    const remainingIds = await listIds(follower, `/feed?cursor=${firstPage.nextCursor}`);
    expect([firstPage.items[0].id, ...remainingIds]).toEqual([later.id, postId, earlier.id]);
  });

  it("leaves the feed of a follower who opts out", async () => {
    const { business, follower } = await deliverToFollower(POST);
    await setOptedOut(follower, business);
    expect(await listIds(follower, "/feed")).toEqual([]);
  });

  it("counts each recipient's opening once, and nobody else's", async () => {
    const { business, follower, campaign } = await deliverToFollower(POST);
    for (const user of [follower, follower, await addFollower(business)])
      await user.client.put(`/posts/${campaign.postId}/opened`).expect(204);
    expect((await getTestCampaign(business, campaign)).openCount).toBe(1);
  });

  it("opens a lead for a recipient's comment", async () => {
    const { business, follower, campaign } = await deliverToFollower({ ...POST, tag: "Unused" });
    await addComment(follower, { path: `/posts/${campaign.postId}` });
    await runPendingJobs();
    expect(await listLeads(business)).toMatchObject([{ source: "campaign" }]);
  });

  it("does not count a message as a reply to an unopened post", async () => {
    const { business, sendReply } = await deliverToFollower(POST);
    await sendReply();
    expect(await listLeads(business)).toEqual([]);
  });
});
