import { randomUUID } from "node:crypto";
import type { MessageInput } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { runInTransaction } from "../../src/db/transaction";
import type { ConversationTarget } from "../../src/modules/chat/conversation_schemas";
import {
  changeSettings,
  markMessages,
  openConversation
} from "../../src/modules/chat/conversation_service";
import { createGroup } from "../../src/modules/chat/group_service";
import { setReaction } from "../../src/modules/chat/message_change_service";
import type { Message } from "../../src/modules/chat/message_schemas";
import { sendMessage } from "../../src/modules/chat/sending_service";
import { findOrCreateUser } from "../../src/modules/users/user_service";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";
import { uploadPicture } from "./pictures";
import { drawBread, drawCheese, drawCrate, drawStall } from "./scenes";

const MINUTES_PER_DAY = 24 * 60;

interface DemoChat {
  id: string;
  write(
    userId: string,
    minutesAgo: number,
    text: string,
    extras?: Partial<MessageInput>
  ): Promise<Message>;
  markRead(message: Message, ...userIds: string[]): Promise<void>;
}

function toDemoChat(context: ServerContext, conversationId: string): DemoChat {
  async function markRead({ number }: Message, ...userIds: string[]): Promise<void> {
    for (const userId of userIds)
      await markMessages(context, userId, { conversationId, status: "read", number });
  }
  return {
    id: conversationId,
    markRead,
    async write(userId, minutesAgo, text, extras) {
      const pastContext = createPastContext(context, minutesAgo / MINUTES_PER_DAY);
      const message = await sendMessage(pastContext, userId, {
        id: randomUUID(),
        conversationId,
        text,
        ...extras
      });
      await markRead(message, userId);
      return message;
    }
  };
}

async function startChat(
  context: ServerContext,
  userId: string,
  target: ConversationTarget
): Promise<DemoChat> {
  return toDemoChat(context, (await openConversation(context, userId, target)).id);
}

async function startGroup(
  context: ServerContext,
  adminId: string,
  title: string,
  userIds: string[]
): Promise<DemoChat> {
  const input = { id: randomUUID(), title, userIds, pictureMediaId: null };
  return toDemoChat(context, (await createGroup(createPastContext(context, 9), adminId, input)).id);
}

function findUserId(context: ServerContext, email: string): Promise<string> {
  return runInTransaction(context.pool, transaction =>
    findOrCreateUser(transaction, email, context.clock.getNow())
  );
}

async function uploadPhotos(
  context: ServerContext,
  ownerId: string,
  ...svgs: string[]
): Promise<{ mediaIds: string[] }> {
  const photos = await Promise.all(svgs.map(svg => uploadPicture(context, ownerId, svg)));
  return { mediaIds: photos.map(photo => photo.id) };
}

async function createTeamChat(context: ServerContext, maya: string, tomas: string): Promise<void> {
  const sam = await findUserId(context, "sam@juniper.test");
  const noor = await findUserId(context, "noor@juniper.test");
  const team = await startGroup(context, maya, "High Street team", [tomas, sam, noor]);
  await changeSettings(context, maya, team.id, { isPinned: true });

  const shelfPhotos = await uploadPhotos(
    context,
    noor,
    drawBread(),
    drawCrate("#D9432F", "#FFF1D6")
  );
  const display = await team.write(noor, 1500, "The window is ready for the weekend", shelfPhotos);
  await setReaction(context, maya, display.id, "❤️");
  await setReaction(context, sam, display.id, "👍");
  const question = await team.write(
    maya,
    64,
    "Who can open on Saturday? The bread arrives at seven."
  );
  await team.markRead(question, noor);
  await team.write(tomas, 41, "I can do it", { replyToMessageId: question.id });
  await team.write(sam, 29, "Thanks, Tomás. @Maya Okafor the rota is updated.", {
    mentionedUserIds: [maya]
  });
}

async function createBusinessChats(
  context: ServerContext,
  { people, grocery, dairy }: DemoData
): Promise<void> {
  const [maya, ellen] = [people.owner.userId, people.supplier.userId];
  const order = await startChat(context, maya, { businessId: dairy.owner.business.id });
  await order.write(maya, 170, "Morning! We're nearly out of milk and cheddar.");
  await order.write(ellen, 162, "Confirmed. The van will be with you by half ten.");
  await order.write(maya, 22, "All here, thank you");
  await order.write(
    ellen,
    19,
    "The new smoked cheddar is ready, too",
    await uploadPhotos(context, ellen, drawCheese())
  );
  await order.write(ellen, 18, "Shall I add a wheel to Friday's order?");

  const amara = await findUserId(context, "amara@harbourcafe.test");
  const enquiry = await startChat(context, amara, { businessId: grocery.owner.business.id });
  await enquiry.write(amara, 130, "Could you do twelve sourdough loaves every Friday?");
  await enquiry.write(maya, 118, "We can. I'll send you a quotation today.");
  await enquiry.markRead(await enquiry.write(amara, 115, "Wonderful, thank you"), maya);
}

export async function createDemoChat(context: ServerContext, demo: DemoData): Promise<void> {
  const [maya, tomas, priya] = [
    demo.people.owner.userId,
    demo.people.cashier.userId,
    demo.people.jobSeeker.userId
  ];
  const lena = await findUserId(context, "lena@vogel.test");
  const owen = await findUserId(context, "owen@pricefruit.test");
  await createTeamChat(context, maya, tomas);
  await createBusinessChats(context, demo);

  const withTomas = await startChat(context, tomas, { userId: maya });
  await withTomas.write(
    tomas,
    1620,
    "The card reader is asking for an update. Shall I run it after closing?"
  );
  await withTomas.markRead(
    await withTomas.write(maya, 1610, "Yes please, it takes ten minutes."),
    tomas
  );

  const withPriya = await startChat(context, maya, { userId: priya });
  await withPriya.write(priya, 1900, "Thanks for the invitation! When would I start?");
  await withPriya.write(maya, 1850, "Would Monday at nine suit you?");

  const makers = await startGroup(context, lena, "Local makers", [
    maya,
    owen,
    demo.people.supplier.userId
  ]);
  await makers.write(owen, 4400, "The Sunday market moves to Corn Street next month.");
  await makers.markRead(
    await makers.write(lena, 4300, "", await uploadPhotos(context, lena, drawStall())),
    maya
  );
  await changeSettings(context, maya, makers.id, { isMuted: true });

  const withOwen = await startChat(context, owen, { userId: maya });
  await withOwen.markRead(
    await withOwen.write(owen, 16_000, "The last of the plums went out today."),
    maya
  );
  await changeSettings(context, maya, withOwen.id, { isArchived: true });
}
