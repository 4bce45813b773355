import { describe, expect, it, onTestFinished } from "vitest";
import { addMemberWithPermissions, addTestMember, createTestBusiness } from "../support/businesses";
import {
  exportFile,
  importFile,
  listRecords,
  previewFile,
  uploadImportFile
} from "../support/imports";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import { context } from "../support/test_server";

const CATALOGUE =
  "Name,SKU,Barcode,Price,Cost,Stock,VAT\nTea,T-1,036000291452,2.50,1.10,10,20%\nCake,,,3.00,,,0";

describe("importing products", () => {
  it("creates each row's product", async () => {
    const business = await createTestBusiness();
    await importFile(business, "products", CATALOGUE);
    expect(await listRecords(business, "products")).toMatchObject([
      { name: "Cake", sku: expect.stringMatching(/\w/), taxRate: "0", tracksInventory: false },
      {
        name: "Tea",
        sku: "T-1",
        barcode: "036000291452",
        price: "2.5",
        taxRate: "0.2",
        stock: [{ quantity: "10" }]
      }
    ]);
  });

  it("posts the value of the opening stock", async () => {
    const business = await createTestBusiness();
    await importFile(business, "products", CATALOGUE);
    expect(await getBalance(business, "inventory")).toBe("11.00");
    await expectCleanLedger(business);
  });

  it("changes nothing when the same file is imported again", async () => {
    const business = await createTestBusiness();
    await importFile(business, "products", CATALOGUE);
    expect((await importFile(business, "products", CATALOGUE)).counts).toEqual({
      create: 0,
      update: 0,
      unchanged: 2,
      skip: 0
    });
  });

  it("keeps two products with one name apart across imports", async () => {
    const business = await createTestBusiness();
    const content = "Name,Price\nTea,1\nTea,2\nTea,3\nTea,4";
    await importFile(business, "products", content);
    expect((await previewFile(business, "products", content)).counts).toMatchObject({
      create: 0,
      unchanged: 4
    });
  });

  it("updates the price but not the stock of a product with the row's SKU", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { sku: "T-1", openingQuantity: "5" });
    await importFile(business, "products", "Name,SKU,Price,Stock\nTea,t-1,9,100");
    expect(await listRecords(business, "products")).toMatchObject([
      { price: "9", stock: [{ quantity: "5" }] }
    ]);
  });

  it("matches a barcode that lost its leading zero", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { barcode: "0036000291452" });
    expect(
      (await previewFile(business, "products", "Name,Barcode,Price\nTea,036000291452,9")).counts
    ).toMatchObject({ create: 0, update: 1 });
  });

  it("saves nothing when a row in a later batch fails", async () => {
    const business = await createTestBusiness();
    await context.pool.query(
      "ALTER TABLE products ADD CONSTRAINT test_failure CHECK (name <> 'Fails')"
    );
    onTestFinished(() => context.pool.query("ALTER TABLE products DROP CONSTRAINT test_failure"));
    const { status } = await importFile(
      business,
      "products",
      `Name,Price\n${"Tea,1\n".repeat(3000)}Fails,1`
    );
    expect([status, await listRecords(business, "products")]).toEqual(["failed", []]);
  });

  it("returns 403 to a cashier", async () => {
    const business = await createTestBusiness();
    expect(
      (
        await uploadImportFile(
          business,
          "products",
          CATALOGUE,
          await addTestMember(business, "cashier")
        )
      ).status
    ).toBe(403);
  });

  it("returns 404 for another member's upload", async () => {
    const business = await createTestBusiness();
    const { body } = await uploadImportFile(business, "products", CATALOGUE);
    const manager = await addTestMember(business, "manager");
    expect((await manager.client.get(`${business.path}/imports/${body.id}`)).status).toBe(404);
  });
});

describe("exporting products", () => {
  it("writes a file that imports into another business unchanged", async () => {
    const [source, target] = [await createTestBusiness(), await createTestBusiness()];
    await createTestProduct(source, {
      name: '=Crème "brûlée", large',
      barcode: "0012",
      price: "1.255",
      taxRate: "0.005",
      unit: "kg",
      reorderLevel: "2",
      cost: "4"
    });
    const csv = await exportFile(source, "products");
    await importFile(target, "products", csv);
    expect(await exportFile(target, "products")).toBe(csv);
  });

  it("disarms a name that a spreadsheet would run as a formula", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { name: "=1+1" });
    expect(await exportFile(business, "products")).toContain(`"'=1+1"`);
  });

  it("omits cost without products.viewCost", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { sku: "T-1", cost: "4.37" });
    expect(
      await exportFile(
        business,
        "products",
        await addMemberWithPermissions(business, ["products.manage"])
      )
    ).not.toContain("4.37");
  });
});
