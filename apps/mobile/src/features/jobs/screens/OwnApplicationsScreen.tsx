import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, EmptyState, ListRow, PagedList, Screen } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import type { ScreenProps } from "../../../navigation/types";
import { useOpenDiscover } from "../../discover/sectionStore";
import { StageBadge } from "../components/StageProgress";
import { useOwnApplicationsQuery } from "../queries";

export function OwnApplicationsScreen({
  navigation
}: ScreenProps<"OwnApplications">): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openDiscover = useOpenDiscover();
  return (
    <Screen title={t("jobs.applications.title")}>
      <PagedList
        query={useOwnApplicationsQuery()}
        renderItem={({ id, vacancyTitle, businessName, logoUrl, stage, createdAt }) => (
          <ListRow
            title={vacancyTitle}
            subtitle={`${businessName} · ${formatDate(createdAt)}`}
            leading={<Avatar name={businessName} url={logoUrl} />}
            trailing={<StageBadge stage={stage} isOwn />}
            onPress={() => navigation.navigate("OwnApplication", { applicationId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="briefcase-outline"
            tone="blue"
            title={t("jobs.applications.emptyTitle")}
            message={t("jobs.applications.emptyMessage")}
            action={{ label: t("jobs.browse"), onPress: () => openDiscover("jobs") }}
          />
        }
      />
    </Screen>
  );
}
