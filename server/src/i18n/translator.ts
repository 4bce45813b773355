import { getLanguage, LANGUAGES, type Language } from "@tradehall/shared";
import type { Request } from "express";
import { createInstance, type TFunction } from "i18next";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr }
};

const i18next = createInstance();
// The results go into PDFs and plain-text mail too, so the HTML templates do the escaping.
void i18next.init({ resources, initAsync: false, interpolation: { escapeValue: false } });

export function getTranslator(locale: string): TFunction {
  return i18next.getFixedT(getLanguage(locale));
}

/** For pages that belong to no business, such as the one for an invalid link. */
export function getVisitorLanguage(request: Request): Language {
  return getLanguage(request.acceptsLanguages(...LANGUAGES) || "en");
}
