import { randomUUID } from "node:crypto";

export function postContact(business, overrides = {}, user = business.owner) {
  return user.client
    .post(`${business.path}/contacts`)
    .send({ id: randomUUID(), name: "Grace Hopper", kind: "customer", ...overrides });
}

export async function createTestContact(business, overrides = {}) {
  return (await postContact(business, overrides).expect(200)).body;
}
