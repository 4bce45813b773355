import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { SettingsRow } from "../../settings/components/SettingsRow";

export function JobSeekerLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Section title={t("jobs.title")}>
      <RowGroup>
        <SettingsRow
          icon="card-account-details-outline"
          tone="blue"
          title={t("jobs.profile.title")}
          onPress={() => navigation.navigate("CandidateProfile")}
        />
        <SettingsRow
          icon="briefcase-outline"
          tone="blue"
          title={t("jobs.applications.title")}
          onPress={() => navigation.navigate("OwnApplications")}
        />
        <SettingsRow
          icon="bookmark-outline"
          tone="blue"
          title={t("jobs.saved.title")}
          onPress={() => navigation.navigate("SavedJobs")}
        />
      </RowGroup>
    </Section>
  );
}
