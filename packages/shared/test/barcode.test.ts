import { expect, it } from "vitest";
import { normalizeBarcode } from "../src";

it.each([
  ["036000291452", "00036000291452"],
  ["0036000291452", "00036000291452"],
  [" 96385074\n", "00000096385074"]
])("pads the valid GTIN %j to 14 digits", (code, expectedCode) => {
  expect(normalizeBarcode(code)).toBe(expectedCode);
});

it.each(["036000291453", "00123", "AB-100"])("leaves %j, which is not a GTIN, unchanged", code => {
  expect(normalizeBarcode(code)).toBe(code);
});
