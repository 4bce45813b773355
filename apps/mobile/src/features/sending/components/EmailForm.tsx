import { documentEmailInputSchema, type DocumentEmailInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, IconTile, ListRow, RowGroup, Section, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { getDocumentTitle, joinDetails } from "../../documents/documentDisplay";
import type { DocumentDetail } from "../../documents/queries";
import { draftEmailMessage } from "../emailMessage";
import { useEmailDocument, type SendingState } from "../queries";

interface EmailFormProps {
  kind: DocumentEmailInput["kind"];
  document: DocumentDetail;
  sending: SendingState;
}

export function EmailForm({ kind, document, sending }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { business } = useWorkspace();
  const emailDocument = useEmailDocument(document);
  const number = getDocumentTitle(document);
  const form = useSchemaForm(documentEmailInputSchema, {
    id: useGeneratedId(),
    kind,
    recipient:
      sending.contactEmail || (sending.events.find(event => event.recipient)?.recipient ?? ""),
    message: draftEmailMessage(kind, document, business)
  });

  async function sendEmail(values: DocumentEmailInput): Promise<void> {
    await emailDocument.mutateAsync(values);
    showToast(t("sending.email.queued", { recipient: values.recipient }));
    goBack();
  }

  return (
    <FormScreen
      title={t(`sending.titles.${kind}`)}
      subtitle={joinDetails([number, document.contactName])}
      form={form}
      submitLabel={t(`sending.submit.${kind}`)}
      onSubmit={sendEmail}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="recipient"
          label={t("sending.email.recipient")}
          hint={t("sending.email.replyHint")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={form.control}
          name="message"
          label={t("sending.email.message")}
          multiline
          style={styles.message}
        />
      </Card>
      <Section title={t("sending.email.included")}>
        <RowGroup>
          <ListRow
            title={`${number}.pdf`}
            subtitle={t("sending.email.attachment")}
            leading={<IconTile icon="paperclip" tone="orange" />}
          />
          <ListRow
            title={t("sending.email.link")}
            subtitle={t(
              document.kind === "quote" ? "sending.link.quotationHint" : "sending.link.hint"
            )}
            leading={<IconTile icon="link-variant" tone="blue" />}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 220 } });
