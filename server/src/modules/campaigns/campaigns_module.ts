import { defineJobHandler } from "../../jobs/job";
import { CUSTOMER_MESSAGE_JOB } from "../chat/chat_jobs";
import { PROMOTED_POST_COMMENT_JOB } from "../feed/promotion_service";
import type { ServerModule } from "../server_module";
import { campaignRoutes } from "./campaign_router";
import { deliverNextBatch, DELIVERY_JOB } from "./delivery_service";
import { recordCommentReply, recordMessageReply } from "./recipient_service";

export const campaignsModule: ServerModule = {
  routes: campaignRoutes,
  jobHandlers: [
    defineJobHandler(DELIVERY_JOB, deliverNextBatch),
    defineJobHandler(CUSTOMER_MESSAGE_JOB, recordMessageReply),
    defineJobHandler(PROMOTED_POST_COMMENT_JOB, recordCommentReply)
  ]
};
