import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { encodeBarcode } from "../../src/modules/document_sending/barcode_symbol";
import { createTestBusiness } from "../support/businesses";
import { readPdfPages } from "../support/pdf";
import { createTestProduct } from "../support/products";

async function requestLabels(productOverrides, copyCount, query = {}) {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, productOverrides);
  return business.owner.client
    .get(`${business.path}/shelf-labels`)
    .query({ items: `${product.id}:${copyCount}`, layoutId: "a4-21", ...query });
}

async function readLabelPages(...parameters) {
  return readPdfPages((await requestLabels(...parameters)).body);
}

describe("encodeBarcode", () => {
  it.each([
    ["5012345678900", "ean13"],
    ["036000291452", "upca"],
    ["96385074", "ean8"],
    ["5012345678901", "code128"],
    ["BAK-101^FNC1", "code128"],
    ["Crème", undefined]
  ])("encodes %s as %s", (text, expectedSymbology) => {
    expect(encodeBarcode(text)?.symbology).toBe(expectedSymbology);
  });

  it("starts an EAN-13 with its guard bars and the pattern of the second digit", () => {
    expect(encodeBarcode("5012345678900").widths.slice(0, 7)).toEqual([1, 1, 1, 3, 2, 1, 1]);
  });
});

describe("shelf labels", () => {
  it("show the name, the price with its terms, and the barcode", async () => {
    const [page] = await readLabelPages({ barcode: "5012345678900", unit: "kg" }, 1);
    expect(page).toMatch(/^Oat milk £10\.00\s*per kg, plus tax 5012345678900$/);
  });

  it("fall back to the SKU when the barcode is too long to scan", async () => {
    const [page] = await readLabelPages({ barcode: "X".repeat(64), sku: "OAT-1" }, 1);
    expect(page).toMatch(/OAT-1$/);
  });

  it("continue on a new sheet after the labels that are already used", async () => {
    const pages = await readLabelPages({}, 33, { layoutId: "letter-30", skippedCount: 28 });
    expect(pages.map(page => page.match(/Oat milk/g).length)).toEqual([2, 30, 1]);
  });

  it.each([
    ["more than 1,000 labels", { items: `${randomUUID()}:600,${randomUUID()}:600` }],
    ["malformed items", { items: "oat milk" }],
    ["a skippedCount that fills the sheet", { skippedCount: 21 }]
  ])("return 422 for %s", async (_name, query) => {
    expect((await requestLabels({}, 1, query)).body.code).toBe("VALIDATION_FAILED");
  });

  it("return PRODUCT_UNKNOWN for another business's product", async () => {
    const { id } = await createTestProduct(await createTestBusiness());
    expect((await requestLabels({}, 1, { items: `${id}:1` })).body.code).toBe("PRODUCT_UNKNOWN");
  });
});
