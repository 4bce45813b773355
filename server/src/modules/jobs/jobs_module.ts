import type { ServerModule } from "../server_module";
import { jobSeekerRoutes } from "./job_seeker_router";
import { recruitmentRoutes } from "./recruitment_router";

export const jobsModule: ServerModule = { routes: [...jobSeekerRoutes, ...recruitmentRoutes] };
