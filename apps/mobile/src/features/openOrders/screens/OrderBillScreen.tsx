import { getUnpaidQty, sumDecimals } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { OpenShiftForm } from "../../pos/components/OpenShiftForm";
import { useOpenShift } from "../../pos/registerStore";
import { BillForm } from "../components/BillForm";
import { useOrderQuery, type OpenOrder } from "../queries";
import { useOrderPayment } from "../useOrderPayment";

export function OrderBillScreen({ navigation, route }: ScreenProps<"OpenOrderBill">): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const query = useOrderQuery(orderId);
  const shift = useOpenShift();
  const payment = useOrderPayment(orderId);
  const { unconfirmedPayment } = payment;

  function renderBill(order: OpenOrder): ReactElement {
    if (order.items.every(item => getUnpaidQty(item) === 0)) {
      return (
        <EmptyState
          icon="check"
          title={t("openOrders.bill.settledTitle")}
          message={t("openOrders.bill.settledMessage")}
          action={{
            label: t("openOrders.bill.showOrder"),
            onPress: () => navigation.popTo("OpenOrder", { orderId })
          }}
        />
      );
    }
    if (shift?.locationId !== order.locationId) {
      return (
        <EmptyState
          icon="map-marker-alert-outline"
          tone="amber"
          title={t("openOrders.bill.elsewhereTitle")}
          message={t("openOrders.bill.elsewhereMessage")}
          action={{ label: t("pos.title"), onPress: () => navigation.navigate("Pos") }}
        />
      );
    }
    // Each payment starts the next bill with no items chosen and no tip.
    return <BillForm key={order.sales.length} order={order} shift={shift} payment={payment} />;
  }

  if (!shift && !unconfirmedPayment) return <OpenShiftForm />;
  return (
    <Screen title={t("openOrders.bill.title")} subtitle={query.data?.name} isGrouped>
      {unconfirmedPayment ? (
        <EmptyState
          icon="cloud-alert-outline"
          tone="amber"
          title={t("openOrders.bill.unconfirmedTitle")}
          message={t("openOrders.bill.unconfirmedMessage", {
            amount: formatMoney(
              sumDecimals(unconfirmedPayment.tenders.map(tender => tender.amount))
            )
          })}
          action={{
            label: t("common.retry"),
            isLoading: payment.isBusy,
            requiresConnection: true,
            onPress: () => payment.resendPayment(unconfirmedPayment)
          }}
        />
      ) : (
        <QueryContent query={query}>{renderBill}</QueryContent>
      )}
    </Screen>
  );
}
