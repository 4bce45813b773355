// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import type { Language } from "@tradehall/shared";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import * as en from "./locales/en";
import * as es from "./locales/es";
import * as fr from "./locales/fr";
import { buildTranslation, type Translation } from "./translation";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const resources: Record<Language, { translation: Translation }> = {
  en: { translation: buildTranslation(en) },
  es: { translation: buildTranslation(es) },
  fr: { translation: buildTranslation(fr) }
};

void i18next.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources,
  initAsync: false,
  // React Native renders text as text, so values need no HTML escaping.
  interpolation: { escapeValue: false }
});
