import { randomUUID } from "node:crypto";
import { createTestBusiness } from "./businesses";
import { createTestContact } from "./contacts";
import { runPendingJobs } from "./test_server";
import { createTestUser } from "./users";

export async function getResource(business, path, query = {}, user = business.owner) {
  return (
    await user.client
      .get(business.path + path)
      .query(query)
      .expect(200)
  ).body;
}

export async function createTestLead(business, overrides = {}) {
  const contactId = overrides.contactId ?? (await createTestContact(business)).id;
  const input = { id: randomUUID(), contactId, title: "Bread order", value: "100", ...overrides };
  return (await business.owner.client.post(`${business.path}/leads`).send(input).expect(200)).body;
}

export async function moveTestLead(business, lead, stage, lostReason?) {
  const request = business.owner.client.put(`${business.path}/leads/${lead.id}/stage`);
  return (await request.send({ stage, lostReason }).expect(200)).body;
}

export async function listLeads(business, query = {}) {
  return (await getResource(business, "/leads", query)).items;
}

export async function addFollower(business, name = "Ada") {
  const user = await createTestUser(name);
  await user.client.put(`/me/follows/${business.id}`).expect(204);
  return user;
}

export async function createBusinessWithFollower() {
  const business = await createTestBusiness();
  return { business, follower: await addFollower(business) };
}

export function postCampaign(business, overrides = {}) {
  const input = {
    id: randomUUID(),
    tag: "Follower",
    channel: "inApp",
    message: "Fresh bread today"
  };
  return business.owner.client.post(`${business.path}/campaigns`).send({ ...input, ...overrides });
}

export async function createDraftCampaign(business, overrides = {}) {
  return (await postCampaign(business, overrides).expect(200)).body;
}

export function postSend(business, campaign) {
  return business.owner.client.post(`${business.path}/campaigns/${campaign.id}/send`);
}

export function getTestCampaign(business, campaign) {
  return getResource(business, `/campaigns/${campaign.id}`);
}

export async function deliverTestCampaign(business, overrides = {}) {
  const campaign = await createDraftCampaign(business, overrides);
  await postSend(business, campaign).expect(200);
  await runPendingJobs();
  return getTestCampaign(business, campaign);
}

export function setOptedOut(user, business, isOptedOut = true) {
  return user.client
    .put(`/me/campaign-preferences/${business.id}`)
    .send({ isOptedOut })
    .expect(200);
}
