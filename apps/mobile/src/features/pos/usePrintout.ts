import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { useServices } from "../../services/appRuntime";
import { useWorkspace } from "../business/workspace";
import type { ReceiptContent } from "./receipt";
import { renderReceiptHtml } from "./receiptHtml";

export interface Printout {
  isBusy: boolean;
  printContent(content: ReceiptContent): Promise<void>;
  shareContent(content: ReceiptContent, fileName: string): Promise<void>;
}

export function usePrintout(): Printout {
  const { t } = useTranslation();
  const { logoUrl } = useWorkspace().business;
  const { printer, crashReporter, apiUrl } = useServices();
  const { showToast } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);

  async function outputContent(
    content: ReceiptContent,
    output: (html: string) => Promise<void>
  ): Promise<void> {
    setIsBusy(true);
    try {
      await output(renderReceiptHtml(content, logoUrl && apiUrl + logoUrl));
    } catch (error) {
      crashReporter.reportError(error);
      showToast(t("pos.receipt.printFailed"));
    }
    setIsBusy(false);
  }

  return {
    isBusy,
    printContent: content => outputContent(content, html => printer.printHtml(html)),
    shareContent: (content, fileName) =>
      outputContent(content, html => printer.shareHtmlAsPdf(html, fileName))
  };
}
