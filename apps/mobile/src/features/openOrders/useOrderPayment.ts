import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { describeError } from "../../i18n/describeError";
import { useStackNavigation } from "../../navigation/hooks";
import { useAccount } from "../../services/account";
import { getProblem } from "../../services/api/requestError";
import { useWorkspace } from "../business/workspace";
import { createSaleStamp } from "../pos/checkout";
import { forgetShift, useRegisterStore } from "../pos/registerStore";
import { getOrderQueryKey } from "./queries";
import { isRefusal, useWaiterState, useWaiterStore, type PendingPayment } from "./waiterStore";

export type PaymentDraft = Pick<
  PendingPayment,
  "shift" | "items" | "tenders" | "cashReceived" | "tip" | "contactId"
>;

export interface OrderPayment {
  /** A payment that got no answer. The order takes no other on this device until it has one. */
  unconfirmedPayment: PendingPayment | undefined;
  isBusy: boolean;
  takePayment(draft: PaymentDraft): Promise<void>;
  resendPayment(payment: PendingPayment): void;
}

/** A payment is on disk before its request, and stays there until the server records or refuses it. */
export function useOrderPayment(orderId: string): OrderPayment {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useStackNavigation();
  const { business, businessId } = useWorkspace();
  const { showAlert } = useFeedback();
  const register = useRegisterStore();
  const store = useWaiterStore();
  const pendingPayment = useWaiterState().pendingPayments.find(
    payment => payment.orderId === orderId
  );

  function forgetPayment(): void {
    const { pendingPayments } = store.getState();
    store.setState({
      pendingPayments: pendingPayments.filter(payment => payment.orderId !== orderId)
    });
    void account.queryClient.invalidateQueries({ queryKey: [businessId] });
  }

  const mutation = useMutation({
    mutationFn: (body: PendingPayment) =>
      account.api.post("/businesses/{businessId}/open-orders/{orderId}/payments", {
        path: { businessId, orderId },
        body
      }),
    onSuccess(order, payment) {
      account.queryClient.setQueryData(getOrderQueryKey(businessId, orderId), order);
      forgetPayment();
      account.runtime.services.haptics.playFeedback("success");
      if (order.closedAt) navigation.popTo("Floor");
      navigation.navigate("Receipt", { saleId: payment.id, isNewSale: true, isOrderPayment: true });
    },
    onError(error, payment) {
      if (!isRefusal(error)) return;
      forgetPayment();
      if (getProblem(error)?.code === "SHIFT_CLOSED") forgetShift(register, payment.shift.id);
      showAlert(t("openOrders.bill.notRecorded"), describeError(error));
    }
  });

  async function takePayment(draft: PaymentDraft): Promise<void> {
    const { pendingPayments } = store.getState();
    if (pendingPayments.some(payment => payment.orderId === orderId)) return;
    const sequence = register.getState().lastSequence + 1;
    const payment = {
      ...draft,
      ...createSaleStamp(account, business, sequence),
      orderId,
      isResent: false
    };
    register.setState({ lastSequence: sequence });
    store.setState({ pendingPayments: [...pendingPayments, payment] });
    await mutation.mutateAsync(payment).catch(error => {
      if (isRefusal(error) && register.getState().lastSequence === sequence)
        register.setState({ lastSequence: sequence - 1 });
    });
  }

  const isFirstAttempt = mutation.isPending && !mutation.variables.isResent;
  return {
    unconfirmedPayment: isFirstAttempt ? undefined : pendingPayment,
    isBusy: mutation.isPending,
    takePayment,
    resendPayment: payment => mutation.mutate({ ...payment, isResent: true })
  };
}
