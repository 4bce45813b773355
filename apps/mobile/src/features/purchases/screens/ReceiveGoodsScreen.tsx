import { isActiveStatus, type LineQuantity } from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import { Banner, Card, EmptyState, Screen, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { getDocumentTitle, joinDetails } from "../../documents/documentDisplay";
import {
  useDocumentMutation,
  useDocumentQuery,
  type DocumentDetail
} from "../../documents/queries";
import { useTradeLinkQuery } from "../../orders/queries";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { ReceiptScanner } from "../components/ReceiptScanner";
import { receiptFormSchema, type ReceiptFormValues } from "../receiptForm";

interface ReceiptFormProps {
  order: DocumentDetail;
  /** What a supplier on Tradehall has shipped, which the quantities start from. */
  shippedLines?: LineQuantity[] | null;
}

function ReceiptForm({ order, shippedLines }: ReceiptFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { formatNumber, hasPermission } = useWorkspace();
  const id = useGeneratedId();
  const { mutateAsync } = useDocumentMutation();
  const [items] = useState(() =>
    order.lines.flatMap(({ lineNumber, productId, description: name, unitsPerPack, ...line }) => {
      const remainingQty = new Big(line.qty).minus(line.movedQty).toFixed();
      const shippedQty = shippedLines?.find(other => other.lineNumber === lineNumber)?.qty ?? 0;
      const expectedQty = new Big(shippedLines ? shippedQty : line.qty).minus(line.movedQty);
      const qty = expectedQty.gt(0) ? expectedQty.toFixed() : "0";
      return remainingQty === "0"
        ? []
        : { lineNumber, productId, name, unitsPerPack, remainingQty, qty };
    })
  );
  const form = useSchemaForm(receiptFormSchema, { items });
  const isEmpty = useWatch({ control: form.control, name: "items" }).every(
    item => Number(item.qty) === 0
  );
  const title = t("purchases.receipt.title");
  const subtitle = joinDetails([getDocumentTitle(order), order.contactName]);

  async function saveReceipt(values: ReceiptFormValues): Promise<void> {
    const lines = values.items.flatMap(({ lineNumber, qty }) =>
      qty && Number(qty) > 0 ? { lineNumber, qty } : []
    );
    await mutateAsync((api, businessId) =>
      api.post("/businesses/{businessId}/documents/purchases/{documentId}/receipts", {
        path: { businessId, documentId: order.id },
        body: { id, lines }
      })
    );
    showToast(t("purchases.receipt.done"));
    goBack();
  }

  if (
    items.length === 0 ||
    order.isClosed ||
    order.kind !== "purchaseOrder" ||
    !isActiveStatus(order.status)
  ) {
    return (
      <Screen title={title} subtitle={subtitle}>
        <EmptyState
          icon="truck-check-outline"
          title={t("purchases.receipt.emptyTitle")}
          message={t("purchases.receipt.emptyMessage")}
          action={{ label: t("common.goBack"), variant: "tonal", onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      form={form}
      submitLabel={t("purchases.receipt.save")}
      isSubmitDisabled={isEmpty}
      onSubmit={saveReceipt}
    >
      <Banner
        tone="blue"
        icon="truck-outline"
        message={t(shippedLines ? "purchases.receipt.shippedNotice" : "purchases.receipt.notice", {
          name: order.contactName
        })}
      />
      {hasPermission("products.view") && items.some(item => item.productId) && (
        <ReceiptScanner form={form} locationId={order.locationId} />
      )}
      <Card>
        {items.map((item, index) => (
          <FormDecimalField
            key={item.lineNumber}
            control={form.control}
            name={`items.${index}.qty`}
            label={item.name}
            suffix={
              Number(item.unitsPerPack) === 1
                ? undefined
                : t("documents.line.packOf", { units: formatNumber(item.unitsPerPack) })
            }
            hint={t("purchases.receipt.remaining", { qty: formatNumber(item.remainingQty) })}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

/** Waits for a fresh shipment, because the form takes its quantities only once. */
function LinkedReceiptForm({ order }: { order: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const query = useTradeLinkQuery(order);
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <QueryScreen title={t("purchases.receipt.title")} query={{ ...query, data }}>
      {link => <ReceiptForm order={order} shippedLines={link.shippedLines} />}
    </QueryScreen>
  );
}

export function ReceiveGoodsScreen({ route }: ScreenProps<"ReceiveGoods">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t("purchases.receipt.title")}
      query={useDocumentQuery("purchases", route.params.documentId)}
    >
      {order =>
        order.isContactLinked ? <LinkedReceiptForm order={order} /> : <ReceiptForm order={order} />
      }
    </QueryScreen>
  );
}
