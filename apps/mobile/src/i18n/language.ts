import { buildLocale, getLanguage, type Language } from "@tradehall/shared";
import { useStore } from "zustand";
import { useAppRuntime } from "../services/appRuntime";

/** Each language is listed under its own name, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français"
};

/** Returns the device's locale, in the language that was chosen in Settings, if any. */
export function useLocale(): string {
  const {
    preferences,
    services: { device }
  } = useAppRuntime();
  const language = useStore(preferences, state => state.language);
  return language === "system" ? device.locale : buildLocale(language, device.locale);
}

export function useLanguage(): Language {
  return getLanguage(useLocale());
}
