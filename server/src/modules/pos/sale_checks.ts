import {
  calculateLineAmount,
  isPayableAmount,
  requiresDiscountPermission,
  sumDecimals,
  type Totals
} from "@tradehall/shared";
import Big from "big.js";
import { ApiError } from "../../http/api_error";
import { findLocationError, findPermissionError } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { findShortageError, type LockedStock } from "../inventory/stock_service";
import type { SaleInput } from "./sale_schemas";

export function assertPayableAmount(amount: string, currency: string, field: string): void {
  if (!isPayableAmount(amount, currency))
    throw new ApiError(
      "VALIDATION_FAILED",
      `${field} ${amount} has more decimals than ${currency}`,
      { field }
    );
}

/** Refuses amounts that no register can produce and that the ledger could not hold. */
export function assertValidAmounts(sale: SaleInput, currency: string): void {
  sale.lines.forEach((line, index) => {
    if (
      !isPayableAmount(line.discountAmount, currency) ||
      calculateLineAmount(line, currency).lt(0)
    ) {
      const detail = `discountAmount ${line.discountAmount} is not a ${currency} amount within the line's amount`;
      throw new ApiError("VALIDATION_FAILED", detail, { field: `lines.${index}.discountAmount` });
    }
  });
  assertPayableAmount(sale.tip ?? "0", currency, "tip");
  sale.tenders.forEach(({ method, amount }, index) => {
    assertPayableAmount(amount, currency, `tenders.${index}.amount`);
    if (method === "account" && !sale.contactId)
      throw new ApiError(
        "CUSTOMER_REQUIRED",
        `tenders.${index} has method account, but contactId is null`
      );
  });
}

function findPriceError(stock: LockedStock, sale: SaleInput): ApiError | null {
  const { isTaxRegistered, pricesIncludeTax } = stock.business;
  const staleLine = sale.lines.find(line => {
    const product = stock.getProduct(line.productId);
    return (
      sale.pricesIncludeTax !== pricesIncludeTax ||
      !new Big(line.unitPrice).eq(product.price) ||
      !new Big(line.taxRate).eq(isTaxRegistered ? product.taxRate : 0)
    );
  });
  if (!staleLine) return null;
  return new ApiError(
    "PRICE_CHANGED",
    `unitPrice, taxRate or pricesIncludeTax is outdated for productId ${staleLine.productId}`,
    {
      parameters: { name: staleLine.description }
    }
  );
}

function findDiscountError(member: Member, sale: SaleInput): ApiError | null {
  if (member.permissions.includes("pos.discount")) return null;
  if (!requiresDiscountPermission(sale.lines, member.business.currency)) return null;
  return new ApiError(
    "DISCOUNT_DENIED",
    `the discount needs permission pos.discount, which userId ${member.userId} lacks`
  );
}

/** Returns the total plus the tip, less the tenders. */
export function calculateTenderShortfall(sale: SaleInput, totals: Totals): Big {
  const tenderedAmount = sumDecimals(sale.tenders.map(tender => tender.amount));
  return new Big(totals.total).plus(sale.tip ?? 0).minus(tenderedAmount);
}

export function findTenderError(sale: SaleInput, totals: Totals): ApiError | null {
  const shortfall = calculateTenderShortfall(sale, totals);
  if (shortfall.eq(0)) return null;
  return new ApiError(
    "TENDER_MISMATCH",
    `tenders differ by ${shortfall.neg().toFixed()} from total ${totals.total} plus tip ${sale.tip ?? 0}`
  );
}

/** Returns the failed checks. They refuse a new sale, and flag a completed one. */
export function findSaleErrors(
  member: Member,
  stock: LockedStock,
  sale: SaleInput,
  totals: Totals
): ApiError[] {
  return [
    findPermissionError(member, "pos.sell"),
    findLocationError(member, sale.shift.locationId),
    findPriceError(stock, sale),
    findDiscountError(member, sale),
    findTenderError(sale, totals),
    findShortageError(stock, sale.shift.locationId, sale.lines)
  ].filter(error => error !== null);
}
