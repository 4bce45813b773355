import { getUnconvertedQty, isActiveStatus } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { DOCUMENT_ICON_STYLES } from "./documentDisplay";
import type { DocumentDetail } from "./queries";
import type { DocumentStep } from "./useDocumentSteps";

export function usePurchaseSteps({
  id,
  side,
  kind,
  status,
  lines,
  isClosed
}: DocumentDetail): DocumentStep[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (kind !== "purchaseOrder" || !isActiveStatus(status)) return [];
  const steps: (DocumentStep | false)[] = [
    !isClosed &&
      lines.some(line => Number(line.movedQty) < Number(line.qty)) && {
        label: t("purchases.receipt.title"),
        icon: "truck-outline",
        onPress: () => navigation.push("ReceiveGoods", { documentId: id })
      },
    lines.some(line => getUnconvertedQty({ isClosed }, line).gt(0)) && {
      label: t("purchases.enterBill"),
      icon: DOCUMENT_ICON_STYLES.bill.icon,
      onPress: () => navigation.push("NewDocument", { side, kind: "bill", originalId: id })
    }
  ];
  return steps.filter(step => step !== false);
}
