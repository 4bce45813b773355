import { APPLICATION_STAGES, type ApplicationStage } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Chips, EmptyState, ListRow, PagedList, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { useReceivedApplicationsQuery } from "../recruitmentQueries";
import { StageBadge } from "./StageProgress";

/** Lists the applicants of one vacancy, or of every vacancy without `vacancyId`. */
export function ApplicantList({ vacancyId }: { vacancyId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate } = useFormatters();
  const [stage, setStage] = useState<ApplicationStage>();
  const query = useReceivedApplicationsQuery({ vacancyId, stage });
  return (
    <>
      <Chips
        value={stage}
        onChange={setStage}
        options={[undefined, ...APPLICATION_STAGES].map(value => ({
          value,
          label: t(value ? `jobs.stages.${value}` : "common.all")
        }))}
      />
      <PagedList
        query={query}
        renderItem={({ id, applicant, ...application }) => (
          <ListRow
            title={applicant.name}
            subtitle={vacancyId ? applicant.headline : application.vacancyTitle}
            leading={<Avatar name={applicant.name} url={applicant.avatarUrl} />}
            trailing={
              <>
                <StageBadge stage={application.stage} />
                <Text variant="secondary">{formatDate(application.createdAt)}</Text>
              </>
            }
            onPress={() => navigation.navigate("Applicant", { applicationId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            tone="amber"
            title={t(stage ? "jobs.applicants.emptyStageTitle" : "jobs.applicants.emptyTitle")}
            message={t("jobs.applicants.emptyMessage")}
            action={{
              label: t("jobs.candidates.title"),
              variant: "tonal",
              onPress: () => navigation.navigate("CandidateSearch")
            }}
          />
        }
      />
    </>
  );
}
