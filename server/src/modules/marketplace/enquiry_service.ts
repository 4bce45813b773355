import { toAmountString, type EnquiryInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { appendMessage } from "../chat/message_service";
import { findOrCreateConversation, lockParticipation } from "../chat/participant_service";
import { findOrCreateLinkedContact } from "../contacts/linked_contact_service";
import { openOrAddToLead } from "../crm/inbound_lead_service";
import { buildListingCard, getVisibleListingRecord } from "./listing_service";
import { requireSeller } from "./supplier_service";

/** Writes to the seller with the listing as a card, and opens its lead, once for each `input.id`. */
export function sendEnquiry(
  context: ServerContext,
  userId: string,
  listingId: string,
  { id, text }: EnquiryInput
): Promise<{ conversationId: string }> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    const listing = await getVisibleListingRecord(transaction, userId, listingId);
    const { id: businessId } = await requireSeller(transaction, userId, listing.sellerId);
    const contact = await findOrCreateLinkedContact(
      transaction,
      businessId,
      { userId },
      "customer",
      now
    );
    const value = toAmountString(new Big(listing.price).times(listing.minQty), listing.currency);
    const lead = { businessId, contactId: contact.id, title: listing.title, value, activityId: id };
    await openOrAddToLead(transaction, { ...lead, source: "enquiry" }, now);

    const conversationId = await findOrCreateConversation(transaction, context, userId, {
      businessId
    });
    const sender = await lockParticipation(transaction, conversationId, userId);
    const card = buildListingCard(listing);
    card.parameters.isEnquiry = "true";
    await appendMessage(transaction, context, sender, { id, text, card });
    return { conversationId };
  });
}

export function shareListing(
  context: ServerContext,
  userId: string,
  listingId: string,
  { id, conversationId }: { id: string; conversationId: string }
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const listing = await getVisibleListingRecord(transaction, userId, listingId);
    const sender = await lockParticipation(transaction, conversationId, userId);
    await appendMessage(transaction, context, sender, { id, card: buildListingCard(listing) });
  });
}
