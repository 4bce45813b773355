import i18next from "i18next";
import "../../src/i18n";
import { describeProblem } from "../../src/i18n/describeError";
import { createFormatters, createMoneyFormatters } from "../../src/i18n/formatters";
import { applyLocale } from "../../src/i18n/locale";

it.each([
  ["en-GB", 0, "0 products"],
  ["es-ES", 0, "0 productos"],
  ["es-ES", 1, "1 producto"],
  ["es-ES", 1_000_000, "1000000 de productos"],
  ["fr-FR", 0, "0 produit"],
  ["fr-FR", 2, "2 produits"],
  ["fr-FR", 1_000_000, "1000000 de produits"]
])("chooses the %s plural form for a count of %d", (locale, count, expectedText) => {
  applyLocale(locale);
  expect(i18next.t("inventory.productCount", { count })).toBe(expectedText);
});

it.each([
  ["en-GB", "€12,345.50"],
  ["es-ES", "12.345,50\u00a0€"],
  ["fr-FR", "12\u202f345,50\u00a0€"]
])("formats an amount for %s", (locale, expectedText) => {
  expect(createMoneyFormatters(locale, "EUR").formatMoney("12345.5")).toBe(expectedText);
});

it.each([
  ["es-ES", "4 ago 2026"],
  ["fr-FR", "4 août 2026"]
])("formats a day for %s", (locale, expectedText) => {
  expect(createFormatters(locale, "UTC").formatDay("2026-08-04")).toBe(expectedText);
});

it.each([
  ["es-ES", "2,5"],
  ["es-MX", "2.5"]
])("writes the quantity in a server's refusal as %s does", (locale, expectedQuantity) => {
  applyLocale(locale);
  const parameters = { name: "Queso", availableQuantity: "2.500" };
  expect(describeProblem({ code: "INSUFFICIENT_STOCK", parameters })).toBe(
    `Stock insuficiente. De Queso solo hay ${expectedQuantity}.`
  );
});
