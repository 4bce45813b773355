import { hasPermission } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { formatCsv } from "../../http/csv";
import type { Member } from "../businesses/business_schemas";
import { listAllContacts } from "../contacts/contact_bulk_service";
import { getStockLevels } from "../inventory/stock_service";
import { listAllProducts } from "../products/product_bulk_service";

export async function exportProducts(
  context: ServerContext,
  member: Member,
  locationId: string
): Promise<string> {
  const products = (await listAllProducts(context.pool, member.business.id)).filter(
    product => !product.isArchived
  );
  const levels = await getStockLevels(
    context.pool,
    products.map(product => product.id)
  );
  const quantities = new Map(
    levels
      .filter(level => level.locationId === locationId)
      .map(level => [level.productId, level.quantity])
  );
  const canViewCost = hasPermission(member, "products.viewCost");
  return formatCsv(
    [
      "Name",
      "SKU",
      "Barcode",
      "Category",
      "Goods or service",
      "Unit",
      "Price",
      "Tax rate",
      "Cost",
      "Stock",
      "Reorder level"
    ],
    products.map(product => [
      product.name,
      product.sku,
      product.barcode,
      product.category,
      product.type,
      product.unit,
      product.price,
      `${new Big(product.taxRate).times(100).toFixed()}%`,
      canViewCost ? product.cost : null,
      product.tracksInventory ? (quantities.get(product.id) ?? "0") : null,
      product.reorderLevel
    ])
  );
}

export async function exportContacts(context: ServerContext, member: Member): Promise<string> {
  const contacts = (await listAllContacts(context.pool, member.business.id)).filter(
    contact => !contact.isArchived
  );
  return formatCsv(
    ["Name", "Kind", "Email", "Phone", "Address", "Tax number", "Tags"],
    contacts.map(({ name, kind, email, phone, address, taxNumber, tags }) => [
      name,
      kind,
      email,
      phone,
      address,
      taxNumber,
      tags.join(", ")
    ])
  );
}
