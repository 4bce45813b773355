import { HIRING_STAGES, RECRUITER_STAGES, type RecruiterStage } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, Button, Row, ScreenFooter, useFeedback } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useChangeStage, type ReceivedApplication } from "../recruitmentQueries";

const STAGE_ICONS = {
  applied: "undo",
  shortlisted: "star-outline",
  interview: "account-voice",
  offered: "email-seal-outline",
  hired: "account-check-outline",
  rejected: "close-circle-outline"
} as const;

/** The footer with the next step, and a sheet with every other stage. */
export function StageActions({
  application
}: {
  application: ReceivedApplication;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission } = useWorkspace();
  const { requestConfirmation, showAlert, showErrorToast } = useFeedback();
  const changeStage = useChangeStage(application.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { stage, membership, applicant } = application;
  if (stage === "withdrawn" || (stage === "hired" && membership)) return null;
  // A rejected applicant can be reconsidered, and a declined invitation can be sent again.
  const nextStage =
    stage === "rejected"
      ? "shortlisted"
      : (HIRING_STAGES[HIRING_STAGES.indexOf(stage) + 1] ?? "hired");

  function startHire(): void {
    if (hasPermission("team.manage"))
      navigation.navigate("Hire", { applicationId: application.id });
    else showAlert(t("jobs.hire.deniedTitle"), t("jobs.hire.deniedMessage"));
  }

  async function confirmStage(targetStage: RecruiterStage): Promise<boolean> {
    if (targetStage !== "hired" && targetStage !== "rejected") return true;
    return requestConfirmation({
      title: t(`jobs.applicants.${targetStage}Title`, { name: applicant.name }),
      message: t(`jobs.applicants.${targetStage}Message`),
      confirmLabel: t(`jobs.actions.${targetStage}`),
      isDestructive: targetStage === "rejected"
    });
  }

  async function moveToStage(targetStage: RecruiterStage): Promise<void> {
    if (targetStage === "hired" && !membership) return startHire();
    if (!(await confirmStage(targetStage))) return;
    changeStage.mutate(targetStage, { onError: showErrorToast });
  }

  return (
    <ScreenFooter>
      <Row gap="sm">
        <Button
          isFlexible
          variant="tonal"
          label={t("jobs.applicants.moveTo")}
          requiresConnection
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          isFlexible
          label={t(`jobs.actions.${nextStage}`)}
          isLoading={changeStage.isPending}
          requiresConnection
          onPress={() => moveToStage(nextStage)}
        />
      </Row>
      {isSheetOpen && (
        <ActionSheet
          title={applicant.name}
          onClose={() => setIsSheetOpen(false)}
          actions={RECRUITER_STAGES.map(
            option =>
              option !== stage && {
                label: t(`jobs.actions.${option}`),
                icon: STAGE_ICONS[option],
                tone: option === "rejected" ? "red" : undefined,
                requiresConnection: true,
                onPress: () => moveToStage(option)
              }
          )}
        />
      )}
    </ScreenFooter>
  );
}
