import { visitNoteInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormTextField,
  useDiscardConfirmation,
  useFormSubmission,
  useSchemaForm
} from "../../../components/form";
import {
  Avatar,
  Banner,
  Button,
  Card,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Section,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import {
  useCheckInVisit,
  useCheckOutVisit,
  useSessionNoteQuery,
  type Session
} from "../sessionQueries";
import { SessionFrame, useCanRecord } from "./SessionFrame";

function NoteCard({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <QueryContent
        query={useSessionNoteQuery(sessionId)}
        skeleton={<Text color="textSecondary">{t("common.loading")}</Text>}
      >
        {({ text, authorName }) => (
          <>
            <Text selectable>{text}</Text>
            <Text variant="secondary">
              {t("attendanceRegisters.note.author", { name: authorName })}
            </Text>
          </>
        )}
      </QueryContent>
    </Card>
  );
}

export function VisitDetails({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const { id, status, noteAccess } = session;
  const canRecord = useCanRecord(session);
  const checkIn = useCheckInVisit(id);
  const checkOut = useCheckOutVisit(id);
  const form = useSchemaForm(visitNoteInputSchema, { note: "" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, checkOut.mutateAsync);
  const hasDraft = useFormState({ control: form.control }).isDirty && !checkOut.isSuccess;
  useDiscardConfirmation(hasDraft);
  // A draft stays on screen even if someone else ends the visit meanwhile.
  const isWriting = (canRecord && status === "started") || hasDraft;

  const footer = isWriting ? (
    <>
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("attendanceRegisters.visit.checkOut")}
        isLoading={isSubmitting}
        requiresConnection
        onPress={submitForm}
      />
    </>
  ) : (
    canRecord &&
    status === "scheduled" && (
      <Button
        label={t("attendanceRegisters.visit.checkIn")}
        isLoading={checkIn.isPending}
        requiresConnection
        onPress={() => checkIn.mutate(undefined, { onError: showErrorToast })}
      />
    )
  );

  return (
    <SessionFrame session={session} footer={footer}>
      <RowGroup>
        {session.attendees.map(({ contactId, name, address, phone, isBilled }) => (
          <ListRow
            key={contactId}
            title={name}
            subtitle={
              [address, phone].filter(Boolean).join("\n") || t("attendanceRegisters.visit.client")
            }
            leading={<Avatar name={name} size={44} />}
            trailing={
              isBilled && <StatusBadge label={t("attendanceRegisters.invoiced")} tone="blue" />
            }
          />
        ))}
      </RowGroup>
      {isWriting && (
        <Card>
          <FormTextField
            control={form.control}
            name="note"
            label={t("attendanceRegisters.note.title")}
            hint={t("attendanceRegisters.note.hint")}
            multiline
          />
        </Card>
      )}
      {noteAccess !== "none" && (
        <Section title={t("attendanceRegisters.note.title")}>
          {noteAccess === "readable" ? (
            <NoteCard sessionId={id} />
          ) : (
            <RowGroup>
              <ListRow
                title={t("attendanceRegisters.note.restrictedTitle")}
                subtitle={t("attendanceRegisters.note.restrictedMessage")}
                leading={<IconTile icon="lock-outline" tone="amber" />}
              />
            </RowGroup>
          )}
        </Section>
      )}
    </SessionFrame>
  );
}
