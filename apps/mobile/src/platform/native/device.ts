import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";
import type { Device } from "../device";

export function getNativeDevice(): Device {
  const [locale] = getLocales();
  return {
    name: Platform.OS === "android" ? Platform.constants.Model : "iPhone",
    locale: locale.languageTag,
    currency: locale.currencyCode,
    timeZone: getCalendars()[0].timeZone ?? "UTC",
    generateId: randomUUID
  };
}
