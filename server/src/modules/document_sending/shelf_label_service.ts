import {
  countLabelsPerSheet,
  LABEL_LAYOUTS,
  type LabelItem,
  type LabelLayoutId
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { createLocalizer, type Localizer } from "../../i18n/localizer";
import type { Business, Member } from "../businesses/business_schemas";
import type { ProductRecord } from "../products/product_schemas";
import { loadProducts } from "../products/product_service";
import { encodeBarcode } from "./barcode_symbol";
import { renderLabelSheets, type LabelView } from "./shelf_label_pdf";

interface LabelRequest {
  items: LabelItem[];
  layoutId: LabelLayoutId;
  skippedCount: number;
}

function buildLabelView(
  business: Business,
  { t, formatMoney }: Localizer,
  product: ProductRecord
): LabelView {
  const addsTax =
    business.isTaxRegistered && !business.pricesIncludeTax && new Big(product.taxRate).gt(0);
  const notes = [
    product.unit !== "each" && t(`perUnit.${product.unit}`),
    addsTax && t("shelfLabels.plusTax")
  ];
  return {
    name: product.name,
    price: formatMoney(product.price),
    priceNote: notes.filter(Boolean).join(", "),
    sku: product.sku,
    symbols: [product.barcode ?? "", product.sku].flatMap(code => encodeBarcode(code) ?? [])
  };
}

export async function getShelfLabelPdf(
  { pool }: ServerContext,
  { business }: Member,
  { items, layoutId, skippedCount }: LabelRequest
): Promise<Buffer> {
  const layout = LABEL_LAYOUTS[layoutId];
  if (skippedCount >= countLabelsPerSheet(layout)) {
    const detail = `skippedCount ${skippedCount} leaves no label on a sheet of layoutId ${layoutId}`;
    throw new ApiError("VALIDATION_FAILED", detail, { field: "skippedCount" });
  }
  const getProduct = await loadProducts(
    pool,
    business.id,
    items.map(item => item.productId)
  );
  const localizer = createLocalizer(business);
  const labels = items.flatMap(({ productId, copyCount }) =>
    Array<LabelView>(copyCount).fill(buildLabelView(business, localizer, getProduct(productId)))
  );
  return renderLabelSheets({
    author: business.name,
    locale: business.locale,
    layout,
    skippedCount,
    labels
  });
}
