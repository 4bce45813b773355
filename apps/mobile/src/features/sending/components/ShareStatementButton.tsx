import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, useFeedback } from "../../../components/ui";
import type { RouteParams } from "../../../navigation/types";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useDocumentDownload } from "../../media/useDocumentDownload";

type ShareStatementButtonProps = RouteParams["Statement"] & { from: string; to: string };

export function ShareStatementButton({
  side,
  contactId,
  from,
  to
}: ShareStatementButtonProps): ReactElement {
  const { t } = useTranslation();
  const { printer } = useServices();
  const { businessId } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const { mutate, isPending } = useDocumentDownload(file => printer.shareFile(file));

  function shareStatement(): void {
    if (isPending) return;
    const request = {
      url: `/businesses/${businessId}/contacts/${contactId}/statement/${side}/pdf?from=${from}&to=${to}`,
      fileName: `${t("documents.statement.title")} ${to}.pdf`,
      mimeType: "application/pdf"
    };
    mutate(request, { onError: showErrorToast });
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t("sending.shareStatement")}
      requiresConnection
      onPress={shareStatement}
    />
  );
}
