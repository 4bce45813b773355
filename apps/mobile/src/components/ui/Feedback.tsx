import { createContext, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dialog, Portal, Snackbar } from "react-native-paper";
import { describeError } from "../../i18n/describeError";
import { useRequiredContext } from "../../services/requiredContext";
import { radius, spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Button } from "./Button";
import { Column } from "./Layout";
import { Text } from "./Text";

const TOAST_DURATION_MS = 4000;
// Clears a tab bar or a pinned footer.
const TOAST_BOTTOM_MARGIN = 84;

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null shows only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface Feedback {
  /** Resolves with whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showAlert(title: string, message: string): void;
  showToast(message: string): void;
  showErrorToast(error: unknown): void;
}

const FeedbackContext = createContext<Feedback | null>(null);

function ConfirmationDialog({
  onAnswer,
  ...confirmation
}: Confirmation & { onAnswer(isConfirmed: boolean): void }): ReactElement {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    isDestructive
  } = confirmation;
  return (
    <Dialog
      visible
      onDismiss={() => onAnswer(false)}
      style={[styles.dialog, { backgroundColor: useTheme().colors.cardBackground }]}
    >
      <View role="alertdialog" aria-label={title} style={styles.dialogContent}>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <Column gap="xs" style={styles.dialogButtons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel && (
            <Button label={cancelLabel} variant="plain" onPress={() => onAnswer(false)} />
          )}
        </Column>
      </View>
    </Dialog>
  );
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<
    (Confirmation & { resolve(isConfirmed: boolean): void }) | null
  >(null);
  const [toast, setToast] = useState<string | null>(null);

  const feedback = useMemo<Feedback>(() => {
    function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
      return new Promise(resolve => setDialog({ ...confirmation, resolve }));
    }
    return {
      requestConfirmation,
      showAlert: (title, message) =>
        void requestConfirmation({
          title,
          message,
          confirmLabel: t("common.ok"),
          cancelLabel: null
        }),
      showToast: setToast,
      showErrorToast: error => setToast(describeError(error))
    };
  }, [t]);

  function answerDialog(isConfirmed: boolean): void {
    setDialog(null);
    dialog?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {dialog && (
        <Portal>
          <ConfirmationDialog {...dialog} onAnswer={answerDialog} />
        </Portal>
      )}
      {toast && (
        <Snackbar
          key={toast}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast(null)}
          style={styles.toast}
          wrapperStyle={styles.toastWrapper}
        >
          {toast}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, "FeedbackContext");
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  dialogContent: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg, gap: spacing.sm },
  dialogButtons: { marginTop: spacing.md },
  toast: { borderRadius: radius.field, marginHorizontal: spacing.lg },
  toastWrapper: { bottom: TOAST_BOTTOM_MARGIN, pointerEvents: "none" }
});
