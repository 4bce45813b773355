import type { RouteTable } from "../../navigation/types";
import { PostLikesScreen, StoryViewersScreen } from "./screens/AudienceScreens";
import { EditPostScreen, NewPostScreen, NewStoryScreen } from "./screens/ComposerScreens";
import { PostScreen } from "./screens/PostScreen";
import { StoryScreen } from "./screens/StoryScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    NewPost: { businessId?: string } | undefined;
    Post: { postId: string };
    EditPost: { postId: string };
    PostLikes: { postId: string };
    NewStory: undefined;
    Story: { storyId: string };
    StoryViewers: { storyId: string };
  }
}

export const feedRoutes = {
  NewPost: { path: "posts/new", component: NewPostScreen },
  Post: { path: "posts/:postId", component: PostScreen },
  EditPost: { path: "posts/:postId/edit", component: EditPostScreen },
  PostLikes: { path: "posts/:postId/likes", component: PostLikesScreen },
  NewStory: { path: "stories/new", component: NewStoryScreen },
  Story: { path: "stories/:storyId", component: StoryScreen },
  StoryViewers: { path: "stories/:storyId/viewers", component: StoryViewersScreen }
} satisfies RouteTable;
