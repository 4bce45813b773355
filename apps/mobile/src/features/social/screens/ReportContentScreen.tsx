import {
  contentReportInputSchema,
  REPORT_REASONS,
  REPORT_SUBJECT_KINDS,
  type ContentReportInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormSelect, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, NotFoundState, Screen, Text, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useApi } from "../../../services/account";

export function ReportContentScreen({
  route: { params }
}: ScreenProps<"ReportContent">): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const form = useSchemaForm(contentReportInputSchema, { ...params, note: "" });

  async function sendReport(body: ContentReportInput): Promise<void> {
    await api.post("/content-reports", { body });
    showToast(t("social.report.done"));
    goBack();
  }

  // A link can name any kind.
  if (!REPORT_SUBJECT_KINDS.includes(params.subjectKind))
    return (
      <Screen>
        <NotFoundState />
      </Screen>
    );
  return (
    <FormScreen
      title={t(`social.report.titles.${params.subjectKind}`)}
      form={form}
      submitLabel={t("social.report.submit")}
      onSubmit={sendReport}
    >
      <Text color="textSecondary">{t("social.report.introduction")}</Text>
      <Card>
        <FormSelect
          control={form.control}
          name="reason"
          label={t("social.report.reason")}
          options={REPORT_REASONS.map(value => ({
            value,
            label: t(`social.report.reasons.${value}`)
          }))}
        />
        <FormTextField
          control={form.control}
          name="note"
          label={t("social.report.note")}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}
