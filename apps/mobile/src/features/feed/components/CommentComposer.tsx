import { commentContentInputSchema } from "@tradehall/shared";
import { useState, type ReactElement, type RefObject } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, TextInput } from "react-native";
import { useDiscardConfirmation, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Banner, IconButton, Row, Text } from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { radius, size, spacing, typography } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useAddComment, useEditComment, type Comment } from "../queries";

interface CommentComposerProps {
  postId: string;
  inputRef?: RefObject<TextInput | null>;
  /** The comment to change. Without it the composer adds one. */
  comment?: Comment;
  onEditEnd?(): void;
}

export function CommentComposer({
  postId,
  inputRef,
  comment,
  onEditEnd
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices();
  // The id changes only after a success, so that a retry cannot add the comment twice.
  const [newId, setNewId] = useState(() => device.generateId());
  const addComment = useAddComment(postId);
  const editComment = useEditComment();
  const form = useSchemaForm(commentContentInputSchema, { text: comment?.text ?? "" });
  const {
    field: { value, onChange },
    fieldState
  } = useController({ control: form.control, name: "text" });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async ({ text }) => {
    if (comment) return editComment.mutateAsync({ id: comment.id, text }).then(onEditEnd);
    await addComment.mutateAsync({ id: newId, text });
    setNewId(device.generateId());
    form.setValue("text", "");
  });
  const hasText = value.trim() !== "";
  const message = errorMessage ?? (hasText ? fieldState.error?.message : undefined);
  useDiscardConfirmation(hasText && value !== comment?.text);

  return (
    <>
      {message && <Banner message={message} />}
      {comment && (
        <Row justify="space-between">
          <Text variant="label">{t("feed.comments.editing")}</Text>
          <IconButton
            icon="close"
            label={t("feed.comments.stopEditing")}
            onPress={() => onEditEnd?.()}
          />
        </Row>
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          ref={inputRef}
          aria-label={t(comment ? "feed.comments.edit" : "feed.comments.field")}
          placeholder={t("feed.comments.field")}
          placeholderTextColor={colors.textSecondary}
          multiline
          autoFocus={Boolean(comment)}
          readOnly={isSubmitting}
          value={value}
          onChangeText={onChange}
          style={[
            styles.input,
            value === "" && styles.emptyInput,
            { color: colors.textPrimary, backgroundColor: colors.inputBackground }
          ]}
        />
        {isSubmitting ? (
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="send"
            label={t("feed.comments.send")}
            tone="green"
            requiresConnection
            onPress={() => hasText && submitForm()}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: size.touchTarget,
    maxHeight: 120,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: typography.rowTitle.fontSize
  },
  emptyInput: { height: size.touchTarget },
  spinner: { width: size.touchTarget, height: size.touchTarget }
});
