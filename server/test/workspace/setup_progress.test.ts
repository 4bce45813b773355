import { describe, expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { buildTextLine, createBusinessWithContact, createTestDocument } from "../support/documents";
import { createTestProduct } from "../support/products";
import { getBusinessResource } from "../support/sales";

describe("GET /businesses/{businessId}/setup-progress", () => {
  it("has no step done in a new business", async () => {
    const progress = await getBusinessResource(await createTestBusiness(), "/setup-progress");
    expect(Object.values(progress)).not.toContain(true);
  });

  it("counts the first product", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business);
    expect((await getBusinessResource(business, "/setup-progress")).hasProducts).toBe(true);
  });

  it.each([
    [true, true],
    [false, false]
  ])(
    "with an invoice whose shouldIssue is %s, hasInvoices is %s",
    async (shouldIssue, expected) => {
      const { business, contact } = await createBusinessWithContact();
      await createTestDocument(business, contact, [buildTextLine("10")], { shouldIssue });
      expect((await getBusinessResource(business, "/setup-progress")).hasInvoices).toBe(expected);
    }
  );
});
