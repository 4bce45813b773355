import { z } from "zod";

const customerMessageSchema = z.object({
  conversationId: z.uuid(),
  userId: z.uuid(),
  number: z.int(),
  sentAt: z.iso.datetime()
});
export type CustomerMessage = z.infer<typeof customerMessageSchema>;

/** A customer wrote to a business. A later module handles it. */
export const CUSTOMER_MESSAGE_JOB = {
  name: "handleCustomerMessage",
  payloadSchema: customerMessageSchema
};
