import { LANGUAGES } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { SelectSheet } from "../../../components/ui";
import { LANGUAGE_NAMES } from "../../../i18n/language";
import { useAppRuntime } from "../../../services/appRuntime";
import { SettingsRow } from "./SettingsRow";

const CHOICES = ["system", ...LANGUAGES] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useAppRuntime();
  const { language } = useStore(preferences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labels = { system: t("settings.deviceLanguage"), ...LANGUAGE_NAMES };
  return (
    <>
      <SettingsRow
        icon="translate"
        tone="violet"
        title={t("settings.language")}
        subtitle={labels[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SelectSheet
          title={t("settings.language")}
          options={CHOICES.map(value => ({ value, label: labels[value] }))}
          value={language}
          onChange={value => preferences.setState({ language: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
