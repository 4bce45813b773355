import type { Transaction } from "../../db/query";
import { requireRecord } from "../../http/api_error";
import { emitWebhookEvent } from "../webhooks/delivery_service";
import { selectLead } from "./lead_read_repository";

export async function emitLeadEvent(
  transaction: Transaction,
  { businessId, leadId }: { businessId: string; leadId: string },
  change: "created" | "moved",
  now: Date
): Promise<void> {
  const { id, title, source, stage, value, contactId, contactName } = requireRecord(
    await selectLead(transaction, businessId, leadId),
    `leadId ${leadId}`
  );
  await emitWebhookEvent(transaction, {
    businessId,
    type: `lead.${change}`,
    occurredAt: now,
    data: { id, title, source, stage, value, contactId, contactName }
  });
}
