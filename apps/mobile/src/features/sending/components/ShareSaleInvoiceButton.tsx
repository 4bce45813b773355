import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, useFeedback } from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useDocumentDownload } from "../../media/useDocumentDownload";

interface ShareSaleInvoiceButtonProps {
  saleId: string;
  saleNumber: string;
}

export function ShareSaleInvoiceButton({
  saleId,
  saleNumber
}: ShareSaleInvoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const { printer } = useServices();
  const { businessId } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const { mutate, isPending } = useDocumentDownload(file => printer.shareFile(file));
  const request = {
    url: `/businesses/${businessId}/sales/${saleId}/invoice`,
    fileName: `${saleNumber}.pdf`,
    mimeType: "application/pdf"
  };

  return (
    <Button
      label={t("sending.shareInvoice")}
      icon="file-document-outline"
      variant="tonal"
      requiresConnection
      isLoading={isPending}
      onPress={() => mutate(request, { onError: showErrorToast })}
    />
  );
}
