import { describe, expect, it } from "vitest";
import { buildBusinessInput, createTestBusiness } from "../support/businesses";
import { createTestUser } from "../support/users";

describe("POST /businesses", () => {
  it("makes the creator the owner", async () => {
    const business = await createTestBusiness();
    const { body } = await business.owner.client.get("/me/memberships");
    expect(body).toMatchObject([
      { roleKind: "owner", business: { id: business.id }, locations: [{ name: "Main" }] }
    ]);
  });

  it("activates the industry's default modules", async () => {
    const business = await createTestBusiness({ industry: "logistics" });
    expect(business.activeModules).toEqual([
      "sales",
      "expenses",
      "reports",
      "crm",
      "marketplace",
      "calendar",
      "hr",
      "deliveryRuns",
      "inventory"
    ]);
  });

  it("creates one business when the request is sent twice concurrently", async () => {
    const { client } = await createTestUser();
    const input = buildBusinessInput();
    await Promise.all([1, 2].map(() => client.post("/businesses").send(input).expect(200)));
    expect((await client.get("/me/memberships")).body).toHaveLength(1);
  });

  it("returns 409 for the id of another owner's business", async () => {
    const { id } = await createTestBusiness();
    const { client } = await createTestUser();
    expect((await client.post("/businesses").send(buildBusinessInput({ id }))).body.code).toBe(
      "ID_CONFLICT"
    );
  });

  it("clears the tax settings of a business that charges no tax", async () => {
    const business = await createTestBusiness({ isTaxRegistered: false, pricesIncludeTax: true });
    expect(business).toMatchObject({ pricesIncludeTax: false, defaultTaxRate: "0" });
  });

  it.each([
    ["currency", "ZZZ"],
    ["timeZone", "Mars/Olympus"],
    ["industry", "piracy"]
  ])("returns 422 when %s is %s", async (field, value) => {
    const { client } = await createTestUser();
    const response = await client.post("/businesses").send(buildBusinessInput({ [field]: value }));
    expect(response.body).toMatchObject({ status: 422, field });
  });
});
