import { z } from "zod";

export const LANGUAGES = ["en", "es", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];

/** A supported language with an optional region, which decides how dates and amounts are written. */
export const localeSchema = z
  .string()
  .regex(new RegExp(`^(${LANGUAGES.join("|")})(-([A-Z]{2}|\\d{3}))?$`));

/** Returns the language of a BCP 47 tag, or English if it is not supported. */
export function getLanguage(locale: string): Language {
  return LANGUAGES.find(language => language === locale.split("-")[0]) ?? "en";
}

/** Returns `language` with the region of `locale`: "es" and "en-US" give "es-US". */
export function buildLocale(language: Language, locale: string): string {
  const region = locale.match(/-([A-Z]{2}|\d{3})(?=-|$)/)?.[0] ?? "";
  return language + region;
}
