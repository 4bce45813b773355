import { describe, expect, it } from "vitest";
import {
  addMemberWithPermissions,
  removeTestMember,
  setActiveModules
} from "../support/businesses";
import { createIntegratedBusiness, getIntegrations } from "../support/integrations";
import { createTestProduct } from "../support/products";
import { buildShift } from "../support/sales";
import { createClient } from "../support/test_server";

function postKey(business, permissions, user = business.owner) {
  return user.client
    .post(`${business.integrationsPath}/api-keys`)
    .send({ name: "Web shop", permissions });
}

async function createKeyClient(business, permissions = ["products.view"], user?) {
  return createClient((await postKey(business, permissions, user).expect(200)).body.key);
}

describe("an API key", () => {
  it("reads what its permission allows", async () => {
    const business = await createIntegratedBusiness();
    const product = await createTestProduct(business);
    const client = await createKeyClient(business);
    expect((await client.get(`${business.path}/products`).expect(200)).body.items).toMatchObject([
      { id: product.id }
    ]);
  });

  it("sees no costs without their permission, although its creator does", async () => {
    const business = await createIntegratedBusiness();
    const product = await createTestProduct(business);
    const client = await createKeyClient(business);
    expect(
      (await client.get(`${business.path}/products/${product.id}`).expect(200)).body.cost ?? null
    ).toBeNull();
  });

  it("gets 403 for another permission", async () => {
    const business = await createIntegratedBusiness();
    expect(
      (await (await createKeyClient(business)).get(`${business.path}/contacts`)).body.code
    ).toBe("PERMISSION_DENIED");
  });

  it("gets 403 for another business", async () => {
    const client = await createKeyClient(await createIntegratedBusiness());
    expect(
      (await client.get(`${(await createIntegratedBusiness()).path}/products`)).body.code
    ).toBe("API_KEY_NOT_ACCEPTED");
  });

  it("gets 403 for its creator's personal data", async () => {
    const client = await createKeyClient(await createIntegratedBusiness());
    expect((await client.get("/me")).body.code).toBe("API_KEY_NOT_ACCEPTED");
  });

  it("gets 403 on a route that needs a device", async () => {
    const business = await createIntegratedBusiness();
    const client = await createKeyClient(business, ["pos.sell"]);
    expect(
      (await client.post(`${business.path}/shifts`).send(buildShift(business))).body.code
    ).toBe("API_KEY_NOT_ACCEPTED");
  });

  it("gets 401 as soon as it is revoked", async () => {
    const business = await createIntegratedBusiness();
    const client = await createKeyClient(business);
    const [{ id }] = (await getIntegrations(business)).apiKeys;
    await business.owner.client.delete(`${business.integrationsPath}/api-keys/${id}`).expect(204);
    expect((await client.get(`${business.path}/products`)).status).toBe(401);
  });

  it("gets 401 while the module is off", async () => {
    const business = await createIntegratedBusiness();
    const client = await createKeyClient(business);
    await setActiveModules(business, business.activeModules);
    expect((await client.get(`${business.path}/products`)).status).toBe(401);
  });

  it("stops working when its creator is removed", async () => {
    const business = await createIntegratedBusiness();
    const member = await addMemberWithPermissions(business, [
      "integrations.manage",
      "products.view"
    ]);
    const client = await createKeyClient(business, ["products.view"], member);
    await removeTestMember(business, member);
    expect((await client.get(`${business.path}/products`)).status).toBe(401);
    expect((await getIntegrations(business)).apiKeys).toMatchObject([{ isWorking: false }]);
  });

  it("cannot hold a permission that its creator lacks", async () => {
    const business = await createIntegratedBusiness();
    const member = await addMemberWithPermissions(business, ["integrations.manage"]);
    expect((await postKey(business, ["reports.view"], member)).body.code).toBe(
      "INTEGRATION_EXCEEDS_ACCESS"
    );
  });

  it("cannot administer the team", async () => {
    expect((await postKey(await createIntegratedBusiness(), ["team.manage"])).body.code).toBe(
      "VALIDATION_FAILED"
    );
  });
});
