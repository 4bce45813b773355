import { z } from "zod";

/** A customer wrote to a business. A later module handles it. */
export const CUSTOMER_MESSAGE_JOB = {
  name: "handleCustomerMessage",
  payloadSchema: z.object({ conversationId: z.uuid(), userId: z.uuid(), sentAt: z.iso.datetime() })
};
