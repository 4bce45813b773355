import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../../components/ui";
import { useIsOnline } from "../../../services/appRuntime";
import { useDocumentDownload } from "../../media/useDocumentDownload";
import { SettingsRow } from "./SettingsRow";

const EXPORT_REQUEST = {
  url: "/me/export",
  fileName: "tradehall-data.json",
  mimeType: "application/json"
};

export function DataDownloadRow(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showErrorToast } = useFeedback();
  const download = useDocumentDownload();
  return (
    <SettingsRow
      icon="download-outline"
      tone="green"
      title={t("settings.download")}
      subtitle={t(download.isPending ? "settings.downloadPending" : "settings.downloadSummary")}
      trailing={null}
      disabled={!isOnline || download.isPending}
      onPress={() => download.mutate(EXPORT_REQUEST, { onError: showErrorToast })}
    />
  );
}
