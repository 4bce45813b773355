import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Card, Chips, RowGroup, Screen, ScrollContent, Section } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useAppRuntime } from "../../../services/appRuntime";
import { DataDownloadRow } from "../components/DataDownloadRow";
import { LanguageRow } from "../components/LanguageRow";
import { SettingsRow } from "../components/SettingsRow";

const APPEARANCES = ["system", "light", "dark"] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useAppRuntime();
  const { appearance } = useStore(preferences);
  return (
    <Screen title={t("settings.title")} isGrouped>
      <ScrollContent>
        <RowGroup>
          <SettingsRow
            icon="bell-outline"
            tone="orange"
            title={t("notifications.title")}
            subtitle={t("settings.notificationsSummary")}
            onPress={() => navigation.navigate("NotificationSettings")}
          />
          <LanguageRow />
          <SettingsRow
            icon="cellphone-lock"
            tone="blue"
            title={t("settings.devices.title")}
            subtitle={t("settings.devices.summary")}
            onPress={() => navigation.navigate("Devices")}
          />
          <SettingsRow
            icon="account-cancel-outline"
            tone="amber"
            title={t("social.block.listTitle")}
            subtitle={t("social.block.listSummary")}
            onPress={() => navigation.navigate("BlockedPeople")}
          />
        </RowGroup>
        <Section title={t("settings.appearance")}>
          <Card>
            <Chips
              layout="inline"
              options={APPEARANCES.map(value => ({
                value,
                label: t(`settings.appearances.${value}`)
              }))}
              value={appearance}
              onChange={value => preferences.setState({ appearance: value })}
            />
          </Card>
        </Section>
        <Section title={t("settings.dataSection")}>
          <RowGroup>
            <DataDownloadRow />
            <SettingsRow
              icon="trash-can-outline"
              tone="red"
              title={t("settings.deletion.title")}
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
