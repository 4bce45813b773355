import { describe, expect, it } from "vitest";
import { createTestProduct } from "../support/products";
import { createPurchasingBusiness } from "../support/purchases";

async function listProposals(business) {
  const { body } = await business.owner.client
    .get(`${business.path}/reorder-proposals`)
    .query({ locationId: business.locationId })
    .expect(200);
  return body.proposals;
}

describe("reorder proposals", () => {
  it("group low products by supplier, with those that have none last", async () => {
    const { business, supplier } = await createPurchasingBusiness({ reorderLevel: "5" });
    const preferredSupplierId = supplier.id;
    await createTestProduct(business, {
      name: "Rye",
      reorderLevel: "5",
      openingQuantity: "3",
      preferredSupplierId
    });
    await createTestProduct(business, {
      name: "Spelt",
      reorderLevel: "5",
      openingQuantity: "6",
      preferredSupplierId
    });
    expect(await listProposals(business)).toMatchObject([
      { supplierName: "Mill Lane", lines: [{ name: "Rye", qty: "7" }] },
      { supplierName: null, lines: [{ name: "Oat milk", qty: "10" }] }
    ]);
  });

  it("use the supplier, pack and price of the last purchase, in whole packs", async () => {
    const { business, supplier, createPurchase } = await createPurchasingBusiness({
      reorderLevel: "20"
    });
    await createPurchase("bill", "1", "6.00", { unitsPerPack: "12" });
    expect(await listProposals(business)).toMatchObject([
      { supplierId: supplier.id, lines: [{ qty: "3", unitsPerPack: "12", unitPrice: "6.00" }] }
    ]);
  });

  it("leave out a product that an open order covers", async () => {
    const { business, createPurchase } = await createPurchasingBusiness({ reorderLevel: "5" });
    await createPurchase("purchaseOrder", "10", "3.00");
    expect(await listProposals(business)).toEqual([]);
  });

  it("ignore an order that is over 30 days old", async () => {
    const { business, createPurchase } = await createPurchasingBusiness({ reorderLevel: "5" });
    await createPurchase("purchaseOrder", "10", "3.00", {}, { issueDate: "2026-05-15" });
    expect(await listProposals(business)).toMatchObject([{ lines: [{ onOrderQty: "0" }] }]);
  });
});
