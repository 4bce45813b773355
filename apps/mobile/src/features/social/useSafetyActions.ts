import type { ReportSubjectKind } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useFeedback, type SheetAction } from "../../components/ui";
import { useStackNavigation } from "../../navigation/hooks";
import { useConfirmedAction } from "../settings/useConfirmedAction";
import { useBlockUser, type UserSummary } from "./queries";

interface SafetyActions {
  createReportAction(subjectKind: ReportSubjectKind, subjectId: string): SheetAction;
  createBlockAction(person: Pick<UserSummary, "id" | "name">, onBlocked?: () => void): SheetAction;
}

/** The Report and Block entries of a menu. */
export function useSafetyActions(): SafetyActions {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showToast } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const blockUser = useBlockUser();
  return {
    createReportAction: (subjectKind, subjectId) => ({
      label: t(`social.report.titles.${subjectKind}`),
      icon: "flag-outline",
      tone: "amber",
      requiresConnection: true,
      onPress: () => navigation.navigate("ReportContent", { subjectKind, subjectId })
    }),
    createBlockAction: ({ id, name }, onBlocked) => ({
      label: t("social.block.action", { name }),
      icon: "cancel",
      tone: "red",
      requiresConnection: true,
      onPress: () =>
        runConfirmed({
          title: t("social.block.title", { name }),
          message: t("social.block.message"),
          confirmLabel: t("social.block.confirm"),
          async run() {
            await blockUser.mutateAsync(id);
            showToast(t("social.block.done", { name }));
            onBlocked?.();
          }
        })
    })
  };
}
