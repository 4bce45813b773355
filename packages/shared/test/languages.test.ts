import { expect, it } from "vitest";
import { buildLocale, getLanguage, localeSchema } from "../src";

it.each([
  ["es-MX", "es"],
  ["fr", "fr"],
  ["de-DE", "en"]
])("takes the language of %s as %s", (locale, expectedLanguage) => {
  expect(getLanguage(locale)).toBe(expectedLanguage);
});

it.each([
  ["en-US", "es-US"],
  ["zh-Hant-TW", "es-TW"],
  ["es-419", "es-419"],
  ["de", "es"]
])("keeps the region of %s in %s", (locale, expectedLocale) => {
  expect(buildLocale("es", locale)).toBe(expectedLocale);
});

it("refuses the locale of an unsupported language", () => {
  expect(localeSchema.safeParse("de-DE").success).toBe(false);
});
