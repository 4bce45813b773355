import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent, RowGroup, Screen, ScrollContent, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { NotificationButton } from "../../notifications/components/NotificationButton";
import { SyncLink } from "../../pos/components/SyncLink";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { BuyerLinks } from "../../marketplace/components/BuyerLinks";
import { NetworkLinks } from "../../social/components/NetworkLinks";
import { useReloadOnTabPress } from "../../social/socialCache";
import { IdentityCard } from "../../team/components/IdentityCard";
import { useCurrentUserQuery } from "../queries";
import { useSignOut } from "../useSignOut";
import { JobSeekerLinks } from "../../jobs/components/JobSeekerLinks";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const userQuery = useCurrentUserQuery();
  const signOut = useSignOut();
  useReloadOnTabPress();

  return (
    <Screen kind="tab" title={t("common.tabs.profile")} isGrouped actions={<NotificationButton />}>
      <QueryContent query={userQuery}>
        {user => (
          <ScrollContent onRefresh={userQuery.refetch}>
            <SyncLink />
            <IdentityCard name={user.name} headline={user.headline} avatarUrl={user.avatarUrl} />
            <NetworkLinks />
            <BuyerLinks />
            <JobSeekerLinks />
            <Section title={t("profile.account")}>
              <RowGroup>
                <SettingsRow
                  icon="account-edit-outline"
                  tone="green"
                  title={t("profile.editTitle")}
                  subtitle={t("profile.editSummary")}
                  onPress={() => navigation.navigate("EditProfile")}
                />
                <SettingsRow
                  icon="cog-outline"
                  tone="violet"
                  title={t("settings.title")}
                  subtitle={t("profile.settingsSummary")}
                  onPress={() => navigation.navigate("Settings")}
                />
                <SettingsRow
                  icon="email-outline"
                  tone="blue"
                  title={t("profile.email")}
                  subtitle={user.email}
                />
              </RowGroup>
            </Section>
            <RowGroup>
              <SettingsRow
                icon="logout"
                tone="red"
                title={t("profile.signOut")}
                trailing={null}
                onPress={signOut}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
