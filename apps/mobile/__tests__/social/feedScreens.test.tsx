import { fireEvent, screen } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, USER_ID } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";
import { BEN, buildPost, POST_ID } from "./socialFixtures";

const POST_PATH = `/posts/${POST_ID}`;
const COMMENTS_ROUTE = `POST ${POST_PATH}/comments`;

function renderFeed(handlers) {
  return renderApp({ handlers: { "GET /feed": buildPage([buildPost()]), ...handlers } });
}

function renderPost(handlers) {
  return renderApp({
    path: `posts/${POST_ID}`,
    handlers: {
      [`GET ${POST_PATH}`]: buildPost(),
      [`GET ${POST_PATH}/comments`]: buildPage([]),
      ...handlers
    }
  });
}

describe("a like", () => {
  it("shows before the server answers", async () => {
    await renderFeed({ [`PUT ${POST_PATH}/like`]: () => new Promise(() => {}) });
    await pressButton("Like");
    expect(await screen.findByText("1 like")).toBeOnTheScreen();
  });

  it("is undone when the server refuses it", async () => {
    await renderFeed({ [`PUT ${POST_PATH}/like`]: buildProblem("INTERNAL_ERROR") });
    await pressButton("Like");
    await screen.findByText(/^Something went wrong/);
    expect(await screen.findByRole("button", { name: "Like" })).toBeOnTheScreen();
  });
});

describe("the composer", () => {
  it("keeps the text after a failed upload", async () => {
    const { services } = await renderApp({
      path: "posts/new",
      handlers: { "POST /media": buildProblem("INTERNAL_ERROR") }
    });
    services.media.pickFiles.mockResolvedValue({
      status: "picked",
      files: [{ uri: "file:///a.jpg", name: "a.jpg", type: "image/jpeg", sizeBytes: 100 }]
    });
    await typeText("Text", "Fresh bread");
    await pressButton("Add photos, videos or documents");
    await pressButton("Photos and videos");
    await screen.findByRole("button", { name: "Retry a.jpg" });
    expect(screen.getByLabelText("Text")).toHaveDisplayValue("Fresh bread");
  });

  it("explains a text past 3,000 characters", async () => {
    await renderApp({ path: "posts/new" });
    await typeText("Text", "x".repeat(3001));
    await pressButton("Post");
    expect(await screen.findByText("Use 3000 characters or fewer")).toBeOnTheScreen();
  });

  it("does not offer a cashier to post as the business", async () => {
    await renderApp({
      path: "posts/new",
      handlers: { "GET /me/memberships": [buildMember("cashier")] }
    });
    await screen.findByText("Only your connections");
    expect(screen.queryByText("Post as")).toBeNull();
  });
});

it("retries a failed comment with the same id and text", async () => {
  const { server } = await renderPost({ [COMMENTS_ROUTE]: buildProblem("INTERNAL_ERROR") });
  await typeText("Add a comment", "Lovely");
  await pressButton("Send comment");
  await screen.findByText(/^Something went wrong/);
  server.handlers[COMMENTS_ROUTE] = {};
  await pressButton("Send comment");
  await screen.findByDisplayValue("");
  const [firstRequest, secondRequest] = server.getRequests(COMMENTS_ROUTE);
  expect(secondRequest.body).toEqual({ id: firstRequest.body.id, text: "Lovely" });
});

describe("one's own content", () => {
  const ownPost = buildPost({ canManage: true });

  it("shows a post's new text after an edit", async () => {
    const editedPost = { ...ownPost, text: "Sold out" };
    const { server } = await renderPost({
      [`GET ${POST_PATH}`]: ownPost,
      [`PUT ${POST_PATH}`]: () => (server.handlers[`GET ${POST_PATH}`] = editedPost)
    });
    await pressButton("More about this post");
    await pressButton("Edit post");
    await typeText("Text", "Sold out");
    await pressButton("Save");
    expect(await screen.findByText("Sold out")).toBeOnTheScreen();
  });

  it("removes a deleted post from the feed", async () => {
    const { server } = await renderFeed({
      "GET /feed": buildPage([ownPost]),
      [`DELETE ${POST_PATH}`]: () => (server.handlers["GET /feed"] = buildPage([]))
    });
    await pressButton("More about this post");
    await pressButton("Delete post");
    await pressButton("Delete");
    expect(await screen.findByText("Connect with people to see updates")).toBeOnTheScreen();
  });

  it("keeps the draft of a new comment while another is edited", async () => {
    const comment = {
      id: "comment",
      author: { ...BEN, id: USER_ID },
      text: "Lovly",
      createdAt: ownPost.createdAt,
      editedAt: null
    };
    await renderPost({
      [`GET ${POST_PATH}/comments`]: buildPage([comment]),
      "PUT /comments/comment": ({ body }) => Object.assign(comment, body)
    });
    await typeText("Add a comment", "And another thing");
    await pressButton("More about Ben Okri's comment");
    await pressButton("Edit comment");
    await typeText("Edit comment", "Lovely");
    await pressButton("Send comment");
    await screen.findByText("Lovely");
    expect(await screen.findByLabelText("Add a comment")).toHaveDisplayValue("And another thing");
  });
});

it("sends a report of a post with its reason", async () => {
  const { server } = await renderPost({ "POST /content-reports": {} });
  await pressButton("More about this post");
  await pressButton("Report post");
  await pressButton(/^What's wrong/);
  fireEvent.press(await screen.findByRole("radio", { name: "Spam" }));
  await pressButton("Send report");
  await screen.findByText("Thank you. We'll take a look.");
  expect(server.getRequests("POST /content-reports")[0].body).toEqual({
    subjectKind: "post",
    subjectId: POST_ID,
    reason: "spam",
    note: ""
  });
});

it("tells a stranger that a person's posts are for connections", async () => {
  await renderApp({
    path: `people/${BEN.id}`,
    handlers: {
      [`GET /people/${BEN.id}`]: {
        ...BEN,
        connectionStatus: "none",
        connectionCount: 0,
        mutualCount: 0,
        isTeammate: false
      },
      "GET /posts": buildPage([])
    }
  });
  expect(await screen.findByText("Posts are for connections")).toBeOnTheScreen();
});
