import { calculateItemTotals, MAX_ORDER_ITEM_QTY } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { describeError } from "../../i18n/describeError";
import { useAccount } from "../../services/account";
import { useWorkspace } from "../business/workspace";
import { useOrderMutation } from "./queries";
import { isRefusal, useWaiterState, useWaiterStore, type DraftItem } from "./waiterStore";

export type NewDraftItem = Omit<DraftItem, "id" | "orderId" | "isSubmitted">;

export interface Draft {
  items: DraftItem[];
  itemCount: number;
  total: string;
  isSending: boolean;
  addItem(item: NewDraftItem): void;
  /** Removes the item at a quantity of 0. */
  setItemQty(itemId: string, qty: number): void;
  sendItems(onSent?: () => void): void;
}

function isSameDish(a: NewDraftItem, b: NewDraftItem): boolean {
  return (
    a.productId === b.productId &&
    a.note === b.note &&
    JSON.stringify(a.choices) === JSON.stringify(b.choices)
  );
}

/** The items of one order that this device has not sent yet. */
export function useDraft(orderId: string): Draft {
  const { t } = useTranslation();
  const { api, runtime, queryClient } = useAccount();
  const { business, businessId } = useWorkspace();
  const { showAlert, showToast } = useFeedback();
  const store = useWaiterStore();
  const items = useWaiterState().draftItems.filter(item => item.orderId === orderId);

  /** Null `changes` remove the items. */
  function updateItems(itemIds: string[], changes: Partial<DraftItem> | null): void {
    store.setState(({ draftItems }) => ({
      draftItems: draftItems.flatMap(item => {
        if (!itemIds.includes(item.id)) return item;
        return changes ? { ...item, ...changes } : [];
      })
    }));
  }

  const sendMutation = useOrderMutation(async (sentItems: DraftItem[]) => {
    const itemIds = sentItems.map(item => item.id);
    updateItems(itemIds, { isSubmitted: true });
    try {
      const order = await api.post("/businesses/{businessId}/open-orders/{orderId}/items", {
        path: { businessId, orderId },
        body: { items: sentItems }
      });
      updateItems(itemIds, null);
      showToast(t("openOrders.draft.sent"));
      return order;
    } catch (error) {
      if (isRefusal(error)) {
        updateItems(itemIds, { isSubmitted: false });
        // The cached menu may be the cause.
        void queryClient.invalidateQueries({ queryKey: [businessId] });
      }
      const title = t(isRefusal(error) ? "openOrders.draft.refused" : "openOrders.draft.notSent");
      showAlert(title, describeError(error));
      throw error;
    }
  });

  function addItem(item: NewDraftItem): void {
    const { draftItems } = store.getState();
    const sameItem = draftItems.find(
      other =>
        other.orderId === orderId &&
        !other.isSubmitted &&
        isSameDish(other, item) &&
        other.qty + item.qty <= MAX_ORDER_ITEM_QTY
    );
    if (sameItem) return updateItems([sameItem.id], { qty: sameItem.qty + item.qty });
    const id = runtime.services.device.generateId();
    store.setState({ draftItems: [...draftItems, { ...item, id, orderId, isSubmitted: false }] });
  }

  return {
    items,
    itemCount: items.reduce((count, item) => count + item.qty, 0),
    total: calculateItemTotals(business, items, item => item.qty).total,
    isSending: sendMutation.isPending,
    addItem,
    setItemQty: (itemId, qty) => updateItems([itemId], qty > 0 ? { qty } : null),
    sendItems: onSent => sendMutation.mutate(items, { onSuccess: onSent })
  };
}
