import { getLanguage, type Language } from "@tradehall/shared";
import { useStore } from "zustand";
import { useAppRuntime } from "../services/appRuntime";
import { resolveLocale } from "./locale";

/** Each language is listed under its own name, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français"
};

/** Returns the locale by which dates and amounts are formatted. */
export function useLocale(): string {
  const {
    preferences,
    services: { device }
  } = useAppRuntime();
  const language = useStore(preferences, state => state.language);
  return resolveLocale(language, device.locale);
}

export function useLanguage(): Language {
  return getLanguage(useLocale());
}
