export { PostLikesScreen, StoryViewersScreen } from "./AudienceScreens";
export { EditPostScreen, NewPostScreen, NewStoryScreen } from "./ComposerScreens";
export { PostScreen } from "./PostScreen";
export { StoryScreen } from "./StoryScreen";
