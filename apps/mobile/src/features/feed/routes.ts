import type { RouteTable } from "../../navigation/types";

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

const loadScreens = (): typeof import("./screens") => require("./screens");

export const feedRoutes = {
  NewPost: { path: "posts/new", getComponent: () => loadScreens().NewPostScreen },
  Post: { path: "posts/:postId", getComponent: () => loadScreens().PostScreen },
  EditPost: { path: "posts/:postId/edit", getComponent: () => loadScreens().EditPostScreen },
  PostLikes: { path: "posts/:postId/likes", getComponent: () => loadScreens().PostLikesScreen },
  NewStory: { path: "stories/new", getComponent: () => loadScreens().NewStoryScreen },
  Story: { path: "stories/:storyId", getComponent: () => loadScreens().StoryScreen },
  StoryViewers: {
    path: "stories/:storyId/viewers",
    getComponent: () => loadScreens().StoryViewersScreen
  }
} satisfies RouteTable;
