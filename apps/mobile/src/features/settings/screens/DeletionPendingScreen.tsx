import { ACCOUNT_PURGE_DELAY_DAYS } from "@tradehall/shared";
import { addDays } from "date-fns/addDays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, EmptyState, Screen, ScreenFooter } from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useFormatters } from "../../../i18n/formatters";
import { useSignOut } from "../../profile/useSignOut";
import { useCancelDeletion } from "../queries";

export function DeletionPendingScreen({ requestedAt }: { requestedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const signOut = useSignOut();
  const cancelDeletion = useCancelDeletion();
  return (
    <Screen kind="root">
      <EmptyState
        icon="account-clock-outline"
        tone="amber"
        title={t("settings.deletion.pendingTitle")}
        message={t("settings.deletion.pendingMessage", {
          date: formatDate(addDays(requestedAt, ACCOUNT_PURGE_DELAY_DAYS))
        })}
      />
      <ScreenFooter>
        {cancelDeletion.isError && <Banner message={describeError(cancelDeletion.error)} />}
        <Button
          label={t("settings.deletion.cancel")}
          isLoading={cancelDeletion.isPending}
          requiresConnection
          onPress={() => cancelDeletion.mutate()}
        />
        <Button label={t("profile.signOut")} variant="plain" onPress={signOut} />
      </ScreenFooter>
    </Screen>
  );
}
