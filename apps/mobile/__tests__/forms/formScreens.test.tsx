import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { buildMember, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const FORM = {
  id: randomUUID(),
  title: "Opening checks",
  description: "",
  version: 3,
  isOpen: true,
  createsLead: false,
  linkUrl: null,
  responseCount: null,
  fields: [
    {
      id: randomUUID(),
      type: "number",
      label: "Fridge temperature",
      isRequired: true,
      options: []
    },
    { id: randomUUID(), type: "shortText", label: "Notes", isRequired: false, options: [] }
  ]
};
const SUBMISSION = `POST ${BUSINESS_PATH}/forms/${FORM.id}/responses`;

function renderForms(path, forms = [FORM]) {
  return renderApp({
    path,
    handlers: {
      "GET /me/memberships": [buildMember("staff", { activeModules: ["forms"] })],
      [`GET ${BUSINESS_PATH}/forms`]: forms,
      [SUBMISSION]: {}
    }
  });
}

it("does not offer a new form to a member who only fills them in", async () => {
  await renderForms("forms", []);
  expect(await screen.findByText("Forms for you to fill in will appear here.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "New form" })).toBeNull();
});

it("marks an unanswered required question, and sends nothing", async () => {
  const { server } = await renderForms(`forms/${FORM.id}/fill`);
  await pressButton("Send");
  expect(await screen.findByText("This is required")).toBeOnTheScreen();
  expect(server.getRequests(SUBMISSION)).toEqual([]);
});

it("sends a number typed with a decimal comma under the version on screen", async () => {
  const { server } = await renderForms(`forms/${FORM.id}/fill`);
  await typeText("Fridge temperature", "-1,5");
  await pressButton("Send");
  await screen.findByText("Your answers have been sent");
  expect(server.getRequests(SUBMISSION)[0].body).toMatchObject({
    version: 3,
    answers: { [FORM.fields[0].id]: "-1.5", [FORM.fields[1].id]: null }
  });
});
