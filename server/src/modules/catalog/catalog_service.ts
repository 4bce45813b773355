import {
  getStockStatus,
  hasPermission,
  idSchema,
  nameSchema,
  type NewProductInput,
  type ProductInput
} from "@tradehall/shared";
import Big from "big.js";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import type { Member } from "../businesses/business_schemas";
import type { StockLevel } from "../inventory/stock_schemas";
import { getStockLevels, lockStock, recordOpeningStock } from "../inventory/stock_service";
import type { ProductRecord } from "../products/product_schemas";
import { createProduct, updateProduct } from "../products/product_service";
import { selectProduct, selectProductPage } from "./catalog_repository";
import type { Product, ProductListQuery } from "./catalog_schemas";

function toProduct(member: Member, record: ProductRecord, levels: StockLevel[]): Product {
  const stock = member.locations.map(({ id: locationId }) => {
    const level = levels.find(
      level => level.productId === record.id && level.locationId === locationId
    );
    return {
      locationId,
      ...getStockStatus(level?.quantity ?? 0, member.business.allowsNegativeStock)
    };
  });
  return {
    ...record,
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
  return toProduct(member, record, await getStockLevels(context.pool, [productId]));
}

export async function listProducts(
  context: ServerContext,
  member: Member,
  query: ProductListQuery
): Promise<Page<Product>> {
  const page = await loadPage<ProductRecord, [string, string]>(query, {
    keySchema: z.tuple([nameSchema, idSchema]),
    getKey: product => [product.name, product.id],
    selectRows: (afterKey, rowLimit) =>
      selectProductPage(context.pool, member.business.id, query.search, afterKey, rowLimit)
  });
  const levels = await getStockLevels(
    context.pool,
    page.items.map(product => product.id)
  );
  return { ...page, items: page.items.map(record => toProduct(member, record, levels)) };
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
    const change = {
      productId: input.id,
      locationId: input.locationId,
      delta: input.openingQuantity,
      unitCost: cost
    };
    await recordOpeningStock(transaction, member.business, change, now);
  });
  return getProduct(context, member, input.id);
}

export async function editProduct(
  context: ServerContext,
  member: Member,
  productId: string,
  input: ProductInput
): Promise<Product> {
  await runInTransaction(context.pool, async transaction => {
    const stock = await lockStock(transaction, member.business, [productId]);
    const product = await updateProduct(
      transaction,
      member,
      stock.getProduct(productId),
      input,
      context.clock.getNow()
    );
    const hasStock = stock.getLevels(productId).some(level => !new Big(level.quantity).eq(0));
    if (hasStock && !product.tracksInventory) {
      throw new ApiError(
        "PRODUCT_HAS_STOCK",
        `productId ${productId} has stock, so tracksInventory must stay true`
      );
    }
  });
  return getProduct(context, member, productId);
}
