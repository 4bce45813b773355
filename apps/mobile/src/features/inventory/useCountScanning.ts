import Big from "big.js";
import { useTranslation } from "react-i18next";
import type { RegisterProduct } from "../pos/catalogStore";
import { findProductByCode, type ProductsById } from "../pos/productIndex";
import { useScanResult, type ScanResult } from "../scanner/useScanResult";
import { useCountDraft } from "./countDraft";
import { useCountEntry } from "./useCountEntry";

/** A scan counts one more item. A product sold by measure goes to `requestQuantity` instead. */
export function useCountScanning(
  productsById: ProductsById | undefined,
  requestQuantity: (product: RegisterProduct) => void
): { countCode(code: string): void; lastResult: ScanResult | null } {
  const { t } = useTranslation();
  const { getLine } = useCountDraft();
  const enterQuantity = useCountEntry();
  const { lastResult, reportResult } = useScanResult();

  function countCode(code: string): void {
    const product = productsById && findProductByCode(productsById, code);
    if (!product) return reportResult(false, t("inventory.count.unknownCode", { code }));
    const { name } = product;
    if (!product.tracksInventory)
      return reportResult(false, t("errors.STOCK_NOT_TRACKED", { name }));
    if (product.unit !== "each") return requestQuantity(product);
    const qty = new Big(getLine(product.id)?.qty ?? 0).plus(1).toFixed();
    if (enterQuantity(product, qty))
      reportResult(true, t("inventory.count.scanned", { name, qty }));
  }

  return { countCode, lastResult };
}
