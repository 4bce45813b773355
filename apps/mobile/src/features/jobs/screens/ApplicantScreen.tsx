import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent, Row, Screen, ScrollContent, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { MessageButton } from "../../social/components/MessageButton";
import { IdentityCard } from "../../team/components/IdentityCard";
import { PrivateNotes } from "../components/PrivateNotes";
import { Qualifications } from "../components/Qualifications";
import { StageActions } from "../components/StageActions";
import { StageProgress } from "../components/StageProgress";
import { SubmissionSection } from "../components/SubmissionSection";
import { useReceivedApplicationQuery, type ReceivedApplication } from "../recruitmentQueries";

function ApplicantDetails({ application }: { application: ReceivedApplication }): ReactElement {
  const { t } = useTranslation();
  const { applicant, membership, profile, stage } = application;
  return (
    <>
      <IdentityCard {...applicant}>
        <StageProgress application={application} />
        {stage === "hired" && (
          <Text variant="secondary">
            {t(`jobs.hire.memberships.${membership?.status ?? "ended"}`)}
          </Text>
        )}
        <Row>
          <MessageButton target={{ userId: applicant.id }} />
        </Row>
      </IdentityCard>
      <SubmissionSection application={application} />
      {profile && <Qualifications profile={profile} />}
      <PrivateNotes application={application} />
    </>
  );
}

export function ApplicantScreen({ route }: ScreenProps<"Applicant">): ReactElement {
  const { t } = useTranslation();
  const query = useReceivedApplicationQuery(route.params.applicationId);
  return (
    <Screen title={t("jobs.applicants.detailTitle")} subtitle={query.data?.vacancyTitle} isGrouped>
      <QueryContent query={query}>
        {application => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ApplicantDetails application={application} />
            </ScrollContent>
            <StageActions application={application} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
