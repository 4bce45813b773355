import { screen } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const ID = "00000000-0000-4000-8000-000000000041";
const TASK = {
  id: ID,
  projectId: ID,
  projectName: "Kitchen refit",
  projectStatus: "active",
  title: "Survey",
  description: "",
  status: "todo",
  assigneeMembershipId: null,
  assigneeName: null,
  dueDate: null,
  commentCount: 0,
  fileCount: 0,
  loggedHours: "0",
  files: [],
  comments: []
};

function renderAsStaff(path, handlers) {
  const member = buildMember("staff", { activeModules: ["projects"] });
  return renderApp({
    path,
    handlers: {
      "GET /me/memberships": [member],
      [`GET ${BUSINESS_PATH}/tasks/${ID}`]: TASK,
      ...handlers
    }
  });
}

describe("projects for staff", () => {
  it("explains an empty project list, without a create action", async () => {
    await renderAsStaff("projects", { [`GET ${BUSINESS_PATH}/projects`]: buildPage([]) });
    expect(await screen.findByText(/when a manager adds you/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "New project" })).toBeNull();
  });

  it("offers no status control on a task that is not theirs", async () => {
    await renderAsStaff(`tasks/${ID}`, {});
    expect(await screen.findByText("Survey")).toBeVisible();
    expect(screen.queryByRole("radio", { name: "Done" })).toBeNull();
  });

  it("keeps a comment that the server refuses", async () => {
    await renderAsStaff(`tasks/${ID}`, {
      [`POST ${BUSINESS_PATH}/tasks/${ID}/comments`]: () =>
        buildProblem("TASK_COMMENT_LIMIT", { parameters: { maxCount: "500" } })
    });
    await typeText("Add a comment", "Ready on Friday");
    await pressButton("Post comment");
    expect(await screen.findByText("A task holds up to 500 comments.")).toBeVisible();
    expect(screen.getByDisplayValue("Ready on Friday")).toBeVisible();
  });
});
