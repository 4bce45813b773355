import { isActiveStatus } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useFeedback, type SheetAction } from "../../components/ui";
import { useStackNavigation } from "../../navigation/hooks";
import { useServices } from "../../services/appRuntime";
import { useWorkspace } from "../business/workspace";
import { getDocumentTitle } from "../documents/documentDisplay";
import type { DocumentSummary } from "../documents/queries";
import { useDocumentDownload } from "../media/useDocumentDownload";
import { useConfirmedAction } from "../settings/useConfirmedAction";
import { useCreateLink, useRevokeLink } from "./queries";

interface SendingActions {
  /** Whether the member may email the document or share its link. */
  canSend: boolean;
  actions: SheetAction[];
  isPending: boolean;
}

export function useSendingActions(document: DocumentSummary, hasLink: boolean): SendingActions {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { printer } = useServices();
  const { businessId, hasPermission } = useWorkspace();
  const { showToast, showErrorToast } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const viewPdf = useDocumentDownload();
  const sharePdf = useDocumentDownload(file => printer.shareFile(file));
  const createLink = useCreateLink(document);
  const revokeLink = useRevokeLink(document);

  const { id: documentId, side, kind, status } = document;
  const title = getDocumentTitle(document);
  const canManage = hasPermission(`${side}.manage`);
  // Bills and supplier credit notes are written by the supplier.
  const canSend =
    canManage && isActiveStatus(status) && (side === "sales" || kind === "purchaseOrder");
  const pdfRequest = {
    url: `/businesses/${businessId}/documents/${side}/${documentId}/pdf`,
    fileName: `${title}.pdf`,
    mimeType: "application/pdf"
  };

  async function shareLink(): Promise<void> {
    const { url } = await createLink.mutateAsync();
    await printer.shareLink(url, title);
  }

  const actions: (SheetAction | false)[] = [
    canSend && {
      label: t("sending.email.action"),
      hint: t("sending.email.hint"),
      icon: "email-outline",
      onPress: () => navigation.navigate("EmailDocument", { side, documentId })
    },
    canSend && {
      label: t("sending.link.share"),
      hint: t(kind === "quote" ? "sending.link.quotationHint" : "sending.link.hint"),
      icon: "link-variant",
      tone: "blue",
      onPress: () => void shareLink().catch(showErrorToast)
    },
    {
      label: t("sending.pdf.share"),
      icon: "share-variant-outline",
      tone: "violet",
      onPress: () => sharePdf.mutate(pdfRequest, { onError: showErrorToast })
    },
    {
      label: t("sending.pdf.view"),
      icon: "file-eye-outline",
      tone: "orange",
      onPress: () => viewPdf.mutate(pdfRequest, { onError: showErrorToast })
    },
    canManage &&
      hasLink && {
        label: t("sending.link.revoke"),
        icon: "link-variant-off",
        tone: "red",
        onPress: () =>
          runConfirmed({
            title: t("sending.link.revokeTitle", { number: title }),
            message: t("sending.link.revokeMessage"),
            confirmLabel: t("sending.link.revokeConfirm"),
            run: () => revokeLink.mutateAsync().then(() => showToast(t("sending.link.revoked")))
          })
      }
  ];

  return {
    canSend,
    actions: actions
      .filter(action => action !== false)
      .map(action => ({ ...action, requiresConnection: true })),
    isPending: viewPdf.isPending || sharePdf.isPending || createLink.isPending
  };
}
