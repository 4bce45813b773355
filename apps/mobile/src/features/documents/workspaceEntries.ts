import { DOCUMENT_SIDES, PAYABLE_KIND_BY_SIDE } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { AttentionItem, Tool } from "../business/workspaceEntries";
import { useUnpaidTotalsQuery } from "./queries";

export const DOCUMENT_TOOLS: Tool[] = [
  {
    labelKey: "documents.sales.title",
    icon: "file-document-outline",
    tone: "green",
    route: "Sales",
    permission: "sales.view"
  }
];

export function useDocumentAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, hasPermission } = useWorkspace();
  const totals = {
    sales: useUnpaidTotalsQuery("sales").data,
    purchases: useUnpaidTotalsQuery("purchases").data
  };
  return DOCUMENT_SIDES.filter(side => hasPermission(`${side}.view`)).map(side => {
    const { overdueCount: count = 0, overdueAmount = "0" } = totals[side] ?? {};
    return {
      count,
      title: t(`documents.${side}.overdueCount`, { count }),
      subtitle: t(`documents.${side}.outstanding`, { amount: formatMoney(overdueAmount) }),
      icon: "file-clock-outline",
      tone: "red",
      onPress: () =>
        navigation.navigate("Documents", {
          side,
          kind: PAYABLE_KIND_BY_SIDE[side],
          state: "overdue"
        })
    };
  });
}
