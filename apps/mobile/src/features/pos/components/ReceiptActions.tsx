import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row, useFeedback } from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { buildReceiptContent, type Receipt } from "../receipt";
import { renderReceiptHtml } from "../receiptHtml";

export function ReceiptActions({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { printer, crashReporter, apiUrl } = useServices();
  const { showToast } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);

  async function outputReceipt(output: (html: string) => Promise<void>): Promise<void> {
    const { logoUrl } = workspace.business;
    setIsBusy(true);
    try {
      await output(
        renderReceiptHtml(buildReceiptContent(receipt, workspace), logoUrl && apiUrl + logoUrl)
      );
    } catch (error) {
      crashReporter.reportError(error);
      showToast(t("pos.receipt.printFailed"));
    }
    setIsBusy(false);
  }

  return (
    <Row gap="sm">
      <Button
        label={t("pos.receipt.print")}
        icon="printer-outline"
        variant="tonal"
        isFlexible
        isDisabled={isBusy}
        onPress={() => outputReceipt(html => printer.printHtml(html))}
      />
      <Button
        label={t("pos.receipt.share")}
        icon="share-variant-outline"
        variant="tonal"
        isFlexible
        isDisabled={isBusy}
        onPress={() => outputReceipt(html => printer.shareHtmlAsPdf(html, receipt.number))}
      />
    </Row>
  );
}
