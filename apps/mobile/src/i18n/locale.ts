import { buildLocale, getLanguage, type Language } from "@tradehall/shared";
import i18next from "i18next";

export type LanguagePreference = "system" | Language;

/** Returns `deviceLocale`, in the language that was chosen in Settings, if any. */
export function resolveLocale(preference: LanguagePreference, deviceLocale: string): string {
  return preference === "system" ? deviceLocale : buildLocale(preference, deviceLocale);
}

/** Makes i18next translate into the language of `locale`, and write `{{value, number}}` by it. */
export function applyLocale(locale: string): void {
  const numberFormat = new Intl.NumberFormat(locale);
  i18next.services.formatter?.add("number", value => numberFormat.format(Number(value)));
  // i18next gets no region: the PluralRules polyfill needs Intl.Locale for one, which Hermes lacks.
  const language = getLanguage(locale);
  if (language !== i18next.language) void i18next.changeLanguage(language);
}
