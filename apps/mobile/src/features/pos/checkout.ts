import { onlineManager } from "@tanstack/react-query";
import { formatDocumentNumber } from "@tradehall/shared";
import type { Account } from "../../services/account";
import { RequestError } from "../../services/api/requestError";
import type { Schemas } from "../../services/api/types";
import { EMPTY_CART } from "./cart";
import { getSaleQueryKey } from "./queries";
import { toReceipt } from "./receipt";
import { getRegisterStore, selectCart } from "./registerStore";
import { applyRecordedSales, getSaleQueue, type LocalSale } from "./saleQueue";

// A customer is waiting, so a slow server is treated as an absent one well before the usual timeout.
const CHECKOUT_TIMEOUT_MS = 5000;

export type SaleDraft = Pick<
  LocalSale,
  "shift" | "lines" | "tenders" | "cashReceived" | "contactId" | "contactName"
>;

/** Returns the id, number and time of this device's sale with the given `sequence`. */
export function createSaleStamp(
  account: Account,
  business: Schemas["Business"],
  sequence: number
): Pick<LocalSale, "id" | "number" | "createdAt"> {
  const now = account.runtime.clock.getNow();
  const year = Number(
    new Intl.DateTimeFormat("en-US", { year: "numeric", timeZone: business.timeZone }).format(now)
  );
  return {
    id: account.runtime.services.device.generateId(),
    number: formatDocumentNumber({
      prefix: business.numberPrefixes.sale,
      year,
      sequence,
      deviceSuffix: account.deviceSuffix
    }),
    createdAt: now.toISOString()
  };
}

function createSale(
  account: Account,
  business: Schemas["Business"],
  draft: SaleDraft,
  sequence: number
): LocalSale {
  return {
    ...draft,
    ...createSaleStamp(account, business, sequence),
    businessId: business.id,
    businessName: business.name,
    currency: business.currency,
    pricesIncludeTax: business.pricesIncludeTax,
    isCompleted: true
  };
}

/** Asks the server to apply every check. Returns undefined if it gives no answer. */
async function submitOnline(
  account: Account,
  sale: LocalSale
): Promise<Schemas["SaleSyncResult"] | undefined> {
  if (!onlineManager.isOnline()) return undefined;
  const response = await account.api
    .post("/sales/sync", {
      body: { sales: [{ ...sale, isCompleted: false }] },
      timeoutMs: CHECKOUT_TIMEOUT_MS
    })
    .catch(() => undefined);
  return response?.results[0];
}

/**
 * Completes a sale and returns its id. The sale is on disk before any request, so a crash cannot
 * lose it. If the server refuses it, this restores the cart and throws the reason.
 */
export async function completeSale(
  account: Account,
  business: Schemas["Business"],
  draft: SaleDraft
): Promise<string> {
  const register = getRegisterStore(account, business.id);
  const queue = getSaleQueue(account);
  const { lastSequence } = register.getState();
  const cart = selectCart(register.getState());
  const sale = createSale(account, business, draft, lastSequence + 1);
  queue.reserveItem(sale);
  register.setState({ ...EMPTY_CART, lastSequence: lastSequence + 1 });

  const result = await submitOnline(account, sale);
  if (result?.problem) {
    queue.removeItem(sale.id);
    register.setState({ ...cart, lastSequence });
    throw new RequestError(result.problem);
  }

  // The receipt stays available when the sale leaves the queue, even without a connection.
  account.queryClient.setQueryData(getSaleQueryKey(business.id, sale.id), toReceipt(sale));
  if (result?.status === "recorded") {
    applyRecordedSales(account, [sale]);
    queue.removeItem(sale.id);
  } else {
    queue.addItem(sale);
  }
  return sale.id;
}
