import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Section, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { DocumentFileRow } from "../../media/components/DocumentFileRow";
import type { Application } from "../queries";

/** What the applicant sent. */
export function SubmissionSection({
  application
}: {
  application: Application;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { cv, note, createdAt } = application;
  if (!cv && !note) return null;
  return (
    <Section title={t("jobs.sentOn", { date: formatDate(createdAt) })}>
      <Card>
        {cv && <DocumentFileRow media={cv} />}
        {note ? <Text selectable>{note}</Text> : null}
      </Card>
    </Section>
  );
}
