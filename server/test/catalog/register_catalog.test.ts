import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { createTestBusiness } from "../support/businesses";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, syncSale } from "../support/sales";
import { context } from "../support/test_server";

async function getCatalog(business, since?) {
  const { body } = await business.owner.client
    .get(`${business.path}/catalog`)
    .query({ locationId: business.locationId, since })
    .expect(200);
  return body;
}

describe("GET /businesses/{businessId}/catalog", () => {
  it("returns a product whose stock changed after the sync token", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business, { openingQuantity: "5" });
    const { syncToken } = await getCatalog(business);
    await syncSale(business.owner, buildSale(business, [buildSaleLine(product, "2")]));
    expect((await getCatalog(business, syncToken)).items).toMatchObject([
      { id: product.id, stockLevel: "3" }
    ]);
  });

  it("returns a change that began before the previous sync and committed after it", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business);
    const { syncToken } = await runInTransaction(context.pool, async transaction => {
      await transaction.query("UPDATE products SET price = 12 WHERE id = $1", [product.id]);
      return getCatalog(business);
    });
    expect((await getCatalog(business, syncToken)).items).toMatchObject([{ price: "12" }]);
  });

  it("omits products that last changed before the sync token", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business);
    const { rows } = await context.pool.query(
      "SELECT pg_current_xact_id()::text AS transaction_id"
    );
    const [epoch] = (await getCatalog(business)).syncToken.split(".");
    expect((await getCatalog(business, `${epoch}.${rows[0].transaction_id}`)).items).toEqual([]);
  });

  it("returns every product for a token from before a restore", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business);
    expect((await getCatalog(business, "16384-1700000000.999999999")).items).toMatchObject([
      { id: product.id }
    ]);
  });
});
