import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  QueryContent,
  Row,
  Screen,
  ScrollContent,
  Text,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { MessageButton } from "../../social/components/MessageButton";
import { EmployerRow } from "../components/EmployerRow";
import { StageProgress } from "../components/StageProgress";
import { SubmissionSection } from "../components/SubmissionSection";
import { useOwnApplicationQuery, useWithdrawApplication, type Application } from "../queries";

function ApplicationDetails({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const withdraw = useWithdrawApplication(application.id);
  const { stage, membership, businessId, businessName, vacancyId } = application;
  const canWithdraw = stage !== "withdrawn" && !(stage === "hired" && membership);
  const isInvitationEnded = stage === "hired" && !membership;

  async function confirmWithdrawal(): Promise<void> {
    const confirmation = {
      title: t("jobs.applications.withdrawTitle"),
      message: t("jobs.applications.withdrawMessage", { businessName }),
      confirmLabel: t("jobs.applications.confirmWithdraw"),
      isDestructive: true
    };
    if (await requestConfirmation(confirmation))
      withdraw.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <>
      <EmployerRow
        businessName={businessName}
        logoUrl={application.logoUrl}
        title={application.vacancyTitle}
        subtitle={businessName}
        onPress={() => navigation.navigate("Vacancy", { vacancyId })}
      />
      <Card>
        <StageProgress application={application} isOwn />
        <Text>
          {t(
            isInvitationEnded
              ? "jobs.applications.notOnTeam"
              : `jobs.applications.explanations.${stage}`,
            { businessName }
          )}
        </Text>
        {stage === "hired" && membership?.status === "invited" && (
          <Button
            label={t("jobs.applications.viewInvitation")}
            onPress={() => navigation.navigate("Invitation", { invitationId: membership.id })}
          />
        )}
        {stage !== "hired" && membership?.status !== "active" && (
          <Row>
            <MessageButton target={{ businessId }} />
          </Row>
        )}
      </Card>
      <SubmissionSection application={application} />
      {canWithdraw && (
        <Button
          variant="danger"
          label={t("jobs.applications.withdraw")}
          isLoading={withdraw.isPending}
          requiresConnection
          onPress={confirmWithdrawal}
        />
      )}
    </>
  );
}

export function OwnApplicationScreen({ route }: ScreenProps<"OwnApplication">): ReactElement {
  const { t } = useTranslation();
  const query = useOwnApplicationQuery(route.params.applicationId);
  return (
    <Screen title={t("jobs.applications.detailTitle")} isGrouped>
      <QueryContent query={query}>
        {application => (
          <ScrollContent onRefresh={query.refetch}>
            <ApplicationDetails application={application} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
