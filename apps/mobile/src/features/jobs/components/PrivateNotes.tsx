import { applicationNoteInputSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormTextField,
  useDiscardConfirmation,
  useFormSubmission,
  useSchemaForm
} from "../../../components/form";
import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Section,
  Text,
  useFeedback
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useGeneratedId } from "../../../services/appRuntime";
import { useAddNote, useDeleteNote, type ReceivedApplication } from "../recruitmentQueries";

function NoteComposer({
  applicationId,
  onSaved
}: {
  applicationId: string;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const addNote = useAddNote(applicationId);
  const form = useSchemaForm(applicationNoteInputSchema, { id: useGeneratedId(), text: "" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, note =>
    addNote.mutateAsync(note).then(onSaved)
  );
  const { isDirty } = form.formState;
  useDiscardConfirmation(isDirty);
  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        label={t("jobs.notes.label")}
        hint={t("jobs.notes.hint")}
        multiline
      />
      {errorMessage && <Banner message={errorMessage} />}
      {isDirty && (
        <Button
          variant="tonal"
          label={t("jobs.notes.save")}
          isLoading={isSubmitting}
          requiresConnection
          onPress={submitForm}
        />
      )}
    </>
  );
}

export function PrivateNotes({ application }: { application: ReceivedApplication }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const deleteNote = useDeleteNote(application.id);
  // Keys the composer, so that each note starts empty and with a new id.
  const [savedCount, setSavedCount] = useState(0);

  async function confirmDeletion(noteId: string): Promise<void> {
    const confirmation = {
      title: t("jobs.notes.deleteTitle"),
      message: t("jobs.notes.deleteMessage"),
      confirmLabel: t("jobs.notes.confirmDelete"),
      isDestructive: true
    };
    if (await requestConfirmation(confirmation))
      deleteNote.mutate(noteId, { onError: showErrorToast });
  }

  return (
    <Section title={t("jobs.notes.title")}>
      <Card>
        {application.privateNotes.map(({ id, text, authorName, createdAt }) => (
          <Row key={id} gap="sm" align="flex-start">
            <Column isFlexible gap="xs">
              <Text selectable>{text}</Text>
              <Text variant="secondary">{`${authorName} · ${formatDateTime(createdAt)}`}</Text>
            </Column>
            <IconButton
              icon="trash-can-outline"
              label={t("jobs.notes.delete")}
              requiresConnection
              onPress={() => confirmDeletion(id)}
            />
          </Row>
        ))}
        <NoteComposer
          key={savedCount}
          applicationId={application.id}
          onSaved={() => setSavedCount(savedCount + 1)}
        />
      </Card>
    </Section>
  );
}
