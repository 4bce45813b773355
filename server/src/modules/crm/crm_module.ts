import { z } from "zod";
import { defineJobHandler } from "../../jobs/job";
import type { ServerModule } from "../server_module";
import { sendFollowUpReminders } from "./activity_service";
import { leadRoutes } from "./lead_router";
import { relationshipRoutes } from "./relationship_router";

const REMINDER_JOB = { name: "sendFollowUpReminders", payloadSchema: z.unknown() };

export const crmModule: ServerModule = {
  routes: [...leadRoutes, ...relationshipRoutes],
  jobHandlers: [{ ...defineJobHandler(REMINDER_JOB, sendFollowUpReminders), schedule: "* * * * *" }]
};
