import { useTranslation } from "react-i18next";
import { useFeedback, type SheetAction } from "../../components/ui";
import { useStackNavigation } from "../../navigation/hooks";
import { useServices } from "../../services/appRuntime";
import { useSelectWorkspace } from "../business/workspace";
import { useTradeMutation, type OrderDetail } from "./queries";

export type OrderSheetName = "ship" | "tracking" | "cancel" | "rating";

interface OrderSteps {
  /** What comes next, most likely first. */
  steps: SheetAction[];
  menuActions: SheetAction[];
  isPending: boolean;
}

export function useOrderSteps(
  order: OrderDetail,
  openSheet: (name: OrderSheetName) => void
): OrderSteps {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const selectWorkspace = useSelectWorkspace();
  const { device } = useServices();
  const { showToast, showErrorToast } = useFeedback();
  const { mutate, isPending } = useTradeMutation<OrderDetail>();
  const { id: orderId, status, sellerId, buyerBusinessId, ownDocument, fulfilmentMethod } = order;
  if (!order.canManage) return { steps: [], menuActions: [], isPending };

  const isSeller = order.viewerParty === "seller";
  const isInvoiced = order.invoices.some(invoice => invoice.status !== "cancelled");
  const hasLeft = status === "shipped" || status === "delivered";
  const canReceive = hasLeft && ownDocument?.hasGoodsToReceive === true;

  const steps: (SheetAction | false | null)[] = [
    isSeller &&
      status === "placed" && {
        label: t("orders.confirm.action"),
        icon: "check",
        onPress() {
          selectWorkspace({ businessId: sellerId });
          navigation.navigate("ConfirmOrder", { orderId });
        }
      },
    isSeller &&
      status === "confirmed" && {
        label: t(`orders.ship.${fulfilmentMethod}`),
        icon: "truck-outline",
        onPress: () => openSheet("ship")
      },
    order.canInvoice && {
      label: t("orders.invoice.action"),
      icon: "file-document-outline",
      onPress: () =>
        mutate(
          api =>
            api.post("/businesses/{businessId}/market-orders/{orderId}/invoices", {
              path: { businessId: sellerId, orderId },
              body: { id: device.generateId() }
            }),
          { onSuccess: () => showToast(t("orders.invoice.sent")), onError: showErrorToast }
        )
    },
    canReceive && {
      label: t("purchases.receipt.title"),
      icon: "truck-check-outline",
      onPress() {
        selectWorkspace({ businessId: buyerBusinessId ?? undefined });
        navigation.navigate("ReceiveGoods", { documentId: ownDocument.id });
      }
    },
    status === "shipped" &&
      !canReceive && {
        label: t(`orders.deliver.${fulfilmentMethod}`),
        icon: "package-variant-closed-check",
        onPress: () =>
          mutate(api => api.post("/market-orders/{orderId}/delivery", { path: { orderId } }), {
            onError: showErrorToast
          })
      },
    !isSeller &&
      status === "delivered" &&
      !order.rating && {
        label: t("orders.rating.action"),
        icon: "star-outline",
        onPress: () => openSheet("rating")
      }
  ];

  const menuActions: (SheetAction | false | null)[] = [
    isSeller &&
      status === "shipped" && {
        label: t("orders.tracking.edit"),
        icon: "pencil-outline",
        onPress: () => openSheet("tracking")
      },
    !isSeller &&
      order.rating && {
        label: t("orders.rating.edit"),
        icon: "star-outline",
        tone: "amber",
        onPress: () => openSheet("rating")
      },
    (status === "placed" || status === "confirmed") &&
      !isInvoiced && {
        label: t("orders.cancel.action"),
        icon: "cancel",
        tone: "red",
        onPress: () => openSheet("cancel")
      }
  ];

  return {
    steps: steps.filter(step => !!step),
    menuActions: menuActions.filter(action => !!action),
    isPending
  };
}
