import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, RowGroup, useFeedback, ValueRow } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { ConnectorScreen } from "../components/ConnectorScreen";
import { DisconnectButton } from "../components/DisconnectButton";
import { useDisconnect, useSendJournal } from "../queries";

export function JournalExportScreen({ navigation }: ScreenProps<"JournalExport">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMonth } = useWorkspace();
  const { showToast, showErrorToast } = useFeedback();
  const sendJournal = useSendJournal();
  const disconnect = useDisconnect("journal-export");
  const editAddress = (): void => navigation.navigate("AccountantAddress");

  return (
    <ConnectorScreen
      name="journalExport"
      renderAction={({ journalExport }) =>
        journalExport ? (
          <Button
            label={t("integrations.journalExport.sendNow")}
            isLoading={sendJournal.isPending}
            requiresConnection
            onPress={() =>
              sendJournal.mutate(undefined, {
                onSuccess: () =>
                  showToast(t("integrations.journalExport.sent", { email: journalExport.email })),
                onError: showErrorToast
              })
            }
          />
        ) : (
          <Button label={t("integrations.connect")} requiresConnection onPress={editAddress} />
        )
      }
    >
      {({ journalExport }) =>
        journalExport && (
          <>
            {journalExport.isFailing && (
              <Banner message={t("integrations.journalExport.failing")} />
            )}
            <RowGroup>
              <SettingsRow
                icon="email-outline"
                tone="blue"
                title={t("integrations.journalExport.email")}
                subtitle={journalExport.email}
                onPress={editAddress}
              />
            </RowGroup>
            <Card>
              <ValueRow
                label={t("integrations.journalExport.next")}
                value={t("integrations.journalExport.afterMonth", {
                  month: formatMonth(journalExport.nextMonth)
                })}
              />
              <ValueRow
                label={t("integrations.journalExport.lastSent")}
                value={
                  journalExport.lastSentAt
                    ? formatDateTime(journalExport.lastSentAt)
                    : t("integrations.journalExport.notYet")
                }
              />
            </Card>
            <DisconnectButton
              name={t("integrations.journalExport.name")}
              consequence={t("integrations.journalExport.disconnectMessage")}
              onDisconnect={disconnect.mutateAsync}
            />
          </>
        )
      }
    </ConnectorScreen>
  );
}
