import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import type { Page, PageQuery } from "../../http/pagination";
import { loadUserPage } from "../social/name_page";
import type { UserSummary } from "../users/user_schemas";
import { insertStoryView, selectAudience } from "./audience_repository";
import type { StoryGroup, Viewer } from "./feed_schemas";
import { addPostDetails } from "./feed_service";
import { assertManagesPost, createViewer, getReadablePost, lockReadablePost } from "./post_access";
import { selectStories, selectStoryPublisherIds } from "./story_repository";

const MAX_STORY_GROUP_COUNT = 50;

async function loadStoryGroups(
  context: ServerContext,
  viewer: Viewer,
  publisherIds: string[]
): Promise<StoryGroup[]> {
  const rows = await selectStories(context.pool, viewer, publisherIds);
  const groupsByPublisherId = new Map<string, StoryGroup>();
  for (const { publisher, canManage, ...story } of await addPostDetails(
    context,
    viewer.userId,
    rows
  )) {
    const group = groupsByPublisherId.get(publisher.id) ?? { publisher, canManage, stories: [] };
    group.stories.push({ ...story, viewCount: canManage ? story.viewCount : null });
    groupsByPublisherId.set(publisher.id, group);
  }
  return [...groupsByPublisherId.values()];
}

export async function listStoryGroups(
  context: ServerContext,
  userId: string
): Promise<StoryGroup[]> {
  const viewer = createViewer(context, userId);
  const publisherIds = await selectStoryPublisherIds(context.pool, viewer, MAX_STORY_GROUP_COUNT);
  return loadStoryGroups(context, viewer, publisherIds);
}

export async function getStoryGroup(
  context: ServerContext,
  userId: string,
  storyId: string
): Promise<StoryGroup> {
  const viewer = createViewer(context, userId);
  const { publisherId } = await getReadablePost(context.pool, viewer, storyId, "story");
  const [group] = await loadStoryGroups(context, viewer, [publisherId]);
  return requireRecord(group, `storyId ${storyId}`);
}

export function recordStoryView(
  context: ServerContext,
  userId: string,
  storyId: string
): Promise<void> {
  const viewer = createViewer(context, userId);
  return runInTransaction(context.pool, async transaction => {
    await lockReadablePost(transaction, viewer, storyId, "story");
    await insertStoryView(transaction, viewer, storyId);
  });
}

export async function listStoryViewers(
  context: ServerContext,
  viewerId: string,
  storyId: string,
  query: PageQuery
): Promise<Page<UserSummary>> {
  const story = await getReadablePost(
    context.pool,
    createViewer(context, viewerId),
    storyId,
    "story"
  );
  await assertManagesPost(context.pool, viewerId, story);
  return loadUserPage(context, query, (afterKey, rowLimit) =>
    selectAudience(
      context.pool,
      { viewerId, postId: storyId, kind: "storyViewers" },
      afterKey,
      rowLimit
    )
  );
}
