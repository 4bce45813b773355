import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { buildReceiptContent, type Receipt } from "../receipt";
import { usePrintout } from "../usePrintout";

export function ReceiptActions({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { isBusy, printContent, shareContent } = usePrintout();
  return (
    <Row gap="sm">
      <Button
        label={t("pos.receipt.print")}
        icon="printer-outline"
        variant="tonal"
        isFlexible
        isDisabled={isBusy}
        onPress={() => printContent(buildReceiptContent(receipt, workspace))}
      />
      <Button
        label={t("pos.receipt.share")}
        icon="share-variant-outline"
        variant="tonal"
        isFlexible
        isDisabled={isBusy}
        onPress={() => shareContent(buildReceiptContent(receipt, workspace), receipt.number)}
      />
    </Row>
  );
}
