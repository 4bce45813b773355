import { join } from "node:path";
import serverEn from "../../../../server/src/i18n/locales/en.json";
import serverEs from "../../../../server/src/i18n/locales/es.json";
import serverFr from "../../../../server/src/i18n/locales/fr.json";
import * as appEn from "../../src/i18n/locales/en";
import * as appEs from "../../src/i18n/locales/es";
import * as appFr from "../../src/i18n/locales/fr";
import { findSourceStrings, WILDCARD } from "../support/sourceStrings";

const PACKAGES = [
  { name: "app", path: "../..", resources: { en: appEn, es: appEs, fr: appFr } },
  {
    name: "server",
    path: "../../../../server",
    resources: { en: serverEn, es: serverEs, fr: serverFr }
  }
];
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

function flattenResource(resource, prefix = "") {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenResource(value, `${prefix}${name}.`)
  );
}

/** Returns the English keys, each plural with the forms that `language` has. */
function listExpectedKeys(englishKeys, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Set(
    englishKeys.flatMap(key =>
      /_(one|other)$/.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key
    )
  );
}

/** Omits `count` from a singular form, which may be worded without the number. */
function listPlaceholders(key, text) {
  const placeholders = new Set(text.match(/\{\{.*?\}\}|\$t\(.*?\)/g));
  return [...placeholders]
    .filter(placeholder => !(key.endsWith("_one") && placeholder.startsWith("{{count")))
    .sort()
    .join(" ");
}

/** Returns the key that the source passes to `t`, after buildTranslation has merged the files. */
function getLookupKey(key) {
  return key
    .replace(PLURAL_SUFFIX, "")
    .replace(/^\w+\.errors\./, "errors.")
    .replace(/^\w+\.notificationKinds\./, "notifications.kinds.");
}

/** Lists the keys that one text includes in another with `$t(...)`. */
function listNestedKeys(text) {
  return [...text.matchAll(/\$t\((.*?)\)/g)].map(([, key]) =>
    key.replace(/\{\{.*?\}\}/g, WILDCARD)
  );
}

function createKeyMatcher(references) {
  const patterns = [...references]
    .filter(reference => /^\w+\.[\w.*]+$/.test(reference) && reference.includes(WILDCARD))
    .map(reference => new RegExp(`^${reference.replaceAll(".", "\\.").replaceAll("*", ".+")}$`));
  return key => references.has(key) || patterns.some(pattern => pattern.test(key));
}

describe.each(PACKAGES)("$name resources", ({ path, resources }) => {
  const english = new Map(flattenResource(resources.en));

  it("have no key that the source does not use", () => {
    const isUsed = createKeyMatcher(
      new Set([
        ...findSourceStrings(join(__dirname, path)),
        ...[...english.values()].flatMap(listNestedKeys)
      ])
    );

    expect([...english.keys()].filter(key => !isUsed(getLookupKey(key)))).toEqual([]);
  });

  describe.each(Object.keys(resources))("in %s", language => {
    const texts = new Map(flattenResource(resources[language]));
    const expectedKeys = listExpectedKeys([...english.keys()], language);

    it("have every key, in every plural form", () => {
      expect([...expectedKeys].filter(key => !texts.get(key))).toEqual([]);
    });

    it("have no key that English lacks", () => {
      expect([...texts.keys()].filter(key => !expectedKeys.has(key))).toEqual([]);
    });

    it("have the same placeholders as English", () => {
      const mismatches = [...texts].filter(([key, text]) => {
        const englishText = english.get(key.replace(/_many$/, "_other")) ?? text;
        return listPlaceholders(key, text) !== listPlaceholders(key, englishText);
      });

      expect(mismatches).toEqual([]);
    });
  });
});
