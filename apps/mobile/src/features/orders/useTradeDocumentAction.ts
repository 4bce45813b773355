import { useTranslation } from "react-i18next";
import { useFeedback, type ButtonProps } from "../../components/ui";
import { useStackNavigation } from "../../navigation/hooks";
import { useSelectWorkspace } from "../business/workspace";
import { useTradeMutation, type TradeDocument } from "./queries";

/** Returns the viewer's next step on a quotation or invoice, if there is one. */
export function useTradeDocumentAction(document: TradeDocument | undefined): ButtonProps | false {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const selectWorkspace = useSelectWorkspace();
  const { showToast, showErrorToast } = useFeedback();
  const { mutate, isPending } = useTradeMutation<TradeDocument>();
  if (!document) return false;
  const { id: documentId, action, bill, buyerBusinessId: businessId } = document;
  const writeProps = { isLoading: isPending, requiresConnection: true };

  if (action === "acceptQuotation") {
    return {
      ...writeProps,
      label: t("orders.document.accept"),
      onPress: () =>
        mutate(
          api => api.post("/trade-documents/{documentId}/acceptance", { path: { documentId } }),
          {
            onError: showErrorToast
          }
        )
    };
  }
  if (!businessId) return false;
  if (action === "addBill") {
    const url = "/businesses/{businessId}/incoming-invoices/{documentId}/bill";
    return {
      ...writeProps,
      label: t("orders.document.addBill"),
      onPress: () =>
        mutate(api => api.put(url, { path: { businessId, documentId } }), {
          onSuccess: () => showToast(t("orders.document.billAdded")),
          onError: showErrorToast
        })
    };
  }
  return (
    bill !== null && {
      label: t("orders.document.openBill"),
      variant: "tonal",
      requiresConnection: false,
      onPress() {
        selectWorkspace({ businessId });
        navigation.push("Document", { side: "purchases", documentId: bill.id });
      }
    }
  );
}
