import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions } from "react-native";
import {
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  type IconName
} from "../../../components/ui";
import { radius, size, spacing, typography } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { formatDuration } from "../../media/mediaFormatting";

const MAX_INPUT_HEIGHT = 132;
const LINE_HEIGHT = typography.body.lineHeight;

interface ComposerInputProps {
  ref: Ref<TextInput>;
  value: string;
  onChangeText(text: string): void;
}

/** Grows with its text, up to about five lines. */
export function ComposerInput(props: ComposerInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(0);
  const minHeight = LINE_HEIGHT * fontScale + 2 * spacing.md;
  const height = Math.max(minHeight, props.value ? Math.min(contentHeight, MAX_INPUT_HEIGHT) : 0);
  return (
    <TextInput
      {...props}
      multiline
      aria-label={t("chat.composer.placeholder")}
      placeholder={t("chat.composer.placeholder")}
      placeholderTextColor={colors.textSecondary}
      onContentSizeChange={event => setContentHeight(event.nativeEvent.contentSize.height)}
      style={[styles.input, { height, color: colors.textPrimary }]}
    />
  );
}

export function RecordingStatus({
  elapsedMs,
  onDiscard
}: {
  elapsedMs: number;
  onDiscard(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isFlexible style={styles.recording}>
      <Icon name="record" color="danger" size={18} />
      <Text role="timer">{formatDuration(elapsedMs)}</Text>
      <Column isFlexible>
        <Text color="textSecondary">{t("chat.composer.recording")}</Text>
      </Column>
      <IconButton
        icon="trash-can-outline"
        label={t("chat.composer.discardRecording")}
        onPress={onDiscard}
      />
    </Row>
  );
}

/** Something that goes with the next message, and a button that removes it. */
export function RemovableItem({
  removeLabel,
  onRemove,
  children
}: {
  removeLabel: string;
  onRemove(): void;
  children: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.removable}>
      <Column isFlexible>{children}</Column>
      <IconButton icon="close" label={removeLabel} onPress={onRemove} />
    </Row>
  );
}

export interface RoundButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function RoundButton({ icon, label, isDisabled, onPress }: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.roundButton, { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} color="onPrimary" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md
  },
  recording: { paddingLeft: spacing.md },
  removable: { paddingLeft: spacing.sm, paddingTop: spacing.xs },
  roundButton: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center"
  }
});
