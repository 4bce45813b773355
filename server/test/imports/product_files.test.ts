import { MAX_IMPORT_ROW_COUNT } from "@tradehall/shared";
import { beforeAll, describe, expect, it } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { createTestBusiness } from "../support/businesses";
import { previewFile, uploadImportFile } from "../support/imports";

// A preview writes nothing, so these tests can share one business.
let business;
beforeAll(async () => (business = await createTestBusiness()));

async function previewRows(content) {
  return (await previewFile(business, "products", content)).rows;
}

describe("a product file as people save it", () => {
  it.each([
    ["a clean file", "Name,Price\nTea,5323.54"],
    ["semicolons and decimal commas", "Name;Price\r\nTea;5323,54\r\n"],
    ["tabs", "Name\tPrice\nTea\t5323.54"],
    ["a title row and blank rows", "Stock list, June\n\nName;Price\n;\nTea;5.323,54\n\n"],
    ["a currency sign and grouped thousands", 'Name,Price\nTea,"£5,323.54"'],
    ["a currency code", "Name;Price\nTea;5 323,54 EUR"],
    ["the store's name in a header", "Item Name,Price [High Street]\nTea,5323.54"],
    ["Spanish headers", "Artículo;Precio de venta\nTea;5323,54"],
    ["padded cells", " name , PRICE \n Tea , 5323.54 "]
  ])("reads the same product from %s", async (_form, content) => {
    expect(await previewRows(content)).toMatchObject([
      { action: "create", name: "Tea", price: "5323.54" }
    ]);
  });

  it.each(["", "\uFEFF"])("matches Barcode as the first column with prefix %j", async prefix => {
    const { body } = await uploadImportFile(
      business,
      "products",
      `${prefix}Barcode,Name\n036000291452,Tea`
    );
    expect(body.mapping).toEqual({ barcode: 0, name: 1 });
  });

  it("reads an XLSX number with three decimals as decimals", async () => {
    const workbook = await writeExcelFile([
      ["Name", "Price"],
      ["Tea", 1.255],
      ["Cake", "2,50"]
    ]).toBuffer();
    expect(await previewRows(workbook)).toMatchObject([{ price: "1.255" }, { price: "2.5" }]);
  });

  it("reads 1,250 as thousands when another row shows a decimal point", async () => {
    expect(await previewRows('Name,Price\nSofa,"1,250"\nTea,2.50')).toMatchObject([
      { price: "1250" },
      { price: "2.5" }
    ]);
  });

  it("names a variant row after the product above it", async () => {
    const rows = await previewRows("Title,Option1 Value,Variant Price\nShirt,Small,10\n,Large,12");
    expect(rows.map(row => row.name)).toEqual(["Shirt, Small", "Shirt, Large"]);
  });

  it("does not match a yes-or-no column as the stock quantity", async () => {
    const { body } = await uploadImportFile(business, "products", "Name,In stock?,Stock\nTea,1,");
    expect(body.mapping).toEqual({ name: 0 });
  });

  it("starts negative stock at zero", async () => {
    expect(await previewRows("Name,Price,Stock\nTea,2,-3")).toMatchObject([
      { action: "create", stock: "0" }
    ]);
  });

  it("uses the user's mapping instead of the matched one", async () => {
    const preview = await previewFile(business, "products", "Name,Price,Retail\nTea,1,2", {
      mapping: { name: 0, price: 2 }
    });
    expect(preview.rows).toMatchObject([{ price: "2" }]);
  });
});

describe("a skipped row", () => {
  it.each([
    ["Tea,variable,,", { reason: "invalid", field: "price", value: "variable" }],
    ['Tea,"1,250",,', { reason: "ambiguous", field: "price", value: "1,250" }],
    ["Total,1305.48,,", { reason: "total" }],
    ["Tea,,,", { reason: "missing", field: "price" }],
    [",,,photo.jpg", { reason: "missing", field: "name" }],
    ["Tea,2,5.01235E+12,", { reason: "scientific", field: "barcode", value: "5.01235E+12" }],
    ["Tea,2,50,5012345678900,photo.jpg", { reason: "extraCells" }]
  ])("explains %j with its row number", async (line, problem) => {
    expect(await previewRows(`Name,Price,Barcode,Image\n\n${line}`)).toMatchObject([
      { rowNumber: 3, action: "skip", problem }
    ]);
  });

  it("names the earlier row that has the same SKU", async () => {
    const rows = await previewRows("Name,Price,SKU\nTea,2,T-1\nCake,3,t-1");
    expect(rows[1].problem).toEqual({ reason: "duplicate", value: "2" });
  });
});

describe("a refused file", () => {
  it.each([
    ["IMPORT_FORMAT_UNSUPPORTED", Buffer.from("Name,Price\nCafé,2", "latin1")],
    ["IMPORT_FORMAT_UNSUPPORTED", Buffer.from("Name,Price\nTea,2", "utf16le")],
    ["IMPORT_EMPTY", "Name,Price\n"],
    ["IMPORT_UNCLOSED_QUOTE", 'Name,Price\n"Tea,2\nCake,3'],
    ["IMPORT_TOO_LARGE", `Name,Price\n${"Tea,2\n".repeat(MAX_IMPORT_ROW_COUNT + 1)}`]
  ])("returns %s (case %#)", async (code, content) => {
    expect((await uploadImportFile(business, "products", content)).body.code).toBe(code);
  });

  it("returns IMPORT_TOO_LARGE for an XLSX file with one value far from the others", async () => {
    const rows = [["Name"], ...Array(2000).fill([]), [...Array(16_000).fill(null), "stray"]];
    const { body } = await uploadImportFile(
      business,
      "products",
      await writeExcelFile(rows).toBuffer()
    );
    expect(body.detail).toBe("sheet spans 2002 rows and 16001 columns");
  });

  it("returns IMPORT_TOO_LARGE for a small XLSX file that inflates past the limit", async () => {
    const rows = Array.from({ length: 11 }, (_item, index) => [
      `${index}${"x".repeat(10 * 1024 * 1024)}`
    ]);
    expect(
      (await uploadImportFile(business, "products", await writeExcelFile(rows).toBuffer())).body
        .code
    ).toBe("IMPORT_TOO_LARGE");
  });
});
