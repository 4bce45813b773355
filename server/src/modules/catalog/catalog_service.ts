import {
  getStockStatus,
  hasPermission,
  idSchema,
  nameSchema,
  type EditedProductInput,
  type NewProductInput
} from "@tradehall/shared";
import Big from "big.js";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { lockStock, recordOpeningStock, revalueStock } from "../inventory/stock_service";
import {
  changeProductArchived,
  createProduct,
  lockProducts,
  updateProduct
} from "../products/product_service";
import { createMediaUrl, createThumbnailUrl } from "../uploads/media_link_service";
import { selectProduct, selectProductPage, type ProductRow } from "./catalog_repository";
import type { Product, ProductListQuery } from "./catalog_schemas";

function toProduct(context: ServerContext, member: Member, record: ProductRow): Product {
  const stock = member.locations.map(({ id: locationId }) => ({
    locationId,
    ...getStockStatus(
      record.levelsByLocationId?.[locationId] ?? 0,
      member.business.allowsNegativeStock
    )
  }));
  return {
    ...record,
    thumbnailUrl: createThumbnailUrl(context, record.photoIds[0] ?? null),
    photos: record.photoIds.map(id => ({
      id,
      url: createMediaUrl(context, id, "original"),
      thumbnailUrl: createMediaUrl(context, id, "thumbnail")
    })),
    preferredSupplier: record.preferredSupplierId
      ? { id: record.preferredSupplierId, name: record.preferredSupplierName ?? "" }
      : null,
    cost: hasPermission(member, "products.viewCost") ? record.cost : undefined,
    stock: record.tracksInventory ? stock : []
  };
}

export async function getProduct(
  context: ServerContext,
  member: Member,
  productId: string
): Promise<Product> {
  const record = requireRecord(
    await selectProduct(context.pool, member.business.id, productId),
    `productId ${productId}`
  );
  return toProduct(context, member, record);
}

export async function listProducts(
  context: ServerContext,
  member: Member,
  query: ProductListQuery
): Promise<Page<Product>> {
  const locationIds = query.locationId
    ? [query.locationId]
    : member.locations.filter(location => !location.isArchived).map(location => location.id);
  const page = await loadPage<ProductRow, [string, string]>(query, {
    keySchema: z.tuple([nameSchema, idSchema]),
    getKey: product => [product.name, product.id],
    selectRows: (afterKey, rowLimit) =>
      selectProductPage(context.pool, member.business.id, query, locationIds, afterKey, rowLimit)
  });
  return { ...page, items: page.items.map(record => toProduct(context, member, record)) };
}

export async function addProduct(
  context: ServerContext,
  member: Member,
  input: NewProductInput
): Promise<Product> {
  const now = context.clock.getNow();
  const cost = input.cost ?? "0";
  await runInTransaction(context.pool, async transaction => {
    const isCreated = await createProduct(transaction, member, { ...input, cost }, now);
    if (!isCreated || !input.openingQuantity) return;
    const change = { productId: input.id, delta: input.openingQuantity, unitCost: cost };
    await recordOpeningStock(transaction, member.business, input.locationId, [change], now);
  });
  return getProduct(context, member, input.id);
}

export async function editProduct(
  context: ServerContext,
  member: Member,
  productId: string,
  input: EditedProductInput
): Promise<Product> {
  if (input.cost !== null) assertPermission(member, "products.viewCost");
  const now = context.clock.getNow();
  await runInTransaction(context.pool, async transaction => {
    const stock = await lockStock(transaction, member.business, [productId]);
    const product = await updateProduct(
      transaction,
      member,
      stock.getProduct(productId),
      input,
      now
    );
    const hasStock = stock.getLevels(productId).some(level => !new Big(level.quantity).eq(0));
    if (hasStock && !product.tracksInventory) {
      throw new ApiError(
        "PRODUCT_HAS_STOCK",
        `productId ${productId} has stock, so tracksInventory must stay true`
      );
    }
    if (input.cost !== null) await revalueStock(transaction, stock, productId, input.cost, now);
  });
  return getProduct(context, member, productId);
}

export async function setProductArchived(
  context: ServerContext,
  member: Member,
  productId: string,
  isArchived: boolean
): Promise<Product> {
  await runInTransaction(context.pool, async transaction => {
    const products = await lockProducts(transaction, member.business.id, [productId]);
    const product = products.getProduct(productId);
    await changeProductArchived(transaction, member, product, isArchived, context.clock.getNow());
  });
  return getProduct(context, member, productId);
}
