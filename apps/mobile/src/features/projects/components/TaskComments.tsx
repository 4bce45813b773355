import { taskCommentInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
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
  Column,
  IconButton,
  Row,
  Section,
  Text
} from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { useGeneratedId, useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useAddComment, useRemoveComment, type Task } from "../taskQueries";

function CommentRow({
  taskId,
  comment
}: {
  taskId: string;
  comment: Schemas["TaskComment"];
}): ReactElement {
  const { t } = useTranslation();
  const { member, hasPermission, formatDateTime } = useWorkspace();
  const runConfirmed = useConfirmedAction();
  const removeComment = useRemoveComment(taskId);
  const canRemove =
    comment.membershipId === member.membershipId || hasPermission("projects.manage");

  function confirmRemoval(): Promise<void> {
    return runConfirmed({
      title: t("projects.comments.deleteTitle", { name: comment.authorName }),
      message: t("projects.cannotBeUndone"),
      confirmLabel: t("projects.delete"),
      run: () => removeComment.mutateAsync(comment.id)
    });
  }

  return (
    <Row gap="md" align="flex-start">
      <Avatar name={comment.authorName} size={32} />
      <Column isFlexible>
        <Text variant="secondary">
          {joinDetails([comment.authorName, formatDateTime(comment.createdAt)])}
        </Text>
        <Text selectable>{comment.text}</Text>
      </Column>
      {canRemove && (
        <IconButton
          icon="trash-can-outline"
          label={t("projects.comments.delete")}
          requiresConnection
          onPress={confirmRemoval}
        />
      )}
    </Row>
  );
}

export function TaskComments({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const addComment = useAddComment(task.id);
  const form = useSchemaForm(taskCommentInputSchema, { id: useGeneratedId(), text: "" });
  const hasText = useWatch({ control: form.control, name: "text" }).trim() !== "";
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async values => {
    await addComment.mutateAsync(values);
    form.reset({ id: device.generateId(), text: "" });
  });
  useDiscardConfirmation(hasText);
  return (
    <Section title={t("projects.comments.title")}>
      <Card>
        {task.comments.map(comment => (
          <CommentRow key={comment.id} taskId={task.id} comment={comment} />
        ))}
        <FormTextField
          control={form.control}
          name="text"
          label={t("projects.comments.add")}
          multiline
        />
        {errorMessage && <Banner message={errorMessage} />}
        <Button
          label={t("projects.comments.send")}
          variant="tonal"
          isDisabled={!hasText}
          isLoading={isSubmitting}
          requiresConnection
          onPress={submitForm}
        />
      </Card>
    </Section>
  );
}
