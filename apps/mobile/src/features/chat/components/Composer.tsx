import { MAX_MESSAGE_FILE_COUNT, MAX_MESSAGE_LENGTH } from "@tradehall/shared";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, type TextInput } from "react-native";
import { useDiscardConfirmation } from "../../../components/form";
import { Avatar, Banner, Column, IconButton, ListRow, Row } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { AttachmentSourceSheet } from "../../media/components/AttachmentSourceSheet";
import { useFilePicker } from "../../media/useFilePicker";
import { useVoiceRecorder } from "../../media/useVoiceRecorder";
import { completeMention, suggestMentions } from "../mentions";
import { describeContent } from "../messageDisplay";
import { useComposer, type ComposerOptions } from "../useComposer";
import { useExtraAttachmentActions } from "../useExtraAttachmentActions";
import {
  ComposerInput,
  RecordingStatus,
  RemovableItem,
  RoundButton,
  type RoundButtonProps
} from "./ComposerParts";
import { LocalFileTile } from "./LocalFileTile";
import { Quote } from "./Quote";

const MAX_EXTRAS_HEIGHT = 200;

export function Composer(options: ComposerOptions): ReactElement {
  const { conversation, subject, onClearSubject } = options;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { userId } = useAccount();
  const { text, files, ...composer } = useComposer(options);
  const recorder = useVoiceRecorder();
  const pickFiles = useFilePicker();
  const extraActions = useExtraAttachmentActions(conversation);
  const inputRef = useRef<TextInput>(null);
  const [isAttaching, setIsAttaching] = useState(false);
  const isEditing = subject?.action === "edit";
  const length = text.trim().length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canAttach = !isEditing && files.length < MAX_MESSAGE_FILE_COUNT;
  const mentionable =
    conversation.kind === "group"
      ? conversation.members.filter(member => member.partyId !== userId)
      : [];

  useDiscardConfirmation(files.length > 0 || recorder.elapsedMs !== null);
  useEffect(() => {
    if (subject) inputRef.current?.focus();
  }, [subject]);

  async function sendRecording(): Promise<void> {
    const recording = await recorder.stopRecording();
    if (recording) composer.sendRecording(recording.file);
  }

  function getMainButton(): RoundButtonProps {
    const sendButton = { icon: "send", label: t("chat.composer.send") } as const;
    if (recorder.elapsedMs !== null) return { ...sendButton, onPress: sendRecording };
    if (isEditing) {
      const isDisabled = isTooLong || (length === 0 && !subject.message.fileKind);
      return {
        icon: "check",
        label: t("chat.composer.saveEdit"),
        isDisabled,
        onPress: composer.saveEdit
      };
    }
    if (length > 0 || files.length > 0)
      return { ...sendButton, isDisabled: isTooLong, onPress: composer.sendDraft };
    return {
      icon: "microphone",
      label: t("chat.composer.record"),
      onPress: recorder.startRecording
    };
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {isTooLong && (
        <Banner message={t("chat.composer.tooLong", { maximum: MAX_MESSAGE_LENGTH, length })} />
      )}
      <Row align="flex-end" gap="sm">
        <Column isFlexible style={[styles.field, { backgroundColor: colors.cardBackground }]}>
          <ScrollView style={styles.extras} keyboardShouldPersistTaps="always">
            {suggestMentions(text, mentionable).map(({ partyId, name, avatarUrl }) => (
              <ListRow
                key={partyId}
                title={name}
                leading={<Avatar name={name} url={avatarUrl} size={32} />}
                trailing={null}
                onPress={() => {
                  composer.changeText(completeMention(text, name));
                  inputRef.current?.focus();
                }}
              />
            ))}
            {subject && (
              <RemovableItem
                removeLabel={t(
                  isEditing ? "chat.composer.cancelEdit" : "chat.composer.cancelReply"
                )}
                onRemove={onClearSubject}
              >
                <Quote
                  title={isEditing ? t("chat.composer.editing") : subject.message.senderName}
                  text={describeContent(subject.message)}
                />
              </RemovableItem>
            )}
            {!isEditing &&
              files.map(file => (
                <RemovableItem
                  key={file.uri}
                  removeLabel={t("chat.composer.removeFile", { name: file.name })}
                  onRemove={() => composer.removeFile(file)}
                >
                  <LocalFileTile file={file} />
                </RemovableItem>
              ))}
          </ScrollView>
          <Row align="flex-end" style={styles.inputRow}>
            {recorder.elapsedMs !== null ? (
              <RecordingStatus elapsedMs={recorder.elapsedMs} onDiscard={recorder.stopRecording} />
            ) : (
              <>
                <ComposerInput ref={inputRef} value={text} onChangeText={composer.changeText} />
                {canAttach && (
                  <IconButton
                    icon="paperclip"
                    label={t("chat.composer.attach")}
                    onPress={() => {
                      Keyboard.dismiss();
                      setIsAttaching(true);
                    }}
                  />
                )}
                {canAttach && !text && (
                  <IconButton
                    icon="camera-outline"
                    label={t("media.takePhoto")}
                    onPress={() => pickFiles({ source: "camera" }).then(composer.addFiles)}
                  />
                )}
              </>
            )}
          </Row>
        </Column>
        <RoundButton {...getMainButton()} />
      </Row>
      {isAttaching && (
        <AttachmentSourceSheet
          maxCount={MAX_MESSAGE_FILE_COUNT - files.length}
          extraActions={extraActions}
          onPick={composer.addFiles}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  field: { borderRadius: radius.sheet, overflow: "hidden" },
  extras: { maxHeight: MAX_EXTRAS_HEIGHT, flexGrow: 0 },
  inputRow: { paddingRight: spacing.xs }
});
