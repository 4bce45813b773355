import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { PostInput } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import type { UserSummary } from "../social/queries";
import { SOCIAL_KEY, useSocialMutation, type SocialMutation } from "../social/socialCache";

export type Story = Schemas["Story"];
export type StoryGroup = Schemas["StoryGroup"];

const STORY_GROUPS_QUERY_KEY = [SOCIAL_KEY, "stories"];

/** The cache can outlive a story, above all offline. */
function removeExpiredStories(group: StoryGroup, now: Date): StoryGroup {
  return { ...group, stories: group.stories.filter(story => new Date(story.expiresAt) > now) };
}

/** Returns the story at which a group opens: its first unseen one, or else its first. */
export function getOpeningStory({ stories }: StoryGroup): Story | undefined {
  return stories.find(story => !story.isSeen) ?? stories[0];
}

export function useStoryGroups({ shouldReloadOnMount = true } = {}): StoryGroup[] {
  const { api, runtime } = useAccount();
  const { data: groups = [] } = useQuery({
    queryKey: STORY_GROUPS_QUERY_KEY,
    queryFn: ({ signal }) => api.get("/stories", { signal }),
    refetchOnMount: shouldReloadOnMount
  });
  return groups
    .map(group => removeExpiredStories(group, runtime.clock.getNow()))
    .filter(group => group.stories.length > 0);
}

/** `knownGroups` supply the story at once, and offline. */
export function useStoryGroupQuery(
  storyId: string,
  knownGroups: StoryGroup[]
): UseQueryResult<StoryGroup> {
  const { api, runtime } = useAccount();
  return useQuery({
    queryKey: [SOCIAL_KEY, "story", storyId],
    queryFn: ({ signal }) => api.get("/stories/{storyId}", { path: { storyId }, signal }),
    initialData: knownGroups.find(group => group.stories.some(story => story.id === storyId)),
    select: group => removeExpiredStories(group, runtime.clock.getNow()),
    meta: { isTransient: true }
  });
}

export function useCreateStory(): SocialMutation<PostInput> {
  return useSocialMutation((api, body: PostInput) => api.post("/stories", { body }));
}

/** Marks the story in the cache without a reload, which would reorder the groups during playback. */
export function useRecordStoryView(): SocialMutation<string> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: storyId => api.put("/stories/{storyId}/view", { path: { storyId } }),
    onMutate: storyId =>
      queryClient.setQueryData<StoryGroup[]>(STORY_GROUPS_QUERY_KEY, groups =>
        groups?.map(group => ({
          ...group,
          stories: group.stories.map(story =>
            story.id === storyId ? { ...story, isSeen: true } : story
          )
        }))
      )
  });
}

export function useStoryViewersQuery(storyId: string): PagedQuery<UserSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [SOCIAL_KEY, "storyViewers", storyId],
    fetchPage: (cursor, signal) =>
      api.get("/stories/{storyId}/viewers", { path: { storyId }, query: { cursor }, signal })
  });
}
