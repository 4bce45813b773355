import type { ServerModule } from "../server_module";
import { commentRoutes } from "./comment_router";
import { postRoutes } from "./post_router";
import { deleteExpiredStories } from "./post_service";
import { storyRoutes } from "./story_router";

export const feedModule: ServerModule = {
  routes: [...postRoutes, ...commentRoutes, ...storyRoutes],
  jobHandlers: [
    { name: "delete_expired_stories", schedule: "20 * * * *", run: deleteExpiredStories }
  ]
};
