import type { ImportKind } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useFeedback, type SheetAction } from "../../components/ui";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import { useDocumentDownload } from "../media/useDocumentDownload";

/** The import and export entries of a list's menu. There are none without the permission. */
export function useImportActions(kind: ImportKind): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { businessId, location, hasPermission } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const download = useDocumentDownload();
  if (!hasPermission(`${kind}.manage`)) return [];

  const request = {
    url: `/businesses/${businessId}/exports/${kind}?locationId=${location.id}`,
    fileName: `${kind}.csv`,
    mimeType: "text/csv"
  };
  return [
    {
      label: t(`imports.titles.${kind}`),
      hint: t(`imports.formats.${kind}`),
      icon: "tray-arrow-down",
      tone: "blue",
      requiresConnection: true,
      onPress: () => navigation.navigate(kind === "products" ? "ImportProducts" : "ImportContacts")
    },
    {
      label: t("imports.exportTitle"),
      hint: t("imports.exportHint"),
      icon: "tray-arrow-up",
      tone: "violet",
      requiresConnection: true,
      onPress: () => download.mutate(request, { onError: showErrorToast })
    }
  ];
}
