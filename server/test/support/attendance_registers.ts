import { randomUUID } from "node:crypto";
import { getResource } from "./crm";

export async function listTestSessions(business, date?, user = business.owner) {
  const query = { locationId: business.locationId, date };
  return (await getResource(business, "/scheduled-sessions", query, user)).items;
}

export async function listUnbilledFees(business) {
  return (await getResource(business, "/unbilled-fees", { locationId: business.locationId })).items;
}

export function postFeeInvoice(business, payer, id = randomUUID()) {
  return business.owner.client
    .post(`${business.path}/fee-invoices`)
    .send({ id, locationId: business.locationId, payerContactId: payer.id });
}

export async function getMembershipId(user) {
  return (await user.client.get("/me/memberships").expect(200)).body[0].membershipId;
}

export function postSessionStep(business, sessionId, step, body?, user = business.owner) {
  return user.client.post(`${business.path}/scheduled-sessions/${sessionId}/${step}`).send(body);
}
