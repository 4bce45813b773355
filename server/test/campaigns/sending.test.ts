import { describe, expect, it } from "vitest";
import { releaseSilentRunners } from "../../src/jobs/job_runner_repository";
import {
  deliverNextBatch,
  DELIVERY_BATCH_SIZE
} from "../../src/modules/campaigns/delivery_service";
import { createTestBusiness } from "../support/businesses";
import { listConversations } from "../support/chat";
import { createTestContact } from "../support/contacts";
import {
  addFollower,
  createBusinessWithFollower,
  createDraftCampaign,
  deliverTestCampaign,
  getResource,
  getTestCampaign,
  postCampaign,
  postSend,
  setOptedOut
} from "../support/crm";
import { createTestListing } from "../support/marketplace";
import { blockUser } from "../support/social";
import { connectSocket } from "../support/sockets";
import { describeResponse } from "../support/team";
import { context, runPendingJobs } from "../support/test_server";

const RECIPIENT_COUNT = DELIVERY_BATCH_SIZE * 2 + 1;

async function startLargeCampaign() {
  const business = await createTestBusiness();
  await context.pool.query(
    `WITH person AS (
       INSERT INTO users (email, name, created_at)
       SELECT gen_random_uuid(), 'User', now() FROM generate_series(1, $2) RETURNING id)
     INSERT INTO contacts (id, business_id, name, kind, tags, linked_user_id, created_at)
     SELECT gen_random_uuid(), $1, 'User', 'customer', '{Follower}', id, now() FROM person`,
    [business.id, RECIPIENT_COUNT]
  );
  const campaign = await createDraftCampaign(business);
  await postSend(business, campaign).expect(200);
  return { business, campaign };
}

async function countMessages(campaign) {
  const { rows } = await context.pool.query(
    "SELECT count(*)::integer AS total, count(DISTINCT conversation_id)::integer AS distinct FROM messages WHERE card_id = $1",
    [campaign.id]
  );
  return rows[0];
}

describe("audience", () => {
  it("previews whom the tag reaches and why it misses the others", async () => {
    const { business } = await createBusinessWithFollower();
    await createTestContact(business, { tags: ["Follower"] });
    await setOptedOut(await addFollower(business), business);
    await blockUser(await addFollower(business), business.owner);
    const suspended = await addFollower(business);
    await context.pool.query("UPDATE users SET suspended_at = now() WHERE id = $1", [
      suspended.userId
    ]);
    expect(
      await getResource(business, "/campaign-audience", { tag: "Follower", channel: "inApp" })
    ).toEqual({
      reachableCount: 1,
      names: ["Ada"],
      notLinkedCount: 1,
      optedOutCount: 1,
      unavailableCount: 2
    });
  });

  it("skips a recipient who opts out before delivery", async () => {
    const { business, follower } = await createBusinessWithFollower();
    const campaign = await createDraftCampaign(business);
    await postSend(business, campaign).expect(200);
    await setOptedOut(follower, business);
    await runPendingJobs();
    expect(await getTestCampaign(business, campaign)).toMatchObject({
      status: "sent",
      sentCount: 0
    });
  });

  it("reaches a user who has opted back in", async () => {
    const { business, follower } = await createBusinessWithFollower();
    await setOptedOut(follower, business);
    await setOptedOut(follower, business, false);
    expect((await deliverTestCampaign(business)).sentCount).toBe(1);
  });
});

describe("sending", () => {
  it("delivers an unread message from the business", async () => {
    const { business, follower } = await createBusinessWithFollower();
    await deliverTestCampaign(business);
    expect(await listConversations(follower)).toMatchObject([
      {
        title: business.name,
        unreadCount: 1,
        lastMessage: { text: "Fresh bread today", partyId: business.id }
      }
    ]);
  });

  it("publishes the message to a connected recipient", async () => {
    const { business, follower } = await createBusinessWithFollower();
    const socket = await connectSocket(follower);
    const { id } = await deliverTestCampaign(business);
    expect(await socket.waitForEvent("message.new")).toMatchObject({
      card: { kind: "campaign", id }
    });
  });

  it("keeps unanswered conversations out of the business's inbox", async () => {
    const { business } = await createBusinessWithFollower();
    await deliverTestCampaign(business);
    expect(await listConversations(business.owner)).toEqual([]);
  });

  it("accepts one of two concurrent sends", async () => {
    const { business } = await createBusinessWithFollower();
    const campaign = await createDraftCampaign(business);
    const responses = await Promise.all([1, 2].map(() => postSend(business, campaign)));
    expect(responses.map(describeResponse).sort()).toEqual(["200", "409 CAMPAIGN_ALREADY_SENT"]);
  });

  it("refuses to edit a sent campaign", async () => {
    const { business } = await createBusinessWithFollower();
    const campaign = await deliverTestCampaign(business);
    const response = await business.owner.client
      .put(`${business.path}/campaigns/${campaign.id}`)
      .send(campaign);
    expect(describeResponse(response)).toBe("409 CAMPAIGN_ALREADY_SENT");
  });

  it("refuses an empty audience", async () => {
    const business = await createTestBusiness();
    expect(describeResponse(await postSend(business, await createDraftCampaign(business)))).toBe(
      "409 CAMPAIGN_WITHOUT_RECIPIENTS"
    );
  });

  it("refuses a hidden listing", async () => {
    const business = await createTestBusiness();
    const { id } = await createTestListing(business, { visibility: "hidden" });
    const response = await postCampaign(business, { listingId: id });
    expect(describeResponse(response)).toBe("422 CAMPAIGN_LISTING_UNAVAILABLE");
  });

  it("refuses another business's listing", async () => {
    const { id } = await createTestListing(await createTestBusiness());
    const response = await postCampaign(await createTestBusiness(), { listingId: id });
    expect(describeResponse(response)).toBe("422 CAMPAIGN_LISTING_UNAVAILABLE");
  });

  it("returns 404 for another business's campaign", async () => {
    const campaign = await createDraftCampaign((await createBusinessWithFollower()).business);
    await postSend(await createTestBusiness(), campaign).expect(404);
  });
});

describe("background delivery", () => {
  it("reports progress after a batch", async () => {
    const { business, campaign } = await startLargeCampaign();
    await deliverNextBatch(context, { campaignId: campaign.id });
    expect(await getTestCampaign(business, campaign)).toMatchObject({
      status: "sending",
      sentCount: DELIVERY_BATCH_SIZE,
      pendingCount: RECIPIENT_COUNT - DELIVERY_BATCH_SIZE
    });
  });

  it("resumes without duplicates when a killed process still holds the job", async () => {
    const { campaign } = await startLargeCampaign();
    await deliverNextBatch(context, { campaignId: campaign.id });
    await context.pool.query(
      "UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed' WHERE key = $1",
      [`campaign:${campaign.id}`]
    );
    await context.pool.query(
      "INSERT INTO job_runners VALUES ('killed', now() - interval '2 minutes')"
    );
    await releaseSilentRunners(context.pool, 60);
    await runPendingJobs();
    expect(await countMessages(campaign)).toEqual({
      total: RECIPIENT_COUNT,
      distinct: RECIPIENT_COUNT
    });
  });

  it("duplicates nothing when several workers run one campaign", async () => {
    const { campaign } = await startLargeCampaign();
    await Promise.all(
      [1, 2, 3, 4].map(() => deliverNextBatch(context, { campaignId: campaign.id }))
    );
    expect(await countMessages(campaign)).toEqual({
      total: RECIPIENT_COUNT,
      distinct: RECIPIENT_COUNT
    });
  });
});
