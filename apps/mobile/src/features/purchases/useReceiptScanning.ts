import { quantitySchema } from "@tradehall/shared";
import Big from "big.js";
import { useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../business/workspace";
import { useCatalogQuery } from "../pos/catalogStore";
import { findProductByCode } from "../pos/productIndex";
import { useScanResult, type ScanResult } from "../scanner/useScanResult";
import type { ReceiptFormValues } from "./receiptForm";

type ReceiptItem = ReceiptFormValues["items"][number];

function getEnteredQty(item: ReceiptItem): Big {
  return new Big(quantitySchema.safeParse(item.qty).data ?? 0);
}

/** A scan counts one more item or pack. Loose goods sold by measure count as all that is left. */
export function useReceiptScanning(
  form: UseFormReturn<ReceiptFormValues>,
  locationId: string
): { receiveCode(code: string): void; lastResult: ScanResult | null } {
  const { t } = useTranslation();
  const { businessId, formatNumber } = useWorkspace();
  const productsById = useCatalogQuery(businessId, locationId).data;
  const { lastResult, reportResult } = useScanResult();
  const hasScannedRef = useRef(false);

  /** The form starts with what is expected. Scanning counts up from zero, but keeps typed quantities. */
  function clearExpectedQuantities(): void {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    form.getValues("items").forEach((item, index) => {
      if (item.qty === form.formState.defaultValues?.items?.[index]?.qty)
        form.setValue(`items.${index}.qty`, "0");
    });
  }

  function receiveCode(code: string): void {
    if (!productsById) return reportResult(false, t("purchases.receipt.productsLoading"));
    const product = findProductByCode(productsById, code);
    if (!product) return reportResult(false, t("inventory.count.unknownCode", { code }));
    const { name } = product;
    if (!form.getValues("items").some(item => item.productId === product.id))
      return reportResult(false, t("purchases.receipt.notExpected", { name }));

    clearExpectedQuantities();
    const items = form.getValues("items");
    const index = items.findIndex(
      item => item.productId === product.id && getEnteredQty(item).lt(item.remainingQty)
    );
    const item = items[index];
    if (!item) return reportResult(false, t("purchases.receipt.allScanned", { name }));

    const isPack = !new Big(item.unitsPerPack).eq(1);
    const isLoose = !isPack && product.unit !== "each";
    const nextQty = getEnteredQty(item).plus(1);
    const qty = isLoose || nextQty.gt(item.remainingQty) ? item.remainingQty : nextQty.toFixed();
    form.setValue(`items.${index}.qty`, qty, { shouldDirty: true, shouldValidate: true });
    const countedKind = isPack ? "packs" : "items";
    reportResult(
      true,
      t(`purchases.receipt.scanned.${isLoose ? "loose" : countedKind}`, {
        name,
        qty: formatNumber(qty),
        remainingQty: formatNumber(item.remainingQty)
      })
    );
  }

  return { receiveCode, lastResult };
}
