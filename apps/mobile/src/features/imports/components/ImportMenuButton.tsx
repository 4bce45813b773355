import type { ImportKind } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, IconButton, useFeedback } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useDocumentDownload } from "../../media/useDocumentDownload";

/** A list's header button for import and export. It needs the permission to manage that list. */
export function ImportMenuButton({ kind }: { kind: ImportKind }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { businessId, location, hasPermission } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const download = useDocumentDownload();
  const [isOpen, setIsOpen] = useState(false);
  if (!hasPermission(`${kind}.manage`)) return null;

  function exportCsv(): void {
    const url = `/businesses/${businessId}/exports/${kind}?locationId=${location.id}`;
    download.mutate(
      { url, fileName: `${kind}.csv`, mimeType: "text/csv" },
      { onError: showErrorToast }
    );
  }

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t("imports.menu")}
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t("imports.menu")}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: t(`imports.titles.${kind}`),
              hint: t(`imports.formats.${kind}`),
              icon: "tray-arrow-down",
              tone: "blue",
              onPress: () =>
                navigation.navigate(kind === "products" ? "ImportProducts" : "ImportContacts")
            },
            {
              label: t("imports.exportTitle"),
              hint: t("imports.exportHint"),
              icon: "tray-arrow-up",
              tone: "violet",
              onPress: exportCsv
            }
          ]}
        />
      )}
    </>
  );
}
