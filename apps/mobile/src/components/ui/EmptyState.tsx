import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing, type Tone } from "../../styles/theme";
import { Button, type ButtonProps } from "./Button";
import { IconTile, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps | false;
  secondaryAction?: ButtonProps | false;
}

export function EmptyState({
  icon,
  tone = "green",
  title,
  message,
  action,
  secondaryAction
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} tone={tone} size={104} isRound />
      <Column gap="sm">
        <Text variant="screenTitle" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl
  },
  action: { paddingHorizontal: spacing.xl }
});
