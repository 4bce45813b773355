import { randomUUID } from "node:crypto";
import {
  FOLLOWER_TAG,
  type CampaignInput,
  type LeadStage,
  type ManualActivityKind
} from "@tradehall/shared";
import { addDays } from "date-fns";
import type { ServerContext } from "../../src/context";
import { runInTransaction } from "../../src/db/transaction";
import type { Member } from "../../src/modules/businesses/business_schemas";
import { addCampaign, sendCampaign } from "../../src/modules/campaigns/campaign_service";
import { deliverNextBatch } from "../../src/modules/campaigns/delivery_service";
import {
  recordMessageReply,
  recordPostOpened
} from "../../src/modules/campaigns/recipient_service";
import { markMessages } from "../../src/modules/chat/conversation_service";
import { findOrCreateConversation } from "../../src/modules/chat/participant_service";
import { sendMessage } from "../../src/modules/chat/sending_service";
import { listAllContacts } from "../../src/modules/contacts/contact_bulk_service";
import { listContacts } from "../../src/modules/contacts/contact_service";
import { addActivity } from "../../src/modules/crm/activity_service";
import { addLead, moveLead } from "../../src/modules/crm/lead_service";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";

interface DemoLead {
  contactName: string;
  title: string;
  value: string;
  stage: LeadStage;
  ageDays: number;
  lostReason?: string;
  activities?: [kind: ManualActivityKind, text: string, dueInDays?: number][];
}

const LEADS: DemoLead[] = [
  {
    contactName: "Harbour Café",
    title: "Weekly bread order",
    value: "1800",
    stage: "new",
    ageDays: 2,
    activities: [
      ["call", "Wants 30 loaves each Monday and Thursday, before 7 am."],
      ["followUp", "Send trade prices for sourdough", 1]
    ]
  },
  {
    contactName: "Little Acorns Nursery",
    title: "Fruit boxes for spring term",
    value: "950",
    stage: "new",
    ageDays: 3
  },
  {
    contactName: "Hana Kowalski",
    title: "Cheese table, 80 guests",
    value: "640",
    stage: "contacted",
    ageDays: 4,
    activities: [
      ["meeting", "Tasted six cheeses, and liked the aged cheddar best."],
      ["followUp", "Confirm the guest count", 7]
    ]
  },
  {
    contactName: "Ben Castellano",
    title: "Office coffee subscription",
    value: "1260",
    stage: "contacted",
    ageDays: 5
  },
  {
    contactName: "Pedal Post Couriers",
    title: "Staff lunch hampers",
    value: "2400",
    stage: "qualified",
    ageDays: 6
  },
  {
    contactName: "Harbour Café",
    title: "Milk for the winter",
    value: "720",
    stage: "won",
    ageDays: 5
  },
  {
    contactName: "Ben Castellano",
    title: "Birthday buffet",
    value: "380",
    stage: "lost",
    ageDays: 6,
    lostReason: "Booked a restaurant instead"
  }
];

async function createLeads(context: ServerContext, owner: Member): Promise<void> {
  const contacts = await listAllContacts(context.pool, owner.business.id);
  for (const { contactName, stage, ageDays, lostReason = "", activities = [], ...input } of LEADS) {
    const contactId = contacts.find(contact => contact.name === contactName)?.id;
    if (!contactId) throw new Error(`no demo contact has the name ${contactName}`);
    const pastContext = createPastContext(context, ageDays);
    const { id: leadId } = await addLead(pastContext, owner, {
      ...input,
      id: randomUUID(),
      contactId
    });
    for (const [kind, text, dueInDays] of activities) {
      const dueAt = dueInDays ? addDays(pastContext.clock.getNow(), dueInDays).toISOString() : null;
      await addActivity(pastContext, owner, {
        id: randomUUID(),
        contactId,
        leadId,
        kind,
        text,
        dueAt
      });
    }
    await moveLead(createPastContext(context, ageDays - 1), owner, leadId, { stage, lostReason });
  }
}

async function deliverCampaign(
  context: ServerContext,
  owner: Member,
  input: Pick<CampaignInput, "channel" | "message">
): Promise<string | null> {
  const { id } = await addCampaign(context, owner, {
    ...input,
    id: randomUUID(),
    tag: FOLLOWER_TAG,
    listingId: null
  });
  const { postId } = await sendCampaign(context, owner, id);
  await deliverNextBatch(context, { campaignId: id });
  return postId;
}

async function createCampaigns(
  context: ServerContext,
  { grocery: { owner } }: DemoData
): Promise<void> {
  const query = { search: "Lena Vogel", status: "active", limit: 1 } as const;
  const userId = (await listContacts(context, owner, query)).items[0]?.linkedUserId;
  if (!userId) throw new Error(`no demo follower has the name ${query.search}`);
  const postId = await deliverCampaign(createPastContext(context, 8), owner, {
    channel: "post",
    message: "Veg boxes are back. Order by Wednesday, collect on Friday."
  });
  if (postId) await recordPostOpened(createPastContext(context, 7), userId, postId);

  const pastContext = createPastContext(context, 1);
  await deliverCampaign(pastContext, owner, {
    channel: "inApp",
    message: "Gift hampers are 15% off until Sunday. Reply to reserve one."
  });
  const conversationId = await runInTransaction(context.pool, transaction =>
    findOrCreateConversation(transaction, pastContext, userId, { businessId: owner.business.id })
  );
  const { number, sentAt } = await sendMessage(pastContext, userId, {
    id: randomUUID(),
    conversationId,
    text: "Could you put two aside for me?"
  });
  await markMessages(pastContext, userId, { conversationId, status: "read", number });
  await recordMessageReply(pastContext, { conversationId, userId, number, sentAt });

  await addCampaign(context, owner, {
    id: randomUUID(),
    tag: FOLLOWER_TAG,
    channel: "inApp",
    listingId: null,
    message: "Cheese tasting on Saturday from 11 am. Bring a friend."
  });
}

export async function createDemoCrm(context: ServerContext, demo: DemoData): Promise<void> {
  await createLeads(context, demo.grocery.owner);
  await createCampaigns(context, demo);
}
