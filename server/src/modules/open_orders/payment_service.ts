import { calculateDocumentTotals, getUnpaidQty, toItemPricingLine } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import type { Caller } from "../../http/route";
import { assertPermission } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { findTenderError } from "../pos/sale_checks";
import { flagSale, isSaleRecorded, recordSale } from "../pos/sale_recording_service";
import type { SaleInput } from "../pos/sale_schemas";
import { assertShiftOpen, findOrCreateShift } from "../pos/shift_service";
import type { OpenOrder, OrderItem, OrderPaymentInput } from "./open_order_schemas";
import { assertUnpaidQty, changeOrder, getOpenOrder, requireItem } from "./order_access";
import { insertOrderSale, markOrderClosed } from "./order_write_repository";

const MAX_DESCRIPTION_LENGTH = 120;

/** Leaves out the options that would take the text past the limit of a sale line. */
function describeItem({ name, optionNames }: OrderItem): string {
  return optionNames.reduce((text, optionName) => {
    const longerText = `${text}, ${optionName}`;
    return longerText.length > MAX_DESCRIPTION_LENGTH ? text : longerText;
  }, name);
}

function buildSale(business: Business, order: OpenOrder, input: OrderPaymentInput): SaleInput {
  const lines = input.items.map(({ id, qty }) => {
    const item = requireItem(order, id);
    assertUnpaidQty(item, qty);
    return {
      ...toItemPricingLine(item, qty),
      productId: item.productId,
      description: describeItem(item)
    };
  });
  // The goods are already with the guests, so a stock shortage flags the sale instead of refusing it.
  return {
    ...input,
    lines,
    businessId: business.id,
    pricesIncludeTax: business.pricesIncludeTax,
    isCompleted: true
  };
}

/** Records a POS sale of the given items, once for each `input.id`. The last one closes the order. */
export function payItems(
  context: ServerContext,
  member: Member,
  caller: Caller,
  orderId: string,
  input: OrderPaymentInput
): Promise<OpenOrder> {
  const { business } = member;
  const now = context.clock.getNow();
  assertPermission(member, "pos.sell");
  return changeOrder(context, member, orderId, async (transaction, order) => {
    if (order.sales.some(sale => sale.id === input.id)) return;
    if (input.shift.locationId !== order.locationId)
      throw new ApiError(
        "LOCATION_DENIED",
        `shiftId ${input.shift.id} is not at locationId ${order.locationId}`
      );
    const sale = buildSale(business, order, input);
    const tenderError = findTenderError(
      sale,
      calculateDocumentTotals({ ...sale, currency: business.currency })
    );
    if (tenderError) throw tenderError;
    const shift = await findOrCreateShift(transaction, business, caller, input.shift, now);
    if (!input.isResent) assertShiftOpen(shift);
    if (await isSaleRecorded(transaction, caller, sale))
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another sale`);

    // An item is charged at the price that it was ordered at, so a difference is no fault.
    const reasons = (await recordSale(transaction, member, caller, sale, now)).filter(
      code => code !== "PRICE_CHANGED"
    );
    if (reasons.length > 0) await flagSale(transaction, sale, reasons, now);
    await insertOrderSale(transaction, business.id, orderId, input);

    const { items } = await getOpenOrder(transaction, member, orderId);
    if (items.every(item => getUnpaidQty(item) === 0))
      await markOrderClosed(transaction, orderId, now);
  });
}
