export const POST_ID = "00000000-0000-4000-8000-000000000051";
export const BEN = {
  id: "00000000-0000-4000-8000-000000000052",
  name: "Ben Okri",
  headline: "",
  avatarUrl: null
};

export function buildPost(overrides = {}) {
  return {
    id: POST_ID,
    publisher: { ...BEN, kind: "person" },
    text: "Fresh bread",
    media: [],
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    canManage: false,
    createdAt: "2026-01-01T00:00:00.000Z",
    editedAt: null,
    ...overrides
  };
}

/** Each story's id is its text. */
export function buildStoryGroup(person, texts, expiresAt = "2999-01-01T00:00:00.000Z") {
  return {
    publisher: { ...person, kind: "person" },
    canManage: false,
    stories: texts.map(text => ({
      id: text,
      text,
      media: [],
      isSeen: false,
      viewCount: null,
      createdAt: "2026-01-01T00:00:00.000Z",
      expiresAt
    }))
  };
}
